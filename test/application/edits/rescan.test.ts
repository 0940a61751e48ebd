import { restoreFiles } from "../../../src/application/moves/restoreFiles";
import { createEditableProject } from "../../support/createEditableProject";

const VERSIONS = ["lease_v1.docx", "lease_v2.docx", "lease_v3.docx"];

test("keeps family ids and choices", async () => {
  const project = await createEditableProject([...VERSIONS, "memo.docx"]);
  await project.editFile("setKeep", "lease_v1.docx");
  await project.editFile("split", "lease_v2.docx");
  await project.moveToFamily("memo.docx", "lease_v1.docx");
  const editedFamilies = await project.listFamilies();

  await project.scanAgain();

  const families = await project.listFamilies();
  expect(new Set(families)).toEqual(new Set(editedFamilies));
});

test("keeps the family id when a newer version becomes the keep", async () => {
  const project = await createEditableProject(VERSIONS);
  const { id } = await project.getFamily("lease_v1.docx");
  project.directory.writeFile("lease_v4.docx", "v4");

  await project.scanAgain();

  expect((await project.getFamily("lease_v4.docx")).id).toBe(id);
});

test("does not stage a file that arrives after a choice", async () => {
  const project = await createEditableProject(VERSIONS);
  await project.editFile("setKeep", "lease_v1.docx");
  project.directory.writeFile("lease_v4.docx", "v4");

  await project.scanAgain();

  expect(await project.getRoles()).toEqual({
    "lease_v1.docx": "keep",
    "lease_v2.docx": "staged",
    "lease_v3.docx": "staged",
    "lease_v4.docx": "also-keep",
  });
});

test("does not stage a file whose bytes change after a choice", async () => {
  const project = await createEditableProject(VERSIONS);
  await project.editFile("setKeep", "lease_v1.docx");
  project.directory.writeFile("lease_v3.docx", "edited later");

  await project.scanAgain();

  expect((await project.getFile("lease_v3.docx")).role).toBe("also-keep");
});

test("does not reapply an expired choice at the next edit", async () => {
  const project = await createEditableProject(VERSIONS);
  await project.editFile("setKeep", "lease_v1.docx");
  project.directory.writeFile("lease_v3.docx", "edited later");
  await project.scanAgain();

  await project.editFile("alsoKeep", "lease_v2.docx");

  expect((await project.getFile("lease_v3.docx")).role).toBe("also-keep");
});

test("flags an edited family with a new file until the next edit", async () => {
  const project = await createEditableProject(VERSIONS);
  await project.editFile("setKeep", "lease_v1.docx");
  project.directory.writeFile("lease_v4.docx", "v4");

  await project.scanAgain();
  expect((await project.getFamily("lease_v1.docx")).hasNewFiles).toBe(true);

  await project.editFile("alsoKeep", "lease_v2.docx");
  expect((await project.getFamily("lease_v1.docx")).hasNewFiles).toBe(false);
});

test("confirming new files clears the flag and changes no role", async () => {
  const project = await createEditableProject(VERSIONS);
  await project.editFile("setKeep", "lease_v1.docx");
  project.directory.writeFile("lease_v4.docx", "v4");
  await project.scanAgain();
  const roles = await project.getRoles();

  await project.editFamily("confirm", "lease_v1.docx");

  expect((await project.getFamily("lease_v1.docx")).hasNewFiles).toBe(false);
  expect(await project.getRoles()).toEqual(roles);
});

test("drops a choice once the keep that it was made for is gone", async () => {
  const project = await createEditableProject([
    "invoice_1001.pdf",
    "invoice_1002.pdf",
    "invoice_1003.pdf",
  ]);
  await project.editFamily("keepOnlyOne", "invoice_1001.pdf");
  project.directory.removePath("invoice_1003.pdf");

  await project.scanAgain();

  const family = await project.getFamily("invoice_1001.pdf");
  expect(family.pendingFileCount).toBe(0);
});

test("does not stage the keep of a family that the user kept whole", async () => {
  const project = await createEditableProject(VERSIONS);
  await project.editFamily("keepAll", "lease_v1.docx");
  project.directory.writeFile("lease_v4.docx", "v4");

  await project.scanAgain();

  expect((await project.getFile("lease_v3.docx")).role).toBe("also-keep");
});

test("lists a file in Review in its family with its recorded score", async () => {
  const project = await createEditableProject(VERSIONS);
  await project.editFile("setKeep", "lease_v1.docx");
  await project.moveStagedFiles();
  const { familyId, score } = await project.getFile("lease_v3.docx");
  project.directory.writeFile("lease_v4.docx", "v4");

  await project.scanAgain();

  expect(await project.getFile("lease_v3.docx")).toMatchObject({
    location: "review",
    familyId,
    score,
  });
});

test("never makes a file in Review the keep", async () => {
  const project = await createEditableProject(VERSIONS);
  await project.editFile("alsoKeep", "lease_v1.docx");
  await project.moveStagedFiles();
  project.directory.removePath("lease_v3.docx");

  await project.scanAgain();

  expect((await project.getFile("lease_v1.docx")).role).toBe("keep");
});

test("brings a family back when its only remaining files are restored", async () => {
  const project = await createEditableProject([...VERSIONS, "memo.docx"]);
  const { id } = await project.getFamily("lease_v1.docx");
  await project.moveStagedFiles();
  project.directory.removePath("lease_v3.docx");
  await project.scanAgain();

  await restoreFiles(project.ports, project.projectId, { kind: "all" });

  expect(await project.getFamily("lease_v1.docx")).toMatchObject({
    id,
    keepFileName: "lease_v2.docx",
  });
});
