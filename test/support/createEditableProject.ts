import { applyEdit } from "../../src/application/edits/applyEdit";
import { undoEdit } from "../../src/application/edits/undoEdit";
import { applyPlan } from "../../src/application/moves/applyPlan";
import { buildPlan } from "../../src/application/plan/buildPlan";
import { scanProject } from "../../src/application/scan/scanProject";
import type { Edit } from "../../src/domain/model/correction";
import { createScannedProject } from "./createScannedProject";

type FileEditKind = "setKeep" | "alsoKeep" | "stage" | "split";
type FamilyEditKind = "keepOnlyOne" | "keepAll" | "confirm" | "reset";

/** A scanned project whose files and families are addressed by path. */
export async function createEditableProject(
  ...parameters: Parameters<typeof createScannedProject>
) {
  const { ports, projectId, directory } = await createScannedProject(
    ...parameters,
  );
  const listFiles = () => ports.database.files.listByProject(projectId);
  const listFamilies = () => ports.database.families.listByProject(projectId);
  const submitEdit = (edit: Edit) => applyEdit(ports, projectId, edit);

  async function getFile(path: string) {
    const file = (await listFiles()).find((file) => file.relativePath === path);
    if (!file) throw new RangeError(`no file has path ${path}`);
    return file;
  }

  async function getFamily(path: string) {
    const { familyId } = await getFile(path);
    const family = (await listFamilies()).find(({ id }) => id === familyId);
    if (!family) throw new RangeError(`file ${path} has no family`);
    return family;
  }

  return {
    ports,
    projectId,
    directory,
    listFiles,
    listFamilies,
    getFile,
    getFamily,
    submitEdit,
    editFile: async (kind: FileEditKind, path: string) =>
      submitEdit({ kind, fileId: (await getFile(path)).id }),
    editFamily: async (kind: FamilyEditKind, memberPath: string) =>
      submitEdit({ kind, familyId: (await getFamily(memberPath)).id }),
    moveToFamily: async (path: string, targetMemberPath: string) =>
      submitEdit({
        kind: "moveToFamily",
        fileId: (await getFile(path)).id,
        targetFamilyId: (await getFamily(targetMemberPath)).id,
      }),
    getRoles: async () =>
      Object.fromEntries(
        (await listFiles()).map((file) => [file.relativePath, file.role]),
      ),
    undoEdit: () => undoEdit(ports, projectId),
    scanAgain: () => scanProject(ports, projectId),
    moveStagedFiles: async () =>
      applyPlan(ports, await buildPlan(ports, projectId)),
  };
}

export type EditableProject = Awaited<ReturnType<typeof createEditableProject>>;
