import times from "lodash/times";
import { applyPlan } from "../../../src/application/moves/applyPlan";
import { createMoveProject } from "../../safety/support/createMoveProject";
import { expectRecordsToMatchStorage } from "../../safety/support/invariants";

const VERSIONS = ["a_v1.txt", "a_v2.txt"];
const THREE_VERSIONS = [...VERSIONS, "a_v3.txt"];
const MANY_VERSIONS = times(201, (index) => `Docs/a_v${index + 1}.txt`);

test("moves a file to its relative path under Review, and records why", async () => {
  const project = await createMoveProject(["x/y/a_v1.txt", "x/y/a_v2.txt"]);

  const { records } = await project.moveFiles();

  expect(records).toMatchObject([
    { toPath: "Review/x/y/a_v1.txt", supersededByPath: "x/y/a_v2.txt" },
  ]);
  await expectRecordsToMatchStorage(project);
});

describe("verification", () => {
  test.each([
    ["changedSinceScan", "a_v1.txt", { content: "edited" }],
    ["changedSinceScan", "a_v1.txt", { kind: "symlink" }],
    ["notDownloaded", "a_v1.txt", { kind: "notDownloaded" }],
    ["keptFileChanged", "a_v2.txt", { content: "edited" }],
    ["keptFileChanged", "a_v2.txt", { kind: "symlink" }],
    ["notDownloaded", "a_v2.txt", { kind: "notDownloaded" }],
  ] as const)("fails with %s when %s becomes %j", async (code, path, file) => {
    const project = await createMoveProject(VERSIONS);
    project.directory.addFile({ path, ...file });

    const { records } = await project.moveFiles();

    expect(records).toMatchObject([{ state: "failed", error: { code, path } }]);
    expect(project.directory.listFilePaths()).toEqual(VERSIONS);
  });

  test.each([
    ["fileMissing", "a_v1.txt"],
    ["keptFileMissing", "a_v2.txt"],
  ])("fails with %s when %s is gone", async (code, path) => {
    const project = await createMoveProject(VERSIONS);
    project.directory.removePath(path);

    const { records } = await project.moveFiles();

    expect(records).toMatchObject([{ state: "failed", error: { code, path } }]);
  });

  test("notices an edit made while the previous file moves", async () => {
    const project = await createMoveProject(THREE_VERSIONS);
    project.directory.injectFault({
      operation: "moveFile",
      effect: "callBefore",
      callback: () => project.directory.writeFile("a_v2.txt", "edited"),
    });

    const { records } = await project.moveFiles();

    expect(records.map(({ state }) => state)).toEqual(["moved", "failed"]);
  });

  test("hashes a kept file once per batch", async () => {
    const project = await createMoveProject(THREE_VERSIONS);
    project.directory.resetCallCounts();

    await project.moveFiles();

    expect(project.directory.callCounts.hashFile).toBe(3);
  });

  test.each(VERSIONS)("discards the cached hash of %s", async (path) => {
    const project = await createMoveProject(VERSIONS);
    const { sha256, modifiedAt } = await project.getFile(path);
    // The same size and date, so only verification can notice the edit.
    project.directory.addFile({ path, content: "12345678", modifiedAt });
    await project.moveFiles();

    await project.scanAgain();

    expect((await project.getFile(path)).sha256).not.toBe(sha256);
  });
});

describe("a plan that is no longer true", () => {
  test.each(["alsoKeep", "setKeep"] as const)(
    "moves nothing after the edit %s",
    async (kind) => {
      const project = await createMoveProject(THREE_VERSIONS);
      const plan = await project.buildPlan();
      await project.editFile(kind, "a_v2.txt");

      await expect(applyPlan(project.ports, plan)).rejects.toMatchObject({
        code: "planOutdated",
      });
      expect(project.directory.listFilePaths()).toEqual(THREE_VERSIONS);
    },
  );

  test("fails a move whose target has been taken", async () => {
    const { ports, directory, buildPlan } = await createMoveProject(VERSIONS);
    const plan = await buildPlan();
    directory.writeFile("Review/A_v1.txt", "other");

    const { records } = await applyPlan(ports, plan);

    expect(records).toMatchObject([{ error: { code: "targetOccupied" } }]);
    expect(directory.readFile("Review/A_v1.txt")).toBe("other");
  });

  test("reuses a Review directory that has appeared in another case", async () => {
    const { ports, directory, buildPlan } = await createMoveProject(VERSIONS);
    const plan = await buildPlan();
    directory.addFile({ path: "REVIEW", kind: "directory" });

    const { records } = await applyPlan(ports, plan);

    expect(records).toMatchObject([{ toPath: "REVIEW/a_v1.txt" }]);
  });

  test("is refused when a file has taken the name Review", async () => {
    const { ports, directory, buildPlan } = await createMoveProject(VERSIONS);
    const plan = await buildPlan();
    directory.writeFile("Review", "notes");

    await expect(applyPlan(ports, plan)).rejects.toMatchObject({
      code: "reviewNameOccupied",
    });
  });
});

test("a double tap starts one batch", async () => {
  const { ports, buildPlan } = await createMoveProject(VERSIONS);
  const plan = await buildPlan();

  const results = await Promise.allSettled([
    applyPlan(ports, plan),
    applyPlan(ports, plan),
  ]);

  expect(results).toMatchObject([
    { status: "fulfilled" },
    { reason: { code: "batchInProgress" } },
  ]);
});

test("running a finished plan again adds no record", async () => {
  const { ports, buildPlan, listRecords } = await createMoveProject(VERSIONS);
  const plan = await buildPlan();
  await applyPlan(ports, plan);

  await applyPlan(ports, plan);

  expect(await listRecords()).toHaveLength(1);
});

test("a stop between two files names the files that remain", async () => {
  const project = await createMoveProject(THREE_VERSIONS);
  const controller = new AbortController();

  const result = await project.moveFiles({
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount && controller.abort(),
  });

  expect(result).toMatchObject({
    stopReason: "stopped",
    remainingFileIds: [(await project.getFile("a_v2.txt")).id],
  });
  await expectRecordsToMatchStorage(project);
});

test("a move ends the undo stack", async () => {
  const project = await createMoveProject(THREE_VERSIONS);
  await project.editFile("alsoKeep", "a_v2.txt");

  await project.moveFiles();

  const { corrections } = project.ports.database;
  expect(await corrections.findLatestUndoable(project.projectId)).toBeNull();
});

test("a batch closes the directory", async () => {
  const { directory, moveFiles } = await createMoveProject(VERSIONS);

  await moveFiles();

  expect(directory.openHandleCount).toBe(0);
});

test("a batch deactivates keep-awake when it ends", async () => {
  const { ports, moveFiles } = await createMoveProject(VERSIONS);

  await moveFiles();

  expect(ports.activeKeepAwakeTags.size).toBe(0);
});

test.each([
  ["succeed", {}, 2],
  ["cannot create Review", { isReadOnly: true }, 3],
  ["are refused", { canMove: false }, 10],
])(
  "200 moves that %s list no directory once per file",
  async (_, traits, listingCount) => {
    const project = await createMoveProject(MANY_VERSIONS, traits);
    const plan = await project.buildPlan();
    project.directory.resetCallCounts();

    const { records } = await applyPlan(project.ports, plan);

    expect(records).toHaveLength(200);
    expect(project.directory.callCounts.listDirectory).toBe(listingCount);
    await expectRecordsToMatchStorage(project);
  },
);
