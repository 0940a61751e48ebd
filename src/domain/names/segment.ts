import type { Marker } from "./vocabulary/markers";

/** A range of a name. */
interface Span {
  /** Folded, with one space wherever the name has separators. */
  text: string;
  start: number;
  end: number;
  /** The characters between the previous span and this one. */
  separator: string;
}

/**
 * A token starts as a word or a number, and its context may refine that. A
 * counter is a number in parentheses; a reviewer is initials or "by Ana".
 */
export interface Token extends Span {
  kind: "word" | "number" | "trailingNumber" | "counter" | "reviewer";
}

export interface Version {
  parts: number[];
  /** For display, such as "v1.10" or "rev B". */
  label: string;
}

export interface NameDate {
  /**
   * "unknown" where the spelling may be no day: "May 24", or the number
   * "240105".
   */
  precision: "day" | "month" | "year" | "unknown";
  /** The first possible reading, as YYYYMMDDhhmmss. */
  value: number;
  /**
   * The date when read year first, day first and month first, with null for an
   * impossible order. Null as a whole if the spelling shows its order.
   */
  readings: (number | null)[] | null;
}

export interface MarkerSegment extends Span {
  /** A qualifier only looks like a marker, as in "Final exam". */
  kind: "marker" | "qualifier";
  marker: Marker;
  /**
   * True when the wording leaves no doubt, as in "Copy of" or "final version".
   */
  isUnambiguous: boolean;
}

export interface DateSegment extends Span {
  kind: "date";
  date: NameDate;
}

export interface VersionSegment extends Span {
  kind: "version";
  version: Version;
}

/** One or more tokens with one meaning. Words and numbers form the stem. */
export type Segment = Token | MarkerSegment | DateSegment | VersionSegment;

/** Appends the text of `span`, with a space if a separator precedes it. */
function appendSpan(text: string, span: Span): string {
  return text === "" || span.separator === ""
    ? text + span.text
    : `${text} ${span.text}`;
}

/** Joins `tokens` from `startIndex` up to, but not including, `endIndex`. */
export function joinTokens(
  tokens: Token[],
  startIndex: number,
  endIndex: number,
): Token {
  const first = tokens[startIndex];
  const last = tokens[endIndex - 1];
  if (!first || !last) {
    throw new RangeError(
      `range ${startIndex} to ${endIndex} must lie within ${tokens.length} tokens`,
    );
  }
  if (first === last) return first;
  return {
    kind: first.kind,
    text: tokens.slice(startIndex, endIndex).reduce(appendSpan, ""),
    start: first.start,
    end: last.end,
    separator: first.separator,
  };
}

/** Compares part by part, so v1.10 follows v1.9 and v2.0 equals v2. */
export function compareVersions(first: Version, second: Version): number {
  const partCount = Math.max(first.parts.length, second.parts.length);
  for (let index = 0; index < partCount; index += 1) {
    const difference = (first.parts[index] ?? 0) - (second.parts[index] ?? 0);
    if (difference !== 0) return difference;
  }
  return 0;
}
