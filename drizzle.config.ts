import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  schema: "./src/infrastructure/database/tables/*.ts",
  out: "./src/infrastructure/database/migrations",
});
