import { groupByKey } from "../../domain/grouping/groupByKey";
import { groupHistory } from "../../domain/history/groupHistory";
import type { HistoryItem } from "../../domain/history/historyBatch";
import type { MoveRecord } from "../../domain/model/move";
import { getCollisionKey, getParentPath } from "../../domain/paths";
import type { Ports } from "../ports";
import type { JournalEntry } from "../ports/repositories/moveJournal";
import { withProjectDirectory } from "../projects/withProjectDirectory";
import { hashFile } from "../support/hashFile";
import {
  runExclusiveTask,
  yieldToEventLoop,
  type TaskOptions,
} from "../support/task";
import type { BatchProgress, BatchResult } from "./batch";
import { DirectoryIndex } from "./directoryIndex";
import { isRegularFile } from "./locateFile";
import { isBatchInterruption, MoveFailure } from "./moveFailure";
import { recoverProject } from "./recoverProject";
import { findIntermediatePaths } from "./route";
import { runBatch } from "./runBatch";

export type RestoreSelection =
  | { kind: "file"; fileId: string }
  | { kind: "batch"; batchId: string }
  | { kind: "all" };

function isSelected(record: MoveRecord, selection: RestoreSelection): boolean {
  if (selection.kind === "file") return record.fileId === selection.fileId;
  if (selection.kind === "batch") return record.batchId === selection.batchId;
  return true;
}

/** A missing file is retried when it is selected alone, or is back in Review. */
async function shouldRestore(
  index: DirectoryIndex,
  { canRestore, isMissing }: HistoryItem,
  reviewPath: string,
  selection: RestoreSelection,
): Promise<boolean> {
  if (!isMissing) return canRestore;
  return selection.kind === "file" || !(await index.isFree(reviewPath));
}

/** Newest batch first, so the latest of two files staged from one path returns. */
async function createEntries(
  ports: Ports,
  projectId: string,
  index: DirectoryIndex,
  selection: RestoreSelection,
): Promise<JournalEntry[]> {
  const records = await ports.database.moveRecords.listByProject(projectId);
  const files = await ports.database.files.listPlacements(projectId);
  const reviewPaths = new Map(files.map((file) => [file.id, file.reviewPath]));
  const presentFilesByPath = new Map(
    files
      .filter(({ location }) => location === "original")
      .map((file) => [file.relativePath, file]),
  );
  const history = groupHistory(
    records,
    new Map(files.map(({ id, location }) => [id, location])),
  );
  // Of two paths that coexisted, only the first to move has seen the other.
  const coexistingPathsByKey = groupByKey(
    [...new Set(records.flatMap((record) => record.coexistingPaths))],
    getCollisionKey,
  );

  await yieldToEventLoop();

  const entries: JournalEntry[] = [];
  for (const item of history.flatMap(({ items }) => items)) {
    const { record } = item;
    const sourcePath = reviewPaths.get(record.fileId);
    if (!sourcePath || !isSelected(record, selection)) continue;
    if (!(await shouldRestore(index, item, sourcePath, selection))) continue;
    const displacedFile = presentFilesByPath.get(record.fromPath);
    entries.push({
      id: ports.createId(),
      projectId,
      fileId: record.fileId,
      direction: "restore",
      sourcePath,
      intermediatePaths: [],
      targetPath: record.fromPath,
      record: {
        batchId: record.batchId,
        fromPath: record.fromPath,
        toPath: record.toPath,
        sizeBytes: record.sizeBytes,
        sha256: record.sha256,
        supersededByFileId: record.supersededByFileId,
        supersededByPath: record.supersededByPath,
        coexistingPaths:
          coexistingPathsByKey.get(getCollisionKey(record.fromPath)) ?? [],
      },
      keepsFile: selection.kind === "file",
      displacedFileIds: displacedFile ? [displacedFile.id] : [],
    });
  }
  return entries;
}

/**
 * The file can have been edited in Review. One that cannot be read is restored
 * all the same, with the size and hash of its move.
 */
async function readCurrentRecord(
  index: DirectoryIndex,
  path: string,
  record: JournalEntry["record"],
  signal: AbortSignal | undefined,
): Promise<JournalEntry["record"]> {
  try {
    const digest = await hashFile(index.handle, path, record.sizeBytes, signal);
    return { ...record, ...digest };
  } catch (error) {
    if (isBatchInterruption(error)) throw error;
    return record;
  }
}

async function prepareRestore(
  index: DirectoryIndex,
  entry: JournalEntry,
  signal: AbortSignal | undefined,
): Promise<JournalEntry> {
  const { targetPath, record } = entry;
  const sourcePath = await index.resolveSpelling(entry.sourcePath);
  const source = await index.findEntry(sourcePath);
  if (!isRegularFile(source)) {
    throw new MoveFailure("missingFromReview", entry.sourcePath);
  }
  if (!(await index.isDirectory(getParentPath(targetPath)))) {
    throw new MoveFailure("parentMissing", getParentPath(targetPath));
  }
  if (!(await index.isFree(targetPath, record.coexistingPaths))) {
    throw new MoveFailure("pathOccupied", targetPath);
  }
  if (source?.kind === "notDownloaded") {
    throw new MoveFailure("notDownloaded", sourcePath);
  }
  return {
    ...entry,
    sourcePath,
    intermediatePaths: await findIntermediatePaths(
      index,
      sourcePath,
      targetPath,
    ),
    record: await readCurrentRecord(index, sourcePath, record, signal),
  };
}

/** Moves the selected files that are in Review back to their original paths. */
export function restoreFiles(
  ports: Ports,
  projectId: string,
  selection: RestoreSelection,
  options: TaskOptions<BatchProgress> = {},
): Promise<BatchResult> {
  return runExclusiveTask(ports, () =>
    withProjectDirectory(ports, projectId, async (directory) => {
      await recoverProject(ports, projectId, directory);
      const index = new DirectoryIndex(directory);
      const entries = await createEntries(ports, projectId, index, selection);
      const prepareEntry = (entry: JournalEntry): Promise<JournalEntry> =>
        prepareRestore(index, entry, options.signal);
      return runBatch(
        ports,
        { projectId, index, entries, prepareEntry },
        options,
      );
    }),
  );
}
