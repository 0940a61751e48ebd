import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { Confidence } from "../../../domain/model/family";
import { createProjectIdColumn } from "./projects";

export const families = sqliteTable(
  "families",
  {
    id: text("id").primaryKey(),
    projectId: createProjectIdColumn(),
    label: text("label").notNull(),
    keepFileId: text("keep_file_id").notNull(),
    suggestedKeepFileId: text("suggested_keep_file_id").notNull(),
    alsoKeepIds: text("also_keep_ids", { mode: "json" })
      .$type<string[]>()
      .notNull(),
    confidence: text("confidence").$type<Confidence>().notNull(),
    scoreLead: integer("score_lead"),
    userEdited: integer("user_edited", { mode: "boolean" }).notNull(),
    hasNewFiles: integer("has_new_files", { mode: "boolean" }).notNull(),
    keepFileName: text("keep_file_name").notNull(),
    memberCount: integer("member_count").notNull(),
    pendingFileCount: integer("pending_file_count").notNull(),
    pendingBytes: integer("pending_bytes").notNull(),
    reviewFileCount: integer("review_file_count").notNull(),
    searchText: text("search_text").notNull(),
  },
  (table) => [index("families_project_id").on(table.projectId)],
);
