import { removeProjectExports } from "../export/removeProjectExports";
import type { Ports } from "../ports";
import { runExclusiveTask } from "../support/task";
import { getBookmarkKey } from "./getBookmarkKey";
import { getProject } from "./getProject";
import { releaseUnusedGrant } from "./releaseUnusedGrant";

/**
 * Removes the app's records, exports and access. The directory is untouched.
 * Rejects with "batchInProgress" during a scan or a batch.
 */
export function removeProject(ports: Ports, projectId: string): Promise<void> {
  return runExclusiveTask(ports, async () => {
    const { directoryLocationId } = await getProject(ports, projectId);
    const bookmarkKey = getBookmarkKey(projectId);
    const bookmark = await ports.secureStorage.getItem(bookmarkKey);
    await removeProjectExports(ports, projectId);
    await ports.database.projects.remove(projectId);
    await ports.secureStorage.removeItem(bookmarkKey);
    await releaseUnusedGrant(ports, directoryLocationId, bookmark);
  });
}
