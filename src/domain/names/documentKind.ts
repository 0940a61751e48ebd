import { createWordSet, isUnspacedScript } from "./lexicon";
import type { Segment } from "./segment";
import {
  COLLECTED_KINDS,
  COMPANION_KINDS,
  PLACEHOLDER_WORDS,
  PROFILE_KINDS,
  REVISED_KINDS,
  SERIES_FRAGMENTS,
  SERIES_KINDS,
} from "./vocabulary/documentKinds";

/** A profile is a revised kind with one current edition, such as a résumé. */
export type DocumentKind = "series" | "profile" | "revised" | "unknown";

const PROFILE_WORDS = createWordSet(PROFILE_KINDS);
const REVISED_WORDS = createWordSet(REVISED_KINDS);
const COLLECTED_WORDS = createWordSet(COLLECTED_KINDS);
const COMPANION_WORDS = createWordSet(COMPANION_KINDS);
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

export function isRevisedKindWord(word: string): boolean {
  return REVISED_WORDS.has(word);
}

export function isRevisedKind(segment: Segment | undefined): boolean {
  return segment !== undefined && REVISED_WORDS.has(segment.text);
}

export function isProfileKind(word: string): boolean {
  return PROFILE_WORDS.has(word);
}

export function isCollectedKind(word: string): boolean {
  return COLLECTED_WORDS.has(word);
}

export function isCompanionKind(word: string): boolean {
  return COMPANION_WORDS.has(word);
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

/** True for a name that an app or a device chose, such as "Untitled". */
export function isDefaultName(words: string[]): boolean {
  return words.length > 0 && words.every((word) => PLACEHOLDERS.has(word));
}

/**
 * A series word always wins, and default names such as "Untitled" are a series.
 */
export function getDocumentKind(words: string[]): DocumentKind {
  if (words.length === 0) return "unknown";
  if (hasSeriesWord(words) || isDefaultName(words)) return "series";
  if (words.some(isProfileKind)) return "profile";
  const isRevised =
    words.some(isRevisedKindWord) ||
    REVISED_FRAGMENT_PATTERN.test(words.join(" "));
  return isRevised ? "revised" : "unknown";
}
