import { and, eq, sql } from "drizzle-orm";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { FileRepository } from "../../../application/ports/repositories/files";
import { PLACEMENT_KEYS } from "../../../domain/model/file";
import { createBulkRows, isInList } from "../bulkRows";
import { files } from "../tables/files";

export function createFileRepository(
  database: SqliteRemoteDatabase,
): FileRepository {
  const bulkRows = createBulkRows(database, files);
  return {
    listByProject: (projectId) =>
      bulkRows.selectRows(eq(files.projectId, projectId)),
    listPlacements: (projectId) =>
      bulkRows.selectColumns(PLACEMENT_KEYS, eq(files.projectId, projectId)),
    async getLocationsById(fileIds) {
      const rows = await bulkRows.selectColumns(
        ["id", "location"],
        isInList(files.id, fileIds),
      );
      return new Map(rows.map(({ id, location }) => [id, location]));
    },
    listByFamilies: (familyIds) =>
      bulkRows.selectRows(isInList(files.familyId, familyIds)),
    listByIds: (fileIds) => bulkRows.selectRows(isInList(files.id, fileIds)),
    listByDirectory(projectId, directoryPath) {
      const prefix = directoryPath === "" ? "" : `${directoryPath}/`;
      // LIKE would ignore case and read "%" and "_" in the path as wildcards.
      return bulkRows.selectRows(
        and(
          eq(files.projectId, projectId),
          sql`instr(${files.relativePath}, ${prefix}) = 1`,
        ),
      );
    },
    listInReview: () => bulkRows.selectRows(eq(files.location, "review")),
    saveAll: bulkRows.upsertRows,
    removeAll: (fileIds) => bulkRows.deleteRows(isInList(files.id, fileIds)),
  };
}
