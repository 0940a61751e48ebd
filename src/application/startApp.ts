import {
  recoverInterruptedMoves,
  type RecoveryReport,
} from "./moves/recoverInterruptedMoves";
import type { Ports } from "./ports";

/** Runs before any other use case. Rejects with "databaseTooNew". */
export async function startApp(ports: Ports): Promise<RecoveryReport> {
  await ports.database.runMigrations();
  return recoverInterruptedMoves(ports);
}
