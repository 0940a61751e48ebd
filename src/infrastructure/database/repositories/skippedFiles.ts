import { eq } from "drizzle-orm";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { SkippedFileRepository } from "../../../application/ports/repositories/skippedFiles";
import { createBulkRows } from "../bulkRows";
import { skippedFiles } from "../tables/skippedFiles";

export function createSkippedFileRepository(
  database: SqliteRemoteDatabase,
): SkippedFileRepository {
  const bulkRows = createBulkRows(database, skippedFiles);
  return {
    async listByProject(projectId) {
      const rows = await bulkRows.selectRows(
        eq(skippedFiles.projectId, projectId),
      );
      return rows.map(({ relativePath, isDirectory, reason }) => ({
        relativePath,
        isDirectory,
        reason,
      }));
    },
    async replaceAll(projectId, files) {
      await bulkRows.deleteRows(eq(skippedFiles.projectId, projectId));
      await bulkRows.insertRows(files.map((file) => ({ ...file, projectId })));
    },
  };
}
