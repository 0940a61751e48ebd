import { applyPlan } from "../../src/application/moves/applyPlan";
import type { FakeDirectory } from "../fakes/directory/fakeDirectoryAccess";
import {
  createAppliedProject,
  createMoveProject,
} from "./support/createMoveProject";
import { expectRecordsToMatchStorage, readTree } from "./support/invariants";

const VERSIONS = ["a_v1.txt", "a_v2.txt"];
const COLLISION = [...VERSIONS, "Review/a_v1.txt"];
const TWO_FAMILIES = [...VERSIONS, "b_v1.txt", "b_v2.txt"];

afterEach(() => {
  jest.useRealTimers();
});

async function runWithFakeTimers<Result>(task: () => Promise<Result>) {
  jest.useFakeTimers();
  const result = task();
  await jest.runAllTimersAsync();
  return result;
}

describe("a call that rejects after succeeding", () => {
  test.each(["moveFile", "createDirectory"] as const)(
    "records the move when it is %s",
    async (operation) => {
      const project = await createMoveProject(VERSIONS);
      project.directory.injectFault({
        operation,
        effect: "rejectAfterSuccess",
      });

      const { records } = await project.moveFiles();

      expect(records).toMatchObject([{ state: "moved" }]);
      await expectRecordsToMatchStorage(project);
    },
  );

  test("gives the name back when it is the rename before a move", async () => {
    const project = await createMoveProject(COLLISION);
    const tree = readTree(project.directory);
    project.directory.injectFault({
      operation: "renameFile",
      effect: "rejectAfterSuccess",
    });

    const { records } = await project.moveFiles();

    expect(records).toMatchObject([{ state: "failed" }]);
    expect(readTree(project.directory)).toEqual(tree);
  });

  test("records the restore when it is the move back", async () => {
    const project = await createAppliedProject(COLLISION);
    project.directory.injectFault({
      operation: "moveFile",
      effect: "rejectAfterSuccess",
    });

    const { records } = await project.restoreAll();

    expect(records).toMatchObject([{ state: "restored" }]);
    await expectRecordsToMatchStorage(project);
  });
});

describe("a provider that renames silently", () => {
  function renameSilently(
    directory: FakeDirectory,
    ...operations: ("moveFile" | "renameFile")[]
  ) {
    for (const operation of operations) {
      directory.injectFault({ operation, effect: "renameSilently" });
    }
  }

  test("gets the planned name put back in Review", async () => {
    const project = await createMoveProject(VERSIONS);
    renameSilently(project.directory, "moveFile");

    await project.moveFiles();

    expect(project.directory.readFile("Review/a_v1.txt")).toBe("a_v1.txt");
  });

  test("has its name recorded when another file took the planned one", async () => {
    const project = await createMoveProject(VERSIONS, {
      onCollision: "addCounter",
    });
    project.directory.injectFault({
      operation: "moveFile",
      effect: "callBefore",
      callback: () => project.directory.writeFile("Review/a_v1.txt", "other"),
    });

    const { records } = await project.moveFiles();

    expect(records).toMatchObject([
      { state: "moved", toPath: "Review/a_v1 (1).txt" },
    ]);
    await expectRecordsToMatchStorage(project);
  });

  test("gets the original name put back on a restore", async () => {
    const project = await createAppliedProject(VERSIONS);
    renameSilently(project.directory, "moveFile");

    await project.restoreAll();

    expect(project.directory.listFilePaths()).toEqual(VERSIONS);
  });

  test("has the file's real path reported when it never keeps a name", async () => {
    const project = await createAppliedProject(VERSIONS);
    renameSilently(project.directory, "moveFile", "renameFile");

    const { records } = await project.restoreAll();

    expect(records[0]?.error).toEqual({
      code: "nameChanged",
      path: "a_v1 (2).txt",
    });
    await expectRecordsToMatchStorage(project);
  });
});

describe("letter case and normalization form", () => {
  test.each([
    ["case", "r\u00e9sum\u00e9_v1.txt", "R\u00c9SUM\u00c9_V1.TXT"],
    ["form", "r\u00e9sum\u00e9_v1.txt", "re\u0301sume\u0301_v1.txt"],
  ])("a name in another %s is not overwritten", async (_, name, otherName) => {
    const otherPath = `Review/${otherName}`;
    const files = [name, name.replace("v1", "v2"), otherPath];

    const { directory } = await createAppliedProject(files);

    expect(directory.readFile(otherPath)).toBe(otherPath);
    expect(directory.readFile(`Review/${name.replace(".", " (2).")}`)).toBe(
      name,
    );
  });

  test("a new file in another case blocks the restore", async () => {
    const project = await createAppliedProject(VERSIONS);
    project.directory.writeFile("A_V1.txt", "new");

    const { records } = await project.restoreAll();

    expect(records).toMatchObject([{ error: { code: "pathOccupied" } }]);
  });

  test("two names that coexisted on case-sensitive storage both come back", async () => {
    const files = ["A_v1.txt", "a_v1.txt", "a_v2.txt"];
    const project = await createAppliedProject(files, {
      isCaseSensitive: true,
    });
    expect(project.directory.readFile("Review/a_v1 (2).txt")).toBe("a_v1.txt");

    await project.restoreFile("a_v1.txt");
    await project.restoreFile("A_v1.txt");

    expect(project.directory.listFilePaths()).toEqual(files);
  });
});

