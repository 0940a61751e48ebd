import type { DirectoryEntry, DirectoryHandle } from "../ports/directoryAccess";
import { runWithTimeout } from "./runWithTimeout";
import { throwIfCancelled } from "./task";

const LISTING_TIMEOUT_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 25;
const MAX_RETRY_DELAY_MS = 1_000;

async function waitForCompleteListing(
  directory: DirectoryHandle,
  path: string,
  signal: AbortSignal,
): Promise<DirectoryEntry[]> {
  let delayMs = FIRST_RETRY_DELAY_MS;
  for (;;) {
    const { entries, isComplete } = await directory.listDirectory(path);
    if (isComplete) return entries;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    throwIfCancelled(signal);
    delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
  }
}

/** Resolves with a complete listing, or rejects with "timeout". */
export function listDirectory(
  directory: DirectoryHandle,
  path: string,
  signal?: AbortSignal,
): Promise<DirectoryEntry[]> {
  return runWithTimeout(
    (listingSignal) => waitForCompleteListing(directory, path, listingSignal),
    { description: `listing "${path}"`, timeoutMs: LISTING_TIMEOUT_MS, signal },
  );
}
