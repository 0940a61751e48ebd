import { eq } from "drizzle-orm";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { FamilyRepository } from "../../../application/ports/repositories/families";
import { createBulkRows, isInList } from "../bulkRows";
import { families } from "../tables/families";

export function createFamilyRepository(
  database: SqliteRemoteDatabase,
): FamilyRepository {
  const bulkRows = createBulkRows(database, families);
  return {
    listByProject: (projectId) =>
      bulkRows.selectRows(eq(families.projectId, projectId)),
    listByIds: (familyIds) =>
      bulkRows.selectRows(isInList(families.id, familyIds)),
    saveAll: bulkRows.upsertRows,
    removeAll: (familyIds) =>
      bulkRows.deleteRows(isInList(families.id, familyIds)),
  };
}
