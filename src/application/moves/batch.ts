import type { MoveRecord } from "../../domain/model/move";

export interface BatchProgress {
  completedCount: number;
  totalCount: number;
  currentFileName: string;
}

export interface BatchResult {
  /** One record for each file that the batch finished, successfully or not. */
  records: MoveRecord[];
  /** Files without a record. Empty unless `stopReason` is set. */
  remainingFileIds: string[];
  stopReason: "stopped" | "accessLost" | null;
}
