import {
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";
import { createProjectIdColumn } from "./projects";

export const hashCache = sqliteTable(
  "hash_cache",
  {
    projectId: createProjectIdColumn(),
    relativePath: text("relative_path").notNull(),
    sizeBytes: integer("size_bytes").notNull(),
    modifiedAt: integer("modified_at").notNull(),
    sha256: text("sha256").notNull(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.relativePath] })],
);
