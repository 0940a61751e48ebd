import { isRevisedKind } from "./documentKind";
import { createWordSet } from "./lexicon";
import type { MarkerSegment, Segment } from "./segment";
import { AGREEMENT_KINDS, ASSESSMENT_KINDS } from "./vocabulary/documentKinds";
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

/** Markers that never describe the subject of an agreement, unlike "old". */
const AGREEMENT_MARKERS = new Set<Marker>([
  "draft",
  "signed",
  "executed",
  "unsigned",
]);

const AGREEMENT_WORDS = createWordSet(AGREEMENT_KINDS);
const ASSESSMENT_WORDS = createWordSet(ASSESSMENT_KINDS);

/** A closing bracket, or a dash between spaces. */
const DELIMITER_PATTERN = /[)\]】]|\s[-–—]+\s/;

/**
 * True for "[Final] exam", "Final thesis", "Revised budget" and "Signed office
 * lease", whose marker cannot be part of the title.
 */
function isMarkerOfTitle(
  { marker }: MarkerSegment,
  next: Segment,
  lastWord: Segment,
): boolean {
  return (
    marker === "revised" ||
    DELIMITER_PATTERN.test(next.separator) ||
    (next === lastWord && isRevisedKind(next)) ||
    (AGREEMENT_MARKERS.has(marker) && AGREEMENT_WORDS.has(lastWord.text))
  );
}

/**
 * Marks, in place, the markers that may be part of the title, as in "Final
 * exam", "Examen final" or "Old house".
 */
export function markQualifiers(
  segments: Segment[],
  lastWordIndex: number,
): void {
  const lastWord = segments[lastWordIndex];
  if (!lastWord) {
    const first = segments[0];
    if (first?.kind === "marker" && TITLE_MARKERS.has(first.marker))
      first.kind = "qualifier";
    return;
  }
  let isLeading = true;
  for (let index = 0; index < lastWordIndex; index += 1) {
    const segment = segments[index];
    const next = segments[index + 1];
    if (segment?.kind === "word") isLeading = false;
    if (segment?.kind !== "marker" || segment.isUnambiguous || !next) continue;
    if (!isLeading && !DESCRIPTIVE_MARKERS.has(segment.marker)) continue;
    if (!isMarkerOfTitle(segment, next, lastWord)) segment.kind = "qualifier";
  }
  const suffix = segments[lastWordIndex + 1];
  if (
    suffix?.kind === "marker" &&
    suffix.marker === "final" &&
    !suffix.isUnambiguous &&
    ASSESSMENT_WORDS.has(lastWord.text)
  ) {
    suffix.kind = "qualifier";
  }
}
