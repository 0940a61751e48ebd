import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const memoryWeights = sqliteTable("memory_weights", {
  marker: text("marker").primaryKey(),
  weight: integer("weight").notNull(),
  updatedAt: integer("updated_at").notNull(),
});
