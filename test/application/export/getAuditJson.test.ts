import { applyEdit } from "../../../src/application/edits/applyEdit";
import { getAuditJson } from "../../../src/application/export/getAuditJson";
import { restoreFiles } from "../../../src/application/moves/restoreFiles";
import { scanProject } from "../../../src/application/scan/scanProject";
import { createAuditText } from "../../../src/features/Export/createAuditText";
import { applyDefaultPlan } from "../../support/createProjectAudit";
import {
  createScannedProject,
  type TestProject,
} from "../../support/createScannedProject";

const VERSIONS = ["Leases/lease v1.docx", "Leases/lease v2.docx"];
const ISO_DATE = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]{12}Z$/);

async function readAudit({ ports, projectId }: TestProject, locale = "en") {
  return JSON.parse(
    await getAuditJson(ports, projectId, createAuditText(locale)),
  );
}

test("a file row has the twelve CSV columns and familyId", async () => {
  const project = await createScannedProject(VERSIONS);

  const { files, families } = await readAudit(project);

  expect(files[0]).toEqual({
    project: "Documents",
    family: "lease",
    file: "lease v2.docx",
    relativePath: "Leases/lease v2.docx",
    sizeBytes: 20,
    modifiedAt: ISO_DATE,
    sha256: expect.stringMatching(/^[0-9a-f]{64}$/),
    role: "keep",
    score: 30,
    reasons: "highest version v2 (+20); newest (+10)",
    moveState: null,
    movedAt: null,
    familyId: families[0].id,
  });
});

test("holds a name exactly as it was listed", async () => {
  const name = '=1+1 "Re\u0301sume\u0301"\n🎉.txt';

  const { files } = await readAudit(await createScannedProject([name]));

  expect(files[0].relativePath).toBe(name);
});

test("a staged file that has not moved has no move state", async () => {
  const { files } = await readAudit(await createScannedProject(VERSIONS));

  expect(files[1]).toMatchObject({
    role: "staged",
    moveState: null,
    movedAt: null,
  });
});

test("a failed move has no movedAt", async () => {
  const project = await createScannedProject(VERSIONS);
  project.directory.writeFile("Leases/lease v1.docx", "edited");
  await applyDefaultPlan(project);

  const { files } = await readAudit(project);

  expect(files[1]).toMatchObject({ moveState: "failed", movedAt: null });
});

test("the history keeps a move after its restore", async () => {
  const project = await createScannedProject(VERSIONS);
  await applyDefaultPlan(project);
  await restoreFiles(project.ports, project.projectId, { kind: "all" });

  const { moveHistory } = await readAudit(project);

  const paths = {
    fromPath: "Leases/lease v1.docx",
    toPath: "Review/Leases/lease v1.docx",
  };
  expect(moveHistory).toMatchObject([
    { ...paths, state: "moved", at: ISO_DATE },
    { ...paths, state: "restored", at: ISO_DATE },
  ]);
});

test("gives the suggested keep beside the user's correction", async () => {
  const project = await createScannedProject(VERSIONS);
  const { fileId } = (await readAudit(project)).fileDetails[1];
  await applyEdit(project.ports, project.projectId, {
    kind: "setKeep",
    fileId,
  });

  const audit = await readAudit(project);

  expect(audit).toMatchObject({
    families: [{ keepPath: VERSIONS[0], suggestedKeepPath: VERSIONS[1] }],
    corrections: [
      { kind: "setKeep", chosenPath: VERSIONS[0], rejectedPath: VERSIONS[1] },
    ],
  });
});

test("lists a file whose family has gone", async () => {
  const project = await createScannedProject(VERSIONS);
  await project.ports.database.families.removeAll([
    (await readAudit(project)).families[0].id,
  ]);

  const { files } = await readAudit(project);

  expect(files).toMatchObject([{ familyId: null }, { familyId: null }]);
});

test("lists skipped files with their reason", async () => {
  const project = await createScannedProject(["a.txt", "~$a.docx"]);

  const { skippedFiles } = await readAudit(project);

  expect(skippedFiles).toMatchObject([
    { relativePath: "~$a.docx", reason: "lockFile" },
  ]);
});

test("the summary counts a moved file as in Review", async () => {
  const project = await createScannedProject(VERSIONS);
  await applyDefaultPlan(project);

  const { summary } = await readAudit(project);

  expect(summary).toMatchObject({
    total: { fileCount: 2, sizeBytes: 40 },
    kept: { fileCount: 1 },
    inReview: { fileCount: 1 },
    plannedToMove: { fileCount: 0 },
  });
});

test("translates the reasons but not the role", async () => {
  const { files } = await readAudit(await createScannedProject(VERSIONS), "de");

  expect(files[0]).toMatchObject({
    role: "keep",
    reasons: "höchste Version v2 (+20); neueste (+10)",
  });
});

describe("after the keep was renamed and scanned again", () => {
  async function createProjectWithRenamedKeep() {
    const project = await createScannedProject(VERSIONS);
    await applyDefaultPlan(project);
    project.directory.removePath("Leases/lease v2.docx");
    project.directory.addFile("Leases/lease v9.docx");
    await scanProject(project.ports, project.projectId);
    return project;
  }

  test("the old name has no row", async () => {
    const { files } = await readAudit(await createProjectWithRenamedKeep());

    expect(files).toMatchObject([
      { file: "lease v9.docx" },
      { file: "lease v1.docx" },
    ]);
  });

  test("the summary counts the file once", async () => {
    const { summary } = await readAudit(await createProjectWithRenamedKeep());

    expect(summary.total.fileCount).toBe(2);
  });

  test("a file in Review names the file that superseded it at its move", async () => {
    const audit = await readAudit(await createProjectWithRenamedKeep());

    expect(audit.fileDetails.at(-1).supersededByPath).toBe(VERSIONS[1]);
  });
});

test("a file that has left Review keeps its row", async () => {
  const project = await createScannedProject(VERSIONS);
  await applyDefaultPlan(project);
  project.directory.removePath("Review");
  await restoreFiles(project.ports, project.projectId, { kind: "all" });

  const { files } = await readAudit(project);

  expect(files[1]).toMatchObject({ moveState: "restoreBlocked" });
});
