import { and, desc, eq, inArray, sql } from "drizzle-orm";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { CorrectionRepository } from "../../../application/ports/repositories/corrections";
import { createBulkRows } from "../bulkRows";
import { corrections } from "../tables/corrections";

export function createCorrectionRepository(
  database: SqliteRemoteDatabase,
): CorrectionRepository {
  const bulkRows = createBulkRows(database, corrections);
  return {
    listByProject: (projectId) =>
      bulkRows.selectRows(eq(corrections.projectId, projectId)),
    async findLatestUndoable(projectId) {
      const [correction] = await database
        .select()
        .from(corrections)
        .where(
          and(
            eq(corrections.projectId, projectId),
            eq(corrections.isUndoable, true),
          ),
        )
        .orderBy(desc(sql`rowid`))
        .limit(1);
      return correction ?? null;
    },
    async listRegroupedFileIds(projectId) {
      const rows = await database
        .select({ fileId: corrections.toFileId })
        .from(corrections)
        .where(
          and(
            eq(corrections.projectId, projectId),
            inArray(corrections.kind, ["moveToFamily", "split"]),
          ),
        );
      return rows.flatMap(({ fileId }) => fileId ?? []);
    },
    insert: (correction) => bulkRows.insertRows([correction]),
    async markUndone(correctionId, undoneAt) {
      await database
        .update(corrections)
        .set({ isUndoable: false, undoneAt })
        .where(eq(corrections.id, correctionId));
    },
    async clearUndoStack(projectId) {
      await database
        .update(corrections)
        .set({ isUndoable: false })
        .where(
          and(
            eq(corrections.projectId, projectId),
            eq(corrections.isUndoable, true),
          ),
        );
    },
    async clearAllUndoStacks() {
      await database.update(corrections).set({ isUndoable: false });
    },
  };
}
