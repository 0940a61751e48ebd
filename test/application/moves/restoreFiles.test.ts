import { restoreFiles } from "../../../src/application/moves/restoreFiles";
import { getContentHash } from "../../fakes/directory/fileTree";
import { createAppliedProject } from "../../safety/support/createMoveProject";
import { expectRecordsToMatchStorage } from "../../safety/support/invariants";

const VERSIONS = ["a_v1.txt", "a_v2.txt"];

test("appends a record that repeats the batch and paths of the move", async () => {
  const project = await createAppliedProject(VERSIONS);

  await project.restoreAll();

  const [move, restore] = await project.listRecords();
  expect(restore).toMatchObject({
    state: "restored",
    batchId: move?.batchId,
    fromPath: "a_v1.txt",
    toPath: "Review/a_v1.txt",
  });
  await expectRecordsToMatchStorage(project);
});

test("restores only the selected batch", async () => {
  const project = await createAppliedProject(VERSIONS);
  project.directory.addFile("a_v3.txt");
  await project.scanAgain();
  const [record] = (await project.moveFiles()).records;

  await restoreFiles(project.ports, project.projectId, {
    kind: "batch",
    batchId: record?.batchId ?? "",
  });

  expect(project.directory.listFilePaths()).toEqual([
    "Review/a_v1.txt",
    "a_v2.txt",
    "a_v3.txt",
  ]);
});

test("a file restored on its own becomes also keep", async () => {
  const project = await createAppliedProject(VERSIONS);

  await project.restoreFile("a_v1.txt");

  expect((await project.getFile("a_v1.txt")).role).toBe("also-keep");
});

test("a file restored with its batch is planned again", async () => {
  const project = await createAppliedProject(VERSIONS);

  await project.restoreAll();

  expect((await project.buildPlan()).moves).toHaveLength(1);
});

describe("a file that was edited in Review", () => {
  test("is restored, and recorded with its new hash", async () => {
    const project = await createAppliedProject(VERSIONS);
    project.directory.writeFile("Review/a_v1.txt", "edited");

    const { records } = await project.restoreAll();

    expect(project.directory.readFile("a_v1.txt")).toBe("edited");
    expect(records).toMatchObject([{ sha256: getContentHash("edited") }]);
  });

  test("does not move again before a rescan", async () => {
    const project = await createAppliedProject(VERSIONS);
    project.directory.writeFile("Review/a_v1.txt", "edited");
    await project.restoreAll();

    const { records } = await project.moveFiles();

    expect(records).toMatchObject([{ error: { code: "changedSinceScan" } }]);
  });
});

describe("a blocked restore", () => {
  test("names the occupied path, and leaves both files", async () => {
    const { directory, restoreAll } = await createAppliedProject(VERSIONS);
    directory.writeFile("a_v1.txt", "new");

    const { records } = await restoreAll();

    expect(records).toMatchObject([
      {
        state: "restoreBlocked",
        error: { code: "pathOccupied", path: "a_v1.txt" },
      },
    ]);
    expect(directory.readFile("a_v1.txt")).toBe("new");
    expect(directory.readFile("Review/a_v1.txt")).toBe("a_v1.txt");
  });

  test("names the parent directory that is gone", async () => {
    const project = await createAppliedProject(["x/a_v1.txt", "x/a_v2.txt"]);
    project.directory.removePath("x");

    const { records } = await project.restoreAll();

    expect(records[0]?.error).toEqual({ code: "parentMissing", path: "x" });
  });

  test("succeeds on a retry once the path is free", async () => {
    const { directory, restoreAll } = await createAppliedProject(VERSIONS);
    directory.writeFile("a_v1.txt", "new");
    await restoreAll();
    directory.removePath("a_v1.txt");

    await restoreAll();

    expect(directory.listFilePaths()).toEqual(VERSIONS);
  });
});

describe("a file that has left Review", () => {
  async function createProjectWithMissingFile() {
    const project = await createAppliedProject(VERSIONS);
    project.directory.removePath("Review");
    await project.restoreAll();
    return project;
  }

  test("is marked missing", async () => {
    const project = await createProjectWithMissingFile();

    expect((await project.getFile("a_v1.txt")).location).toBe("missing");
  });

  test("is left out of the next restore of all files", async () => {
    const project = await createProjectWithMissingFile();

    expect((await project.restoreAll()).records).toEqual([]);
  });

  test("is restored once it is back, even after a rescan", async () => {
    const project = await createProjectWithMissingFile();
    await project.scanAgain();
    project.directory.writeFile("Review/a_v1.txt", "a_v1.txt");

    await project.restoreAll();

    expect(project.directory.listFilePaths()).toEqual(VERSIONS);
  });
});

test("finds a file after Review has changed its letter case", async () => {
  const { directory, restoreAll } = await createAppliedProject(VERSIONS);
  directory.removePath("Review");
  directory.writeFile("review/A_V1.txt", "a_v1.txt");

  await restoreAll();

  expect(directory.listFilePaths()).toEqual(VERSIONS);
});

test("of two files staged from one path, the later one comes back", async () => {
  const project = await createAppliedProject(VERSIONS);
  project.directory.addFile({
    path: "a_v1.txt",
    content: "later",
    modifiedAt: 0,
  });
  await project.scanAgain();
  await project.moveFiles();

  const { records } = await project.restoreAll();

  expect(records.map(({ state }) => state)).toEqual([
    "restored",
    "restoreBlocked",
  ]);
  expect(project.directory.readFile("a_v1.txt")).toBe("later");
});

test("marks the entry of a removed file at the original path as missing", async () => {
  const project = await createAppliedProject(VERSIONS);
  project.directory.writeFile("a_v1.txt", "temporary");
  await project.scanAgain();
  project.directory.removePath("a_v1.txt");

  await project.restoreAll();

  expect(await project.listFiles()).toContainEqual(
    expect.objectContaining({
      sha256: getContentHash("temporary"),
      location: "missing",
    }),
  );
});

test("restores a file whose name in Review is another file's original name", async () => {
  const files = ["Review/a_v1.txt", ...VERSIONS];
  const project = await createAppliedProject(files);
  project.directory.addFile({ path: "a_v1 (2).txt", modifiedAt: 0 });
  await project.scanAgain();
  expect((await project.moveFiles()).records).toHaveLength(1);

  await project.restoreAll();

  expect(project.directory.listFilePaths()).toEqual(
    [...files, "a_v1 (2).txt"].sort(),
  );
});

test("restores a file whose name is a property of Object.prototype", async () => {
  const project = await createAppliedProject([
    { path: "constructor", content: "same" },
    { path: "notes final", content: "same" },
  ]);

  const { records } = await project.restoreAll();

  expect(records).toMatchObject([
    { fromPath: "constructor", state: "restored" },
  ]);
});

test("a rescan matches an edited file to its own entry, not to the one it displaced", async () => {
  const project = await createAppliedProject(VERSIONS);
  const { ports, projectId, directory } = project;
  directory.addFile({ path: "a_v1.txt", content: "later", modifiedAt: 0 });
  await project.scanAgain();
  const { fileId } = (await project.moveFiles()).records[0]!;
  await project.restoreFile("a_v1.txt");
  directory.removePath("a_v1.txt");
  await restoreFiles(ports, projectId, { kind: "file", fileId });
  directory.writeFile("a_v1.txt", "edited");

  await project.scanAgain();

  expect(await project.listFiles()).toContainEqual(
    expect.objectContaining({ id: fileId, location: "original" }),
  );
});
