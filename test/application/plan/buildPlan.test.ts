import type { FakeFileSpec } from "../../fakes/directory/fakeDirectoryAccess";
import {
  createAppliedProject,
  createMoveProject,
} from "../../safety/support/createMoveProject";

const VERSIONS = ["a_v1.txt", "a_v2.txt"];
const NESTED_VERSIONS = ["x/a_v1.txt", "x/a_v2.txt"];

async function listTargetPaths(files: FakeFileSpec[]): Promise<string[]> {
  const project = await createMoveProject(files);
  return (await project.buildPlan()).moves.map(({ toPath }) => toPath);
}

test("lists what moves, what stays and what Review holds", async () => {
  const project = await createMoveProject([...VERSIONS, "Review/x/old.txt"]);

  expect(await project.buildPlan()).toMatchObject({
    moves: [{ fromPath: "a_v1.txt", toPath: "Review/a_v1.txt" }],
    keptFiles: [{ relativePath: "a_v2.txt", isKeptByUser: false }],
    existingReviewPaths: ["x/old.txt"],
    totalBytes: 8,
  });
});

test("counts the families that are kept whole", async () => {
  const project = await createMoveProject([...VERSIONS, "single.txt"]);
  await project.editFile("alsoKeep", "a_v1.txt");

  expect(await project.buildPlan()).toMatchObject({
    moves: [],
    keptWholeFamilyCount: 1,
  });
});

test("shows the first free suffix in advance", async () => {
  const files = [...VERSIONS, "Review/a_v1.txt", "Review/A_V1 (2).txt"];

  expect(await listTargetPaths(files)).toEqual(["Review/a_v1 (3).txt"]);
});

test("skips a suffix that is taken beside the source", async () => {
  const files = ["a_v1 (2).txt", ...VERSIONS, "Review/a_v1.txt"];

  expect(await listTargetPaths(files)).toContain("Review/a_v1 (3).txt");
});

test("reuses Review and its subdirectories in any letter case", async () => {
  const files = [...NESTED_VERSIONS, "REVIEW/X/other.txt"];

  expect(await listTargetPaths(files)).toEqual(["REVIEW/X/a_v1.txt"]);
});

test("adds a suffix to a subdirectory whose name a file has", async () => {
  const files = [...NESTED_VERSIONS, "Review/x"];

  expect(await listTargetPaths(files)).toEqual(["Review/x (2)/a_v1.txt"]);
});

test("does not reuse the path of a staged file that has left Review", async () => {
  const project = await createAppliedProject(VERSIONS);
  project.directory.removePath("Review/a_v1.txt");
  project.directory.addFile({
    path: "a_v1.txt",
    content: "new",
    modifiedAt: 0,
  });
  await project.scanAgain();

  const { moves } = await project.buildPlan();

  expect(moves).toMatchObject([{ toPath: "Review/a_v1 (2).txt" }]);
});

test.each(["file", "symlink"] as const)(
  "refuses a %s named review",
  async (kind) => {
    const files = [...VERSIONS, { path: "review", kind }];

    await expect(listTargetPaths(files)).rejects.toMatchObject({
      code: "reviewNameOccupied",
    });
  },
);

test("sets the status of a scanned project to planned", async () => {
  const project = await createMoveProject(VERSIONS);

  await project.buildPlan();

  expect(await project.getStatus()).toBe("planned");
});

test("leaves the status applied once files have moved", async () => {
  const project = await createAppliedProject(VERSIONS);

  await project.buildPlan();

  expect(await project.getStatus()).toBe("applied");
});
