import { canUndoEdit } from "../../../src/application/edits/undoEdit";
import { createEditableProject } from "../../support/createEditableProject";

const VERSIONS = ["lease_v1.docx", "lease_v2.docx", "lease_v3.docx"];

test("reverses the latest edit first", async () => {
  const project = await createEditableProject(VERSIONS);
  await project.editFile("alsoKeep", "lease_v1.docx");
  const filesAfterFirstEdit = await project.listFiles();
  await project.editFile("split", "lease_v2.docx");

  await project.undoEdit();

  expect(await project.listFiles()).toEqual(filesAfterFirstEdit);
});

test("leaves the Correction in the log, marked as undone", async () => {
  const project = await createEditableProject(VERSIONS);
  await project.editFile("alsoKeep", "lease_v1.docx");

  await project.undoEdit();

  const { corrections } = project.ports.database;
  expect(await corrections.listByProject(project.projectId)).toMatchObject([
    { isUndoable: false, undoneAt: expect.any(Number) },
  ]);
});

test("rejects when nothing was edited", async () => {
  const project = await createEditableProject(VERSIONS);

  await expect(project.undoEdit()).rejects.toMatchObject({
    code: "invalidEdit",
  });
});

test.each(["scanAgain", "moveStagedFiles"] as const)(
  "ends at %s",
  async (action) => {
    const project = await createEditableProject(VERSIONS);
    await project.editFile("alsoKeep", "lease_v1.docx");

    await project[action]();

    expect(await canUndoEdit(project.ports, project.projectId)).toBe(false);
  },
);
