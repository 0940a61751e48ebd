import { hasCompletedProject } from "../../../src/application/entitlement/recordProjectCompletion";
import type { FakeDirectory } from "../../fakes/directory/fakeDirectoryAccess";
import { getContentHash } from "../../fakes/directory/fileTree";
import type { MoveProject } from "./createMoveProject";

/** Content by path. */
export function readTree(directory: FakeDirectory) {
  return Object.fromEntries(
    directory.listFilePaths().map((path) => [path, directory.readFile(path)]),
  );
}

/** Each write has its own date, so this tells identical copies apart. */
export function listFileIdentities(directory: FakeDirectory): string[] {
  return directory
    .listFilePaths()
    .map((path) => directory.tree.getFile(path))
    .map(({ modifiedAt, content }) => `${modifiedAt} ${content}`)
    .sort();
}

/** Holds whatever other apps have done to the directory. */
export async function expectDatabaseToBeConsistent(project: MoveProject) {
  const { database } = project.ports;
  const files = await project.listFiles();
  const records = await project.listRecords();
  const families = await database.families.listByProject(project.projectId);
  expect(await database.moveJournal.listUnfinishedProjectIds()).toEqual([]);

  const states = new Map(records.map(({ fileId, state }) => [fileId, state]));
  for (const file of files.filter(({ location }) => location === "review")) {
    expect(["moved", "restoreBlocked"]).toContain(states.get(file.id));
  }
  for (const file of files.filter(({ id }) => states.get(id) === "moved")) {
    expect(file.location).toBe("review");
  }
  for (const family of families) {
    const members = files.filter(({ familyId }) => familyId === family.id);
    const present = members.filter(({ location }) => location === "original");
    expect(present.map(({ id }) => id)).toContain(family.keepFileId);
    expect(family).toMatchObject({
      reviewFileCount: members.filter(({ location }) => location === "review")
        .length,
      pendingFileCount: present.filter(({ role }) => role === "staged").length,
    });
  }
}

/** Holds when no other app has changed a scanned file, and no rescan has run. */
export async function expectRecordsToMatchStorage(project: MoveProject) {
  await expectDatabaseToBeConsistent(project);
  const tree = readTree(project.directory);
  const records = await project.listRecords();
  const latestRecords = new Map(records.map((item) => [item.fileId, item]));

  for (const file of await project.listFiles()) {
    const content = tree[file.reviewPath ?? file.relativePath];
    expect(content && getContentHash(content)).toBe(file.sha256);
    const record = latestRecords.get(file.id);
    if (record?.state === "moved") expect(record.toPath).toBe(file.reviewPath);
  }
  const hasMovedFile = records.some(({ state }) => state === "moved");
  expect((await project.getStatus()) === "applied").toBe(hasMovedFile);
  expect(await hasCompletedProject(project.ports)).toBe(hasMovedFile);
}
