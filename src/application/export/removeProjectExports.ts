import type { Ports } from "../ports";
import { PREVIEW_DIRECTORY_NAME } from "./exportPaths";

/** Also removes the batch exports that include the project, and the preview. */
export async function removeProjectExports(
  { database, exports: { storage } }: Ports,
  projectId: string,
): Promise<void> {
  for (const record of await database.exportRecords.listAll()) {
    if (!record.projectIds.includes(projectId)) continue;
    await storage.removeDirectory(record.id);
    await database.exportRecords.remove(record.id);
  }
  await storage.removeDirectory(PREVIEW_DIRECTORY_NAME);
}
