import { desc, eq, sql } from "drizzle-orm";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { ExportRecordRepository } from "../../../application/ports/repositories/exportRecords";
import { exportRecords } from "../tables/exportRecords";

export function createExportRecordRepository(
  database: SqliteRemoteDatabase,
): ExportRecordRepository {
  return {
    listAll: () =>
      database
        .select()
        .from(exportRecords)
        .orderBy(desc(exportRecords.createdAt), desc(sql`rowid`)),
    async insert(record) {
      await database.insert(exportRecords).values(record);
    },
    async remove(recordId) {
      await database
        .delete(exportRecords)
        .where(eq(exportRecords.id, recordId));
    },
  };
}
