import { PHRASES_BY_FIRST_WORD, type Phrase } from "./lexicon";
import { readDate } from "./readDate";
import { readLetteredVersion, readNumberedVersion } from "./readNumber";
import {
  joinTokens,
  type MarkerSegment,
  type Segment,
  type Token,
} from "./segment";
import type { Marker } from "./vocabulary/markers";

const NEGATED_MARKERS: Partial<Record<Marker, Marker>> = {
  signed: "unsigned",
  executed: "unsigned",
  approved: "unapproved",
  final: "unfinished",
};

function findPhrase(tokens: Token[], index: number): Phrase | undefined {
  return PHRASES_BY_FIRST_WORD.get(tokens[index]?.text ?? "")?.find(
    ({ words }) =>
      words.length === 1 ||
      words.every((word, offset) => tokens[index + offset]?.text === word),
  );
}

function createMarker(
  tokens: Token[],
  index: number,
  endIndex: number,
  marker: Marker,
  isUnambiguous: boolean,
): MarkerSegment {
  return {
    ...joinTokens(tokens, index, endIndex),
    kind: "marker",
    marker,
    isUnambiguous,
  };
}

/** Reads "not signed", whose approval word starts at `nextIndex`. */
function readNegatedMarker(
  tokens: Token[],
  index: number,
  nextIndex: number,
): Segment | null {
  const next = findPhrase(tokens, nextIndex);
  const marker = next?.kind === "marker" && NEGATED_MARKERS[next.marker];
  return marker
    ? createMarker(tokens, index, nextIndex + next.words.length, marker, false)
    : null;
}

/**
 * Reads what follows a version word: "v2", "v2024-01-05" or "version finale".
 */
function readAfterVersionWord(tokens: Token[], index: number): Segment | null {
  const date = readDate(tokens, index + 1);
  // The first digits of "v1-5-2024" are a date; those of "v1-2024" are not.
  if (
    date &&
    (date.date.precision === "day" ||
      !readNumberedVersion(tokens, index, index + 1))
  ) {
    const { start, separator } = joinTokens(tokens, index, index + 1);
    return { ...date, start, separator };
  }
  const next = findPhrase(tokens, index + 1);
  if (next?.kind === "marker") {
    return createMarker(
      tokens,
      index,
      index + 1 + next.words.length,
      next.marker,
      true,
    );
  }
  return readNumberedVersion(tokens, index, index + 1);
}

/** Reads a marker, along with the second word of "final version". */
function readMarker(
  tokens: Token[],
  index: number,
  nextIndex: number,
  marker: Marker,
): Segment {
  const hasVersionWord =
    findPhrase(tokens, nextIndex)?.kind === "versionWord" &&
    tokens[nextIndex + 1]?.kind !== "number";
  return createMarker(
    tokens,
    index,
    hasVersionWord ? nextIndex + 1 : nextIndex,
    marker,
    hasVersionWord,
  );
}

/** Reads the marker or version that starts at `tokens[index]`, if one does. */
export function readPhrase(tokens: Token[], index: number): Segment | null {
  const phrase = findPhrase(tokens, index);
  if (!phrase) return null;
  const nextIndex = index + phrase.words.length;
  switch (phrase.kind) {
    case "marker":
      return readMarker(tokens, index, nextIndex, phrase.marker);
    case "ordinalVersion":
      return {
        ...joinTokens(tokens, index, nextIndex),
        kind: "version",
        version: { parts: [phrase.ordinal], label: `v${phrase.ordinal}` },
      };
    case "copyPrefix":
      return createMarker(tokens, index, nextIndex, "copy", true);
    case "negation":
      return readNegatedMarker(tokens, index, nextIndex);
    case "versionWord":
      return readAfterVersionWord(tokens, index);
    case "revisionWord":
      return (
        readAfterVersionWord(tokens, index) ??
        readLetteredVersion(tokens, index, nextIndex)
      );
  }
}
