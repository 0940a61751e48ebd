import type { DirectoryHandle, FileDigest } from "../ports/directoryAccess";
import { runWithTimeout } from "./runWithTimeout";

const BASE_TIMEOUT_MS = 30_000;
const UNKNOWN_SIZE_TIMEOUT_MS = 300_000;
/** 250 kB/s per file: a slow network provider with several reads in flight. */
const MIN_BYTES_PER_MS = 250;

function getTimeoutMs(sizeBytes: number | null): number {
  if (sizeBytes === null) return UNKNOWN_SIZE_TIMEOUT_MS;
  return BASE_TIMEOUT_MS + Math.floor(sizeBytes / MIN_BYTES_PER_MS);
}

/** Rejects with "timeout" when the read takes too long for `sizeBytes`. */
export function hashFile(
  directory: DirectoryHandle,
  path: string,
  sizeBytes: number | null,
  signal?: AbortSignal,
): Promise<FileDigest> {
  return runWithTimeout((hashSignal) => directory.hashFile(path, hashSignal), {
    description: `hashing "${path}"`,
    timeoutMs: getTimeoutMs(sizeBytes),
    signal,
  });
}
