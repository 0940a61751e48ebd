import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { ExportFormat } from "../../../domain/model/exportRecord";

export const exportRecords = sqliteTable("export_records", {
  id: text("id").primaryKey(),
  projectIds: text("project_ids", { mode: "json" }).$type<string[]>().notNull(),
  formats: text("formats", { mode: "json" }).$type<ExportFormat[]>().notNull(),
  createdAt: integer("created_at").notNull(),
  fileNames: text("file_names", { mode: "json" }).$type<string[]>().notNull(),
});
