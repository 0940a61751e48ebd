import { restoreFiles } from "../../../src/application/moves/restoreFiles";
import { createEditableProject } from "../../support/createEditableProject";

const VERSIONS = ["lease_v1.docx", "lease_v2.docx", "lease_v3.docx"];
const INVOICES = ["invoice_1001.pdf", "invoice_1002.pdf", "invoice_1003.pdf"];

describe("set as keep", () => {
  test("stages the other versions behind the chosen file", async () => {
    const project = await createEditableProject(VERSIONS);

    await project.editFile("setKeep", "lease_v1.docx");

    const keep = await project.getFile("lease_v1.docx");
    const staged = { role: "staged", supersededByFileId: keep.id };
    expect(keep.role).toBe("keep");
    expect(await project.getFile("lease_v2.docx")).toMatchObject(staged);
    expect(await project.getFile("lease_v3.docx")).toMatchObject(staged);
  });

  test("records the suggested keep beside the chosen one", async () => {
    const project = await createEditableProject(VERSIONS);

    await project.editFile("setKeep", "lease_v1.docx");

    expect(await project.getFamily("lease_v1.docx")).toMatchObject({
      keepFileName: "lease_v1.docx",
      suggestedKeepFileId: (await project.getFile("lease_v3.docx")).id,
      userEdited: true,
    });
  });

  test("keeps the previous keep when it is another document", async () => {
    const project = await createEditableProject(INVOICES);

    await project.editFile("setKeep", "invoice_1001.pdf");

    expect(await project.getFile("invoice_1003.pdf")).toMatchObject({
      role: "also-keep",
      retentionReason: "differentNumber",
    });
  });

  test("clears the retention reasons of its own document", async () => {
    const project = await createEditableProject([
      "lease v1.docx",
      "lease v2 signed.docx",
      "lease v3.docx",
    ]);

    await project.editFile("setKeep", "lease v1.docx");

    expect(await project.getFile("lease v3.docx")).toMatchObject({
      role: "staged",
      retentionReason: null,
    });
  });

  test("leaves a file that the user also keeps", async () => {
    const project = await createEditableProject(VERSIONS);
    await project.editFile("alsoKeep", "lease_v2.docx");

    await project.editFile("setKeep", "lease_v1.docx");

    expect((await project.getFile("lease_v2.docx")).role).toBe("also-keep");
  });

  test("supersedes a file that the user staged", async () => {
    const project = await createEditableProject(INVOICES);
    await project.editFile("stage", "invoice_1001.pdf");

    await project.editFile("setKeep", "invoice_1002.pdf");

    expect(await project.getFile("invoice_1001.pdf")).toMatchObject({
      supersededByFileId: (await project.getFile("invoice_1002.pdf")).id,
    });
  });

  test("keeps another document whose bytes only the replaced keep had", async () => {
    const project = await createEditableProject([
      "lease_v1.docx",
      { path: "attachment.docx", content: "same" },
      { path: "lease_v2.docx", content: "same" },
    ]);

    await project.editFile("setKeep", "lease_v1.docx");

    expect((await project.getFile("attachment.docx")).role).toBe("also-keep");
  });

  test("leaves a file that was sent to Review and then restored on its own", async () => {
    const project = await createEditableProject(INVOICES);
    await project.editFile("stage", "invoice_1001.pdf");
    await project.moveStagedFiles();
    const { id: fileId } = await project.getFile("invoice_1001.pdf");
    await restoreFiles(project.ports, project.projectId, {
      kind: "file",
      fileId,
    });

    await project.editFile("setKeep", "invoice_1002.pdf");

    expect((await project.getFile("invoice_1001.pdf")).role).toBe("also-keep");
  });
});

describe("also keep", () => {
  test("takes one file out of the plan", async () => {
    const project = await createEditableProject(VERSIONS);

    await project.editFile("alsoKeep", "lease_v1.docx");

    expect(await project.getFamily("lease_v1.docx")).toMatchObject({
      keepFileName: "lease_v3.docx",
      alsoKeepIds: [(await project.getFile("lease_v1.docx")).id],
      pendingFileCount: 1,
    });
  });
});

describe("stage", () => {
  test("stages a retained file together with its earlier versions", async () => {
    const project = await createEditableProject([
      "invoice_1001 draft.pdf",
      ...INVOICES,
    ]);

    await project.editFile("stage", "invoice_1001.pdf");

    expect(await project.getRoles()).toEqual({
      "invoice_1001 draft.pdf": "staged",
      "invoice_1001.pdf": "staged",
      "invoice_1002.pdf": "also-keep",
      "invoice_1003.pdf": "keep",
    });
  });
});

describe("keep only one", () => {
  test("stages the files that were kept as separate documents", async () => {
    const project = await createEditableProject(INVOICES);

    await project.editFamily("keepOnlyOne", "invoice_1001.pdf");

    expect(await project.getRoles()).toEqual({
      "invoice_1001.pdf": "staged",
      "invoice_1002.pdf": "staged",
      "invoice_1003.pdf": "keep",
    });
  });

  test("leaves a signed copy", async () => {
    const project = await createEditableProject([
      "lease v1 signed.docx",
      "lease v2 signed.docx",
    ]);

    await project.editFamily("keepOnlyOne", "lease v1 signed.docx");

    expect(await project.getFile("lease v1 signed.docx")).toMatchObject({
      role: "also-keep",
      retentionReason: "signedCopy",
    });
  });

  test("lets a later keep replace the whole family", async () => {
    const project = await createEditableProject(INVOICES);
    await project.editFamily("keepOnlyOne", "invoice_1001.pdf");

    await project.editFile("setKeep", "invoice_1001.pdf");

    expect(await project.getRoles()).toEqual({
      "invoice_1001.pdf": "keep",
      "invoice_1002.pdf": "staged",
      "invoice_1003.pdf": "staged",
    });
  });
});

describe("keep all", () => {
  test("stages nothing and leaves the keep", async () => {
    const project = await createEditableProject(VERSIONS);

    await project.editFamily("keepAll", "lease_v1.docx");

    expect(await project.getFamily("lease_v1.docx")).toMatchObject({
      keepFileName: "lease_v3.docx",
      pendingFileCount: 0,
    });
  });
});

describe("keep directory", () => {
  test("keeps the files at every depth below the directory, and no others", async () => {
    const project = await createEditableProject([
      "work/2025/plan_v1.txt",
      "work/2025/plan_v2.txt",
      "workshop/notes_v1.txt",
      "workshop/notes_v2.txt",
    ]);

    await project.submitEdit({ kind: "keepDirectory", directoryPath: "work" });

    expect(await project.getRoles()).toMatchObject({
      "work/2025/plan_v1.txt": "also-keep",
      "workshop/notes_v1.txt": "staged",
    });
  });
});
