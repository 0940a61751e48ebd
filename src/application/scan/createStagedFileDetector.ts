import type { FileEntry } from "../../domain/model/file";
import { getParentPath, joinPath } from "../../domain/paths";
import type { ListEntries } from "./scanReads";

interface StagedFileIndex {
  /** Paths relative to a Review directory. */
  directoryPaths: Set<string>;
  sizesByPath: Map<string, number[]>;
}

function indexStagedFiles(stagedFiles: readonly FileEntry[]): StagedFileIndex {
  const directoryPaths = new Set<string>();
  const sizesByPath = new Map<string, number[]>();
  for (const { reviewPath, sizeBytes } of stagedFiles) {
    if (reviewPath === null) continue;
    const path = reviewPath.slice(reviewPath.indexOf("/") + 1);
    sizesByPath.set(path, [...(sizesByPath.get(path) ?? []), sizeBytes]);
    let parentPath = getParentPath(path);
    for (; parentPath !== ""; parentPath = getParentPath(parentPath)) {
      directoryPaths.add(parentPath);
    }
  }
  return { directoryPaths, sizesByPath };
}

/**
 * Returns a test of whether a Review directory holds one of `stagedFiles`.
 * Location ids are opaque, so it compares paths below Review, and sizes.
 */
export function createStagedFileDetector(
  listEntries: ListEntries,
  stagedFiles: readonly FileEntry[],
): (reviewDirectoryPath: string) => Promise<boolean> {
  const { directoryPaths, sizesByPath } = indexStagedFiles(stagedFiles);

  async function containsStagedFile(
    directoryPath: string,
    pathInReview = "",
  ): Promise<boolean> {
    for (const { name, kind, sizeBytes } of await listEntries(directoryPath)) {
      const path = joinPath(pathInReview, name);
      if (kind !== "directory") {
        const sizes = sizesByPath.get(path);
        if (sizes?.some((size) => size === (sizeBytes ?? size))) return true;
      } else if (directoryPaths.has(path)) {
        const childPath = joinPath(directoryPath, name);
        if (await containsStagedFile(childPath, path)) return true;
      }
    }
    return false;
  }
  return containsStagedFile;
}
