import { and, count, desc, eq, getTableColumns, sql } from "drizzle-orm";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { ProjectRepository } from "../../../application/ports/repositories/projects";
import { files } from "../tables/files";
import { projects } from "../tables/projects";

export function createProjectRepository(
  database: SqliteRemoteDatabase,
): ProjectRepository {
  return {
    listSummaries: () =>
      database
        .select({
          ...getTableColumns(projects),
          reviewFileCount: count(files.id),
          reviewBytes: sql<number>`total(${files.sizeBytes})`,
        })
        .from(projects)
        .leftJoin(
          files,
          and(eq(files.projectId, projects.id), eq(files.location, "review")),
        )
        .groupBy(projects.id)
        .orderBy(desc(projects.updatedAt)),
    async findById(projectId) {
      const [project] = await database
        .select()
        .from(projects)
        .where(eq(projects.id, projectId));
      return project ?? null;
    },
    async insert(project) {
      await database.insert(projects).values(project);
    },
    async update(projectId, changes) {
      await database
        .update(projects)
        .set(changes)
        .where(eq(projects.id, projectId));
    },
    async remove(projectId) {
      await database.delete(projects).where(eq(projects.id, projectId));
    },
  };
}
