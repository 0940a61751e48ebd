import once from "lodash/once";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";
import type { SqliteConnection } from "../../src/infrastructure/database/sqliteConnection";

/** An in-memory database that lasts until the page reloads. */
export function createSqlJsConnection(): SqliteConnection {
  const getDatabase = once(async () => new (await initSqlJs()).Database());
  return {
    async executeScript(sql) {
      (await getDatabase()).exec(sql);
    },
    async executeStatement(sql, parameters) {
      const [result] = (await getDatabase()).exec(sql, parameters);
      return result?.values ?? [];
    },
  };
}
