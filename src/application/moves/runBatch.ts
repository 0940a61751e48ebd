import { getErrorCode, SheafError } from "../../domain/errors";
import type { MoveRecord } from "../../domain/model/move";
import { getBaseName, getCollisionKey } from "../../domain/paths";
import type { Ports } from "../ports";
import type { JournalEntry } from "../ports/repositories/moveJournal";
import {
  throwIfCancelled,
  yieldToEventLoop,
  type TaskOptions,
} from "../support/task";
import type { BatchProgress, BatchResult } from "./batch";
import { commitOutcomes } from "./commitOutcomes";
import type { DirectoryIndex } from "./directoryIndex";
import { isBatchInterruption, toMoveError } from "./moveFailure";
import { createFailure, type Outcome } from "./outcome";
import { reconcileEntries, type UncertainEntry } from "./reconcileEntries";
import { refreshStaleFamilies } from "./refreshStaleFamilies";
import { getRoute, relocateFile } from "./route";

// A group of files shares one journal write and one commit.
const MAX_GROUP_FILE_COUNT = 50;
const MAX_GROUP_BYTES = 64 * 1024 * 1024;

/** What differs between a move and a restore. A rejection fails one file. */
export interface Batch {
  projectId: string;
  index: DirectoryIndex;
  entries: readonly JournalEntry[];
  /** Checks the paths and completes the route, before the journal write. */
  prepareEntry(entry: JournalEntry): Promise<JournalEntry>;
  /** Runs after the journal write, directly before the file's first step. */
  beforeFirstStep?(entry: JournalEntry): Promise<void>;
}

interface GroupItem {
  entry: JournalEntry;
  /** Set when the preparation failed; the entry is then not journalled. */
  failure?: Outcome;
}

/** Prepares the entries from `startIndex` on whose routes share no path. */
async function prepareGroup(
  batch: Batch,
  startIndex: number,
  signal: AbortSignal | undefined,
): Promise<GroupItem[]> {
  const items: GroupItem[] = [];
  const routeKeys = new Set<string>();
  let byteCount = 0;
  const endIndex = startIndex + MAX_GROUP_FILE_COUNT;
  for (const plannedEntry of batch.entries.slice(startIndex, endIndex)) {
    if (byteCount >= MAX_GROUP_BYTES) break;
    try {
      throwIfCancelled(signal);
      const entry = await batch.prepareEntry(plannedEntry);
      const keys = getRoute(entry).map(getCollisionKey);
      if (keys.some((key) => routeKeys.has(key))) break;
      for (const key of keys) routeKeys.add(key);
      byteCount += entry.record.sizeBytes;
      items.push({ entry });
    } catch (error) {
      if (isBatchInterruption(error)) throw error;
      const failure = createFailure(
        plannedEntry,
        toMoveError(error, plannedEntry),
      );
      items.push({ entry: plannedEntry, failure });
    }
  }
  return items;
}

/** Rejects only before the first step, while the file is untouched. */
async function runEntry(
  batch: Batch,
  entry: JournalEntry,
): Promise<Outcome | UncertainEntry> {
  try {
    await batch.beforeFirstStep?.(entry);
  } catch (error) {
    if (isBatchInterruption(error)) throw error;
    return createFailure(entry, toMoveError(error, entry));
  }
  const { coexistingPaths } = entry.record;
  let path = entry.sourcePath;
  try {
    for (const nextPath of getRoute(entry).slice(1)) {
      path = await relocateFile(batch.index, path, nextPath, coexistingPaths);
      if (path === nextPath) continue;
      const message = `requested "${nextPath}", provider chose "${path}"`;
      const error = new SheafError("alreadyExists", message);
      return { entry, error, reportedPath: path };
    }
    return { entry, path, error: null };
  } catch (error) {
    return { entry, error };
  }
}

/** Journals, runs and commits one group. `error` is what ends the batch. */
async function runGroup(
  ports: Ports,
  batch: Batch,
  items: readonly GroupItem[],
  startFile: (entry: JournalEntry) => void,
): Promise<{ records: MoveRecord[]; error: unknown }> {
  const { projectId, index } = batch;
  await ports.database.moveJournal.insertAll(
    items.filter(({ failure }) => !failure).map(({ entry }) => entry),
  );

  const outcomes: Outcome[] = [];
  const uncertainEntries: UncertainEntry[] = [];
  let interruption: unknown = null;
  try {
    for (const { entry, failure } of items) {
      startFile(entry);
      const result = failure ?? (await runEntry(batch, entry));
      if ("path" in result) {
        outcomes.push(result);
        continue;
      }
      uncertainEntries.push(result);
      if (isBatchInterruption(result.error)) throw result.error;
    }
  } catch (error) {
    interruption = error;
  }

  // Once per group, so that a failing location is not listed once per file.
  const settled = await reconcileEntries(
    ports,
    projectId,
    index,
    uncertainEntries,
  );
  const records = await commitOutcomes(
    ports,
    projectId,
    outcomes.concat(settled.outcomes),
    items
      .slice(outcomes.length + uncertainEntries.length)
      .map(({ entry }) => entry),
  );
  return { records, error: settled.pendingError ?? interruption };
}

function toStopReason(error: unknown): BatchResult["stopReason"] {
  if (!isBatchInterruption(error)) throw error;
  return getErrorCode(error) === "accessLost" ? "accessLost" : "stopped";
}

/** The caller holds `batchMutex`, and has run `recoverProject`. */
export async function runBatch(
  ports: Ports,
  batch: Batch,
  { signal, onProgress }: TaskOptions<BatchProgress>,
): Promise<BatchResult> {
  const totalCount = batch.entries.length;
  const records: MoveRecord[] = [];
  let stopReason: BatchResult["stopReason"] = null;
  let completedCount = 0;

  function startFile({ record }: JournalEntry): void {
    const currentFileName = getBaseName(record.fromPath);
    onProgress?.({ completedCount, totalCount, currentFileName });
    throwIfCancelled(signal);
    completedCount += 1;
  }

  try {
    while (records.length < totalCount) {
      await yieldToEventLoop();
      const items = await prepareGroup(batch, records.length, signal);
      const group = await runGroup(ports, batch, items, startFile);
      records.push(...group.records);
      if (group.error) throw group.error;
    }
    onProgress?.({ completedCount, totalCount, currentFileName: "" });
  } catch (error) {
    stopReason = toStopReason(error);
  } finally {
    await refreshStaleFamilies(ports, batch.projectId);
  }

  const finishedFileIds = new Set(records.map(({ fileId }) => fileId));
  const remainingFileIds = batch.entries
    .map(({ fileId }) => fileId)
    .filter((fileId) => !finishedFileIds.has(fileId));
  return { records, remainingFileIds, stopReason };
}
