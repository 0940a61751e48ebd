import type { MoveRecord } from "../model/move";
import type { Timestamp } from "../model/project";

export interface HistoryItem {
  /** The file's latest record in this batch. */
  record: MoveRecord;
  /** True while the file is in Review because of this batch. */
  canRestore: boolean;
  /** True when this batch moved the file and it has since left Review. */
  isMissing: boolean;
}

export interface HistoryBatch {
  batchId: string;
  startedAt: Timestamp;
  items: HistoryItem[];
}
