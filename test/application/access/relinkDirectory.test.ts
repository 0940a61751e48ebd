import times from "lodash/times";
import { relinkDirectory } from "../../../src/application/access/relinkDirectory";
import type { FakeDirectory } from "../../fakes/directory/fakeDirectoryAccess";
import { createInterruptedProject } from "../../safety/support/createInterruptedProject";
import {
  createAppliedProject,
  createMoveProject,
  type MoveProject,
} from "../../safety/support/createMoveProject";

const FILES = ["a_v1.txt", "a_v2.txt", "b.txt", "c.txt", "d.txt"];
const REFUSAL = { code: "differentDirectory" };

function pickAgain(project: MoveProject, directory: FakeDirectory) {
  project.directory.revokeAccess();
  const { ports, projectId } = project;
  return relinkDirectory(ports, projectId, directory.grantAccess());
}

test("accepts the same directory with a few edited files", async () => {
  const project = await createAppliedProject(FILES);
  project.directory.writeFile("b.txt", "edited");
  project.directory.removePath("c.txt");

  await pickAgain(project, project.directory);

  expect((await project.restoreAll()).records).toHaveLength(1);
});

test("follows a directory that has moved", async () => {
  const project = await createMoveProject(FILES);
  const moved = project.ports.directoryAccess.addDirectory("Moved", FILES);

  await pickAgain(project, moved);
  await project.moveFiles();

  expect(moved.listFilePaths()).toContain("Review/a_v1.txt");
});

test("refuses the same names with other bytes", async () => {
  const project = await createMoveProject(FILES);
  const other = project.ports.directoryAccess.addDirectory(
    "Other",
    FILES.map((path) => ({ path, content: "other" })),
  );

  await expect(pickAgain(project, other)).rejects.toMatchObject(REFUSAL);
});

test("releases the grant of a refused directory", async () => {
  const project = await createMoveProject(FILES);
  const other = project.ports.directoryAccess.addDirectory("Other", []);

  await expect(pickAgain(project, other)).rejects.toThrow();

  expect(other.hasAccess).toBe(false);
});

test("takes no empty file as evidence", async () => {
  const emptyFiles = times(5, (index) => ({ path: `${index}`, content: "" }));
  const project = await createMoveProject([...emptyFiles, "b.txt"]);
  const other = project.ports.directoryAccess.addDirectory("Other", emptyFiles);

  await expect(pickAgain(project, other)).rejects.toMatchObject(REFUSAL);
});

test("hashes only a sample", async () => {
  const project = await createMoveProject(times(200, String));
  project.directory.resetCallCounts();

  await pickAgain(project, project.directory);

  expect(project.directory.callCounts.hashFile).toBe(20);
});

test("runs the recovery that was waiting", async () => {
  const project = await createInterruptedProject(FILES.slice(0, 2), "moveFile");

  await pickAgain(project, project.directory);

  expect(await project.listRecords()).toMatchObject([{ state: "moved" }]);
});

describe("when most recorded files were staged", () => {
  const VERSIONS = ["a_v1.txt", "a_v2.txt", "a_v3.txt"];

  test("accepts the same directory after the user has emptied Review", async () => {
    const project = await createAppliedProject(VERSIONS);
    project.directory.removePath("Review");

    await expect(pickAgain(project, project.directory)).resolves.not.toThrow();
  });

  test("refuses a backup from before the move", async () => {
    const project = await createAppliedProject(VERSIONS);
    const backup = project.ports.directoryAccess.addDirectory("Old", VERSIONS);

    await expect(pickAgain(project, backup)).rejects.toMatchObject(REFUSAL);
  });
});

test("refuses another directory when the last scan found no file", async () => {
  const project = await createMoveProject(["a.txt"]);
  project.directory.removePath("a.txt");
  await project.scanAgain();
  const other = project.ports.directoryAccess.addDirectory("Other", FILES);

  await expect(pickAgain(project, other)).rejects.toMatchObject(REFUSAL);
});
