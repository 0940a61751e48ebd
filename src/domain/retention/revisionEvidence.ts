// A number or a date identifies a document unless a rule here shows that it
// only counts revisions.

import {
  getDocumentKind,
  isRevisedKind,
  type DocumentKind,
} from "../names/documentKind";
import type { ParsedFile } from "../names/parseFile";
import type { DateSegment, Segment } from "../names/segment";

/** Revisions are counted from 0 or 1. A longer number is an identifier. */
const REVISION_NUMBER_PATTERN = /^r?\d{1,2}(?: \d+)*$/;
const MIN_TITLE_WORD_COUNT = 7;

function getWords({ segments }: ParsedFile): string[] {
  return segments
    .filter(({ kind }) => kind === "word" || kind === "reviewer")
    .map(({ text }) => text);
}

/**
 * Photos, recordings and the files of a directory such as "Invoices" are a
 * series too.
 */
function getFileKind(member: ParsedFile): DocumentKind {
  if (member.name.format.isCapture || member.directory.isSeries)
    return "series";
  return getDocumentKind(getWords(member));
}

/**
 * "final 2" and "v3 (1)", but not "comments 2", which is a second reviewer's.
 */
function isRevisionMarker(segment: Segment | undefined): boolean {
  return (
    segment?.kind === "version" ||
    (segment?.kind === "marker" && segment.marker !== "comments")
  );
}

/**
 * A "(1)" or "-1" after a title too long to be generic marks a second download.
 */
function isRepeatedDownload(member: ParsedFile, number: Segment): boolean {
  return (
    number.text === "1" &&
    (number.kind === "counter" || number.separator === "-") &&
    member.name.format.key === "pdf" &&
    member.stem.split(" ").length >= MIN_TITLE_WORD_COUNT
  );
}

/** `number` is a trailing number or a counter of `member`. */
export function isRevisionNumber(member: ParsedFile, number: Segment): boolean {
  const previous = member.segments[member.segments.indexOf(number) - 1];
  if (!previous || !REVISION_NUMBER_PATTERN.test(number.text)) return false;
  const kind = getFileKind(member);
  if (kind === "series") return false;
  const isDotted = number.text.includes(" ");
  return (
    isRevisionMarker(previous) ||
    isRevisedKind(previous) ||
    (isDotted && kind !== "unknown") ||
    (number.kind === "counter" && member.name.format.isEditable) ||
    isRepeatedDownload(member, number)
  );
}

function hasStageMarker({ segments }: ParsedFile): boolean {
  return segments.some(
    (segment) =>
      segment.kind === "version" ||
      (segment.kind === "marker" &&
        (segment.marker === "draft" || segment.marker === "final")),
  );
}

/** "Grant proposal" is a proposal, but "Proposal workshop" is a workshop. */
function endsWithRevisedKind({ segments }: ParsedFile): boolean {
  return isRevisedKind(segments.findLast(({ kind }) => kind === "word"));
}

/** The longer the period that a date names, the more evidence it needs. */
export function isRevisionDate(
  member: ParsedFile,
  { date }: DateSegment,
): boolean {
  // Two days or two months in one name are a range, which is a period too.
  const peerCount = member.segments.filter(
    (segment) =>
      segment.kind === "date" && segment.date.precision === date.precision,
  ).length;
  if (member.stem === "" || peerCount > 1) return false;
  const kind = getFileKind(member);
  if (kind === "series") return false;
  return (
    kind === "profile" ||
    (date.precision !== "year" && endsWithRevisedKind(member)) ||
    (date.precision === "day" && hasStageMarker(member))
  );
}
