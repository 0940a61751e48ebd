import type { FileEntry } from "../model/file";
import { updateChoice } from "./choices";

/** The file's role is suggested anew, unless the user chose to keep it too. */
function changeFamily(file: FileEntry, familyId: string): FileEntry {
  const suggestedFamilyId = file.choice?.suggestedFamilyId ?? file.familyId;
  const isSuggested = suggestedFamilyId === familyId;
  return {
    ...file,
    familyId,
    choice: {
      role: file.choice?.role === "also-keep" ? "also-keep" : null,
      familyId: isSuggested ? null : familyId,
      suggestedFamilyId: isSuggested
        ? undefined
        : (suggestedFamilyId ?? undefined),
      sha256: file.sha256,
    },
  };
}

export function moveToFamily(
  files: readonly FileEntry[],
  movedFile: FileEntry,
  familyId: string,
): FileEntry[] {
  return files.map((file) =>
    file.id === movedFile.id ? changeFamily(file, familyId) : file,
  );
}

function isLinkedToFamily(file: FileEntry, familyId: string): boolean {
  return (
    file.familyId === familyId || file.choice?.suggestedFamilyId === familyId
  );
}

/** The families that a reset of `familyId` changes, including that one. */
export function getResetFamilyIds(
  familyId: string,
  regroupedFiles: readonly FileEntry[],
): string[] {
  return regroupedFiles
    .filter((file) => isLinkedToFamily(file, familyId))
    .flatMap((file) => [
      file.familyId ?? familyId,
      file.choice?.suggestedFamilyId ?? familyId,
    ])
    .concat(familyId);
}

/**
 * Clears a family's choices, and returns the files that the user moved into or
 * out of it. `regroupedFiles` are all moved and split files of the project.
 */
export function resetFamily(
  files: readonly FileEntry[],
  familyId: string,
  regroupedFiles: readonly FileEntry[],
): FileEntry[] {
  const editedFamilyIds = new Set<string | null | undefined>();
  for (const file of files) {
    if (file.choice?.role && !isLinkedToFamily(file, familyId)) {
      editedFamilyIds.add(file.familyId);
    }
  }
  for (const file of regroupedFiles) {
    if (isLinkedToFamily(file, familyId)) continue;
    editedFamilyIds.add(file.familyId).add(file.choice?.suggestedFamilyId);
  }

  return files.map((member) => {
    const file = isLinkedToFamily(member, familyId)
      ? {
          ...member,
          familyId: member.choice?.suggestedFamilyId ?? familyId,
          choice: null,
        }
      : member;
    if (!editedFamilyIds.has(file.familyId)) return { ...file, choice: null };
    return file === member ? file : updateChoice(file, { sha256: file.sha256 });
  });
}
