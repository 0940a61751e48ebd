import type { SqliteConnection } from "../../src/infrastructure/database/sqliteConnection";

type ConnectionFault = "stalled" | "stalledOnFamilies" | "failing";

const FAMILY_INSERT_PATTERN = /insert into\W+families\W/i;

function isStalled(fault: ConnectionFault | null, sql: string): boolean {
  return (
    fault === "stalled" ||
    (fault === "stalledOnFamilies" && FAMILY_INSERT_PATTERN.test(sql))
  );
}

export interface FaultyConnection extends SqliteConnection {
  /** Stalled statements continue with the new `fault`. */
  setFault(fault: ConnectionFault | null): void;
}

/** Makes every screen's loading and failure states reachable. */
export function addConnectionFaults(
  connection: SqliteConnection,
): FaultyConnection {
  const stalledStatements: (() => void)[] = [];
  let currentFault: ConnectionFault | null = null;
  return {
    ...connection,
    async executeStatement(sql, parameters) {
      while (isStalled(currentFault, sql)) {
        await new Promise<void>((resolve) => stalledStatements.push(resolve));
      }
      if (currentFault === "failing") throw new Error('fault is "failing"');
      return connection.executeStatement(sql, parameters);
    },
    setFault(fault) {
      currentFault = fault;
      stalledStatements.splice(0).forEach((resume) => resume());
    },
  };
}
