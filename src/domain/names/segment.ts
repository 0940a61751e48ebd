import type { Marker } from "./vocabulary/markers";

/** A range of a name. */
export interface Span {
  /** Folded, with one space wherever the name has separators. */
  text: string;
  start: number;
  end: number;
  /** The characters between the previous span and this one. */
  separator: string;
}

export interface Token extends Span {
  kind: "word" | "number";
}

export interface Version {
  parts: number[];
  /** For display, such as "v1.10" or "rev B". */
  label: string;
}

export interface NameDate {
  /** "unknown" where the spelling may be no day: "May 24", or the number "240105". */
  precision: "day" | "month" | "year" | "unknown";
  /**
   * The date as YYYYMMDDhhmmss when read year first, day first and month
   * first. The three are equal unless the spelling is ambiguous.
   */
  readings: number[];
}

export interface MarkerSegment extends Span {
  /** A qualifier only looks like a marker, as in "Final exam". */
  kind: "marker" | "qualifier";
  marker: Marker;
  /** True when the wording leaves no doubt, as in "Copy of" or "final version". */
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

interface SuffixSegment extends Span {
  /** A counter is a number in parentheses; a reviewer is initials or "by Ana". */
  kind: "trailingNumber" | "counter" | "reviewer";
}

/** One or more tokens with one meaning. Words and numbers form the stem. */
export type Segment =
  Token | MarkerSegment | DateSegment | VersionSegment | SuffixSegment;

/** Appends the text of `span`, with a space if a separator precedes it. */
export function appendSpan(text: string, span: Span): string {
  return text === "" || span.separator === ""
    ? text + span.text
    : `${text} ${span.text}`;
}

/** Joins `tokens` from `startIndex` up to, but not including, `endIndex`. */
export function joinTokens(
  tokens: Token[],
  startIndex: number,
  endIndex: number,
): Span {
  const first = tokens[startIndex];
  const last = tokens[endIndex - 1];
  if (!first || !last) {
    throw new RangeError(
      `range ${startIndex} to ${endIndex} must lie within ${tokens.length} tokens`,
    );
  }
  return {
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
