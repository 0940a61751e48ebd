import { getBaseName, getParentPath, joinPath } from "../../domain/paths";
import { removeExtension } from "../../domain/plan/suffixedName";
import type { DirectoryEntry } from "../ports/directoryAccess";
import type { JournalEntry } from "../ports/repositories/moveJournal";
import { hashFile } from "../support/hashFile";
import type { DirectoryIndex } from "./directoryIndex";
import { isBatchInterruption } from "./moveFailure";
import { getRoute } from "./route";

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

/** Paths that a provider can have chosen instead of a path of the route. */
async function listSimilarPaths(
  index: DirectoryIndex,
  entry: JournalEntry,
): Promise<string[]> {
  const paths = new Set<string>();
  for (const routePath of getRoute(entry)) {
    const directoryPath = getParentPath(routePath);
    const stem = removeExtension(getBaseName(routePath));
    for (const { name, kind } of await index.listEntries(directoryPath)) {
      if (kind === "file" && name.startsWith(stem)) {
        paths.add(joinPath(directoryPath, name));
      }
    }
  }
  return [...paths];
}

/**
 * Finds the file of `entry` after an error or a crash; null when it is gone.
 * Every path of the route but the source was free when `entry` was written, so
 * the only file on the route is this one, even if it has been edited since.
 */
export async function locateFile(
  index: DirectoryIndex,
  entry: JournalEntry,
  reportedPath: string | null,
  getPathsOfOtherFiles: () => Promise<ReadonlySet<string>>,
): Promise<string | null> {
  const existingPaths: string[] = [];
  for (const path of new Set([reportedPath, ...getRoute(entry)])) {
    if (path !== null && isRegularFile(await index.findEntry(path))) {
      existingPaths.push(path);
    }
  }
  const [firstPath] = existingPaths;
  if (firstPath !== undefined) {
    if (existingPaths.length === 1) return firstPath;
    return (await findPathByHash(index, existingPaths, entry)) ?? firstPath;
  }

  // A duplicate has the same hash, and must not be mistaken for this file.
  const otherPaths = await getPathsOfOtherFiles();
  const similarPaths = await listSimilarPaths(index, entry);
  const candidates = similarPaths.filter((path) => !otherPaths.has(path));
  return (await findPathByHash(index, candidates, entry)) ?? null;
}
