import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { MoveJournalRepository } from "../../../application/ports/repositories/moveJournal";
import { createBulkRows, isInList } from "../bulkRows";
import { moveJournal } from "../tables/moveJournal";

export function createMoveJournalRepository(
  database: SqliteRemoteDatabase,
): MoveJournalRepository {
  const bulkRows = createBulkRows(database, moveJournal);
  return {
    listAll: () => bulkRows.selectRows(),
    insertAll: bulkRows.insertRows,
    removeAll: (entryIds) =>
      bulkRows.deleteRows(isInList(moveJournal.id, entryIds)),
  };
}
