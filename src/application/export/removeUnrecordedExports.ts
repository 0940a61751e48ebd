import type { Ports } from "../ports";

/**
 * Each export's directory is named by its record's id. Any other directory is a
 * preview, or was left by an export that the system killed.
 */
export async function removeUnrecordedExports(ports: Ports): Promise<void> {
  const { storage } = ports.exports;
  const records = await ports.database.exportRecords.listAll();
  const recordIds = new Set(records.map((record) => record.id));
  for (const name of await storage.listDirectoryNames()) {
    if (!recordIds.has(name)) await storage.removeDirectory(name);
  }
}
