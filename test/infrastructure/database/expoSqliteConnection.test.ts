import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { createExpoSqliteConnection } from "../../../src/infrastructure/database/expoSqliteConnection";
import type { SqlValue } from "../../../src/infrastructure/database/sqliteConnection";
import { createLibsqlConnection } from "../../fakes/libsqlConnection";
import { createDatabaseWithProject, PROJECT } from "./databaseRows";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const DIRECTORY = "file:///private";

/** The part of expo-sqlite that the connection calls, over libsql. */
function mockExpoDatabase() {
  const { executeScript, executeStatement } = createLibsqlConnection();
  const database = {
    execAsync: executeScript,
    prepareAsync: jest.fn(async (sql: string) => ({
      async executeForRawResultAsync(parameters: SqlValue[]) {
        const rows = await executeStatement(sql, parameters);
        return { getAllAsync: async () => rows };
      },
    })),
  };
  jest
    .mocked(openDatabaseAsync)
    .mockReset()
    .mockResolvedValue(database as unknown as SQLiteDatabase);
  return database;
}

test("serves the repositories from one database in the given directory", async () => {
  mockExpoDatabase();

  const { projects } = await createDatabaseWithProject(
    createExpoSqliteConnection(async () => DIRECTORY),
  );

  expect(await projects.findById(PROJECT.id)).toEqual(PROJECT);
  expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([
    ["sheaf.db", {}, DIRECTORY],
  ]);
});

test("prepares a repeated statement once", async () => {
  const { prepareAsync } = mockExpoDatabase();
  const connection = createExpoSqliteConnection(async () => DIRECTORY);

  await connection.executeStatement("SELECT ?", ["a"]);
  await connection.executeStatement("SELECT ?", ["b"]);

  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

test("opens the database again after a failed attempt", async () => {
  mockExpoDatabase();
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error("disk full"));
  const connection = createExpoSqliteConnection(async () => DIRECTORY);
  await expect(connection.executeScript("SELECT 1")).rejects.toThrow();

  expect(await connection.executeStatement("SELECT 1", [])).toEqual([[1]]);
});
