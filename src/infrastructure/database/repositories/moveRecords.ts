import { eq } from "drizzle-orm";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { MoveRecordRepository } from "../../../application/ports/repositories/moveRecords";
import { createBulkRows } from "../bulkRows";
import { moveRecords } from "../tables/moveRecords";

export function createMoveRecordRepository(
  database: SqliteRemoteDatabase,
): MoveRecordRepository {
  const bulkRows = createBulkRows(database, moveRecords);
  return {
    listByProject: (projectId) =>
      bulkRows.selectRows(eq(moveRecords.projectId, projectId)),
    appendAll: bulkRows.insertRows,
  };
}
