import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { Edit, PreviousChoice } from "../../../domain/model/correction";
import { createProjectIdColumn } from "./projects";

export const corrections = sqliteTable(
  "corrections",
  {
    id: text("id").primaryKey(),
    projectId: createProjectIdColumn(),
    kind: text("kind").$type<Edit["kind"]>().notNull(),
    familyId: text("family_id"),
    fromFileId: text("from_file_id"),
    toFileId: text("to_file_id"),
    directoryPath: text("directory_path"),
    winningMarkers: text("winning_markers", { mode: "json" })
      .$type<string[]>()
      .notNull(),
    previousChoices: text("previous_choices", { mode: "json" })
      .$type<PreviousChoice[]>()
      .notNull(),
    weightChanges: text("weight_changes", { mode: "json" })
      .$type<Record<string, number>>()
      .notNull(),
    isUndoable: integer("is_undoable", { mode: "boolean" }).notNull(),
    createdAt: integer("created_at").notNull(),
    undoneAt: integer("undone_at"),
  },
  (table) => [
    index("corrections_project_id_is_undoable").on(
      table.projectId,
      table.isUndoable,
    ),
  ],
);
