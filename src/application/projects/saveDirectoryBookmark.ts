import type { Ports } from "../ports";
import { getBookmarkKey } from "./getBookmarkKey";

export function saveDirectoryBookmark(
  ports: Ports,
  projectId: string,
  bookmark: string,
): Promise<void> {
  return ports.secureStorage.setItem(getBookmarkKey(projectId), bookmark);
}
