import { SheafError } from "../../domain/errors";
import { runInTransaction } from "./runInTransaction";
import type { SqliteConnection } from "./sqliteConnection";

async function readNumber(
  connection: SqliteConnection,
  sql: string,
): Promise<number> {
  const [row] = await connection.executeStatement(sql, []);
  return Number(row?.[0]);
}

/** `user_version` counts the migrations that have been applied. */
async function readSchemaVersion(
  connection: SqliteConnection,
  latestVersion: number,
): Promise<number> {
  const version = await readNumber(connection, "PRAGMA user_version");
  if (version > latestVersion) {
    throw new SheafError(
      "databaseTooNew",
      `schema version must be at most ${latestVersion}, received ${version}`,
    );
  }
  const objectCount = await readNumber(
    connection,
    "SELECT count(*) FROM sqlite_schema",
  );
  if (version === 0 && objectCount > 0) {
    throw new SheafError(
      "unknown",
      "the database holds tables of another application",
    );
  }
  return version;
}

async function applyMigrations(
  connection: SqliteConnection,
  migrations: readonly string[],
  version: number,
): Promise<void> {
  for (const sql of migrations.slice(version)) {
    await connection.executeScript(sql);
  }
  const violationCount = await readNumber(
    connection,
    "SELECT count(*) FROM pragma_foreign_key_check",
  );
  if (violationCount > 0) {
    throw new SheafError(
      "unknown",
      `migrating from version ${version} violates ${violationCount} foreign keys`,
    );
  }
  await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
}

/**
 * Configures the connection and applies every pending migration, or none.
 * Rejects with "databaseTooNew" before writing anything.
 */
export async function runMigrations(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<void> {
  const version = await readSchemaVersion(connection, migrations.length);
  // FULL syncs every commit, so a journal row is on disk before its file moves.
  await connection.executeScript(
    "PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL",
  );
  if (version < migrations.length) {
    // A migration that rebuilds a table drops the old one, which would cascade.
    await connection.executeScript("PRAGMA foreign_keys = OFF");
    await runInTransaction(connection, () =>
      applyMigrations(connection, migrations, version),
    );
  }
  await connection.executeScript("PRAGMA foreign_keys = ON");
}
