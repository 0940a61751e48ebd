import { eq } from "drizzle-orm";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { MoveJournalRepository } from "../../../application/ports/repositories/moveJournal";
import { createBulkRows, isInList } from "../bulkRows";
import { moveJournal, staleFamilies } from "../tables/moveJournal";

export function createMoveJournalRepository(
  database: SqliteRemoteDatabase,
): MoveJournalRepository {
  const entryRows = createBulkRows(database, moveJournal);
  const familyRows = createBulkRows(database, staleFamilies);
  return {
    async listUnfinishedProjectIds() {
      const rows = await database
        .select({ id: moveJournal.projectId })
        .from(moveJournal)
        .union(
          database.select({ id: staleFamilies.projectId }).from(staleFamilies),
        );
      return rows.map(({ id }) => id);
    },
    listByProject: (projectId) =>
      entryRows.selectRows(eq(moveJournal.projectId, projectId)),
    insertAll: entryRows.insertRows,
    removeAll: (entryIds) =>
      entryRows.deleteRows(isInList(moveJournal.id, entryIds)),
    listStaleFamilies: (projectId) =>
      familyRows.selectRows(eq(staleFamilies.projectId, projectId)),
    saveStaleFamilies: familyRows.upsertRows,
    removeStaleFamilies: (familyIds) =>
      familyRows.deleteRows(isInList(staleFamilies.familyId, familyIds)),
  };
}
