import { spawnSync } from "node:child_process";
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  utimesSync,
  writeFileSync,
} from "node:fs";
import { dirname, join } from "node:path";
import { createTemporaryDirectory } from "../support/createTemporaryDirectory";

export interface Workspace {
  rootPath: string;
  directoryPath: string;
  databasePath: string;
}

interface AuditFile {
  relativePath: string;
  role: string;
  moveState: string | null;
}

/** Each file's content is its path, and dates ascend in list order. */
export function createWorkspace(filePaths: readonly string[]): Workspace {
  const rootPath = createTemporaryDirectory();
  const directoryPath = join(rootPath, "Documents");
  mkdirSync(directoryPath);
  filePaths.forEach((filePath, index) => {
    const path = join(directoryPath, filePath);
    const modifiedAt = new Date(Date.UTC(2026, 0, 1, 2 * index));
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, filePath);
    utimesSync(path, modifiedAt, modifiedAt);
  });
  return { rootPath, directoryPath, databasePath: join(rootPath, "sheaf.db") };
}

export function readFileStates(directoryPath: string) {
  const paths = readdirSync(directoryPath, {
    recursive: true,
    encoding: "utf8",
  });
  return paths.sort().flatMap((path) => {
    const stats = statSync(join(directoryPath, path));
    if (!stats.isFile()) return [];
    const content = readFileSync(join(directoryPath, path), "utf8");
    return { path, content, inode: stats.ino, modifiedAt: stats.mtimeMs };
  });
}

export function runHeadless(
  command: string,
  { directoryPath, databasePath }: Workspace,
  ...options: string[]
) {
  const commandLine = [command, directoryPath, "--database", databasePath];
  return spawnSync(
    process.execPath,
    ["--import=tsx", "dev/headless/main.ts", ...commandLine, ...options],
    { encoding: "utf8", maxBuffer: Infinity },
  );
}

/** Expects the command to succeed, and returns the `files` of its audit. */
export function getAuditFiles(
  ...parameters: Parameters<typeof runHeadless>
): AuditFile[] {
  const { status, stdout, stderr } = runHeadless(...parameters);
  expect({ status, stderr }).toEqual({ status: 0, stderr: "" });
  return JSON.parse(stdout).files;
}
