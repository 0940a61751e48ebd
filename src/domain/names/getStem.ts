import { appendSpan, type Segment } from "./segment";

const LITERAL_MARKER_PATTERN =
  /^(?:draft|final|signed|approved|copy|old|(?:v|rev)\d+)$/;

/** The words and numbers that remain of a name, separated by spaces. */
export function getStem(segments: Segment[]): string {
  let stem = "";
  let isAfterGap = false;
  for (const segment of segments) {
    if (segment.kind !== "word" && segment.kind !== "number") {
      isAfterGap = stem !== "";
      continue;
    }
    stem = isAfterGap ? `${stem} ${segment.text}` : appendSpan(stem, segment);
    isAfterGap = false;
  }
  return stem;
}

/**
 * The stem when only the basic markers are removed: `v2`, `rev2`, `_2`, `(2)`,
 * dates and six English words. Removing more can lower the similarity of two
 * names, so grouping compares this stem too.
 */
export function getLiteralStem(segments: Segment[]): string {
  const last = segments[segments.length - 1];
  let stem = "";
  for (const segment of segments) {
    const { kind, separator, text } = segment;
    if (kind === "word") {
      stem = appendSpan(stem, segment);
      continue;
    }
    const isNumberSuffix =
      segment === last && separator.endsWith("_") && /^\d+$/.test(text);
    if (kind === "date" || kind === "counter" || isNumberSuffix) continue;
    const isJoined = separator === "" && stem !== "" && kind !== "version";
    const words = isJoined
      ? [text]
      : text.split(" ").filter((word) => !LITERAL_MARKER_PATTERN.test(word));
    if (words.length > 0)
      stem += (isJoined || stem === "" ? "" : " ") + words.join(" ");
  }
  return stem;
}
