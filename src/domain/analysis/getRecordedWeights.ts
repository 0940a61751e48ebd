import type { FileEntry } from "../model/file";
import type { WeightsByMarker } from "../model/memory";

/**
 * The memory weights that `files` were scored with. Between scans a family is
 * recomputed with these, so that an edit or a move never shifts its scores and
 * an undo is exact. New weights apply from the next scan.
 */
export function getRecordedWeights(
  files: readonly FileEntry[],
): WeightsByMarker {
  const weights = new Map<string, number>();
  for (const { location, markers, reasons } of files) {
    for (const marker of markers) {
      // A file in Review may have been scored in an earlier scan.
      if (location !== "original" && weights.has(marker)) continue;
      const reason = reasons.find(
        (reason) => reason.signal === "memory" && reason.marker === marker,
      );
      weights.set(marker, reason?.points ?? 0);
    }
  }
  return weights;
}
