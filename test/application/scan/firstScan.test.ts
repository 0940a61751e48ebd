import times from "lodash/times";
import { getProject } from "../../../src/application/projects/getProject";
import type { ScanProgress } from "../../../src/application/scan/scanProgress";
import { scanProject } from "../../../src/application/scan/scanProject";
import { MAX_SCAN_FILE_COUNT } from "../../../src/domain/scan/limits";
import { getContentHash } from "../../fakes/directory/fileTree";
import {
  createDraftProject,
  createScannedProject,
  type TestProject,
} from "../../support/createScannedProject";
import {
  getFile,
  listFamilies,
  listScannedPaths,
  runScan,
  VERSIONS,
} from "./scanQueries";

function createPaths(fileCount: number): string[] {
  return times(fileCount, (index) => `${index}.txt`);
}

async function runScanUntil(
  { ports, projectId }: TestProject,
  shouldCancel: (progress: ScanProgress) => boolean,
): Promise<void> {
  const controller = new AbortController();
  const scan = scanProject(ports, projectId, {
    signal: controller.signal,
    onProgress: (progress) => shouldCancel(progress) && controller.abort(),
  });
  await expect(scan).rejects.toMatchObject({ code: "cancelled" });
}

test("records each file's path, size, date and hash", async () => {
  const project = await createScannedProject([
    { path: "Clients/a.txt", content: "abc", modifiedAt: 1_000 },
  ]);

  expect(await getFile(project, "Clients/a.txt")).toMatchObject({
    name: "a.txt",
    sizeBytes: 3,
    modifiedAt: 1_000,
    sha256: getContentHash("abc"),
    location: "original",
  });
});

test("marks the project as scanned, with its file count", async () => {
  const { ports, projectId } = await createScannedProject(VERSIONS);

  expect(await getProject(ports, projectId)).toMatchObject({
    status: "scanned",
    fileCount: 2,
    scannedAt: expect.any(Number),
  });
});

test("lists each directory once", async () => {
  const { directory } = await createScannedProject([
    "a/1",
    "a/2",
    "a/Review/3",
    "b/4",
  ]);

  expect(directory.callCounts.listDirectory).toBe(4);
});

test("keeps several hashes in flight", async () => {
  const project = await createDraftProject(createPaths(20));
  let hashCountAtFirstResult = 0;

  await scanProject(project.ports, project.projectId, {
    onProgress({ scannedFileCount }) {
      if (scannedFileCount !== 1) return;
      hashCountAtFirstResult = project.directory.callCounts.hashFile;
    },
  });

  expect(hashCountAtFirstResult).toBeGreaterThan(1);
});

test("reports the total before it hashes, then each file", async () => {
  const { ports, projectId } = await createDraftProject(VERSIONS);
  const reports: string[] = [];

  await scanProject(ports, projectId, {
    onProgress: ({ phase, scannedFileCount, totalFileCount }) =>
      reports.push(`${phase} ${scannedFileCount}/${totalFileCount}`),
  });

  expect(reports).toEqual([
    "listing 0/0",
    "listing 0/2",
    "hashing 0/2",
    "hashing 1/2",
    "hashing 2/2",
    "grouping 2/2",
  ]);
});

test("waits for a listing that arrives in parts", async () => {
  const project = await createScannedProject(VERSIONS, {
    partialListingCount: 2,
  });

  expect(await listScannedPaths(project)).toEqual(VERSIONS);
});

test("takes the size from the hash when the listing has no size or date", async () => {
  const project = await createScannedProject([{ path: "a", content: "abc" }], {
    reportsSizes: false,
    reportsDates: false,
  });

  expect(await getFile(project, "a")).toMatchObject({
    sizeBytes: 3,
    modifiedAt: null,
  });
});

test("reads files that are named like object properties", async () => {
  const project = await createScannedProject(["__proto__", "constructor"]);

  expect(await runScan(project)).toEqual({ fileCount: 2, newFileCount: 0 });
});

describe("refusals", () => {
  test("stops before hashing when there are too many files", async () => {
    const project = await createDraftProject(
      createPaths(MAX_SCAN_FILE_COUNT + 1),
    );

    await expect(runScan(project)).rejects.toMatchObject({
      code: "tooManyFiles",
    });
    expect(project.directory.callCounts.hashFile).toBe(0);
  });

  test("starts hashing at exactly the limit, not counting skipped files", async () => {
    const project = await createDraftProject([
      ...createPaths(MAX_SCAN_FILE_COUNT),
      ".hidden",
    ]);

    await runScanUntil(project, (progress) => progress.scannedFileCount > 0);

    expect(project.directory.callCounts.hashFile).toBeGreaterThan(0);
  });

  test("refuses a directory that holds only system files", async () => {
    const project = await createDraftProject([".DS_Store", "a/Thumbs.db"]);

    await expect(runScan(project)).rejects.toMatchObject({
      code: "emptyDirectory",
    });
  });

  test.each(["listDirectory", "hashFile"] as const)(
    "reports access that ends during %s",
    async (operation) => {
      const project = await createDraftProject(["a/1", "a/2"]);
      project.directory.injectFault({
        operation,
        skipCount: 1,
        effect: "revokeAccess",
      });

      await expect(runScan(project)).rejects.toMatchObject({
        code: "accessLost",
      });
    },
  );
});

describe("cancelling", () => {
  test.each(["listing", "hashing", "grouping"])(
    "leaves a draft without families during %s",
    async (cancelledPhase) => {
      const project = await createDraftProject(VERSIONS);

      await runScanUntil(project, ({ phase }) => phase === cancelledPhase);

      const { status } = await getProject(project.ports, project.projectId);
      expect(status).toBe("draft");
      expect(await listFamilies(project)).toEqual([]);
    },
  );

  test("resumes with the hashes that had arrived", async () => {
    const project = await createDraftProject(createPaths(50));
    await runScanUntil(project, (progress) => progress.scannedFileCount === 30);
    project.directory.resetCallCounts();

    await runScan(project);

    expect(project.directory.callCounts.hashFile).toBeLessThanOrEqual(20);
  });

  test("saves hashes before the scan ends, so that a killed scan resumes", async () => {
    const project = await createDraftProject(createPaths(300));
    const { ports, projectId } = project;
    const saveAll = jest.spyOn(ports.database.hashCache, "saveAll");
    let saveCountBeforeLastFile = 0;

    await scanProject(ports, projectId, {
      onProgress({ scannedFileCount }) {
        if (scannedFileCount !== 299) return;
        saveCountBeforeLastFile = saveAll.mock.calls.length;
      },
    });

    expect(saveCountBeforeLastFile).toBeGreaterThan(0);
  });

  test("leaves the earlier result of a rescan", async () => {
    const project = await createScannedProject(VERSIONS);
    project.directory.writeFile("report_v3.txt", "third");

    await runScanUntil(project, ({ phase }) => phase === "grouping");

    expect(await listScannedPaths(project)).toEqual(VERSIONS);
  });
});
