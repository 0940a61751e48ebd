import { sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { JournalEntry } from "../../../application/ports/repositories/moveJournal";
import { files } from "./files";
import { createProjectIdColumn } from "./projects";

export const moveJournal = sqliteTable("move_journal", {
  id: text("id").primaryKey(),
  projectId: createProjectIdColumn(),
  batchId: text("batch_id").notNull(),
  fileId: text("file_id")
    .notNull()
    .references(() => files.id),
  direction: text("direction").$type<JournalEntry["direction"]>().notNull(),
  sourcePath: text("source_path").notNull(),
  intermediatePath: text("intermediate_path"),
  targetPath: text("target_path").notNull(),
  sha256: text("sha256").notNull(),
});
