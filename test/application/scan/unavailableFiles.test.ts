import { applyEdit } from "../../../src/application/edits/applyEdit";
import {
  createScannedProject,
  type TestProject,
} from "../../support/createScannedProject";
import {
  getFile,
  listFamilies,
  listPlannedPaths,
  NEW_VERSION,
  OLD_VERSION,
  runScan,
  VERSIONS,
} from "./scanQueries";

async function rescanWithEvicted(project: TestProject, paths: string[]) {
  for (const path of paths) {
    project.directory.addFile({ path, kind: "notDownloaded" });
  }
  await runScan(project);
}

async function rescanWithDownloaded(project: TestProject, paths: string[]) {
  for (const path of paths) project.directory.addFile(path);
  await runScan(project);
}

test("keeps the entry of a file that is no longer downloaded", async () => {
  const project = await createScannedProject(VERSIONS);
  const { id, sha256 } = await getFile(project, OLD_VERSION);

  await rescanWithEvicted(project, [OLD_VERSION]);

  expect(await getFile(project, OLD_VERSION)).toMatchObject({
    id,
    sha256,
    location: "original",
  });
});

test("keeps the entries below a directory that is no longer readable", async () => {
  const project = await createScannedProject(["a/b/notes.txt"]);
  project.directory.injectFault({
    operation: "listDirectory",
    path: "a",
    effect: "reject",
    code: "unreadable",
  });

  await runScan(project);

  expect((await getFile(project, "a/b/notes.txt")).location).toBe("original");
});

test.each(VERSIONS)("stages nothing while %s is unavailable", async (path) => {
  const project = await createScannedProject(VERSIONS);

  await rescanWithEvicted(project, [path]);

  expect(await listPlannedPaths(project)).toEqual([]);
});

test("stages the file once it is available again", async () => {
  const project = await createScannedProject(VERSIONS);
  await rescanWithEvicted(project, VERSIONS);

  await rescanWithDownloaded(project, VERSIONS);

  expect(await listPlannedPaths(project)).toEqual([OLD_VERSION]);
});

test("keeps the user's choice of keep for when the file is available again", async () => {
  const project = await createScannedProject(VERSIONS);
  const { id } = await getFile(project, OLD_VERSION);
  await applyEdit(project.ports, project.projectId, {
    kind: "setKeep",
    fileId: id,
  });
  await rescanWithEvicted(project, [OLD_VERSION]);

  await rescanWithDownloaded(project, [OLD_VERSION]);

  expect(await listPlannedPaths(project)).toEqual([NEW_VERSION]);
});

test.each([[VERSIONS], [["notes.txt"]]])(
  "keeps a move between families while %j is unavailable",
  async (paths) => {
    const project = await createScannedProject([...VERSIONS, "notes.txt"]);
    await applyEdit(project.ports, project.projectId, {
      kind: "moveToFamily",
      fileId: (await getFile(project, "notes.txt")).id,
      targetFamilyId: (await getFile(project, OLD_VERSION)).familyId!,
    });
    await rescanWithEvicted(project, paths);

    await rescanWithDownloaded(project, paths);

    expect(await listFamilies(project)).toMatchObject([{ memberCount: 3 }]);
  },
);
