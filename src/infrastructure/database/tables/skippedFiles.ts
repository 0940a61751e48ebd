import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { SkipReason } from "../../../domain/model/file";
import { createProjectIdColumn } from "./projects";

export const skippedFiles = sqliteTable(
  "skipped_files",
  {
    projectId: createProjectIdColumn(),
    relativePath: text("relative_path").notNull(),
    isDirectory: integer("is_directory", { mode: "boolean" }).notNull(),
    reason: text("reason").$type<SkipReason>().notNull(),
  },
  (table) => [index("skipped_files_project_id").on(table.projectId)],
);
