import type { Ports } from "../ports";

/**
 * Removes every weight and keeps the Corrections for the audit. Undo ends,
 * because it would subtract weight changes that no longer exist.
 */
export async function clearMemory(ports: Ports): Promise<void> {
  await ports.database.runTransaction(async (repositories) => {
    await repositories.memoryWeights.clear();
    await repositories.corrections.clearAllUndoStacks();
  });
}
