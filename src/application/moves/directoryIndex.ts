import { getErrorCode, SheafError } from "../../domain/errors";
import {
  getBaseName,
  getCollisionKey,
  getParentPath,
  joinPath,
} from "../../domain/paths";
import type { DirectoryEntry, DirectoryHandle } from "../ports/directoryAccess";
import { forEachChunk } from "../support/forEachChunk";
import { listDirectory } from "../support/listDirectory";

/** By collision key. Only case-sensitive storage has several entries per key. */
type Listing = Map<string, DirectoryEntry[]>;

function addEntry(listing: Listing, entry: DirectoryEntry): void {
  const key = getCollisionKey(entry.name);
  listing.set(key, listing.get(key)?.concat(entry) ?? [entry]);
}

/**
 * Lists each directory once, and follows the changes that a batch reports. A
 * failed listing is cached too, so a stalled directory times out only once.
 */
export class DirectoryIndex {
  private readonly listings = new Map<string, Promise<Listing>>();

  constructor(readonly handle: DirectoryHandle) {}

  /** Empty when `directoryPath` is not a directory. */
  async listEntries(directoryPath: string): Promise<DirectoryEntry[]> {
    return [...(await this.getListing(directoryPath)).values()].flat();
  }

  /** The entries that collide with `path`, including the one at `path`. */
  async listCollisions(path: string): Promise<DirectoryEntry[]> {
    const listing = await this.getListing(getParentPath(path));
    return listing.get(getCollisionKey(getBaseName(path))) ?? [];
  }

  /** Matches every segment exactly, and follows no symlink. */
  async findEntry(path: string): Promise<DirectoryEntry | undefined> {
    const name = getBaseName(path);
    const entries = await this.listCollisions(path);
    return entries.find((entry) => entry.name === name);
  }

  async isDirectory(path: string): Promise<boolean> {
    return path === "" || (await this.findEntry(path))?.kind === "directory";
  }

  /** Entries at `coexistingPaths` do not occupy `path` if it is one of them. */
  async isFree(
    path: string,
    coexistingPaths: readonly string[] = [],
  ): Promise<boolean> {
    const entries = await this.listCollisions(path);
    return entries.every(({ name }) => {
      const entryPath = joinPath(getParentPath(path), name);
      return (
        entryPath !== path &&
        coexistingPaths.includes(entryPath) &&
        coexistingPaths.includes(path)
      );
    });
  }

  /** Gives each existing segment of `path` the spelling that it has in storage. */
  async resolveSpelling(path: string): Promise<string> {
    if (path === "" || this.listings.has(path)) return path;
    const parentPath = await this.resolveSpelling(getParentPath(path));
    const name = getBaseName(path);
    const entries = await this.listCollisions(joinPath(parentPath, name));
    const entry = entries.find((other) => other.name === name) ?? entries[0];
    return joinPath(parentPath, entry?.name ?? name);
  }

  async addDirectory(path: string): Promise<void> {
    addEntry(await this.getListing(getParentPath(path)), {
      name: getBaseName(path),
      kind: "directory",
      sizeBytes: null,
      modifiedAt: null,
    });
    this.listings.set(path, Promise.resolve(new Map()));
  }

  async moveEntry(fromPath: string, toPath: string): Promise<void> {
    const entry = await this.findEntry(fromPath);
    if (!entry) return this.invalidateListing(getParentPath(toPath));
    const fromListing = await this.getListing(getParentPath(fromPath));
    const toListing = await this.getListing(getParentPath(toPath));
    const key = getCollisionKey(entry.name);
    const otherEntries = fromListing.get(key)?.filter((item) => item !== entry);
    fromListing.set(key, otherEntries ?? []);
    addEntry(toListing, { ...entry, name: getBaseName(toPath) });
  }

  invalidateListing(directoryPath: string): void {
    this.listings.delete(directoryPath);
  }

  private async getListing(directoryPath: string): Promise<Listing> {
    const cachedListing = this.listings.get(directoryPath);
    if (cachedListing) return cachedListing;
    if (!(await this.isDirectory(directoryPath))) return new Map();
    const listing = this.readListing(directoryPath);
    this.listings.set(directoryPath, listing);
    return listing;
  }

  private async readListing(directoryPath: string): Promise<Listing> {
    const listing: Listing = new Map();
    try {
      const entries = await listDirectory(this.handle, directoryPath);
      await forEachChunk(entries, (chunkEntries) => {
        for (const entry of chunkEntries) addEntry(listing, entry);
      });
    } catch (cause) {
      if (getErrorCode(cause) !== "notFound") throw cause;
      // An unmounted volume must not make every file look missing.
      if (directoryPath === "") {
        throw new SheafError("accessLost", "the root is gone", { cause });
      }
    }
    return listing;
  }
}
