import range from "lodash/range";
import type {
  CleanupPlan,
  KeptFile,
  PlannedMove,
} from "../../../src/domain/model/plan";
import {
  listPlanRows,
  splitReviewName,
} from "../../../src/features/Plan/planRows";
import {
  buildPlanTree,
  isLeftAlone,
} from "../../../src/features/Plan/planTree";

function createKeptFile(
  relativePath: string,
  overrides: Partial<KeptFile> = {},
): KeptFile {
  return {
    fileId: relativePath,
    familyId: relativePath,
    relativePath,
    isKeptByUser: false,
    ...overrides,
  };
}

function createMove(
  fromPath: string,
  overrides: Partial<PlannedMove> = {},
): PlannedMove {
  return {
    fileId: fromPath,
    familyId: fromPath,
    fromPath,
    toPath: `Review/${fromPath}`,
    sizeBytes: 1,
    sha256: "",
    supersededByFileId: "kept",
    ...overrides,
  };
}

function createTree(plan: Partial<CleanupPlan>) {
  return buildPlanTree({
    id: "plan",
    projectId: "project",
    reviewDirectoryName: "Review",
    moves: [],
    keptFiles: [],
    existingReviewPaths: [],
    totalBytes: 0,
    keptWholeFamilyCount: 0,
    ...plan,
  });
}

/** One line for each row, indented by its depth. */
function listLines(
  plan: Partial<CleanupPlan>,
  { showsOnlyMoves = false, collapsedPaths = [] as string[] } = {},
) {
  const options = { showsOnlyMoves, collapsedPaths: new Set(collapsedPaths) };
  return listPlanRows(createTree(plan), options).map((row) =>
    row.kind === "directory"
      ? `${"  ".repeat(row.directory.depth)}${row.directory.name}/`
      : `${"  ".repeat(row.depth)}${row.kind} ${row.name}`,
  );
}

describe("listPlanRows", () => {
  test("lists a directory's files before its subdirectories", () => {
    const keptFiles = ["A/B/c.txt", "A/z.txt", "top.txt"].map((path) =>
      createKeptFile(path),
    );

    expect(listLines({ keptFiles })).toEqual([
      "kept top.txt",
      "A/",
      "  kept z.txt",
      "  B/",
      "    kept c.txt",
    ]);
  });

  test("orders names without regard to letter case", () => {
    const keptFiles = [createKeptFile("Zebra.txt"), createKeptFile("ant.txt")];

    expect(listLines({ keptFiles })).toEqual([
      "kept ant.txt",
      "kept Zebra.txt",
    ]);
  });

  test("lists a family's moves directly under its kept file", () => {
    const lines = listLines({
      keptFiles: [
        createKeptFile("lease v2", { familyId: "lease" }),
        createKeptFile("map"),
      ],
      moves: [createMove("old lease", { familyId: "lease" })],
    });

    expect(lines).toEqual(["kept lease v2", "moved old lease", "kept map"]);
  });

  test("omits everything under a collapsed directory", () => {
    const moves = ["A/B/c", "A/d", "E/f"].map((path) => createMove(path));

    expect(listLines({ moves }, { collapsedPaths: ["A"] })).toEqual([
      "A/",
      "E/",
      "  moved f",
    ]);
  });

  test("lists only moves and their directories when asked", () => {
    const plan = {
      keptFiles: [createKeptFile("A/kept"), createKeptFile("C/kept")],
      moves: [createMove("A/B/old")],
      existingReviewPaths: ["A/earlier"],
    };

    expect(listLines(plan, { showsOnlyMoves: true })).toEqual([
      "A/",
      "  B/",
      "    moved old",
    ]);
  });

  test("merges Review's contents into a directory with another spelling", () => {
    const lines = listLines({
      moves: [createMove("Leases/b", { toPath: "Review/leases/b" })],
      existingReviewPaths: ["leases/a"],
    });

    expect(lines).toEqual(["Leases/", "  existing a", "  moved b"]);
  });

  test("lists a directory that only Review has", () => {
    expect(listLines({ existingReviewPaths: ["Old/a"] })).toEqual([
      "Old/",
      "  existing a",
    ]);
  });

  test("gives each of 20,000 files one row with a key of its own", () => {
    const root = createTree({
      keptFiles: range(10_000).map((index) =>
        createKeptFile(`${index % 100}/${index} v2`),
      ),
      moves: range(10_000).map((index) =>
        createMove(`${index % 100}/${index} v1`),
      ),
    });

    const rows = listPlanRows(root, {
      showsOnlyMoves: false,
      collapsedPaths: new Set(),
    });

    expect(new Set(rows.map(({ key }) => key)).size).toBe(20_100);
  });
});

describe("buildPlanTree", () => {
  test("counts the moves of every subdirectory", () => {
    const root = createTree({
      moves: [createMove("A/a"), createMove("A/B/b")],
    });

    expect(root.directories[0]?.moveCount).toBe(2);
  });

  test("gives a directory the name that it will have under Review", () => {
    const root = createTree({
      moves: [createMove("A/B/a", { toPath: "Review/A (2)/B/a" })],
    });

    expect(root.directories[0]?.reviewName).toBe("A (2)");
  });

  test("gives no Review name to a directory that keeps everything", () => {
    const root = createTree({ keptFiles: [createKeptFile("A/a")] });

    expect(root.directories[0]?.reviewName).toBeNull();
  });
});

describe("isLeftAlone", () => {
  const userKeptFile = createKeptFile("A/a", { isKeptByUser: true });

  test("holds when the user kept every file", () => {
    expect(isLeftAlone(createTree({ keptFiles: [userKeptFile] }))).toBe(true);
  });

  test("does not hold when a file is only kept by default", () => {
    const keptFiles = [userKeptFile, createKeptFile("A/b")];

    expect(isLeftAlone(createTree({ keptFiles }))).toBe(false);
  });
});

test.each([
  ["a.txt", "a.txt", ["a.txt", "", ""]],
  ["a.txt", "a (2).txt", ["a ", "(2)", ".txt"]],
  ["a (1).txt", "a (1).txt", ["a (1).txt", "", ""]],
  ["a (1).txt", "a (1) (12).txt", ["a (1) ", "(12)", ".txt"]],
  ["notes", "notes (3)", ["notes ", "(3)", ""]],
  ["Old (1)", "old (1)", ["old (1)", "", ""]],
])("splitReviewName(%j, %j) gives %j", (name, reviewName, expected) => {
  expect(splitReviewName(name, reviewName)).toEqual(expected);
});
