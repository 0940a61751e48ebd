import { chooseRole } from "../edits/choices";
import { groupByKey } from "../grouping/groupByKey";
import type { FileEntry, TrackedFile } from "../model/file";
import type { HashedFile, ScannedTree } from "./scannedTree";
import {
  detachFromFamily,
  getUnavailablePaths,
  isUnavailable,
  reattachToFamily,
} from "./unavailableFiles";

interface FileReconciliationInput {
  projectId: string;
  tree: ScannedTree<HashedFile>;
  knownFiles: readonly FileEntry[];
  /** Entries that a move record or a correction refers to. */
  historyFileIds: ReadonlySet<string>;
  /** Entries recorded as in Review whose Review path is now vacant. */
  vacatedFileIds: ReadonlySet<string>;
  createId: () => string;
}

export interface FileReconciliation {
  /** The input of the next analysis. */
  trackedFiles: (TrackedFile | FileEntry)[];
  /** Entries that stay recorded, but belong to no family. */
  detachedFiles: FileEntry[];
  removedFileIds: string[];
  /** Entries that the user moved back from Review outside the app. */
  returnedFileIds: string[];
  newFileCount: number;
}

/**
 * `candidates` share the path of `file`. An entry that was staged matches only
 * its own bytes, since any other file at its path is a new one.
 */
function findKnownFile(
  file: HashedFile,
  candidates: readonly FileEntry[],
): FileEntry | undefined {
  const hasSameBytes = ({ sha256 }: FileEntry): boolean =>
    sha256 === file.sha256;
  const unstagedFile =
    candidates.find(({ location }) => location === "original") ??
    candidates.find(({ reviewPath }) => reviewPath === null);
  if (unstagedFile && hasSameBytes(unstagedFile)) return unstagedFile;
  return candidates.find(hasSameBytes) ?? unstagedFile;
}

function updateKnownFile(knownFile: FileEntry, file: HashedFile): FileEntry {
  const updatedFile: FileEntry = {
    ...reattachToFamily(knownFile),
    ...file,
    location: "original",
    reviewPath: null,
  };
  if (knownFile.reviewPath === null) return updatedFile;
  // Like a file that is restored on its own, it must not be staged again.
  return chooseRole(updatedFile, "also-keep");
}

/** Matches the files that a scan read to the project's entries. */
export function reconcileFiles(
  input: FileReconciliationInput,
): FileReconciliation {
  const { projectId, tree, knownFiles, historyFileIds, vacatedFileIds } = input;
  const result: FileReconciliation = {
    trackedFiles: [],
    detachedFiles: [],
    removedFileIds: [],
    returnedFileIds: [],
    newFileCount: 0,
  };
  const candidatesByPath = groupByKey(
    knownFiles.filter(
      ({ id, location }) => location !== "review" || vacatedFileIds.has(id),
    ),
    (file) => file.relativePath,
  );
  const unmatchedFiles = new Set(knownFiles);

  for (const file of tree.files) {
    const candidates = candidatesByPath.get(file.relativePath);
    const knownFile = candidates && findKnownFile(file, candidates);
    if (knownFile) {
      unmatchedFiles.delete(knownFile);
      result.trackedFiles.push(updateKnownFile(knownFile, file));
      if (knownFile.reviewPath) result.returnedFileIds.push(knownFile.id);
    } else {
      result.newFileCount += 1;
      result.trackedFiles.push({
        ...file,
        id: input.createId(),
        projectId,
        location: "original",
        reviewPath: null,
        familyId: null,
        choice: null,
      });
    }
  }

  const unavailablePaths = getUnavailablePaths(tree.skippedFiles);
  for (const file of unmatchedFiles) {
    if (file.location === "review") {
      result.trackedFiles.push(file);
    } else if (
      file.location === "original" &&
      isUnavailable(file.relativePath, unavailablePaths)
    ) {
      result.detachedFiles.push(detachFromFamily(file));
    } else if (historyFileIds.has(file.id) || file.choice !== null) {
      const missingFile: FileEntry = { ...file, location: "missing" };
      if (file.familyId === null) result.detachedFiles.push(missingFile);
      else result.trackedFiles.push(missingFile);
    } else {
      result.removedFileIds.push(file.id);
    }
  }
  return result;
}
