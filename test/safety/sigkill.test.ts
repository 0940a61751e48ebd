import { spawnSync } from "node:child_process";
import {
  createWorkspace,
  getAuditFiles,
  readFileStates,
  type Workspace,
} from "../headless/runHeadless";

// Three renames: one for the offer, and two for the memo, which collides.
const FILES = [
  "Clients/offer_v1.docx",
  "Clients/offer_v2.docx",
  "memo_v1.docx",
  "memo_v2.docx",
  "Review/memo_v1.docx",
];
const RENAME_COUNTS = [1, 2, 3];

function killAfterRename(
  command: "apply" | "restore",
  { directoryPath, databasePath }: Workspace,
  renameCount: number,
): void {
  const { signal } = spawnSync(
    process.execPath,
    [
      "--import=./test/safety/support/killAfterRename.mjs",
      "--import=tsx",
      "dev/headless/main.ts",
      ...[command, directoryPath, "--database", databasePath],
    ],
    { env: { ...process.env, KILL_AFTER_RENAME_COUNT: `${renameCount}` } },
  );
  expect(signal).toBe("SIGKILL");
}

test.each(RENAME_COUNTS)(
  "restore gives back the original tree after SIGKILL at rename %i of apply",
  (renameCount) => {
    const workspace = createWorkspace(FILES);
    const originalStates = readFileStates(workspace.directoryPath);
    getAuditFiles("scan", workspace);
    killAfterRename("apply", workspace, renameCount);

    getAuditFiles("restore", workspace);

    expect(readFileStates(workspace.directoryPath)).toEqual(originalStates);
  },
);

test.each(RENAME_COUNTS)(
  "restore gives back the original tree after SIGKILL at rename %i of restore",
  (renameCount) => {
    const workspace = createWorkspace(FILES);
    const originalStates = readFileStates(workspace.directoryPath);
    getAuditFiles("scan", workspace);
    getAuditFiles("apply", workspace);
    killAfterRename("restore", workspace, renameCount);

    getAuditFiles("restore", workspace);

    expect(readFileStates(workspace.directoryPath)).toEqual(originalStates);
  },
);
