import type { FileLocation } from "../model/file";
import type { MoveRecord } from "../model/move";
import type { HistoryBatch } from "./historyBatch";

/** True when the file had not come back from Review as of `record`. */
function isStaged(record: MoveRecord): boolean {
  return record.state === "moved" || record.state === "restoreBlocked";
}

/** `records` are in insertion order. The newest batch comes first. */
export function groupHistory(
  records: readonly MoveRecord[],
  locationsByFileId: ReadonlyMap<string, FileLocation>,
): HistoryBatch[] {
  const latestRecordsByFileId = new Map<string, MoveRecord>();
  const batchesById = new Map<
    string,
    { startedAt: number; recordsByFileId: Map<string, MoveRecord> }
  >();
  for (const record of records) {
    const batch = batchesById.get(record.batchId) ?? {
      startedAt: record.at,
      recordsByFileId: new Map<string, MoveRecord>(),
    };
    batch.recordsByFileId.set(record.fileId, record);
    batchesById.set(record.batchId, batch);
    latestRecordsByFileId.set(record.fileId, record);
  }

  return Array.from(batchesById, ([batchId, batch]) => ({
    batchId,
    startedAt: batch.startedAt,
    items: Array.from(batch.recordsByFileId, ([fileId, record]) => {
      const isCurrent =
        isStaged(record) && latestRecordsByFileId.get(fileId) === record;
      const location = locationsByFileId.get(fileId);
      return {
        record,
        canRestore: isCurrent && location === "review",
        isMissing: isCurrent && location === "missing",
      };
    }),
  })).reverse();
}
