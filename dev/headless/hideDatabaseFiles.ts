import type { DirectoryAccess } from "../../src/application/ports/directoryAccess";
import { getBaseName, getParentPath } from "../../src/domain/paths";
import { getRelativePathInside } from "./realPaths";

const DATABASE_FILE_SUFFIXES = ["", "-wal", "-shm", "-journal"];

/**
 * Omits the open database and its SQLite side files from every listing, so
 * that a database inside the scanned directory is never hashed or moved.
 */
export function hideDatabaseFiles(
  directoryAccess: DirectoryAccess,
  databasePath: string,
): DirectoryAccess {
  return {
    ...directoryAccess,
    async openDirectory(rootPath) {
      const directory = await directoryAccess.openDirectory(rootPath);
      const relativePath = getRelativePathInside(rootPath, databasePath);
      if (relativePath === null) return directory;
      const hiddenNames = DATABASE_FILE_SUFFIXES.map(
        (suffix) => getBaseName(relativePath) + suffix,
      );
      return {
        ...directory,
        async listDirectory(directoryPath) {
          const listing = await directory.listDirectory(directoryPath);
          if (directoryPath !== getParentPath(relativePath)) return listing;
          const entries = listing.entries.filter(
            ({ name }) => !hiddenNames.includes(name),
          );
          return { ...listing, entries };
        },
      };
    },
  };
}
