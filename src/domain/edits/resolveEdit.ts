import { SheafError } from "../errors";
import type { Edit } from "../model/correction";
import type { FileEntry } from "../model/file";
import { acknowledgeFiles } from "./choices";
import { moveToFamily, resetFamily } from "./familyEdits";
import {
  alsoKeep,
  keepAll,
  keepDirectory,
  keepOnlyOne,
  setKeep,
  stageFile,
} from "./roleEdits";

export interface EditScope {
  /** Every member of the families that the edit touches. */
  files: readonly FileEntry[];
  /** For a reset: every file of the project that the user moved or split. */
  regroupedFiles: readonly FileEntry[];
}

interface EditOutcome {
  /** The scope's files in the same order, with their new choices and families. */
  files: FileEntry[];
  familyId: string | null;
  chosenFile?: FileEntry;
  rejectedFile?: FileEntry;
}

type FileEdit = Extract<Edit, { fileId: string }>;

function assertValidEdit(isValid: unknown, message: string): asserts isValid {
  if (!isValid) throw new SheafError("invalidEdit", message);
}

function getKeep(
  files: readonly FileEntry[],
  familyId: string | null,
): FileEntry {
  const keep = files.find(
    (file) => file.familyId === familyId && file.role === "keep",
  );
  assertValidEdit(
    keep?.location === "original",
    `no family has id ${familyId}`,
  );
  return keep;
}

function resolveFileEdit(
  edit: FileEdit,
  files: readonly FileEntry[],
  createId: () => string,
): EditOutcome {
  const file = files.find(({ id }) => id === edit.fileId);
  assertValidEdit(
    file?.location === "original",
    `file ${edit.fileId} is not in its original location`,
  );
  const { familyId } = file;
  const keep = getKeep(files, familyId);

  if (edit.kind === "moveToFamily") {
    const targetKeep = getKeep(files, edit.targetFamilyId);
    assertValidEdit(targetKeep !== keep, `file ${file.id} is in ${familyId}`);
    return { familyId, files: moveToFamily(files, file, edit.targetFamilyId) };
  }
  if (edit.kind === "split") {
    assertValidEdit(
      files.some((other) => other !== file && other.location === "original"),
      `file ${file.id} is the only member of ${familyId}`,
    );
    return { familyId, files: moveToFamily(files, file, createId()) };
  }

  assertValidEdit(file !== keep, `file ${file.id} is the keep of ${familyId}`);
  switch (edit.kind) {
    case "setKeep":
      return {
        familyId,
        files: setKeep(files, file),
        chosenFile: file,
        rejectedFile: keep,
      };
    case "alsoKeep":
      return { familyId, files: alsoKeep(files, file), chosenFile: file };
    case "stage":
      assertValidEdit(file.role !== "staged", `file ${file.id} is staged`);
      return {
        familyId,
        files: stageFile(files, file, keep),
        rejectedFile: file,
      };
  }
}

/** Turns an edit into choices. Throws "invalidEdit" when it does not apply. */
export function resolveEdit(
  edit: Edit,
  scope: EditScope,
  createId: () => string,
): EditOutcome {
  if (edit.kind === "reset") {
    const { familyId } = edit;
    assertValidEdit(
      scope.files.some((file) => file.familyId === familyId),
      `no family has id ${familyId}`,
    );
    return {
      familyId,
      files: resetFamily(scope.files, familyId, scope.regroupedFiles),
    };
  }

  const files = acknowledgeFiles(scope.files);
  if ("fileId" in edit) return resolveFileEdit(edit, files, createId);
  if (edit.kind === "keepDirectory") {
    assertValidEdit(files.length > 0, `no file is in "${edit.directoryPath}"`);
    return { familyId: null, files: keepDirectory(files, edit.directoryPath) };
  }
  const { familyId } = edit;
  const keep = getKeep(files, familyId);
  switch (edit.kind) {
    case "keepOnlyOne":
      return { familyId, files: keepOnlyOne(files, keep) };
    case "keepAll":
      return { familyId, files: keepAll(files) };
    case "confirm":
      return { familyId, files };
  }
}
