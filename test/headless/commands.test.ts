import { existsSync, readdirSync, writeFileSync } from "node:fs";
import { extname, join } from "node:path";
import times from "lodash/times";
import { createWorkspace, getAuditFiles, readFileStates } from "./runHeadless";

const VERSIONS = ["report_v1.txt", "report_v2.txt"];

test("scan prints the roles and moves nothing", () => {
  const workspace = createWorkspace(VERSIONS);
  const originalStates = readFileStates(workspace.directoryPath);

  const files = getAuditFiles("scan", workspace);

  expect(files).toContainEqual(
    expect.objectContaining({
      relativePath: "report_v1.txt",
      role: "staged",
      moveState: null,
    }),
  );
  expect(readFileStates(workspace.directoryPath)).toEqual(originalStates);
});

test("scan, apply and restore keep every path, byte, inode and date", () => {
  const workspace = createWorkspace([
    ...VERSIONS,
    "Review/report_v1.txt",
    "Clients/Müller & Söhne/offer draft.docx",
    "Clients/Müller & Söhne/offer final.docx",
    "契約/契約書_v1.pdf",
    "契約/契約書_v2.pdf",
    ".hidden",
  ]);
  const originalStates = readFileStates(workspace.directoryPath);
  getAuditFiles("scan", workspace);
  const movedFiles = getAuditFiles("apply", workspace).filter(
    ({ moveState }) => moveState === "moved",
  );

  getAuditFiles("restore", workspace);

  expect(movedFiles).toHaveLength(3);
  expect(readFileStates(workspace.directoryPath)).toEqual(originalStates);
});

test("apply reports a file that changed since the scan, and exits 0", () => {
  const workspace = createWorkspace(VERSIONS);
  getAuditFiles("scan", workspace);
  writeFileSync(join(workspace.directoryPath, "report_v1.txt"), "edited");

  const files = getAuditFiles("apply", workspace);

  expect(files.map(({ moveState }) => moveState)).toContain("failed");
});

test("export writes one file of each format", () => {
  const workspace = createWorkspace(VERSIONS);
  const outputDirectory = join(workspace.rootPath, "audit");
  getAuditFiles("scan", workspace);

  getAuditFiles("export", workspace, "--output-directory", outputDirectory);

  expect(readdirSync(outputDirectory).map(extname).sort()).toEqual([
    ".csv",
    ".json",
    ".pdf",
  ]);
});

test("one database holds several directories", () => {
  const first = createWorkspace(VERSIONS);
  const second = {
    ...createWorkspace(["notes.txt"]),
    databasePath: first.databasePath,
  };
  getAuditFiles("scan", first);
  getAuditFiles("scan", second);

  getAuditFiles("apply", first);

  const reviewPath = join(first.directoryPath, "Review/report_v1.txt");
  expect(existsSync(reviewPath)).toBe(true);
});

test("a database inside the directory is not scanned", () => {
  const workspace = createWorkspace(VERSIONS);
  const databasePath = join(workspace.directoryPath, "report_v0.txt");

  const files = getAuditFiles("scan", { ...workspace, databasePath });

  expect(files.map((file) => file.relativePath).sort()).toEqual(VERSIONS);
});

test("a command leaves the database as a single file", () => {
  const workspace = createWorkspace(VERSIONS);

  getAuditFiles("scan", workspace);

  expect(readdirSync(workspace.rootPath)).toEqual(["Documents", "sheaf.db"]);
});

test("an audit larger than the pipe's buffer arrives whole", () => {
  const workspace = createWorkspace(times(1_500, (index) => `${index}.txt`));

  expect(getAuditFiles("scan", workspace)).toHaveLength(1_500);
});
