import { getBaseName, getParentPath, joinPath } from "../paths";
import { hasSeriesWord } from "./documentKind";
import { createWordSet } from "./lexicon";
import { memoizeRecent } from "./memoizeRecent";
import { getNameSignals, mergeSignals, type NameSignals } from "./nameSignals";
import { foldText, normalizeText } from "./normalizeText";
import { isMonthName } from "./readDate";
import { readSegments } from "./readSegments";
import type { Segment } from "./segment";
import { cleanName } from "./splitName";
import {
  ARCHIVE_DIRECTORY_WORDS,
  DRAFT_DIRECTORY_WORDS,
  FILLER_DIRECTORY_WORDS,
  type Marker,
} from "./vocabulary/markers";

/** The signals are those of marker directories such as "old" or "Version 2". */
export interface ParsedDirectory extends NameSignals {
  /** The folded path without its marker directories. */
  key: string;
  /** True for "Invoices", and for a numbered or dated directory below it. */
  isSeries: boolean;
}

const ROOT_DIRECTORY: ParsedDirectory = {
  key: "",
  isSeries: false,
  markers: [],
  version: null,
  number: null,
};
const ARCHIVE_WORDS = createWordSet(ARCHIVE_DIRECTORY_WORDS);
const DRAFT_WORDS = createWordSet(DRAFT_DIRECTORY_WORDS);
const FILLER_WORDS = createWordSet(FILLER_DIRECTORY_WORDS);
/**
 * "New" and "Comments" directories hold other documents, not other versions.
 */
const NON_DIRECTORY_MARKERS = new Set<Marker>(["updated", "comments", "clean"]);

function isMarkerSegment(
  segment: Segment,
  index: number,
  segments: Segment[],
): boolean {
  switch (segment.kind) {
    case "marker":
    case "qualifier":
      return !NON_DIRECTORY_MARKERS.has(segment.marker);
    case "version":
      return true;
    case "number":
      return FILLER_WORDS.has(segment.text);
    case "trailingNumber": {
      const previous = segments[index - 1];
      return previous?.kind === "marker" && previous.marker === "draft";
    }
    case "word":
      return (
        ARCHIVE_WORDS.has(segment.text) ||
        DRAFT_WORDS.has(segment.text) ||
        FILLER_WORDS.has(segment.text)
      );
    default:
      return false;
  }
}

/** Returns null unless the whole name is made of markers. */
function getDirectorySignals(
  name: string,
  segments: Segment[],
): NameSignals | null {
  // Tokenizing would split an unspaced name such as "历史版本".
  if (ARCHIVE_WORDS.has(normalizeText(name)))
    return { markers: ["old"], version: null, number: null };
  if (!segments.every(isMarkerSegment)) return null;
  const signals = getNameSignals(segments);
  if (segments.some(({ text }) => ARCHIVE_WORDS.has(text)))
    signals.markers.push("old");
  if (segments.some(({ text }) => DRAFT_WORDS.has(text)))
    signals.markers.push("draft");
  return signals.markers.length > 0 || signals.version ? signals : null;
}

export const parseDirectory = memoizeRecent((path: string): ParsedDirectory => {
  if (path === "") return ROOT_DIRECTORY;
  const parent = parseDirectory(getParentPath(path));
  const name = cleanName(getBaseName(path));
  const segments = readSegments(name);
  const signals = getDirectorySignals(name, segments);
  if (signals) return { ...parent, ...mergeSignals(parent, signals) };
  const isPeriod = segments.every(
    ({ kind, text }) => kind !== "word" || isMonthName(text),
  );
  return {
    ...parent,
    key: joinPath(parent.key, foldText(name)),
    isSeries: isPeriod
      ? parent.isSeries
      : hasSeriesWord(segments.map(({ text }) => text)),
  };
});
