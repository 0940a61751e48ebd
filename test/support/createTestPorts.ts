import { Mutex } from "async-mutex";
import type { Ports } from "../../src/application/ports";
import { createDatabase } from "../../src/infrastructure/database/createDatabase";
import type { SqliteConnection } from "../../src/infrastructure/database/sqliteConnection";
import { createFakeBilling, type FakeBilling } from "../fakes/billing";
import { createFakeDevice, type FakeDevice } from "../fakes/device";
import {
  createFakeDirectoryAccess,
  type FakeDirectoryAccess,
} from "../fakes/directory/fakeDirectoryAccess";
import { createFakeExportPorts, type FakeExportPorts } from "../fakes/export";
import { createLibsqlConnection } from "../fakes/libsqlConnection";

export interface TestPorts extends Ports, FakeDevice {
  directoryAccess: FakeDirectoryAccess;
  billing: FakeBilling;
  exports: FakeExportPorts;
}

/** A fresh install: fakes for the device, and a migrated in-memory database. */
export async function createTestPorts(
  connection: SqliteConnection = createLibsqlConnection(),
): Promise<TestPorts> {
  const database = createDatabase(connection);
  await database.runMigrations();
  return {
    ...createFakeDevice(),
    database,
    directoryAccess: createFakeDirectoryAccess(),
    billing: createFakeBilling(),
    exports: createFakeExportPorts(),
    batchMutex: new Mutex(),
  };
}
