import sortBy from "lodash/sortBy";
import { getBaseName, getParentPath, joinPath } from "../../domain/paths";
import { removeExtension } from "../../domain/plan/suffixedName";
import type { DirectoryEntry } from "../ports/directoryAccess";
import type { JournalEntry } from "../ports/repositories/moveJournal";
import { hashFile } from "../support/hashFile";
import type { DirectoryIndex } from "./directoryIndex";
import { isBatchInterruption } from "./moveFailure";
import { isOnReviewSide } from "./outcome";
import { getRoute } from "./route";

/** " (1)", " 2", "_3" and the like. */
const COUNTER_PATTERN = /^[ _(-]*\d[\d ()_-]*$/;

export function isRegularFile(entry: DirectoryEntry | undefined): boolean {
  return entry?.kind === "file" || entry?.kind === "notDownloaded";
}

async function findPathByHash(
  index: DirectoryIndex,
  paths: readonly string[],
  { record }: JournalEntry,
): Promise<string | undefined> {
  for (const path of paths) {
    try {
      const { sha256 } = await hashFile(index.handle, path, record.sizeBytes);
      if (sha256 === record.sha256) return path;
    } catch (error) {
      if (isBatchInterruption(error)) throw error;
    }
  }
  return undefined;
}

/** Paths that a provider can have chosen by adding a counter to one of the route. */
async function listCounterPaths(
  index: DirectoryIndex,
  entry: JournalEntry,
): Promise<string[]> {
  const paths = new Set<string>();
  for (const routePath of getRoute(entry)) {
    const directoryPath = getParentPath(routePath);
    const stem = removeExtension(getBaseName(routePath));
    for (const { name, kind } of await index.listEntries(directoryPath)) {
      if (kind !== "file" || !name.startsWith(stem)) continue;
      if (COUNTER_PATTERN.test(removeExtension(name).slice(stem.length))) {
        paths.add(joinPath(directoryPath, name));
      }
    }
  }
  return [...paths];
}

/**
 * Finds the file of `entry` after an error or a crash; null when it is gone.
 * When no path has its hash, it has been edited: every path of the route but
 * the source was free when `entry` was written, so a file there is this one.
 */
export async function locateFile(
  index: DirectoryIndex,
  entry: JournalEntry,
  cause: "error" | "crash",
  getPathsOfOtherFiles: () => Promise<ReadonlySet<string>>,
): Promise<string | null> {
  const { sourcePath } = entry;
  const existingPaths: string[] = [];
  for (const path of getRoute(entry)) {
    if (isRegularFile(await index.findEntry(path))) existingPaths.push(path);
  }
  const isSourcePresent = existingPaths.includes(sourcePath);
  if (isSourcePresent && existingPaths.length === 1) return sourcePath;

  // Of two identical copies after a crash, the one in Review needs the record:
  // no scan would find it.
  const orderedPaths =
    cause === "crash"
      ? sortBy(existingPaths, (path) => !isOnReviewSide(entry, path))
      : existingPaths;
  const matchingPath = await findPathByHash(index, orderedPaths, entry);
  if (matchingPath !== undefined) return matchingPath;
  if (isSourcePresent) return sourcePath;

  // A duplicate has the same hash, and must not be mistaken for this file.
  const otherPaths = await getPathsOfOtherFiles();
  const counterPaths = await listCounterPaths(index, entry);
  const candidates = counterPaths.filter((path) => !otherPaths.has(path));
  const renamedPath = await findPathByHash(index, candidates, entry);
  return renamedPath ?? existingPaths[0] ?? null;
}
