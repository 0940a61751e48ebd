import { getErrorCode, SheafError } from "../../domain/errors";
import {
  isReviewDirectoryName,
  joinPath,
  REVIEW_DIRECTORY_NAME,
} from "../../domain/paths";
import type { ReviewContents } from "../../domain/plan/createPlan";
import type { ReviewEntry } from "../../domain/plan/reviewLayout";
import { MAX_SCAN_DEPTH } from "../../domain/scan/limits";
import type { DirectoryEntry, DirectoryHandle } from "../ports/directoryAccess";
import { listDirectory } from "../support/listDirectory";
import { runConcurrently } from "../support/runConcurrently";

const LISTING_CONCURRENCY = 4;

/**
 * The name of the top-level Review directory, or null if there is none yet.
 * Rejects with "reviewNameOccupied" when something else has that name.
 */
export function findReviewDirectoryName(
  rootEntries: readonly DirectoryEntry[],
): string | null {
  const entries = rootEntries.filter(({ name }) => isReviewDirectoryName(name));
  const [firstEntry] = entries;
  if (!firstEntry) return null;
  // Case-sensitive storage can have several. Listing order must not decide.
  const [name] = entries
    .filter(({ kind }) => kind === "directory")
    .map((entry) => entry.name)
    .sort();
  if (name !== undefined) return name;
  const message = `"${firstEntry.name}" has kind "${firstEntry.kind}", not "directory"`;
  throw new SheafError("reviewNameOccupied", message);
}

async function listReviewEntries(
  directory: DirectoryHandle,
  directoryPath: string,
): Promise<ReviewEntry[]> {
  try {
    const entries = await listDirectory(directory, directoryPath);
    return entries.map(({ name, kind }) => ({
      path: joinPath(directoryPath, name),
      isDirectory: kind === "directory",
    }));
  } catch (error) {
    if (getErrorCode(error) === "accessLost") throw error;
    // The batch lists it again, and fails only the files that go there.
    return [];
  }
}

/** Lists Review as deep as a mirrored path can reach. */
export async function readReviewContents(
  directory: DirectoryHandle,
): Promise<ReviewContents> {
  const directoryName = findReviewDirectoryName(
    await listDirectory(directory, ""),
  );
  if (directoryName === null) {
    return { directoryName: REVIEW_DIRECTORY_NAME, entries: [] };
  }
  let entries: ReviewEntry[] = [];
  let directoryPaths = [directoryName];
  for (let depth = 0; depth <= MAX_SCAN_DEPTH; depth++) {
    const listings = await runConcurrently(
      directoryPaths,
      LISTING_CONCURRENCY,
      (path) => listReviewEntries(directory, path),
    );
    const levelEntries = listings.flat();
    entries = entries.concat(levelEntries);
    directoryPaths = levelEntries
      .filter(({ isDirectory }) => isDirectory)
      .map(({ path }) => path);
  }
  return { directoryName, entries };
}
