import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import type { Database } from "../../src/application/ports/database";
import { createDatabase } from "../../src/infrastructure/database/createDatabase";
import {
  createLibsqlConnection,
  type LibsqlConnection,
} from "../../test/fakes/libsqlConnection";

async function openDatabase(
  path: string,
): Promise<{ connection: LibsqlConnection; database: Database }> {
  try {
    mkdirSync(dirname(path), { recursive: true });
    const connection = createLibsqlConnection(path);
    // A second process would take this one's journal for an interrupted batch.
    await connection.executeScript("PRAGMA locking_mode = EXCLUSIVE");
    const database = createDatabase(connection);
    await database.runMigrations();
    return { connection, database };
  } catch (cause) {
    throw new Error(`--database ${path} cannot be opened`, { cause });
  }
}

/** Creates the file if needed, migrates it, and locks out other processes. */
export async function withDatabaseFile<Result>(
  path: string,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const { connection, database } = await openDatabase(path);
  try {
    return await callback(database);
  } finally {
    // Folds the write-ahead log into the database, which leaves a single file.
    await connection.executeScript("PRAGMA journal_mode = DELETE");
    connection.close();
  }
}
