import memoize from "lodash/memoize";
import { getBaseName, getParentPath } from "../../domain/paths";
import type { DirectoryIndex } from "./directoryIndex";
import { MoveFailure } from "./moveFailure";

/**
 * Returns a function that creates a directory and its missing parents. Each
 * path is tried once, so a read-only location costs no listing per file.
 */
export function createDirectoryCreator(
  index: DirectoryIndex,
): (path: string) => Promise<void> {
  const ensureDirectory = memoize(async (path: string): Promise<void> => {
    if (path === "") return;
    const parentPath = getParentPath(path);
    const name = getBaseName(path);
    await ensureDirectory(parentPath);
    if (!index.handle.isLocalStorage) index.invalidateListing(parentPath);
    if (await index.isDirectory(path)) return;
    const occupiedFailure = new MoveFailure("targetOccupied", path);
    if (!(await index.isFree(path))) throw occupiedFailure;

    try {
      const actualName = await index.handle.createDirectory(parentPath, name);
      if (actualName !== name) throw occupiedFailure;
    } catch (error) {
      // The call can reject after succeeding, or lose a race with another app.
      index.invalidateListing(parentPath);
      if (await index.isDirectory(path)) return;
      throw error;
    }
    await index.addDirectory(path);
  });
  return ensureDirectory;
}
