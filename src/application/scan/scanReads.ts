import memoize from "lodash/memoize";
import { getErrorCode } from "../../domain/errors";
import type { SkipReason } from "../../domain/model/file";
import type { DirectoryEntry, DirectoryHandle } from "../ports/directoryAccess";
import { listDirectory } from "../support/listDirectory";

export type ListEntries = (directoryPath: string) => Promise<DirectoryEntry[]>;

/** The result lists each directory once, however often it is called. */
export function createCachedLister(
  directory: DirectoryHandle,
  signal: AbortSignal | undefined,
): ListEntries {
  return memoize((path: string) => listDirectory(directory, path, signal));
}

export function throwIfScanMustEnd(error: unknown): void {
  const code = getErrorCode(error);
  if (code === "cancelled" || code === "accessLost") throw error;
}

/** Any error that does not end the scan skips only the path that caused it. */
export function getReadFailureReason(error: unknown): SkipReason {
  throwIfScanMustEnd(error);
  return getErrorCode(error) === "notDownloaded"
    ? "notDownloaded"
    : "unreadable";
}
