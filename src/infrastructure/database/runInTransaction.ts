import type { SqliteConnection } from "./sqliteConnection";
import { toDatabaseError } from "./toDatabaseError";

/** Commits when `callback` resolves, and rolls back when it rejects. */
export async function runInTransaction<Result>(
  connection: SqliteConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript("BEGIN");
  try {
    const result = await callback();
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk.
    // ROLLBACK then fails too, which must not replace the original error.
    await connection.executeScript("ROLLBACK").catch(() => undefined);
    throw toDatabaseError(error);
  }
}
