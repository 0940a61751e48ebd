import memoize from "lodash/memoize";
import { getErrorCode } from "../../domain/errors";
import type { FileEntry } from "../../domain/model/file";
import {
  getBaseName,
  getCollisionKey,
  getParentPath,
} from "../../domain/paths";
import type { HashedFile } from "../../domain/scan/scannedTree";
import { throwIfScanMustEnd, type ListEntries } from "./scanReads";

/**
 * Finds the staged files that the user moved back outside the app: their bytes
 * are at the original path, and their Review path is vacant.
 */
export async function findVacatedFileIds(
  listEntries: ListEntries,
  stagedFiles: readonly FileEntry[],
  files: readonly HashedFile[],
): Promise<Set<string>> {
  const vacatedFileIds = new Set<string>();
  if (stagedFiles.length === 0) return vacatedFileIds;
  const hashesByPath = new Map(
    files.map((file) => [file.relativePath, file.sha256]),
  );
  // Null for a directory that cannot be read, which may still hold the file.
  const getNameKeys = memoize(async (directoryPath: string) => {
    try {
      const entries = await listEntries(directoryPath);
      return new Set(entries.map(({ name }) => getCollisionKey(name)));
    } catch (error) {
      throwIfScanMustEnd(error);
      return getErrorCode(error) === "notFound" ? new Set<string>() : null;
    }
  });
  for (const { id, relativePath, reviewPath, sha256 } of stagedFiles) {
    if (!reviewPath || hashesByPath.get(relativePath) !== sha256) continue;
    const nameKeys = await getNameKeys(getParentPath(reviewPath));
    if (nameKeys && !nameKeys.has(getCollisionKey(getBaseName(reviewPath)))) {
      vacatedFileIds.add(id);
    }
  }
  return vacatedFileIds;
}
