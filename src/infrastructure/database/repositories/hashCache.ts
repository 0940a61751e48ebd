import { and, eq } from "drizzle-orm";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { HashCacheRepository } from "../../../application/ports/repositories/hashCache";
import { createBulkRows, isInList } from "../bulkRows";
import { hashCache } from "../tables/hashCache";

export function createHashCacheRepository(
  database: SqliteRemoteDatabase,
): HashCacheRepository {
  const bulkRows = createBulkRows(database, hashCache);
  return {
    listByProject: (projectId) =>
      bulkRows.selectRows(eq(hashCache.projectId, projectId)),
    saveAll: (projectId, hashes) =>
      bulkRows.upsertRows(hashes.map((hash) => ({ ...hash, projectId }))),
    removeAll: (projectId, relativePaths) =>
      bulkRows.deleteRows(
        and(
          eq(hashCache.projectId, projectId),
          isInList(hashCache.relativePath, relativePaths),
        ),
      ),
  };
}
