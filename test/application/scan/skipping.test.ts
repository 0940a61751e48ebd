import { saveEntitlement } from "../../../src/application/entitlement/saveEntitlement";
import type { FakeFileSpec } from "../../fakes/directory/fakeDirectoryAccess";
import {
  createDraftProject,
  createScannedProject,
} from "../../support/createScannedProject";
import {
  createStagedProject,
  listScannedPaths,
  listSkippedFiles,
  runScan,
} from "./scanQueries";

test.each([
  [".DS_Store", "file", "hidden"],
  [".git", "directory", "hidden"],
  ["~$report.docx", "file", "lockFile"],
  ["Thumbs.db", "file", "systemFile"],
  ["Desktop.INI", "file", "systemFile"],
  ["link.txt", "symlink", "symlink"],
  ["Essay.pages", "package", "package"],
  ["Online document", "virtual", "virtual"],
  ["cloud.pdf", "notDownloaded", "notDownloaded"],
] as const)("skips %s (%s) as %s", async (path, kind, reason) => {
  const project = await createScannedProject(["a.txt", { path, kind }]);

  expect(await listScannedPaths(project)).toEqual(["a.txt"]);
  expect(await listSkippedFiles(project)).toEqual([
    { relativePath: path, isDirectory: kind === "directory", reason },
  ]);
});

test("reads directories down to depth 5", async () => {
  const project = await createScannedProject([
    "1/2/3/4/5/a.txt",
    "1/2/3/4/5/6/b.txt",
  ]);

  expect(await listScannedPaths(project)).toEqual(["1/2/3/4/5/a.txt"]);
  expect(await listSkippedFiles(project)).toEqual([
    { relativePath: "1/2/3/4/5/6", isDirectory: true, reason: "tooDeep" },
  ]);
});

test.each([
  ["hashFile", "locked/b.txt", false],
  ["listDirectory", "locked", true],
] as const)(
  "skips the path as unreadable when %s rejects",
  async (operation, path, isDirectory) => {
    const project = await createDraftProject(["a.txt", "locked/b.txt"]);
    project.directory.injectFault({
      operation,
      path,
      effect: "reject",
      code: "unknown",
    });

    await runScan(project);

    expect(await listScannedPaths(project)).toEqual(["a.txt"]);
    expect(await listSkippedFiles(project)).toEqual([
      { relativePath: path, isDirectory, reason: "unreadable" },
    ]);
  },
);

test("completes when every document is skipped, so that the reasons show", async () => {
  const project = await createScannedProject([
    { path: "cloud.pdf", kind: "notDownloaded" },
  ]);

  expect(await listSkippedFiles(project)).toHaveLength(1);
});

describe("Review", () => {
  async function scanBesideStagedProject(files: FakeFileSpec[]) {
    const { ports } = await createStagedProject([
      "2026/report_v1.txt",
      "2026/report_v2.txt",
    ]);
    await saveEntitlement(ports, "transaction");
    return createScannedProject(["a.txt", ...files], { ports });
  }

  test.each(["Review", "review", "REVIEW"])(
    "does not read the top-level directory %s",
    async (name) => {
      const project = await createScannedProject(["a.txt", `${name}/b.txt`]);

      expect(await listScannedPaths(project)).toEqual(["a.txt"]);
    },
  );

  test("reads a file named Review", async () => {
    const project = await createScannedProject(["Review"]);

    expect(await listScannedPaths(project)).toEqual(["Review"]);
  });

  test("skips a deeper one that holds another project's staged file", async () => {
    const project = await scanBesideStagedProject([
      { path: "Acme/Review/2026/report_v1.txt", content: "2026/report_v1.txt" },
    ]);

    expect(await listSkippedFiles(project)).toEqual([
      {
        relativePath: "Acme/Review",
        isDirectory: true,
        reason: "otherProjectReview",
      },
    ]);
  });

  test("reads a deeper one that only shares a name with a staged file", async () => {
    const path = "Acme/Review/2026/report_v1.txt";

    const project = await scanBesideStagedProject([{ path, content: "other" }]);

    expect(await listScannedPaths(project)).toContain(path);
  });
});

describe("a read that never returns", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ["hashFile", "cloud/b.txt"],
    ["listDirectory", "cloud"],
  ] as const)("is skipped after the timeout of %s", async (operation, path) => {
    const project = await createDraftProject(["a.txt", "cloud/b.txt"]);
    project.directory.injectFault({ operation, path, effect: "stall" });

    await Promise.all([runScan(project), jest.runAllTimersAsync()]);

    expect(await listSkippedFiles(project)).toMatchObject([
      { relativePath: path, reason: "unreadable" },
    ]);
  });

  test("ends the scan when the root listing never completes", async () => {
    const project = await createDraftProject(["a.txt"], {
      partialListingCount: Infinity,
    });

    await Promise.all([
      expect(runScan(project)).rejects.toMatchObject({ code: "timeout" }),
      jest.runAllTimersAsync(),
    ]);
  });
});
