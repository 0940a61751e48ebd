import { eq } from "drizzle-orm";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { FileRepository } from "../../../application/ports/repositories/files";
import { createBulkRows, isInList } from "../bulkRows";
import { files } from "../tables/files";

export function createFileRepository(
  database: SqliteRemoteDatabase,
): FileRepository {
  const bulkRows = createBulkRows(database, files);
  return {
    listByProject: (projectId) =>
      bulkRows.selectRows(eq(files.projectId, projectId)),
    listByFamilies: (familyIds) =>
      bulkRows.selectRows(isInList(files.familyId, familyIds)),
    listByIds: (fileIds) => bulkRows.selectRows(isInList(files.id, fileIds)),
    listInReview: () => bulkRows.selectRows(eq(files.location, "review")),
    saveAll: bulkRows.upsertRows,
    async update(fileId, changes) {
      await database.update(files).set(changes).where(eq(files.id, fileId));
    },
    removeAll: (fileIds) => bulkRows.deleteRows(isInList(files.id, fileIds)),
  };
}
