import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { JournalEntry } from "../../../application/ports/repositories/moveJournal";
import { files } from "./files";
import { createProjectIdColumn } from "./projects";

export const moveJournal = sqliteTable("move_journal", {
  id: text("id").primaryKey(),
  projectId: createProjectIdColumn(),
  fileId: text("file_id")
    .notNull()
    .references(() => files.id),
  direction: text("direction").$type<JournalEntry["direction"]>().notNull(),
  sourcePath: text("source_path").notNull(),
  intermediatePaths: text("intermediate_paths", { mode: "json" })
    .$type<string[]>()
    .notNull(),
  targetPath: text("target_path").notNull(),
  record: text("record", { mode: "json" })
    .$type<JournalEntry["record"]>()
    .notNull(),
  keepsFile: integer("keeps_file", { mode: "boolean" }).notNull(),
  displacedFileIds: text("displaced_file_ids", { mode: "json" })
    .$type<string[]>()
    .notNull(),
});

export const staleFamilies = sqliteTable("stale_families", {
  familyId: text("family_id").primaryKey(),
  projectId: createProjectIdColumn(),
});
