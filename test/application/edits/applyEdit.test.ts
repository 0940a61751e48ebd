import { createEditableProject } from "../../support/createEditableProject";

const FILES = ["lease final.docx", "lease signed.docx", "memo.docx"];

test("logs a Correction with the chosen and the rejected file", async () => {
  const project = await createEditableProject(FILES);

  await project.editFile("setKeep", "lease final.docx");

  const { corrections } = project.ports.database;
  expect(await corrections.listByProject(project.projectId)).toMatchObject([
    {
      kind: "setKeep",
      familyId: (await project.getFamily("lease final.docx")).id,
      fromFileId: (await project.getFile("lease signed.docx")).id,
      toFileId: (await project.getFile("lease final.docx")).id,
      winningMarkers: ["final"],
    },
  ]);
});

test("saves only the family that the edit touches", async () => {
  const project = await createEditableProject(FILES);

  const result = await project.editFile("setKeep", "lease final.docx");

  expect(result.savedFamilies).toEqual([
    await project.getFamily("lease final.docx"),
  ]);
});

test.each([
  ["stage", "lease signed.docx"],
  ["alsoKeep", "lease signed.docx"],
  ["split", "memo.docx"],
] as const)("rejects %s of %s", async (kind, path) => {
  const project = await createEditableProject(FILES);

  await expect(project.editFile(kind, path)).rejects.toMatchObject({
    code: "invalidEdit",
  });
});

test("rejects a file in Review as the keep", async () => {
  const project = await createEditableProject(FILES);
  await project.moveStagedFiles();

  await expect(
    project.editFile("setKeep", "lease final.docx"),
  ).rejects.toMatchObject({ code: "invalidEdit" });
});

test("rejects an edit during a batch", async () => {
  const project = await createEditableProject(FILES);
  await project.ports.batchMutex.acquire();

  await expect(
    project.editFile("setKeep", "lease final.docx"),
  ).rejects.toMatchObject({ code: "batchInProgress" });
});
