// A known file is unavailable while it exists but cannot be read. Its recorded
// hash may be stale, so it leaves its family: it is neither staged nor the
// reason to stage another file. It keeps its entry and the user's choice.
import type { FileEntry, SkippedFile } from "../model/file";
import { getParentPath } from "../paths";

export function getUnavailablePaths(
  skippedFiles: readonly SkippedFile[],
): Set<string> {
  return new Set(
    skippedFiles
      .filter(
        ({ reason }) => reason === "notDownloaded" || reason === "unreadable",
      )
      .map(({ relativePath }) => relativePath),
  );
}

/** True when `path` or one of its ancestors is in `unavailablePaths`. */
export function isUnavailable(
  path: string,
  unavailablePaths: ReadonlySet<string>,
): boolean {
  if (path === "") return false;
  return (
    unavailablePaths.has(path) ||
    isUnavailable(getParentPath(path), unavailablePaths)
  );
}

/** An edited family's id stays in the choice, because other choices name it. */
export function detachFromFamily(file: FileEntry): FileEntry {
  const suggestedFamilyId =
    file.choice?.suggestedFamilyId ?? file.familyId ?? undefined;
  return {
    ...file,
    familyId: null,
    choice: file.choice && { ...file.choice, suggestedFamilyId },
    role: "keep",
    retentionReason: null,
    supersededByFileId: null,
  };
}

/** Reverses `detachFromFamily`; the next analysis assesses the file again. */
export function reattachToFamily(file: FileEntry): FileEntry {
  if (file.familyId !== null || file.choice === null) return file;
  const { suggestedFamilyId = null, ...choice } = file.choice;
  return choice.familyId === null
    ? { ...file, familyId: suggestedFamilyId, choice }
    : { ...file, familyId: choice.familyId };
}
