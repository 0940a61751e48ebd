import { getBookmarkKey } from "../../../src/application/projects/getBookmarkKey";
import { getProject } from "../../../src/application/projects/getProject";
import { openProjectFile } from "../../../src/application/projects/openProjectFile";
import { removeProject } from "../../../src/application/projects/removeProject";
import { renameProject } from "../../../src/application/projects/renameProject";
import { withProjectDirectory } from "../../../src/application/projects/withProjectDirectory";
import {
  createDraftProject,
  createScannedProject,
} from "../../support/createScannedProject";
import { createStagedProject, getFile } from "../scan/scanQueries";

describe("renameProject", () => {
  test("trims the name", async () => {
    const { ports, projectId } = await createDraftProject([]);

    await renameProject(ports, projectId, "  Taxes 2026 ");

    expect((await getProject(ports, projectId)).name).toBe("Taxes 2026");
  });

  test.each([
    ["blank", "   "],
    ["too long", "a".repeat(256)],
  ])("refuses a name that is %s", async (_description, name) => {
    const { ports, projectId } = await createDraftProject([]);

    await expect(renameProject(ports, projectId, name)).rejects.toMatchObject({
      code: "invalidProjectName",
    });
  });
});

describe("removeProject", () => {
  test("removes the record", async () => {
    const { ports, projectId } = await createScannedProject(["a"]);

    await removeProject(ports, projectId);

    await expect(getProject(ports, projectId)).rejects.toMatchObject({
      code: "projectNotFound",
    });
  });

  test("leaves staged files in Review", async () => {
    const { ports, projectId, directory } = await createStagedProject();

    await removeProject(ports, projectId);

    expect(directory.listFilePaths()).toEqual([
      "Review/report_v1.txt",
      "report_v2.txt",
    ]);
  });

  test("releases the bookmark and the grant", async () => {
    const { ports, projectId, directory } = await createDraftProject([]);

    await removeProject(ports, projectId);

    const bookmarkKey = getBookmarkKey(projectId);
    expect(await ports.secureStorage.getItem(bookmarkKey)).toBeNull();
    expect(directory.hasAccess).toBe(false);
  });

  test("keeps a grant that another project uses", async () => {
    const { ports, projectId, directory } = await createDraftProject([]);
    const project = await getProject(ports, projectId);
    await ports.database.projects.insert({ ...project, id: "other" });

    await removeProject(ports, projectId);

    expect(directory.hasAccess).toBe(true);
  });

  test("refuses while a batch runs", async () => {
    const { ports, projectId } = await createDraftProject([]);
    await ports.batchMutex.acquire();

    await expect(removeProject(ports, projectId)).rejects.toMatchObject({
      code: "batchInProgress",
    });
  });
});

describe("withProjectDirectory", () => {
  test("stores a renewed bookmark", async () => {
    const { ports, projectId, directory } = await createDraftProject([]);
    directory.isBookmarkStale = true;

    const renewedBookmark = await withProjectDirectory(
      ports,
      projectId,
      async (handle) => handle.renewedBookmark,
    );

    expect(await ports.secureStorage.getItem(getBookmarkKey(projectId))).toBe(
      renewedBookmark,
    );
  });

  test("closes the directory when the callback rejects", async () => {
    const { ports, projectId, directory } = await createDraftProject([]);

    await expect(
      withProjectDirectory(ports, projectId, () => Promise.reject(new Error())),
    ).rejects.toThrow();

    expect(directory.openHandleCount).toBe(0);
  });

  test("reports lost access when the bookmark is gone", async () => {
    const { ports, projectId } = await createDraftProject([]);
    await ports.secureStorage.removeItem(getBookmarkKey(projectId));

    await expect(
      withProjectDirectory(ports, projectId, jest.fn()),
    ).rejects.toMatchObject({ code: "accessLost" });
  });
});

describe("openProjectFile", () => {
  test.each([
    ["report_v2.txt", "report_v2.txt"],
    ["report_v1.txt", "Review/report_v1.txt"],
  ])("opens %s from %s", async (relativePath, currentPath) => {
    const project = await createStagedProject();
    const file = await getFile(project, relativePath);

    await openProjectFile(project.ports, file.id);

    expect(project.ports.openedFileUris).toEqual([
      `fake://${project.directory.locationId}/${currentPath}`,
    ]);
  });
});
