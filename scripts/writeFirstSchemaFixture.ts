// Writes the database that every later release must keep opening: a project
// with an edit, moved and restored files, and a batch that was interrupted.
import assert from "node:assert";
import { rmSync, writeFileSync } from "node:fs";
import { applyEdit } from "../src/application/edits/applyEdit";
import { saveEntitlement } from "../src/application/entitlement/saveEntitlement";
import { applyPlan } from "../src/application/moves/applyPlan";
import { restoreFiles } from "../src/application/moves/restoreFiles";
import { buildPlan } from "../src/application/plan/buildPlan";
import { scanProject } from "../src/application/scan/scanProject";
import { saveSettings } from "../src/application/settings/settings";
import { createDatabase } from "../src/infrastructure/database/createDatabase";
import migrations from "../src/infrastructure/database/migrations/bundle.json";
import { createLibsqlConnection } from "../test/fakes/libsqlConnection";
import { readAllRecords } from "../test/fixtures/firstSchema/readAllRecords";
import {
  createScannedProject,
  type TestProject,
} from "../test/support/createScannedProject";
import { createTestPorts } from "../test/support/createTestPorts";

const DATABASE_PATH = "test/fixtures/firstSchema/sheaf.db";
const RECORDS_PATH = "test/fixtures/firstSchema/records.json";

const FILE_PATHS = [
  "Müller/offer final.pdf",
  "Müller/offer signed.pdf",
  "report_v1.txt",
  "report_v2.txt",
  "report_v3.txt",
  ".DS_Store",
];

async function createHistory(project: TestProject): Promise<void> {
  const { ports, projectId, directory } = project;
  const files = await ports.database.files.listByProject(projectId);
  const finalOffer = files.find(({ name }) => name === "offer final.pdf");
  const firstReport = files.find(({ name }) => name === "report_v1.txt");
  assert(finalOffer && firstReport);

  await saveEntitlement(ports, "transaction");
  await saveSettings(ports, { isMemoryEnabled: true });
  await applyEdit(ports, projectId, { kind: "setKeep", fileId: finalOffer.id });
  await applyPlan(ports, await buildPlan(ports, projectId));
  await restoreFiles(ports, projectId, {
    kind: "file",
    fileId: firstReport.id,
  });
  await ports.database.exportRecords.insert({
    id: ports.createId(),
    projectIds: [projectId],
    formats: ["csv"],
    createdAt: ports.getCurrentTime(),
    fileNames: ["Documents.csv"],
  });
  directory.addFile("report_v4.txt");
  await scanProject(ports, projectId);
}

async function writeFixture(): Promise<void> {
  assert.equal(migrations.length, 1, "the schema is no longer the first one");
  const connection = createLibsqlConnection();
  const ports = await createTestPorts(connection);
  const project = await createScannedProject(FILE_PATHS, { ports });
  await createHistory(project);

  // The copy is what a crash between the journal write and the move leaves.
  rmSync(DATABASE_PATH, { force: true });
  project.directory.injectFault({
    operation: "moveFile",
    callCount: 1,
    effect: "callBefore",
    callback: () =>
      void connection.executeScript(`VACUUM INTO '${DATABASE_PATH}'`),
  });
  const plan = await buildPlan(ports, project.projectId);
  await applyPlan(ports, plan);

  const fixture = createDatabase(createLibsqlConnection(DATABASE_PATH));
  await fixture.moveJournal.saveStaleFamilies(
    plan.moves.map(({ familyId }) => ({ familyId, projectId: plan.projectId })),
  );
  const records = await readAllRecords(fixture);
  writeFileSync(RECORDS_PATH, `${JSON.stringify(records, null, 2)}\n`);
}

void writeFixture();
