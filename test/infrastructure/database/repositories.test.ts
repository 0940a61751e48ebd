import pick from "lodash/pick";
import times from "lodash/times";
import { PLACEMENT_KEYS } from "../../../src/domain/model/file";
import type { MoveRecord } from "../../../src/domain/model/move";
import { createLibsqlConnection } from "../../fakes/libsqlConnection";
import {
  createDatabaseWithProject,
  createFileEntry,
  PROJECT,
} from "./databaseRows";

const CACHED_HASH = {
  relativePath: "a.txt",
  sizeBytes: 1,
  modifiedAt: 2,
  sha256: "first",
};

const MOVE_RECORD: MoveRecord = {
  id: "record",
  projectId: PROJECT.id,
  batchId: "batch",
  fileId: "a",
  fromPath: "a.txt",
  toPath: "Review/a.txt",
  state: "moved",
  error: null,
  at: 1,
  sizeBytes: 10,
  sha256: "0".repeat(64),
  supersededByFileId: null,
  supersededByPath: null,
  coexistingPaths: [],
};

describe("files", () => {
  test("loads every column type as it was saved", async () => {
    const { files } = await createDatabaseWithProject();
    const file = createFileEntry("a", {
      sizeBytes: 2 ** 45,
      modifiedAt: null,
      isDuplicate: true,
      score: -5,
      choice: { role: "keep", familyId: null },
    });

    await files.saveAll([file]);

    expect(await files.listByIds(["a"])).toEqual([file]);
  });

  test.each([
    `it's "quoted" \\ 100%`,
    "line\nbreak\ttab",
    "契約書 🙂 e\u0301",
    '["json"]',
    "null",
    "007",
  ])("loads the name %j exactly", async (name) => {
    const { files } = await createDatabaseWithProject();
    const file = createFileEntry("a", { name, tokens: [name] });

    await files.saveAll([file]);

    expect(await files.listByIds(["a"])).toEqual([file]);
  });

  test("loads several chunks in insertion order", async () => {
    const { files } = await createDatabaseWithProject();
    const ids = times(2_500, (index) => `file-${2_500 - index}`);
    await files.saveAll(ids.map((id) => createFileEntry(id)));

    const loadedFiles = await files.listByProject(PROJECT.id);

    expect(loadedFiles.map(({ id }) => id)).toEqual(ids);
  });

  test("accepts more ids than a statement has variables", async () => {
    const { files } = await createDatabaseWithProject();
    await files.saveAll([createFileEntry("39999")]);

    expect(await files.listByIds(times(40_000, String))).toHaveLength(1);
  });

  test("writes only the files that differ from their stored row", async () => {
    const connection = createLibsqlConnection();
    const { files } = await createDatabaseWithProject(connection);
    await files.saveAll([createFileEntry("a"), createFileEntry("b")]);

    await files.saveAll([
      createFileEntry("a"),
      createFileEntry("b", { reviewPath: "Review/b.txt" }),
    ]);

    const rows = await connection.executeStatement("SELECT changes()", []);
    expect(rows).toEqual([[1]]);
  });

  test("loads a placement with the values of its entry", async () => {
    const { files } = await createDatabaseWithProject();
    const file = createFileEntry("a", {
      choice: { role: "keep", familyId: null },
    });

    await files.saveAll([file]);

    expect(await files.listPlacements(PROJECT.id)).toEqual([
      pick(file, PLACEMENT_KEYS),
    ]);
  });

  test("replaces a file that has history", async () => {
    const { files, moveRecords } = await createDatabaseWithProject();
    await files.saveAll([createFileEntry("a")]);
    await moveRecords.appendAll([MOVE_RECORD]);

    await files.saveAll([createFileEntry("a", { score: 99 })]);

    expect(await files.listByIds(["a"])).toMatchObject([{ score: 99 }]);
  });

  test("refuses to remove a file that has history", async () => {
    const { files, moveRecords } = await createDatabaseWithProject();
    await files.saveAll([createFileEntry("a")]);
    await moveRecords.appendAll([MOVE_RECORD]);

    await expect(files.removeAll(["a"])).rejects.toThrow("FOREIGN KEY");
  });

  test("lists a directory by its exact path", async () => {
    const { files } = await createDatabaseWithProject();
    const paths = ["a_b/1", "a_b/c/2", "A_B/3", "axb/4", "a_bc/5", "x/a_b/6"];
    await files.saveAll(
      paths.map((path) => createFileEntry(path, { relativePath: path })),
    );

    const listedFiles = await files.listByDirectory(PROJECT.id, "a_b");

    expect(listedFiles.map(({ id }) => id)).toEqual(["a_b/1", "a_b/c/2"]);
  });
});

describe("projects", () => {
  test("sums only the files in Review", async () => {
    const { projects, files } = await createDatabaseWithProject();
    await files.saveAll([
      createFileEntry("a", { location: "review", sizeBytes: 3 }),
      createFileEntry("b", { location: "review", sizeBytes: 4 }),
      createFileEntry("c"),
    ]);

    expect(await projects.listSummaries()).toEqual([
      { ...PROJECT, reviewFileCount: 2, reviewBytes: 7 },
    ]);
  });

  test("lists the most recently updated project first", async () => {
    const { projects } = await createDatabaseWithProject();
    await projects.insert({ ...PROJECT, id: "later", updatedAt: 2 });

    expect(await projects.listSummaries()).toMatchObject([
      { id: "later", reviewFileCount: 0, reviewBytes: 0 },
      { id: PROJECT.id },
    ]);
  });

  test("removes a project's rows with it", async () => {
    const database = await createDatabaseWithProject();
    await database.files.saveAll([createFileEntry("a")]);
    await database.moveRecords.appendAll([MOVE_RECORD]);
    await database.hashCache.saveAll(PROJECT.id, [CACHED_HASH]);

    await database.projects.remove(PROJECT.id);

    expect(await database.files.listByProject(PROJECT.id)).toEqual([]);
    expect(await database.moveRecords.listByProject(PROJECT.id)).toEqual([]);
    expect(await database.hashCache.listByProject(PROJECT.id)).toEqual([]);
  });
});

describe("hash cache", () => {
  test("holds one hash per path", async () => {
    const { hashCache } = await createDatabaseWithProject();
    await hashCache.saveAll(PROJECT.id, [CACHED_HASH]);

    await hashCache.saveAll(PROJECT.id, [{ ...CACHED_HASH, sha256: "second" }]);

    expect(await hashCache.listByProject(PROJECT.id)).toMatchObject([
      { sha256: "second" },
    ]);
  });

  test("removes a path from one project only", async () => {
    const { hashCache, projects } = await createDatabaseWithProject();
    await projects.insert({ ...PROJECT, id: "other" });
    await hashCache.saveAll("other", [CACHED_HASH]);

    await hashCache.removeAll(PROJECT.id, [CACHED_HASH.relativePath]);

    expect(await hashCache.listByProject("other")).toHaveLength(1);
  });
});
