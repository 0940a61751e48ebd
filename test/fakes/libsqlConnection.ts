import Libsql from "libsql";
import memoize from "lodash/memoize";
import type { SqliteConnection } from "../../src/infrastructure/database/sqliteConnection";

export interface LibsqlConnection extends SqliteConnection {
  close(): void;
}

export function createLibsqlConnection(path = ":memory:"): LibsqlConnection {
  const database = new Libsql(path);
  const getStatement = memoize((sql: string) => database.prepare(sql));
  return {
    executeScript: async (sql) => void database.exec(sql),
    async executeStatement(sql, parameters) {
      const statement = getStatement(sql);
      if (statement.reader) {
        return statement.raw().all(parameters) as unknown[][];
      }
      statement.run(parameters);
      return [];
    },
    close: () => void database.close(),
  };
}
