import times from "lodash/times";
import { yieldToEventLoop } from "../../../src/application/support/task";
import { createLibsqlConnection } from "../../fakes/libsqlConnection";
import {
  createDatabaseWithProject,
  createFileEntry,
  PROJECT,
} from "./databaseRows";

test("rolls back a transaction whose callback rejects", async () => {
  const database = await createDatabaseWithProject();

  const transaction = database.runTransaction(async ({ files }) => {
    await files.saveAll([createFileEntry("a")]);
    throw new Error("callback failed");
  });

  await expect(transaction).rejects.toThrow("callback failed");
  expect(await database.files.listByProject(PROJECT.id)).toEqual([]);
});

test("keeps a write that is issued during a transaction that rolls back", async () => {
  const database = await createDatabaseWithProject();

  await Promise.allSettled([
    database.runTransaction(async () => {
      await yieldToEventLoop();
      throw new Error("callback failed");
    }),
    database.files.saveAll([createFileEntry("a")]),
  ]);

  expect(await database.files.listByProject(PROJECT.id)).toHaveLength(1);
});

test("runs overlapping transactions one after the other", async () => {
  const database = await createDatabaseWithProject();
  const incrementFileCount = () =>
    database.runTransaction(async ({ projects }) => {
      const project = await projects.findById(PROJECT.id);
      await yieldToEventLoop();
      await projects.update(PROJECT.id, { fileCount: project!.fileCount + 1 });
    });

  await Promise.all(times(3, incrementFileCount));

  expect((await database.projects.findById(PROJECT.id))?.fileCount).toBe(3);
});

test("saves no chunk of a bulk write whose last row is invalid", async () => {
  const database = await createDatabaseWithProject();
  const files = times(1_500, (index) => createFileEntry(`file-${index}`));
  files.push(createFileEntry("orphan", { projectId: "unknown" }));

  await expect(database.files.saveAll(files)).rejects.toThrow("FOREIGN KEY");

  expect(await database.files.listByProject(PROJECT.id)).toEqual([]);
});

test("reports a full disk as storageFull", async () => {
  const connection = createLibsqlConnection();
  const database = await createDatabaseWithProject(connection);
  await connection.executeScript("PRAGMA max_page_count = 1");
  const files = times(500, (index) => createFileEntry(`file-${index}`));

  await expect(database.files.saveAll(files)).rejects.toMatchObject({
    code: "storageFull",
  });
});
