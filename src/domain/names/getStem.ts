import { createWordSet } from "./lexicon";
import type { Segment } from "./segment";
import { BASIC_MARKERS } from "./vocabulary/markers";

const BASIC_MARKER_WORDS = createWordSet(BASIC_MARKERS);
const BASIC_VERSION_PATTERN = /^(?:v|rev)\d+ ?/;

/**
 * Joins the texts that `getText` gives, with a space at each separator or
 * omitted segment.
 */
function joinSegments(
  segments: Segment[],
  getText: (segment: Segment, index: number) => string,
): string {
  const pieces: string[] = [];
  let previousText = "";
  segments.forEach((segment, index) => {
    const text = getText(segment, index);
    if (text !== "") {
      const isJoined = previousText !== "" && segment.separator === "";
      pieces.push(isJoined ? pieces.pop() + text : text);
    }
    previousText = text;
  });
  return pieces.join(" ");
}

/** The words and numbers that remain of a name, separated by spaces. */
export function getStem(segments: Segment[]): string {
  return joinSegments(segments, ({ kind, text }) =>
    kind === "word" || kind === "number" ? text : "",
  );
}

/** What is left of `segment` when only the basic markers are removed. */
function getLiteralText(segment: Segment, isLast: boolean): string {
  const { text, separator, start } = segment;
  switch (segment.kind) {
    case "date":
    case "counter":
      return "";
    case "version":
      return text.replace(BASIC_VERSION_PATTERN, "");
    case "trailingNumber":
      return isLast && separator.endsWith("_") ? "" : text;
    case "marker":
    case "qualifier":
      if (separator === "" && start > 0) return text;
      if (BASIC_MARKER_WORDS.has(text)) return "";
      return text
        .split(" ")
        .filter((word) => !BASIC_MARKER_WORDS.has(word))
        .join(" ");
    default:
      return text;
  }
}

/**
 * The stem when only the basic markers are removed: `v2`, `rev2`, `_2`, `(2)`,
 * dates and six English words. Removing more can lower the similarity of two
 * names, so grouping compares this stem too.
 */
export function getLiteralStem(segments: Segment[]): string {
  return joinSegments(segments, (segment, index) =>
    getLiteralText(segment, index === segments.length - 1),
  );
}

/** True for most names, whose literal stem then needs no second pass. */
export function hasOnlyBasicMarkers(segments: Segment[]): boolean {
  return segments.every(
    (segment, index) =>
      segment.kind === "word" ||
      segment.kind === "number" ||
      getLiteralText(segment, index === segments.length - 1) === "",
  );
}
