import type { MoveRecord } from "../../../domain/model/move";

export interface MoveRecordRepository {
  /** In insertion order, so a file's last record is its current state. */
  listByProject(projectId: string): Promise<MoveRecord[]>;
  appendAll(records: readonly MoveRecord[]): Promise<void>;
}
