import { getChosenSuperseders } from "../analysis/applyChoices";
import type { FileChoice, FileEntry } from "../model/file";

export function updateChoice(
  file: FileEntry,
  changes: Partial<FileChoice>,
): FileEntry {
  return {
    ...file,
    choice: { role: null, familyId: null, ...file.choice, ...changes },
  };
}

export function chooseRole(
  file: FileEntry,
  role: "keep" | "also-keep" | null,
): FileEntry {
  return updateChoice(file, { role, keepFileId: undefined });
}

export function chooseStaged(file: FileEntry, keep: FileEntry): FileEntry {
  return updateChoice(file, { role: "staged", keepFileId: keep.id });
}

/**
 * Records that the user has seen `files` with their current bytes. Expired
 * choices are dropped, so that the new hash does not reapply them.
 */
export function acknowledgeFiles(files: readonly FileEntry[]): FileEntry[] {
  const superseders = getChosenSuperseders(files);
  return files.map((file) => {
    const isExpired =
      file.choice?.role === "staged" && !superseders.has(file.id);
    return updateChoice(isExpired ? chooseRole(file, null) : file, {
      sha256: file.sha256,
    });
  });
}
