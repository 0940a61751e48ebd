import { Mutex } from "async-mutex";
import { drizzle } from "drizzle-orm/sqlite-proxy";
import mapValues from "lodash/mapValues";
import type { Database, Repositories } from "../../application/ports/database";
import migrations from "./migrations/bundle.json";
import { createCorrectionRepository } from "./repositories/corrections";
import { createExportRecordRepository } from "./repositories/exportRecords";
import { createFamilyRepository } from "./repositories/families";
import { createFileRepository } from "./repositories/files";
import { createHashCacheRepository } from "./repositories/hashCache";
import { createMemoryWeightRepository } from "./repositories/memoryWeights";
import { createMoveJournalRepository } from "./repositories/moveJournal";
import { createMoveRecordRepository } from "./repositories/moveRecords";
import { createProjectRepository } from "./repositories/projects";
import { createSkippedFileRepository } from "./repositories/skippedFiles";
import { runInTransaction } from "./runInTransaction";
import { runMigrations } from "./runMigrations";
import type { SqliteConnection } from "./sqliteConnection";

type RepositoryMethod = (...parameters: unknown[]) => Promise<unknown>;

function createRepositories(connection: SqliteConnection): Repositories {
  const database = drizzle(async (sql, parameters, method) => {
    const rows = await connection.executeStatement(sql, parameters);
    // For "get", Drizzle expects the row itself, or undefined.
    return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
  });
  return {
    projects: createProjectRepository(database),
    files: createFileRepository(database),
    families: createFamilyRepository(database),
    skippedFiles: createSkippedFileRepository(database),
    hashCache: createHashCacheRepository(database),
    corrections: createCorrectionRepository(database),
    memoryWeights: createMemoryWeightRepository(database),
    moveRecords: createMoveRecordRepository(database),
    moveJournal: createMoveJournalRepository(database),
    exportRecords: createExportRecordRepository(database),
  };
}

/** Makes each method a transaction of its own, since it can run several statements. */
function wrapInTransactions(
  repositories: Repositories,
  runTransaction: Database["runTransaction"],
): Repositories {
  const wrapMethod =
    (method: RepositoryMethod): RepositoryMethod =>
    (...parameters) =>
      runTransaction(() => method(...parameters));
  return mapValues(repositories, (repository) =>
    mapValues(repository, wrapMethod),
  ) as unknown as Repositories;
}

export function createDatabase(connection: SqliteConnection): Database {
  // A connection has one transaction at a time. A statement issued during
  // another caller's transaction would be lost with that caller's rollback.
  const queue = new Mutex();
  const repositories = createRepositories(connection);
  const runTransaction: Database["runTransaction"] = (callback) =>
    queue.runExclusive(() =>
      runInTransaction(connection, () => callback(repositories)),
    );
  return {
    ...wrapInTransactions(repositories, runTransaction),
    runTransaction,
    runMigrations: () =>
      queue.runExclusive(() => runMigrations(connection, migrations)),
  };
}
