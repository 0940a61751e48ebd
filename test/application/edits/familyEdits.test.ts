import { createEditableProject } from "../../support/createEditableProject";

const FILES = ["lease_v1.docx", "lease_v2.docx", "lease_v3.docx", "memo.docx"];

describe("split", () => {
  test("makes the file the keep of a new family", async () => {
    const project = await createEditableProject(FILES);

    await project.editFile("split", "lease_v1.docx");

    expect(await project.getFamily("lease_v1.docx")).toMatchObject({
      keepFileName: "lease_v1.docx",
      memberCount: 1,
      userEdited: true,
    });
  });

  test("promotes the next best file when the keep leaves", async () => {
    const project = await createEditableProject(FILES);

    await project.editFile("split", "lease_v3.docx");

    expect(await project.getFamily("lease_v1.docx")).toMatchObject({
      keepFileName: "lease_v2.docx",
      userEdited: true,
    });
  });
});

describe("move to family", () => {
  test("keeps a moved file that is another document", async () => {
    const project = await createEditableProject(FILES);

    await project.moveToFamily("memo.docx", "lease_v1.docx");

    expect(await project.getFamily("memo.docx")).toMatchObject({
      memberCount: 4,
      pendingFileCount: 2,
    });
  });

  test("removes a family that became empty", async () => {
    const project = await createEditableProject(FILES);
    const { id } = await project.getFamily("memo.docx");

    const result = await project.moveToFamily("memo.docx", "lease_v1.docx");

    expect(result.removedFamilyIds).toEqual([id]);
    expect(await project.listFamilies()).toHaveLength(1);
  });
});

describe("reset", () => {
  test("restores the suggested roles", async () => {
    const project = await createEditableProject(FILES);
    const suggestedFiles = await project.listFiles();
    await project.editFile("setKeep", "lease_v1.docx");

    await project.editFamily("reset", "lease_v1.docx");

    expect(await project.listFiles()).toEqual(suggestedFiles);
  });

  test("brings back a file that was split out", async () => {
    const project = await createEditableProject(FILES);
    const suggestedFamilies = await project.listFamilies();
    await project.editFile("split", "lease_v1.docx");

    await project.editFamily("reset", "lease_v2.docx");

    expect(await project.listFamilies()).toEqual(suggestedFamilies);
  });

  test("returns a file that was moved in", async () => {
    const project = await createEditableProject(FILES);
    const suggestedFamily = await project.getFamily("memo.docx");
    await project.moveToFamily("memo.docx", "lease_v1.docx");

    await project.editFamily("reset", "lease_v1.docx");

    expect(await project.getFamily("memo.docx")).toEqual(suggestedFamily);
  });

  test("leaves the choices of the family that a file returns to", async () => {
    const project = await createEditableProject(FILES);
    await project.editFile("split", "lease_v1.docx");
    await project.editFile("alsoKeep", "lease_v2.docx");

    await project.editFamily("reset", "lease_v1.docx");

    expect(await project.getFamily("lease_v1.docx")).toMatchObject({
      alsoKeepIds: [(await project.getFile("lease_v2.docx")).id],
      hasNewFiles: false,
    });
  });
});
