// A provider's move keeps the name and its rename keeps the directory. A route
// is the list of paths that a file has, one such step apart.
import { SheafError } from "../../domain/errors";
import {
  getBaseName,
  getCollisionKey,
  getParentPath,
  joinPath,
} from "../../domain/paths";
import { addFileSuffix } from "../../domain/plan/suffixedName";
import type { JournalEntry } from "../ports/repositories/moveJournal";
import type { DirectoryIndex } from "./directoryIndex";

export function getRoute(entry: JournalEntry): string[] {
  return [entry.sourcePath, ...entry.intermediatePaths, entry.targetPath];
}

/** Picks the name that the file has while it changes directory. */
export async function findIntermediatePaths(
  index: DirectoryIndex,
  sourcePath: string,
  targetPath: string,
): Promise<string[]> {
  const sourceName = getBaseName(sourcePath);
  const targetName = getBaseName(targetPath);
  if (sourceName === targetName) return [];
  const getPathInSource = (name: string): string =>
    joinPath(getParentPath(sourcePath), name);
  const getPathInTarget = (name: string): string =>
    joinPath(getParentPath(targetPath), name);

  // A rename between two colliding names would collide with the file itself.
  if (getCollisionKey(sourceName) !== getCollisionKey(targetName)) {
    const paths = [getPathInSource(targetName), getPathInTarget(sourceName)];
    for (const path of paths) {
      if (await index.isFree(path)) return [path];
    }
  }
  for (let counter = 2; ; counter++) {
    const name = addFileSuffix(targetName, counter);
    const [before, after] = [getPathInSource(name), getPathInTarget(name)];
    if (
      name !== targetName &&
      (await index.isFree(before)) &&
      (await index.isFree(after))
    ) {
      return [before, after];
    }
  }
}

/**
 * Runs one step of a route, unless `toPath` is occupied. This is the only
 * function that moves or renames a file. Resolves with the path that the
 * provider chose. After a rejection, the file can be at either path.
 */
export async function relocateFile(
  index: DirectoryIndex,
  fromPath: string,
  toPath: string,
  coexistingPaths: readonly string[],
): Promise<string> {
  const { handle } = index;
  const toDirectory = getParentPath(toPath);
  if (!handle.isLocalStorage) index.invalidateListing(toDirectory);
  if (!(await index.isFree(toPath, coexistingPaths))) {
    throw new SheafError("alreadyExists", `toPath "${toPath}" is occupied`);
  }
  const actualName =
    toDirectory === getParentPath(fromPath)
      ? await handle.renameFile(fromPath, getBaseName(toPath))
      : await handle.moveFile(fromPath, toDirectory);
  const actualPath = joinPath(toDirectory, actualName);
  await index.moveEntry(fromPath, actualPath);
  return actualPath;
}
