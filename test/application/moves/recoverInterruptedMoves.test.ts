import { recoverInterruptedMoves } from "../../../src/application/moves/recoverInterruptedMoves";
import { createInterruptedProject } from "../../safety/support/createInterruptedProject";
import { createAppliedProject } from "../../safety/support/createMoveProject";

const VERSIONS = ["a_v1.txt", "a_v2.txt"];
const COLLISION = [...VERSIONS, "Review/a_v1.txt"];

test("reports nothing after a finished batch", async () => {
  const { ports } = await createAppliedProject(VERSIONS);

  expect(await recoverInterruptedMoves(ports)).toEqual([]);
});

test("reports a move that had happened", async () => {
  const project = await createInterruptedProject(VERSIONS, "moveFile");

  expect(await recoverInterruptedMoves(project.ports)).toMatchObject([
    { projectId: project.projectId, records: [{ state: "moved" }] },
  ]);
});

test("writes no record for a file that was not touched", async () => {
  const project = await createInterruptedProject(VERSIONS, "createDirectory");

  expect(await recoverInterruptedMoves(project.ports)).toMatchObject([
    { records: [], isWaitingForAccess: false },
  ]);
});

test("reverses a half-finished move", async () => {
  const project = await createInterruptedProject(COLLISION, "renameFile");

  const [recovery] = await recoverInterruptedMoves(project.ports);

  expect(recovery?.records).toMatchObject([{ error: { code: "interrupted" } }]);
  expect(project.directory.readFile("a_v1.txt")).toBe("a_v1.txt");
});

test("overwrites no new file to reverse a move, and says where the file is", async () => {
  const project = await createInterruptedProject(COLLISION, "renameFile");
  project.directory.writeFile("a_v1.txt", "new");

  const [recovery] = await recoverInterruptedMoves(project.ports);

  expect(project.directory.readFile("a_v1.txt")).toBe("new");
  expect(recovery?.records).toMatchObject([
    { error: { code: "nameChanged", path: "a_v1 (2).txt" } },
  ]);
});

test.each([
  ["it has been edited in Review", "Review/a_v1.txt", "edited"],
  ["a new file has its original path", "a_v1.txt", "new"],
  ["an identical copy has its original path", "a_v1.txt", "a_v1.txt"],
])("records the move of a file when %s", async (_, path, content) => {
  const project = await createInterruptedProject(VERSIONS, "moveFile");
  project.directory.writeFile(path, content);

  await recoverInterruptedMoves(project.ports);

  expect((await project.getFile("a_v1.txt")).location).toBe("review");
});

test("does not mistake a duplicate for a file that is gone", async () => {
  const duplicate = { path: "a_v1 (1).txt", content: "a_v1.txt" };
  const project = await createInterruptedProject(
    [...VERSIONS, duplicate, "a_v3.txt"],
    "createDirectory",
  );
  project.directory.removePath("a_v1.txt");

  await recoverInterruptedMoves(project.ports);

  expect(project.directory.readFile(duplicate.path)).toBe(duplicate.content);
});

describe("without access", () => {
  async function createWaitingProject() {
    const project = await createInterruptedProject(VERSIONS, "moveFile");
    project.directory.revokeAccess();
    return { ...project, report: await recoverInterruptedMoves(project.ports) };
  }

  test("waits", async () => {
    const { report } = await createWaitingProject();

    expect(report).toMatchObject([{ records: [], isWaitingForAccess: true }]);
  });

  test("runs before the next batch once access is back", async () => {
    const { directory, restoreAll } = await createWaitingProject();
    directory.grantAccess();

    await restoreAll();

    expect(directory.listFilePaths()).toEqual(VERSIONS);
  });
});

test("blocks a scan while the directory cannot be listed", async () => {
  const project = await createInterruptedProject(VERSIONS, "moveFile");
  project.directory.injectFault({
    operation: "listDirectory",
    path: "Review",
    effect: "reject",
    code: "unreadable",
  });

  await expect(project.scanAgain()).rejects.toMatchObject({
    code: "recoveryPending",
  });
});
