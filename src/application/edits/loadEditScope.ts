import { getResetFamilyIds } from "../../domain/edits/familyEdits";
import type { EditScope } from "../../domain/edits/resolveEdit";
import type { Edit } from "../../domain/model/correction";
import type { FileEntry } from "../../domain/model/file";
import { getFamilyIds } from "../families/refreshFamilies";
import type { Repositories } from "../ports/database";

async function listRegroupedFiles(
  { corrections, files }: Repositories,
  projectId: string,
): Promise<FileEntry[]> {
  const fileIds = await corrections.listRegroupedFileIds(projectId);
  const candidates = await files.listByIds(fileIds);
  return candidates.filter(
    ({ familyId, choice }) => familyId && choice?.familyId,
  );
}

async function listTouchedFamilyIds(
  { files }: Repositories,
  projectId: string,
  edit: Edit,
): Promise<string[]> {
  if (edit.kind === "keepDirectory") {
    const entries = await files.listByDirectory(projectId, edit.directoryPath);
    return getFamilyIds(
      entries.filter(({ location }) => location === "original"),
    );
  }
  if ("familyId" in edit) return [edit.familyId];
  const familyIds = getFamilyIds(await files.listByIds([edit.fileId]));
  return edit.kind === "moveToFamily"
    ? [...familyIds, edit.targetFamilyId]
    : familyIds;
}

/** Loads only the families that `edit` touches. */
export async function loadEditScope(
  repositories: Repositories,
  projectId: string,
  edit: Edit,
): Promise<EditScope> {
  const isReset = edit.kind === "reset";
  const regroupedFiles = isReset
    ? await listRegroupedFiles(repositories, projectId)
    : [];
  const familyIds = isReset
    ? getResetFamilyIds(edit.familyId, regroupedFiles)
    : await listTouchedFamilyIds(repositories, projectId, edit);
  const files = await repositories.files.listByFamilies(familyIds);
  return {
    files: files.filter((file) => file.projectId === projectId),
    regroupedFiles,
  };
}
