import { getErrorCode, SheafError } from "../../domain/errors";
import type { FileEntry, SkipReason } from "../../domain/model/file";
import {
  getBaseName,
  isReviewDirectoryName,
  joinPath,
} from "../../domain/paths";
import { MAX_SCAN_FILE_COUNT } from "../../domain/scan/limits";
import type { ListedFile, ScannedTree } from "../../domain/scan/scannedTree";
import { getSkipReason } from "../../domain/scan/skipRules";
import type { DirectoryEntry } from "../ports/directoryAccess";
import { runConcurrently } from "../support/runConcurrently";
import { createStagedFileDetector } from "./createStagedFileDetector";
import { getReadFailureReason, type ListEntries } from "./scanReads";

const LISTING_CONCURRENCY = 4;

async function listRoot(listEntries: ListEntries): Promise<DirectoryEntry[]> {
  try {
    return await listEntries("");
  } catch (cause) {
    const code = getErrorCode(cause);
    if (code !== "notFound" && code !== "unreadable") throw cause;
    throw new SheafError("accessLost", `listing the root ended with ${code}`, {
      cause,
    });
  }
}

/**
 * Lists the directory breadth first and applies the skip rules. Rejects with
 * "tooManyFiles" as soon as the count exceeds `MAX_SCAN_FILE_COUNT`.
 */
export async function listTree(
  listEntries: ListEntries,
  otherProjectsStagedFiles: readonly FileEntry[],
  onFilesListed: (files: readonly ListedFile[]) => void,
): Promise<ScannedTree<ListedFile>> {
  const tree: ScannedTree<ListedFile> = { files: [], skippedFiles: [] };
  const containsStagedFile = createStagedFileDetector(
    listEntries,
    otherProjectsStagedFiles,
  );

  /** Returns the subdirectories to list next. */
  function addEntries(
    directoryPath: string,
    depth: number,
    entries: readonly DirectoryEntry[],
  ): string[] {
    const subdirectoryPaths: string[] = [];
    for (const entry of entries) {
      const { name, sizeBytes, modifiedAt } = entry;
      const relativePath = joinPath(directoryPath, name);
      const isDirectory = entry.kind === "directory";
      const reason = getSkipReason(entry, depth);
      if (reason) {
        tree.skippedFiles.push({ relativePath, isDirectory, reason });
      } else if (!isDirectory) {
        tree.files.push({ relativePath, name, sizeBytes, modifiedAt });
      } else if (depth > 0 || !isReviewDirectoryName(name)) {
        subdirectoryPaths.push(relativePath);
      }
    }
    if (tree.files.length > MAX_SCAN_FILE_COUNT) {
      throw new SheafError(
        "tooManyFiles",
        `file count must be at most ${MAX_SCAN_FILE_COUNT}, found at least ${tree.files.length}; scan a subdirectory instead`,
      );
    }
    onFilesListed(tree.files);
    return subdirectoryPaths;
  }

  async function readSubdirectory(
    path: string,
  ): Promise<DirectoryEntry[] | SkipReason> {
    try {
      const isOtherProjectReview =
        isReviewDirectoryName(getBaseName(path)) &&
        (await containsStagedFile(path));
      if (isOtherProjectReview) return "otherProjectReview";
      return await listEntries(path);
    } catch (error) {
      return getReadFailureReason(error);
    }
  }

  async function addSubdirectory(
    relativePath: string,
    depth: number,
  ): Promise<string[]> {
    const result = await readSubdirectory(relativePath);
    if (Array.isArray(result)) return addEntries(relativePath, depth, result);
    tree.skippedFiles.push({ relativePath, isDirectory: true, reason: result });
    return [];
  }

  let paths = addEntries("", 0, await listRoot(listEntries));
  for (let depth = 1; paths.length > 0; depth++) {
    const childPaths = await runConcurrently(
      paths,
      LISTING_CONCURRENCY,
      (path) => addSubdirectory(path, depth),
    );
    paths = childPaths.flat();
  }
  return tree;
}
