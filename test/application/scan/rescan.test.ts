import { applyEdit } from "../../../src/application/edits/applyEdit";
import { restoreFiles } from "../../../src/application/moves/restoreFiles";
import { getProject } from "../../../src/application/projects/getProject";
import { getContentHash } from "../../fakes/directory/fileTree";
import {
  createScannedProject,
  type TestProject,
} from "../../support/createScannedProject";
import {
  createStagedProject,
  getFile,
  listFamilies,
  listFiles,
  listPlannedPaths,
  listScannedPaths,
  NEW_VERSION,
  OLD_VERSION,
  runScan,
  VERSIONS,
} from "./scanQueries";

async function createProjectThatKeepsOldVersion(): Promise<TestProject> {
  const project = await createScannedProject(VERSIONS);
  const { id } = await getFile(project, OLD_VERSION);
  await applyEdit(project.ports, project.projectId, {
    kind: "setKeep",
    fileId: id,
  });
  return project;
}

describe("hashing", () => {
  test("hashes nothing when nothing changed", async () => {
    const project = await createScannedProject(VERSIONS);
    project.directory.resetCallCounts();

    await runScan(project);

    expect(project.directory.callCounts.hashFile).toBe(0);
  });

  test.each([
    ["date", { content: "xyz", modifiedAt: 2 }],
    ["size", { content: "longer", modifiedAt: 1 }],
  ])("hashes only the file whose %s changed", async (_field, changes) => {
    const project = await createScannedProject([
      { path: "a.txt", content: "abc", modifiedAt: 1 },
      "b.txt",
    ]);
    project.directory.addFile({ path: "a.txt", ...changes });
    project.directory.resetCallCounts();

    await runScan(project);

    const { sha256 } = await getFile(project, "a.txt");
    expect(sha256).toBe(getContentHash(changes.content));
    expect(project.directory.callCounts.hashFile).toBe(1);
  });

  test("hashes a new file with the path, size and date of a staged one", async () => {
    const project = await createStagedProject();
    const { modifiedAt } = await getFile(project, OLD_VERSION);
    const content = OLD_VERSION.toUpperCase();
    project.directory.addFile({ path: OLD_VERSION, content, modifiedAt });

    await runScan(project);

    const newFile = (await listFiles(project)).at(-1);
    expect(newFile?.sha256).toBe(getContentHash(content));
  });

  test.each(["reportsSizes", "reportsDates"])(
    "hashes every file again when %s is false",
    async (trait) => {
      const project = await createScannedProject(VERSIONS, { [trait]: false });
      project.directory.resetCallCounts();

      await runScan(project);

      expect(project.directory.callCounts.hashFile).toBe(2);
    },
  );
});

describe("entries", () => {
  test("changes no entry and no family when nothing changed", async () => {
    const project = await createScannedProject(VERSIONS);
    const files = await listFiles(project);
    const families = await listFamilies(project);

    await runScan(project);

    expect(await listFiles(project)).toEqual(files);
    expect(await listFamilies(project)).toEqual(families);
  });

  test("keeps the id of an edited file", async () => {
    const project = await createScannedProject(VERSIONS);
    const { id } = await getFile(project, OLD_VERSION);
    project.directory.writeFile(OLD_VERSION, "edited");

    await runScan(project);

    expect((await getFile(project, OLD_VERSION)).id).toBe(id);
  });

  test("counts the new files", async () => {
    const project = await createScannedProject(VERSIONS);
    project.directory.writeFile("notes.txt", "new");

    expect(await runScan(project)).toEqual({ fileCount: 3, newFileCount: 1 });
  });

  test("removes the entries and families of deleted files without history", async () => {
    const project = await createScannedProject(VERSIONS);
    VERSIONS.forEach((path) => project.directory.removePath(path));

    await runScan(project);

    expect(await listScannedPaths(project)).toEqual([]);
    expect(await listFamilies(project)).toEqual([]);
  });
});

describe("edits", () => {
  test("keeps the user's choice", async () => {
    const project = await createProjectThatKeepsOldVersion();

    await runScan(project);

    expect(await listPlannedPaths(project)).toEqual([NEW_VERSION]);
  });

  test("ends the undo stack", async () => {
    const project = await createProjectThatKeepsOldVersion();

    await runScan(project);

    const { corrections } = project.ports.database;
    expect(await corrections.findLatestUndoable(project.projectId)).toBeNull();
  });

  test("applies the choice again when a missing file returns", async () => {
    const project = await createProjectThatKeepsOldVersion();
    project.directory.removePath(OLD_VERSION);
    await runScan(project);
    project.directory.addFile(OLD_VERSION);

    await runScan(project);

    expect((await getFile(project, OLD_VERSION)).role).toBe("keep");
  });
});

describe("history", () => {
  test("returns the status to scanned", async () => {
    const project = await createStagedProject();

    await runScan(project);

    const { status } = await getProject(project.ports, project.projectId);
    expect(status).toBe("scanned");
  });

  test("leaves a staged file restorable", async () => {
    const project = await createStagedProject();
    await runScan(project);

    await restoreFiles(project.ports, project.projectId, { kind: "all" });

    expect(project.directory.listFilePaths()).toEqual(VERSIONS);
  });

  test("marks a deleted file that a move record names as missing", async () => {
    const project = await createStagedProject();
    project.directory.removePath(NEW_VERSION);

    await runScan(project);

    expect((await getFile(project, NEW_VERSION)).location).toBe("missing");
  });

  test.each([
    ["other bytes", "new content"],
    ["the same bytes", OLD_VERSION],
  ])(
    "adds an entry for a file with %s at a staged file's path",
    async (_description, content) => {
      const project = await createStagedProject();
      project.directory.writeFile(OLD_VERSION, content);

      const { newFileCount } = await runScan(project);

      expect(newFileCount).toBe(1);
      expect((await getFile(project, OLD_VERSION)).location).toBe("review");
    },
  );
});

describe("a file that the user moved back from Review", () => {
  async function createProjectWithReturnedFile(removedPath: string) {
    const project = await createStagedProject();
    project.directory.removePath(removedPath);
    project.directory.addFile(OLD_VERSION);
    return project;
  }

  test.each([`Review/${OLD_VERSION}`, "Review"])(
    "keeps its entry when %s is gone",
    async (removedPath) => {
      const project = await createProjectWithReturnedFile(removedPath);

      await runScan(project);

      expect(await listScannedPaths(project)).toEqual(VERSIONS);
      expect(await getFile(project, OLD_VERSION)).toMatchObject({
        location: "original",
        reviewPath: null,
      });
    },
  );

  test("is recorded as restored", async () => {
    const project = await createProjectWithReturnedFile("Review");

    await runScan(project);

    const { moveRecords } = project.ports.database;
    expect(await moveRecords.listByProject(project.projectId)).toMatchObject([
      { state: "moved" },
      { state: "restored", fromPath: OLD_VERSION },
    ]);
  });

  test("is not staged again", async () => {
    const project = await createProjectWithReturnedFile("Review");

    await runScan(project);

    expect(await listPlannedPaths(project)).toEqual([]);
  });

  test("stays recorded as staged while Review cannot be read", async () => {
    const project = await createStagedProject();
    project.directory.addFile(OLD_VERSION);
    project.directory.injectFault({
      operation: "listDirectory",
      path: "Review",
      effect: "reject",
      code: "unreadable",
    });

    await runScan(project);

    expect((await getFile(project, OLD_VERSION)).location).toBe("review");
  });
});
