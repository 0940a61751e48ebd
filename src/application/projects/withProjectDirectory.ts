import { SheafError } from "../../domain/errors";
import type { Ports } from "../ports";
import type { DirectoryHandle } from "../ports/directoryAccess";
import { getBookmarkKey } from "./getBookmarkKey";
import { getProject } from "./getProject";
import { saveDirectoryBookmark } from "./saveDirectoryBookmark";

/** Keeps the directory open during `callback`. Rejects with "accessLost". */
export async function withProjectDirectory<Result>(
  ports: Ports,
  projectId: string,
  callback: (directory: DirectoryHandle) => Promise<Result>,
): Promise<Result> {
  await getProject(ports, projectId);
  const bookmark = await ports.secureStorage.getItem(getBookmarkKey(projectId));
  if (bookmark === null) {
    throw new SheafError("accessLost", `project ${projectId} has no bookmark`);
  }
  const directory = await ports.directoryAccess.openDirectory(bookmark);
  try {
    if (directory.renewedBookmark !== null) {
      await saveDirectoryBookmark(ports, projectId, directory.renewedBookmark);
    }
    return await callback(directory);
  } finally {
    // A failure to close must not replace the result of a finished batch.
    await directory.close().catch(() => undefined);
  }
}
