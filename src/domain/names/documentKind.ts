import { createWordSet, isUnspacedScript } from "./lexicon";
import type { Segment } from "./segment";
import {
  PLACEHOLDER_WORDS,
  PROFILE_KINDS,
  REVISED_KINDS,
  SERIES_FRAGMENTS,
  SERIES_KINDS,
} from "./vocabulary/documentKinds";

/** A profile is a revised kind with one current edition, such as a résumé. */
export type DocumentKind = "series" | "profile" | "revised" | "unknown";

const PROFILE_WORDS = createWordSet(PROFILE_KINDS);
const REVISED_WORDS = createWordSet(`${PROFILE_KINDS}, ${REVISED_KINDS}`);
const SERIES_WORDS = new Set(
  [...createWordSet(SERIES_KINDS)].flatMap((word) => [word, `${word}s`]),
);
const PLACEHOLDERS = createWordSet(PLACEHOLDER_WORDS);
const SERIES_FRAGMENT_PATTERN = new RegExp(
  [...createWordSet(SERIES_FRAGMENTS)].join("|"),
);
const REVISED_FRAGMENT_PATTERN = new RegExp(
  [...REVISED_WORDS].filter(isUnspacedScript).join("|"),
);

export function isRevisedKind(segment: Segment | undefined): boolean {
  return segment !== undefined && REVISED_WORDS.has(segment.text);
}

export function isKindWord(word: string): boolean {
  return REVISED_WORDS.has(word) || SERIES_WORDS.has(word);
}

export function hasSeriesWord(words: string[]): boolean {
  return (
    words.some((word) => SERIES_WORDS.has(word)) ||
    SERIES_FRAGMENT_PATTERN.test(words.join(" "))
  );
}

/**
 * A series word always wins, and default names such as "Untitled" are a series.
 */
export function getDocumentKind(words: string[]): DocumentKind {
  if (words.length === 0) return "unknown";
  if (hasSeriesWord(words) || words.every((word) => PLACEHOLDERS.has(word)))
    return "series";
  if (words.some((word) => PROFILE_WORDS.has(word))) return "profile";
  const isRevised =
    words.some((word) => REVISED_WORDS.has(word)) ||
    REVISED_FRAGMENT_PATTERN.test(words.join(" "));
  return isRevised ? "revised" : "unknown";
}
