import { getHistory } from "../../../src/application/history/getHistory";
import {
  createAppliedProject,
  type MoveProject,
} from "../../safety/support/createMoveProject";

const VERSIONS = ["a_v1.txt", "a_v2.txt"];

/** The items of each batch, newest batch first. */
async function listItems({ ports, projectId }: MoveProject) {
  return (await getHistory(ports, projectId)).map(({ items }) => items);
}

test("a file can be restored only from the batch that last moved it", async () => {
  const project = await createAppliedProject(VERSIONS);
  await project.restoreAll();
  await project.moveFiles();

  expect(await listItems(project)).toMatchObject([
    [{ record: { state: "moved" }, canRestore: true }],
    [{ record: { state: "restored" }, canRestore: false }],
  ]);
});

test("a blocked restore can be retried", async () => {
  const project = await createAppliedProject(VERSIONS);
  project.directory.writeFile("a_v1.txt", "new");
  await project.restoreAll();

  expect(await listItems(project)).toMatchObject([
    [{ record: { state: "restoreBlocked" }, canRestore: true }],
  ]);
});

test("a file that has left Review is missing", async () => {
  const project = await createAppliedProject(VERSIONS);
  project.directory.removePath("Review");
  await project.restoreAll();

  expect(await listItems(project)).toMatchObject([
    [{ canRestore: false, isMissing: true }],
  ]);
});

test("a rescan does not rewrite a record", async () => {
  const project = await createAppliedProject(VERSIONS);
  const items = await listItems(project);
  project.directory.removePath("a_v2.txt");
  project.directory.writeFile("a_v1.txt", "new");

  await project.scanAgain();

  expect(await listItems(project)).toEqual(items);
});
