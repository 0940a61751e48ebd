import type { ExportRecord } from "../../../domain/model/exportRecord";

export interface ExportRecordRepository {
  /** Newest first. */
  listAll(): Promise<ExportRecord[]>;
  insert(record: ExportRecord): Promise<void>;
  remove(recordId: string): Promise<void>;
}
