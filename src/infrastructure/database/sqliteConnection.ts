export type SqlValue = string | number | null;

/** One open SQLite database. The caller runs one operation at a time. */
export interface SqliteConnection {
  /** Runs statements that take no parameters, and discards their rows. */
  executeScript(sql: string): Promise<void>;
  /**
   * Runs one statement and resolves with its rows as arrays of column values.
   * The prepared statement is cached by `sql`, so bind every value.
   */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
}
