import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { MemoryWeightRepository } from "../../../application/ports/repositories/memoryWeights";
import { createBulkRows, isInList } from "../bulkRows";
import { memoryWeights } from "../tables/memoryWeights";

export function createMemoryWeightRepository(
  database: SqliteRemoteDatabase,
): MemoryWeightRepository {
  const bulkRows = createBulkRows(database, memoryWeights);
  return {
    listAll: () => bulkRows.selectRows(),
    saveAll: bulkRows.upsertRows,
    removeAll: (markers) =>
      bulkRows.deleteRows(isInList(memoryWeights.marker, markers)),
    async clear() {
      await database.delete(memoryWeights);
    },
  };
}
