// Metro cannot import .sql files, so the app reads the migrations from JSON.
import { writeFileSync } from "node:fs";
import { readMigrationFiles } from "drizzle-orm/migrator";

const MIGRATIONS_DIRECTORY = "src/infrastructure/database/migrations";

const migrations = readMigrationFiles({
  migrationsFolder: MIGRATIONS_DIRECTORY,
}).map((migration) => migration.sql.join(""));

writeFileSync(
  `${MIGRATIONS_DIRECTORY}/bundle.json`,
  `${JSON.stringify(migrations, null, 2)}\n`,
);
