import { execFileSync } from "node:child_process";
import { cpSync, readdirSync, readFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { readMigrationFiles } from "drizzle-orm/migrator";
import migrations from "../../../src/infrastructure/database/migrations/bundle.json";
import { runMigrations } from "../../../src/infrastructure/database/runMigrations";
import type { SqliteConnection } from "../../../src/infrastructure/database/sqliteConnection";
import { createLibsqlConnection } from "../../fakes/libsqlConnection";
import { createTemporaryDirectory } from "../../support/createTemporaryDirectory";

const DATABASE_DIRECTORY = "src/infrastructure/database";
const MIGRATIONS_DIRECTORY = `${DATABASE_DIRECTORY}/migrations`;

const CREATE_TABLES = `
  CREATE TABLE parents (id text PRIMARY KEY);
  CREATE TABLE children (parent_id text REFERENCES parents (id) ON DELETE CASCADE);
  INSERT INTO parents VALUES ('a');
  INSERT INTO children VALUES ('a');`;

async function readValue(connection: SqliteConnection, sql: string) {
  const [row] = await connection.executeStatement(sql, []);
  return row?.[0];
}

describe("the bundled migrations", () => {
  test("equal the SQL files", () => {
    const files = readMigrationFiles({
      migrationsFolder: MIGRATIONS_DIRECTORY,
    });

    expect(migrations).toEqual(files.map(({ sql }) => sql.join("")));
  });

  test("leave drizzle-kit nothing to generate", () => {
    const workingDirectory = createTemporaryDirectory();
    cpSync(MIGRATIONS_DIRECTORY, join(workingDirectory, "out"), {
      recursive: true,
    });

    const output = execFileSync(
      process.execPath,
      [
        resolve("node_modules/drizzle-kit/bin.cjs"),
        "generate",
        "--dialect=sqlite",
        `--schema=${resolve(DATABASE_DIRECTORY)}/tables/*.ts`,
        "--out=out",
      ],
      { cwd: workingDirectory, encoding: "utf8" },
    );

    expect(output).toContain("No schema changes");
  });
});

test("applies only the pending migrations", async () => {
  const connection = createLibsqlConnection();
  await runMigrations(connection, [CREATE_TABLES]);

  await runMigrations(connection, [
    CREATE_TABLES,
    "INSERT INTO parents VALUES ('b')",
  ]);

  expect(await readValue(connection, "SELECT count(*) FROM parents")).toBe(2);
});

test("applies no migration when a later one fails", async () => {
  const connection = createLibsqlConnection();

  await expect(
    runMigrations(connection, [CREATE_TABLES, "INVALID SQL"]),
  ).rejects.toThrow("syntax error");

  expect(
    await readValue(connection, "SELECT count(*) FROM sqlite_schema"),
  ).toBe(0);
});

test("keeps child rows when a migration rebuilds their parent table", async () => {
  const connection = createLibsqlConnection();
  await runMigrations(connection, [CREATE_TABLES]);
  const rebuildParents = `
    CREATE TABLE new_parents (id text PRIMARY KEY);
    INSERT INTO new_parents SELECT id FROM parents;
    DROP TABLE parents;
    ALTER TABLE new_parents RENAME TO parents;`;

  await runMigrations(connection, [CREATE_TABLES, rebuildParents]);

  expect(await readValue(connection, "SELECT count(*) FROM children")).toBe(1);
});

test("refuses a migration that violates a foreign key", async () => {
  const connection = createLibsqlConnection();

  await expect(
    runMigrations(connection, [CREATE_TABLES, "DELETE FROM parents"]),
  ).rejects.toThrow("foreign keys");
});

test("syncs every commit to disk", async () => {
  const SYNCHRONOUS_FULL = 2;
  const connection = createLibsqlConnection(
    join(createTemporaryDirectory(), "sheaf.db"),
  );

  await runMigrations(connection, migrations);

  expect(await readValue(connection, "PRAGMA synchronous")).toBe(
    SYNCHRONOUS_FULL,
  );
});

test.each([
  ["a newer release", "PRAGMA user_version = 999", "databaseTooNew"],
  ["another application", "CREATE TABLE notes (body text)", "unknown"],
])("leaves the database of %s untouched", async (_origin, sql, code) => {
  const directory = createTemporaryDirectory();
  const path = join(directory, "sheaf.db");
  const connection = createLibsqlConnection(path);
  await connection.executeScript(sql);
  const originalBytes = readFileSync(path);

  await expect(runMigrations(connection, migrations)).rejects.toMatchObject({
    code,
  });

  expect(readFileSync(path)).toEqual(originalBytes);
  expect(readdirSync(directory)).toEqual(["sheaf.db"]);
});
