import { copyFileSync } from "node:fs";
import { join } from "node:path";
import { restoreFiles } from "../../../src/application/moves/restoreFiles";
import { saveDirectoryBookmark } from "../../../src/application/projects/saveDirectoryBookmark";
import { startApp } from "../../../src/application/startApp";
import { createLibsqlConnection } from "../../fakes/libsqlConnection";
import { readAllRecords } from "../../fixtures/firstSchema/readAllRecords";
import records from "../../fixtures/firstSchema/records.json";
import { createTemporaryDirectory } from "../../support/createTemporaryDirectory";
import { createTestPorts } from "../../support/createTestPorts";

async function openFixture() {
  const path = join(createTemporaryDirectory(), "sheaf.db");
  copyFileSync("test/fixtures/firstSchema/sheaf.db", path);
  const ports = await createTestPorts(createLibsqlConnection(path));
  // The fake's counter would repeat the ids in the fixture.
  return { ...ports, createId: () => `new-${ports.createId()}` };
}

test("the fixture has a record in every table", () => {
  const emptyTables = Object.entries(records).filter(
    ([, rows]) => rows.length === 0,
  );

  expect(emptyTables).toEqual([]);
});

test("a database of the first schema opens with every record", async () => {
  const { database } = await openFixture();

  expect(await readAllRecords(database)).toMatchObject(records);
});

test("the files that the first schema staged can be restored", async () => {
  const ports = await openFixture();
  const projectId = records.projects[0]!.id;
  const directory = ports.directoryAccess.addDirectory(
    "Documents",
    records.files.map(({ relativePath, reviewPath }) => ({
      path: reviewPath ?? relativePath,
      content: relativePath,
    })),
  );
  const { bookmark } = directory.grantAccess();
  await saveDirectoryBookmark(ports, projectId, bookmark);
  await startApp(ports);

  await restoreFiles(ports, projectId, { kind: "all" });

  expect(directory.listFilePaths()).toEqual(
    records.files.map(({ relativePath }) => relativePath).sort(),
  );
});
