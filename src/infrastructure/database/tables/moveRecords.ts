import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { MoveError, MoveState } from "../../../domain/model/move";
import { files } from "./files";
import { createProjectIdColumn } from "./projects";

export const moveRecords = sqliteTable(
  "move_records",
  {
    id: text("id").primaryKey(),
    projectId: createProjectIdColumn(),
    batchId: text("batch_id").notNull(),
    fileId: text("file_id")
      .notNull()
      .references(() => files.id),
    fromPath: text("from_path").notNull(),
    toPath: text("to_path").notNull(),
    state: text("state").$type<MoveState>().notNull(),
    error: text("error", { mode: "json" }).$type<MoveError>(),
    at: integer("at").notNull(),
    sizeBytes: integer("size_bytes").notNull(),
    sha256: text("sha256").notNull(),
    supersededByFileId: text("superseded_by_file_id"),
    supersededByPath: text("superseded_by_path"),
    coexistingPaths: text("coexisting_paths", { mode: "json" })
      .$type<string[]>()
      .notNull(),
  },
  (table) => [
    index("move_records_project_id").on(table.projectId),
    index("move_records_file_id").on(table.fileId),
  ],
);
