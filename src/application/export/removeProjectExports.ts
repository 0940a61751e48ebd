import type { Ports } from "../ports";
import { listProjectExports } from "./listProjectExports";
import { removeUnrecordedExports } from "./removeUnrecordedExports";

/**
 * Also removes the batch exports that include the project, and any preview or
 * cached copy, since each can hold its file names.
 */
export async function removeProjectExports(
  ports: Ports,
  projectId: string,
): Promise<void> {
  for (const record of await listProjectExports(ports, projectId)) {
    await ports.database.exportRecords.remove(record.id);
  }
  await removeUnrecordedExports(ports);
  await ports.exports.removeCachedCopies();
}
