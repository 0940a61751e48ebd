import { isRevisedKind } from "./documentKind";
import type { Segment } from "./segment";
import type { Marker } from "./vocabulary/markers";

/**
 * Markers that are everyday words in the middle of a name too: "Math final
 * exam".
 */
const DESCRIPTIVE_MARKERS = new Set<Marker>([
  "final",
  "old",
  "updated",
  "clean",
  "copy",
  "comments",
  "tracked",
  "redline",
]);

/**
 * Markers that name a document of their own when they stand alone: "Comments".
 */
const TITLE_MARKERS = new Set<Marker>(["comments", "updated", "clean"]);

/** A closing bracket, or a dash between spaces. */
const DELIMITER_PATTERN = /[)\]】]|\s[-–—]+\s/;

/**
 * Marks, in place, the markers that may describe the words after them, as in
 * "Final exam" or "Old house". "[Final] exam" and "Final thesis" hold real ones.
 */
export function markQualifiers(
  segments: Segment[],
  lastWordIndex: number,
): void {
  const first = segments[0];
  if (
    lastWordIndex === -1 &&
    first?.kind === "marker" &&
    TITLE_MARKERS.has(first.marker)
  ) {
    first.kind = "qualifier";
  }
  let isLeading = true;
  for (let index = 0; index < lastWordIndex; index += 1) {
    const segment = segments[index];
    const next = segments[index + 1];
    if (segment?.kind === "word") isLeading = false;
    if (segment?.kind !== "marker" || segment.isUnambiguous || !next) continue;
    if (!isLeading && !DESCRIPTIVE_MARKERS.has(segment.marker)) continue;
    if (DELIMITER_PATTERN.test(next.separator)) continue;
    if (index + 1 === lastWordIndex && isRevisedKind(next)) continue;
    segment.kind = "qualifier";
  }
}