describe.each([
  ["readOnly", { isReadOnly: true }],
  ["storageFull", { isFull: true }],
  ["moveUnsupported", { canMove: false }],
])("a location that refuses with %s", (code, traits) => {
  test.each([
    ["a plain move", VERSIONS],
    ["a move with a suffix", COLLISION],
  ])("fails %s and changes nothing", async (_, files) => {
    const project = await createMoveProject(files, traits);
    const tree = readTree(project.directory);

    const { records } = await project.moveFiles();

    expect(records).toMatchObject([{ state: "failed", error: { code } }]);
    expect(readTree(project.directory)).toEqual(tree);
    await expectRecordsToMatchStorage(project);
  });

  test("blocks a restore and changes nothing", async () => {
    const project = await createAppliedProject(COLLISION);
    const tree = readTree(project.directory);
    project.directory.setTraits(traits);

    const { records } = await project.restoreAll();

    expect(records).toMatchObject([
      { state: "restoreBlocked", error: { code } },
    ]);
    expect(readTree(project.directory)).toEqual(tree);
  });
});

test("storage that fills up between two steps gets the name back later", async () => {
  const project = await createMoveProject(COLLISION);
  const { directory } = project;
  const tree = readTree(directory);
  directory.injectFault({
    operation: "moveFile",
    effect: "callBefore",
    callback: () => directory.setTraits({ isFull: true }),
  });
  await expect(project.moveFiles()).rejects.toMatchObject({
    code: "storageFull",
  });
  directory.setTraits({ isFull: false });

  await project.scanAgain();

  expect(readTree(directory)).toEqual(tree);
});

test("a restore whose last rename fails leaves the file in Review", async () => {
  const project = await createAppliedProject(COLLISION);
  const tree = readTree(project.directory);
  project.directory.injectFault({
    operation: "renameFile",
    effect: "reject",
    code: "unknown",
  });

  const { records } = await project.restoreAll();

  expect(records).toMatchObject([{ state: "restoreBlocked" }]);
  expect(readTree(project.directory)).toEqual(tree);
});

describe("a read that never returns", () => {
  const STALL = { operation: "hashFile", effect: "stall" } as const;

  test("fails only that file's move", async () => {
    const project = await createMoveProject(TWO_FAMILIES);
    project.directory.injectFault({ ...STALL, path: "a_v1.txt" });

    const { records } = await runWithFakeTimers(project.moveFiles);

    expect(records).toMatchObject([
      { state: "failed", error: { code: "unreadable" } },
      { state: "moved" },
    ]);
  });

  test("does not prevent a restore", async () => {
    const project = await createAppliedProject(VERSIONS);
    project.directory.injectFault(STALL);

    await runWithFakeTimers(project.restoreAll);

    expect(project.directory.listFilePaths()).toEqual(VERSIONS);
  });

  test("ends when the user stops the batch", async () => {
    const project = await createMoveProject(VERSIONS);
    const controller = new AbortController();
    project.directory.injectFault(STALL);

    const result = await project.moveFiles({
      signal: controller.signal,
      onProgress: () => setTimeout(() => controller.abort(), 0),
    });

    expect(result).toMatchObject({ records: [], stopReason: "stopped" });
  });
});

test("a listing that arrives in parts hides no collision", async () => {
  const project = await createMoveProject(COLLISION);
  project.directory.setTraits({ partialListingCount: 2 });

  const { records } = await runWithFakeTimers(project.moveFiles);

  expect(records).toMatchObject([
    { state: "moved", toPath: "Review/a_v1 (2).txt" },
  ]);
});

test("files without a size or date move and come back", async () => {
  const project = await createAppliedProject(VERSIONS, {
    reportsSizes: false,
    reportsDates: false,
  });

  const { records } = await project.restoreAll();

  expect(records).toMatchObject([{ state: "restored" }]);
});

describe("a name that is too long for the suffix", () => {
  test("is shortened in Review, and restored in full", async () => {
    const stem = "契".repeat(82);
    const files = [`${stem}_v1.txt`, `${stem}_v2.txt`, `Review/${stem}_v1.txt`];
    const project = await createAppliedProject(files);

    const { records } = await project.restoreAll();

    expect(records).toMatchObject([{ toPath: `Review/${stem}_ (2).txt` }]);
    expect(project.directory.listFilePaths()).toEqual([...files].sort());
  });

  test("fails the move when the storage has a lower limit", async () => {
    const project = await createMoveProject(COLLISION, { maxNameBytes: 10 });

    const { records } = await project.moveFiles();

    expect(records).toMatchObject([{ error: { code: "nameTooLong" } }]);
    await expectRecordsToMatchStorage(project);
  });
});

test("a cloud provider is listed again before each move", async () => {
  const project = await createMoveProject(TWO_FAMILIES, {
    isLocalStorage: false,
  });
  const { directory } = project;
  directory.injectFault({
    operation: "moveFile",
    path: "a_v1.txt",
    effect: "callBefore",
    callback: () => directory.writeFile("Review/b_v1.txt", "synced"),
  });

  await project.moveFiles();

  expect(directory.readFile("Review/b_v1.txt")).toBe("synced");
});

describe("access that ends in the middle of a batch", () => {
  test.each(["hashFile", "moveFile"] as const)(
    "stops the batch at %s, which continues once access is back",
    async (operation) => {
      const project = await createMoveProject(TWO_FAMILIES);
      const { ports, directory } = project;
      const plan = await project.buildPlan();
      const path = "b_v1.txt";
      directory.injectFault({ operation, path, effect: "revokeAccess" });
      const { stopReason, remainingFileIds } = await applyPlan(ports, plan);
      directory.clearFaults();
      directory.grantAccess();

      const { records } = await applyPlan(ports, {
        ...plan,
        moves: plan.moves.filter(({ fileId }) =>
          remainingFileIds.includes(fileId),
        ),
      });

      expect(stopReason).toBe("accessLost");
      expect(records).toMatchObject([{ fromPath: path, state: "moved" }]);
      await expectRecordsToMatchStorage(project);
    },
  );
});
