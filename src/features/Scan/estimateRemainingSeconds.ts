import type { ScanProgress } from "../../application/scan/scanProgress";

// Opening a file costs about as much time as reading this many bytes.
const FILE_OVERHEAD_BYTES = 256 * 1024;
const MIN_SAMPLE_MS = 1000;

function getScannedWork(progress: ScanProgress): number {
  return (
    progress.scannedBytes + progress.scannedFileCount * FILE_OVERHEAD_BYTES
  );
}

/**
 * Extrapolates from the work between `first` and `latest`, so that cached
 * hashes do not count as speed. Null until there is enough to go on.
 */
export function estimateRemainingSeconds(
  first: ScanProgress,
  latest: ScanProgress,
  elapsedMs: number,
): number | null {
  const sampledWork = getScannedWork(latest) - getScannedWork(first);
  if (elapsedMs < MIN_SAMPLE_MS || sampledWork <= 0) return null;
  const totalWork =
    latest.totalBytes + latest.totalFileCount * FILE_OVERHEAD_BYTES;
  const remainingWork = totalWork - getScannedWork(latest);
  return Math.max(
    1,
    Math.ceil((remainingWork / sampledWork) * (elapsedMs / 1000)),
  );
}
