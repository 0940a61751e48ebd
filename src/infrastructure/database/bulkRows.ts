// Drizzle builds and decodes every value in JavaScript, which takes seconds for
// 20,000 rows without a JIT. Here a chunk of rows crosses as one JSON text, so
// native code (JSON.stringify, JSON.parse and SQLite) does the per-value work.
import { getTableColumns, getTableName, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import pick from "lodash/pick";
import { forEachChunk } from "../../application/support/forEachChunk";

export interface BulkRows<Row> {
  /** In insertion order. Without `condition`, selects every row. */
  selectRows(condition?: SQL): Promise<Row[]>;
  /** Like `selectRows`, and faster by the columns that it leaves out. */
  selectColumns<Key extends keyof Row & string>(
    keys: readonly Key[],
    condition: SQL,
  ): Promise<Pick<Row, Key>[]>;
  insertRows(rows: readonly Row[]): Promise<void>;
  /** Inserts each row, or updates the one with its primary key if it differs. */
  upsertRows(rows: readonly Row[]): Promise<void>;
  deleteRows(condition: SQL | undefined): Promise<void>;
}

/** Like Drizzle's `inArray`, with one parameter for a list of any length. */
export function isInList(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

function getJsonExpression({ name, dataType }: SQLiteColumn): string {
  if (dataType === "json") return `json("${name}")`;
  if (dataType === "boolean") return `json(iif("${name}", 'true', 'false'))`;
  return `"${name}"`;
}

function buildSelectClause(columns: Record<string, SQLiteColumn>): SQL {
  const properties = Object.entries(columns).map(
    ([key, column]) => `'${key}', ${getJsonExpression(column)}`,
  );
  return sql.raw(`SELECT json_group_array(json_object(${properties}))`);
}

/** The constant parts of the statements, built once per table. */
function buildClauses(
  table: SQLiteTable,
): Record<"from" | "select" | "insert" | "onConflict", SQL> {
  const tableName = `"${getTableName(table)}"`;
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, column]) => `"${column.name}"`);
  const values = columns.map((_, index) => `value ->> '$[${index}]'`);
  const updatedNames = columns
    .filter(([, column]) => !column.primary)
    .map(([, column]) => `"${column.name}"`);
  const oldRow = `(${updatedNames})`;
  const newRow = `(${updatedNames.map((name) => `excluded.${name}`)})`;
  return {
    from: sql.raw(`FROM ${tableName}`),
    select: buildSelectClause(getTableColumns(table)),
    insert: sql.raw(
      `INSERT INTO ${tableName} (${names}) SELECT ${values} FROM chunk`,
    ),
    // Without WHERE, SQLite parses ON as the start of a join constraint.
    onConflict: sql.raw(
      `WHERE true ON CONFLICT DO UPDATE SET ${oldRow} = ${newRow} WHERE ${oldRow} IS NOT ${newRow}`,
    ),
  };
}

/** A JSON column of `table` must hold an object, an array or null. */
export function createBulkRows<Table extends SQLiteTable>(
  database: SqliteRemoteDatabase,
  table: Table,
): BulkRows<Table["$inferSelect"]> {
  type Row = Table["$inferSelect"];
  const { from, select, insert, onConflict } = buildClauses(table);

  const keys = Object.keys(getTableColumns(table)) as (keyof Row)[];

  /** SQLite finds an array element faster than an object key. */
  function getValues(row: Row): unknown[] {
    return keys.map((key) => row[key]);
  }

  async function selectJsonArray<Item>(query: SQL): Promise<Item[]> {
    const [json] = await database.get<[string]>(query);
    return JSON.parse(json) as Item[];
  }

  async function selectInChunks<Item>(
    selectClause: SQL,
    condition: SQL,
  ): Promise<Item[]> {
    const rowIds = await selectJsonArray<number>(
      sql`SELECT json_group_array(rowid ORDER BY rowid) ${from} WHERE ${condition}`,
    );
    const chunks: Item[][] = [];
    await forEachChunk(rowIds, async (chunkIds) => {
      // SQLite visits the values of an IN list in ascending order.
      const query = sql`${selectClause} ${from} WHERE rowid IN (SELECT value FROM json_each(${JSON.stringify(chunkIds)}))`;
      chunks.push(await selectJsonArray<Item>(query));
    });
    return chunks.flat();
  }

  function writeRows(rows: readonly Row[], suffix?: SQL): Promise<void> {
    // Without MATERIALIZED, SQLite would parse each row once per column.
    return forEachChunk(rows, (chunkRows) =>
      database.run(
        sql`WITH chunk AS MATERIALIZED (
          SELECT jsonb(value) AS value FROM json_each(${JSON.stringify(chunkRows.map(getValues))})
        ) ${insert} ${suffix}`,
      ),
    );
  }

  return {
    selectRows: (condition = sql`true`) => selectInChunks(select, condition),
    selectColumns: (keys, condition) =>
      selectInChunks(
        buildSelectClause(pick(getTableColumns(table), keys)),
        condition,
      ),
    insertRows: (rows) => writeRows(rows),
    upsertRows: (rows) => writeRows(rows, onConflict),
    async deleteRows(condition) {
      await database.delete(table).where(condition);
    },
  };
}
