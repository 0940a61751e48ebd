import {
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from "expo-sqlite";
import type { SqliteConnection } from "./sqliteConnection";

const DATABASE_NAME = "sheaf.db";

/** Opens the database at first use, and again after a failed attempt. */
export function createExpoSqliteConnection(
  getDirectory: () => Promise<string>,
): SqliteConnection {
  const statementsBySql = new Map<string, SQLiteStatement>();
  let database: SQLiteDatabase | undefined;

  async function getDatabase(): Promise<SQLiteDatabase> {
    database ??= await openDatabaseAsync(
      DATABASE_NAME,
      {},
      await getDirectory(),
    );
    return database;
  }

  async function getStatement(sql: string): Promise<SQLiteStatement> {
    const statement =
      statementsBySql.get(sql) ??
      (await (await getDatabase()).prepareAsync(sql));
    statementsBySql.set(sql, statement);
    return statement;
  }

  return {
    async executeScript(sql) {
      await (await getDatabase()).execAsync(sql);
    },
    async executeStatement(sql, parameters) {
      const statement = await getStatement(sql);
      const result = await statement.executeForRawResultAsync(parameters);
      return result.getAllAsync();
    },
  };
}
