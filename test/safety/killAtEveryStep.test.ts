import { applyPlan } from "../../src/application/moves/applyPlan";
import { recoverInterruptedMoves } from "../../src/application/moves/recoverInterruptedMoves";
import { restoreFiles } from "../../src/application/moves/restoreFiles";
import type { TestPorts } from "../support/createTestPorts";
import {
  createMoveProject,
  type MoveProject,
} from "./support/createMoveProject";
import {
  expectRecordsToMatchStorage,
  listFileIdentities,
  readTree,
} from "./support/invariants";

const FILES = [
  // A plain move.
  "lease_v1.docx",
  "lease_v2.docx",
  // A move that needs two new directories.
  "Clients/Acme/offer_v1.docx",
  "Clients/Acme/offer_v2.docx",
  // A collision, in another letter case.
  "memo_v1.docx",
  "memo_v2.docx",
  "Review/MEMO_v1.docx",
  // A collision whose source, kept file and occupant have the same bytes.
  { path: "tax_v1.pdf", content: "tax" },
  { path: "tax_v2.pdf", content: "tax" },
  { path: "Review/tax_v1.pdf", content: "tax" },
];
const MOVE_COUNT = 4;
const RECOVERY_KILL_INTERVAL = 7;

type Task = (ports: TestPorts) => Promise<unknown>;

interface Scenario {
  title: string;
  /** Brings the project to the moment before the batch, and returns the batch. */
  prepareTask(project: MoveProject): Promise<Task>;
  /** Files that `prepareTask` adds. */
  addedPaths?: string[];
}

async function prepareMove(project: MoveProject): Promise<Task> {
  const plan = await project.buildPlan();
  expect(plan.moves).toHaveLength(MOVE_COUNT);
  return (ports) => applyPlan(ports, plan);
}

async function prepareRestore(project: MoveProject): Promise<Task> {
  await project.moveFiles();
  return (ports) => restoreFiles(ports, project.projectId, { kind: "all" });
}

function renameFirstMoveSilently({ directory }: MoveProject): void {
  directory.injectFault({
    operation: "moveFile",
    effect: "renameSilently",
    callCount: 1,
  });
}

const SCENARIOS: Scenario[] = [
  { title: "a move", prepareTask: prepareMove },
  { title: "a restore", prepareTask: prepareRestore },
  {
    title: "a move whose new name is taken beside the source",
    addedPaths: ["memo_v1 (2).docx"],
    async prepareTask(project) {
      const task = await prepareMove(project);
      project.directory.addFile("memo_v1 (2).docx");
      return task;
    },
  },
  {
    title: "a restore whose suffixed name is taken beside the target",
    addedPaths: ["memo_v1 (2).docx"],
    async prepareTask(project) {
      const task = await prepareRestore(project);
      project.directory.addFile("memo_v1 (2).docx");
      return task;
    },
  },
  {
    title: "a move that the provider renames",
    async prepareTask(project) {
      renameFirstMoveSilently(project);
      return prepareMove(project);
    },
  },
  {
    title: "a restore that the provider renames",
    async prepareTask(project) {
      const task = await prepareRestore(project);
      renameFirstMoveSilently(project);
      return task;
    },
  },
];

/** Kills recovery too, at steps that vary with `offset`, until it completes. */
async function launchUntilRecovered(project: MoveProject, offset: number) {
  let stepLimit = offset % RECOVERY_KILL_INTERVAL;
  while (await project.runUntilKilled(stepLimit, recoverInterruptedMoves)) {
    stepLimit += RECOVERY_KILL_INTERVAL;
  }
}

test.each(SCENARIOS)(
  "loses nothing when $title is killed at each step in turn",
  async ({ prepareTask, addedPaths = [] }) => {
    let stepLimit = 0;
    for (let wasKilled = true; wasKilled; stepLimit++) {
      const project = await createMoveProject(FILES);
      const { directory } = project;
      const originalTree = readTree(directory);
      for (const path of addedPaths) originalTree[path] = path;
      const task = await prepareTask(project);
      const identities = listFileIdentities(directory);

      wasKilled = await project.runUntilKilled(stepLimit, task);
      directory.clearFaults();
      await launchUntilRecovered(project, stepLimit);

      expect(listFileIdentities(directory)).toEqual(identities);
      await expectRecordsToMatchStorage(project);
      await project.restoreAll();
      expect(readTree(directory)).toEqual(originalTree);
    }
    expect(stepLimit).toBeGreaterThan(50);
  },
  180_000,
);
