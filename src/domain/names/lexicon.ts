// Lookup tables that are built once from the lists in vocabulary/.
import groupBy from "lodash/groupBy";
import { foldText, normalizeText } from "./normalizeText";
import { REVISED_KINDS } from "./vocabulary/documentKinds";
import {
  COPY_PREFIXES,
  MARKER_WORDS,
  NEGATIONS,
  ORDINAL_VERSIONS,
  REVISION_WORDS,
  VERSION_WORDS,
  type Marker,
} from "./vocabulary/markers";

type PhraseMeaning =
  | { kind: "marker"; marker: Marker }
  | { kind: "ordinalVersion"; ordinal: number }
  | { kind: "copyPrefix" | "negation" | "versionWord" | "revisionWord" };

export type Phrase = PhraseMeaning & { words: string[] };

const UNSPACED_SCRIPT_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]/;

function splitList(list: string): string[] {
  return list.split(",").map((entry) => entry.trim());
}

export function createWordSet(list: string): ReadonlySet<string> {
  return new Set(splitList(list).map(foldText));
}

/** True for Chinese and Japanese, which put no separator between words. */
export function isUnspacedScript(text: string): boolean {
  return UNSPACED_SCRIPT_PATTERN.test(text);
}

function createPhrases(list: string, meaning: PhraseMeaning): Phrase[] {
  return splitList(list).map((entry) => ({
    ...meaning,
    words: normalizeText(entry).split(" "),
  }));
}

function indexPhrases(phrases: Phrase[]): Map<string, Phrase[]> {
  const longestFirst = [...phrases].sort(
    (a, b) => b.words.length - a.words.length,
  );
  return new Map(
    Object.entries(groupBy(longestFirst, ({ words }) => words[0])),
  );
}

/** Each entry lists its phrases longest first. */
export const PHRASES_BY_FIRST_WORD: ReadonlyMap<string, Phrase[]> =
  indexPhrases([
    ...Object.entries(MARKER_WORDS).flatMap(([marker, list]) =>
      createPhrases(list, { kind: "marker", marker: marker as Marker }),
    ),
    ...ORDINAL_VERSIONS.flatMap((list, index) =>
      createPhrases(list, { kind: "ordinalVersion", ordinal: index + 1 }),
    ),
    ...createPhrases(COPY_PREFIXES, { kind: "copyPrefix" }),
    ...createPhrases(NEGATIONS, { kind: "negation" }),
    ...createPhrases(VERSION_WORDS, { kind: "versionWord" }),
    ...createPhrases(REVISION_WORDS, { kind: "revisionWord" }),
  ]);

/**
 * The Chinese and Japanese words that are split off the end of a name. One
 * character alone ends too many other words.
 */
export const UNSPACED_SUFFIXES: ReadonlySet<string> = new Set(
  [
    ...Object.values(MARKER_WORDS),
    ...ORDINAL_VERSIONS,
    VERSION_WORDS,
    REVISED_KINDS,
  ]
    .flatMap(splitList)
    .filter((word) => word.length > 1 && isUnspacedScript(word)),
);
