import { removeProjectExports } from "../export/removeProjectExports";
import type { Ports } from "../ports";
import { runExclusiveTask } from "../support/task";
import { findProjectByLocation } from "./findProjectByLocation";
import { getBookmarkKey } from "./getBookmarkKey";
import { getProject } from "./getProject";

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

    // On Android, the projects of one directory share one grant.
    if (await findProjectByLocation(ports, directoryLocationId)) return;
    if (bookmark === null) return;
    // Releasing fails when the grant has already ended, which is the goal.
    await ports.directoryAccess
      .releaseDirectory(bookmark)
      .catch(() => undefined);
  });
}
