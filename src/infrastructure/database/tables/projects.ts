import {
  integer,
  sqliteTable,
  text,
  type SQLiteTextBuilderInitial,
} from "drizzle-orm/sqlite-core";
import type { NotNull } from "drizzle-orm";
import type { ProjectStatus } from "../../../domain/model/project";

export const projects = sqliteTable("projects", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
  directoryDisplayName: text("directory_display_name").notNull(),
  directoryLocationId: text("directory_location_id").notNull(),
  status: text("status").$type<ProjectStatus>().notNull(),
  fileCount: integer("file_count").notNull(),
  createdAt: integer("created_at").notNull(),
  updatedAt: integer("updated_at").notNull(),
  scannedAt: integer("scanned_at"),
  isFreeProject: integer("is_free_project", { mode: "boolean" }).notNull(),
});

/** Removing a project removes every row that refers to it through this column. */
export function createProjectIdColumn(): NotNull<
  SQLiteTextBuilderInitial<
    "project_id",
    [string, ...string[]],
    number | undefined
  >
> {
  return text("project_id")
    .notNull()
    .references(() => projects.id, { onDelete: "cascade" });
}
