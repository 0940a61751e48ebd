import { resolveEdit } from "../../domain/edits/resolveEdit";
import { getRequestedChanges } from "../../domain/edits/weightChanges";
import type {
  Correction,
  Edit,
  PreviousChoice,
} from "../../domain/model/correction";
import type { FileEntry } from "../../domain/model/file";
import { saveFamilies } from "../families/refreshFamilies";
import type { Ports } from "../ports";
import { loadEditScope } from "./loadEditScope";
import { runEditTransaction, type EditResult } from "./runEditTransaction";

function getPreviousChoices(files: readonly FileEntry[]): PreviousChoice[] {
  return files.flatMap(({ id, familyId, choice }) =>
    familyId === null ? [] : { fileId: id, familyId, choice },
  );
}

/** Rejects with "invalidEdit" or "batchInProgress", and then changes nothing. */
export function applyEdit(
  ports: Ports,
  projectId: string,
  edit: Edit,
): Promise<EditResult> {
  return runEditTransaction(ports, projectId, async (transaction) => {
    const { repositories, currentTime, changeWeights } = transaction;
    const scope = await loadEditScope(repositories, projectId, edit);
    const { files, familyId, chosenFile, rejectedFile } = resolveEdit(
      edit,
      scope,
      () => ports.createId(),
    );
    const winningMarkers = chosenFile?.markers ?? [];
    const correction: Correction = {
      id: ports.createId(),
      projectId,
      kind: edit.kind,
      familyId,
      fromFileId: rejectedFile?.id ?? null,
      toFileId: "fileId" in edit && edit.kind !== "stage" ? edit.fileId : null,
      directoryPath: "directoryPath" in edit ? edit.directoryPath : null,
      winningMarkers,
      previousChoices: getPreviousChoices(scope.files),
      weightChanges: await changeWeights(
        getRequestedChanges(winningMarkers, rejectedFile?.markers ?? []),
      ),
      isUndoable: true,
      createdAt: currentTime,
      undoneAt: null,
    };
    await repositories.corrections.insert(correction);
    const changes = await saveFamilies(repositories, scope.files, files);
    return { ...changes, correction };
  });
}
