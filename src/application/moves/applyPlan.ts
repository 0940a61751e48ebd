import memoize from "lodash/memoize";
import { SheafError } from "../../domain/errors";
import type { FilePlacement } from "../../domain/model/file";
import type { MoveRecord } from "../../domain/model/move";
import type { CleanupPlan, PlannedMove } from "../../domain/model/plan";
import { getBaseName, getParentPath, joinPath } from "../../domain/paths";
import { isMoveCurrent } from "../../domain/plan/isMoveCurrent";
import { findReviewDirectoryName } from "../plan/readReviewContents";
import type { Ports } from "../ports";
import type { JournalEntry } from "../ports/repositories/moveJournal";
import { withProjectDirectory } from "../projects/withProjectDirectory";
import {
  runExclusiveTask,
  yieldToEventLoop,
  type TaskOptions,
} from "../support/task";
import type { BatchProgress, BatchResult } from "./batch";
import { createDirectoryCreator } from "./directoryCreator";
import { DirectoryIndex } from "./directoryIndex";
import { isRegularFile } from "./locateFile";
import { MoveFailure } from "./moveFailure";
import { recoverProject } from "./recoverProject";
import { findIntermediatePaths } from "./route";
import { runBatch, type Batch } from "./runBatch";
import { verifyFile } from "./verifyFile";

interface CheckedMove {
  move: PlannedMove;
  keptFile: FilePlacement;
}

/**
 * Splits off the moves that an earlier run of `plan` completed. Rejects with
 * "planOutdated" when an edit or a rescan has invalidated any other.
 */
async function checkPlan(
  { database }: Ports,
  plan: CleanupPlan,
): Promise<{ moves: CheckedMove[]; earlierRecords: MoveRecord[] }> {
  const files = await database.files.listPlacements(plan.projectId);
  const filesById = new Map(files.map((file) => [file.id, file]));
  const records = await database.moveRecords.listByProject(plan.projectId);
  const latestRecords = new Map(records.map((item) => [item.fileId, item]));

  const moves: CheckedMove[] = [];
  const earlierRecords: MoveRecord[] = [];
  for (const move of plan.moves) {
    const file = filesById.get(move.fileId);
    const keptFile = filesById.get(move.supersededByFileId);
    const record = latestRecords.get(move.fileId);
    if (record?.batchId === plan.id && record.state === "moved") {
      earlierRecords.push(record);
    } else if (file && keptFile && isMoveCurrent(move, file, keptFile)) {
      moves.push({ move, keptFile });
    } else {
      const message = `"${move.fromPath}" changed after plan ${plan.id} was built`;
      throw new SheafError("planOutdated", message);
    }
  }
  return { moves, earlierRecords };
}

function createEntry(
  id: string,
  plan: CleanupPlan,
  { move, keptFile }: CheckedMove,
): JournalEntry {
  return {
    id,
    projectId: plan.projectId,
    fileId: move.fileId,
    direction: "move",
    sourcePath: move.fromPath,
    intermediatePaths: [],
    targetPath: move.toPath,
    record: {
      batchId: plan.id,
      fromPath: move.fromPath,
      toPath: move.toPath,
      sizeBytes: move.sizeBytes,
      sha256: move.sha256,
      supersededByFileId: keptFile.id,
      supersededByPath: keptFile.relativePath,
      coexistingPaths: [],
    },
    keepsFile: false,
    displacedFileIds: [],
  };
}

async function prepareMove(
  index: DirectoryIndex,
  entry: JournalEntry,
): Promise<JournalEntry> {
  const { sourcePath } = entry;
  const source = await index.findEntry(sourcePath);
  if (!isRegularFile(source)) {
    const code = source ? "changedSinceScan" : "fileMissing";
    throw new MoveFailure(code, sourcePath);
  }
  // Another app can have created the directory, in any letter case, since the plan.
  const targetPath = joinPath(
    await index.resolveSpelling(getParentPath(entry.targetPath)),
    getBaseName(entry.targetPath),
  );
  if (!(await index.isFree(targetPath))) {
    throw new MoveFailure("targetOccupied", targetPath);
  }
  const collisions = await index.listCollisions(sourcePath);
  const coexistingPaths =
    collisions.length > 1
      ? collisions.map(({ name }) => joinPath(getParentPath(sourcePath), name))
      : [];
  return {
    ...entry,
    targetPath,
    intermediatePaths: await findIntermediatePaths(
      index,
      sourcePath,
      targetPath,
    ),
    record: { ...entry.record, coexistingPaths },
  };
}

function createMoveBatch(
  ports: Ports,
  plan: CleanupPlan,
  moves: readonly CheckedMove[],
  index: DirectoryIndex,
  signal: AbortSignal | undefined,
): Batch {
  const keptFilesByMovedId = new Map(
    moves.map(({ move, keptFile }) => [move.fileId, keptFile]),
  );
  const ensureDirectory = createDirectoryCreator(index);
  const verifyKeptFile = memoize((keptFile: FilePlacement) =>
    verifyFile(index, keptFile, "kept", signal),
  );
  return {
    projectId: plan.projectId,
    index,
    entries: moves.map((move) => createEntry(ports.createId(), plan, move)),
    prepareEntry: (entry) => prepareMove(index, entry),
    async beforeFirstStep({ fileId, sourcePath, targetPath, record }) {
      const keptFile = keptFilesByMovedId.get(fileId);
      if (!keptFile) throw new RangeError(`file ${fileId} has no kept file`);
      await verifyKeptFile(keptFile);
      // Hashed last and never ahead, so that no edit goes unnoticed for long.
      const file = { ...record, relativePath: sourcePath };
      await verifyFile(index, file, "staged", signal);
      await ensureDirectory(getParentPath(targetPath));
    },
  };
}

/**
 * Moves the files of `plan` into Review. To continue a stopped batch, pass the
 * same plan with `moves` filtered to `remainingFileIds`.
 */
export function applyPlan(
  ports: Ports,
  plan: CleanupPlan,
  options: TaskOptions<BatchProgress> = {},
): Promise<BatchResult> {
  return runExclusiveTask(ports, () =>
    withProjectDirectory(ports, plan.projectId, async (directory) => {
      await recoverProject(ports, plan.projectId, directory);
      const index = new DirectoryIndex(directory);
      // Rejects when a file has taken the name since the plan was built.
      findReviewDirectoryName(await index.listEntries(""));
      await yieldToEventLoop();
      const { moves, earlierRecords } = await checkPlan(ports, plan);
      await yieldToEventLoop();

      const batch = createMoveBatch(ports, plan, moves, index, options.signal);
      const result = await runBatch(ports, batch, options);
      return { ...result, records: earlierRecords.concat(result.records) };
    }),
  );
}
