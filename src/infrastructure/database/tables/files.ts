import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type {
  FileChoice,
  FileLocation,
  FileRole,
  RetentionReason,
} from "../../../domain/model/file";
import type { ScoreReason } from "../../../domain/model/scoreReason";
import { createProjectIdColumn } from "./projects";

export const files = sqliteTable(
  "files",
  {
    id: text("id").primaryKey(),
    projectId: createProjectIdColumn(),
    relativePath: text("relative_path").notNull(),
    name: text("name").notNull(),
    sizeBytes: integer("size_bytes").notNull(),
    modifiedAt: integer("modified_at"),
    sha256: text("sha256").notNull(),
    location: text("location").$type<FileLocation>().notNull(),
    reviewPath: text("review_path"),
    familyId: text("family_id"),
    choice: text("choice", { mode: "json" }).$type<FileChoice>(),
    tokens: text("tokens", { mode: "json" }).$type<string[]>().notNull(),
    markers: text("markers", { mode: "json" }).$type<string[]>().notNull(),
    versionNumber: integer("version_number"),
    versionLabel: text("version_label"),
    isDuplicate: integer("is_duplicate", { mode: "boolean" }).notNull(),
    score: integer("score").notNull(),
    reasons: text("reasons", { mode: "json" }).$type<ScoreReason[]>().notNull(),
    role: text("role").$type<FileRole>().notNull(),
    retentionReason: text("retention_reason").$type<RetentionReason>(),
    supersededByFileId: text("superseded_by_file_id"),
  },
  (table) => [
    index("files_project_id_location").on(table.projectId, table.location),
    index("files_family_id").on(table.familyId),
  ],
);
