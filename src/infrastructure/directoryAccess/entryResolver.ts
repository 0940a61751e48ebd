import type {
  EntryRecord,
  ListingRecord,
} from "../../../modules/directory-access/types";
import { SheafError } from "../../domain/errors";
import { getBaseName, getParentPath } from "../../domain/paths";
import { createEntryIndex, type EntryIndex } from "./entryIndex";
import { assertRelativePath } from "./relativePaths";

const MAX_LISTING_ATTEMPTS = 60;
const LISTING_RETRY_DELAY_MS = 250;

type FetchListing = (directoryId: string) => Promise<ListingRecord>;

/**
 * Maps relative paths to the native module's opaque ids. It lists a directory
 * at most once, until the caller replaces or invalidates that listing.
 */
export interface EntryResolver {
  getDirectoryId(directoryPath: string): Promise<string>;
  /** Rejects unless `filePath` is a regular, downloaded file. */
  getFile(filePath: string): Promise<EntryRecord>;
  getIndex(directoryPath: string): Promise<EntryIndex>;
  replaceListing(directoryId: string, entries: EntryRecord[]): void;
  invalidateListing(directoryId: string): void;
}

/** A partial listing cannot show that a name is free or a file is missing. */
async function loadIndex(
  fetchListing: FetchListing,
  directoryId: string,
): Promise<EntryIndex> {
  for (let attempt = 1; attempt <= MAX_LISTING_ATTEMPTS; attempt++) {
    const { entries, isComplete } = await fetchListing(directoryId);
    if (isComplete) return createEntryIndex(entries);
    await new Promise((resolve) => setTimeout(resolve, LISTING_RETRY_DELAY_MS));
  }
  throw new SheafError(
    "timeout",
    `listing of ${directoryId} is partial after ${MAX_LISTING_ATTEMPTS} attempts`,
  );
}

export function createEntryResolver(
  rootId: string,
  fetchListing: FetchListing,
): EntryResolver {
  // Holding promises lets concurrent lookups share one listing.
  const indexesByDirectoryId = new Map<string, Promise<EntryIndex>>();

  async function getIndex(directoryPath: string): Promise<EntryIndex> {
    const directoryId = await getDirectoryId(directoryPath);
    const index =
      indexesByDirectoryId.get(directoryId) ??
      loadIndex(fetchListing, directoryId);
    indexesByDirectoryId.set(directoryId, index);
    try {
      return await index;
    } catch (error) {
      indexesByDirectoryId.delete(directoryId);
      throw error;
    }
  }

  async function getEntry(entryPath: string): Promise<EntryRecord> {
    assertRelativePath(entryPath);
    const index = await getIndex(getParentPath(entryPath));
    const entry = index.getEntry(getBaseName(entryPath));
    if (entry === undefined) {
      throw new SheafError("notFound", `${entryPath} does not exist`);
    }
    return entry;
  }

  async function getDirectoryId(directoryPath: string): Promise<string> {
    if (directoryPath === "") return rootId;
    const entry = await getEntry(directoryPath);
    if (entry.kind !== "directory") {
      throw new SheafError("notFound", `${directoryPath} is not a directory`);
    }
    return entry.id;
  }

  async function getFile(filePath: string): Promise<EntryRecord> {
    const entry = await getEntry(filePath);
    if (entry.kind === "file") return entry;
    throw new SheafError(
      entry.kind === "notDownloaded" ? "notDownloaded" : "unreadable",
      `${filePath} has kind ${entry.kind}, expected file`,
    );
  }

  return {
    getDirectoryId,
    getFile,
    getIndex,
    replaceListing(directoryId, entries) {
      const index = Promise.resolve(createEntryIndex(entries));
      indexesByDirectoryId.set(directoryId, index);
    },
    invalidateListing(directoryId) {
      indexesByDirectoryId.delete(directoryId);
    },
  };
}
