import { Mutex } from "async-mutex";
import mapValues from "lodash/mapValues";
import { createDatabase } from "../../../src/infrastructure/database/createDatabase";
import type { SqliteConnection } from "../../../src/infrastructure/database/sqliteConnection";
import type { TestPorts } from "../../support/createTestPorts";

/**
 * Runs `task` as a process that dies after `stepLimit` steps. A step is one SQL
 * statement, or one call to the directory or to secure storage. Every later
 * step throws, so no `catch` or `finally` block can have an effect.
 * Resolves true when the process died.
 */
export async function runUntilKilled(
  ports: TestPorts,
  connection: SqliteConnection,
  stepLimit: number,
  task: (ports: TestPorts) => Promise<unknown>,
): Promise<boolean> {
  let stepCount = 0;

  function countSteps<Port extends object>(port: Port): Port {
    return mapValues(port, (member: unknown) => {
      if (typeof member !== "function") return member;
      return async (...parameters: unknown[]) => {
        if (++stepCount > stepLimit) throw new Error("the process is dead");
        return member(...parameters);
      };
    }) as Port;
  }

  try {
    await task({
      ...ports,
      batchMutex: new Mutex(),
      database: createDatabase(countSteps(connection)),
      secureStorage: countSteps(ports.secureStorage),
      directoryAccess: {
        ...ports.directoryAccess,
        openDirectory: async (bookmark) =>
          countSteps(await ports.directoryAccess.openDirectory(bookmark)),
      },
    });
  } catch (error) {
    if (stepCount <= stepLimit) throw error;
  }
  // SQLite discards the open transaction of a dead process, if there is one.
  await connection.executeScript("ROLLBACK").catch(() => undefined);
  return stepCount > stepLimit;
}
