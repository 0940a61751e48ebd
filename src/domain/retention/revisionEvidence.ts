// A number or a date identifies a document unless a rule here shows that it
// only counts revisions.

import {
  getDocumentKind,
  isCollectedKind,
  isCompanionKind,
  isRevisedKind,
  isRevisedKindWord,
  type DocumentKind,
} from "../names/documentKind";
import type { ParsedFile } from "../names/parseFile";
import type { DateSegment, NameDate, Segment } from "../names/segment";

/** Revisions are counted from 0 or 1. A longer number is an identifier. */
const REVISION_NUMBER_PATTERN = /^r?\d{1,2}(?: \d+)*$/;

/** "Comments on draft 2" counts with its first word, "New document" without. */
function isTitleWord(segment: Segment): boolean {
  return segment.kind === "qualifier"
    ? segment.marker === "comments"
    : segment.kind === "word" || segment.kind === "reviewer";
}

export function getWords({ segments }: ParsedFile): string[] {
  return segments.filter(isTitleWord).map(({ text }) => text);
}

/**
 * Photos, recordings, the files of a directory such as "Invoices", and the
 * images of a document, which are its pages, are a series too.
 */
export function getFileKind(member: ParsedFile): DocumentKind {
  const { format } = member.name;
  if (format.isCapture || member.directory.isSeries) return "series";
  const kind = getDocumentKind(getWords(member));
  return format.family === "image" && kind !== "unknown" ? "series" : kind;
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

function getLastWord({ segments }: ParsedFile): Segment | undefined {
  return segments.findLast(({ kind }) => kind === "word");
}

/**
 * The "(n)" of an editable file, when it follows a title. "Policy (1) Leave"
 * and "7 (1)" have none.
 */
function isDownloadCounter(member: ParsedFile, number: Segment): boolean {
  if (number.kind !== "counter" || !member.name.format.isEditable) return false;
  const lastWord = getLastWord(member);
  return lastWord ? lastWord.start < number.start : member.stem === "";
}

/** True for "Thesis 3" and "Thesis summary 0.9". */
function isNumberOfRevisedKind(
  member: ParsedFile,
  number: Segment,
  previous: Segment,
): boolean {
  // The version of "Manuscript 2 v1" counts the revisions, so the 2 does not.
  if (member.signals.version) return false;
  const isDotted = number.text.includes(" ");
  if (isDotted) return getFileKind(member) !== "unknown";
  // Without a subject in its name, "Proposal 2" is often a second proposal.
  return isRevisedKind(previous) && !isCollectedKind(member.stem);
}

/** `number` is a trailing number or a counter of `member`. */
export function isRevisionNumber(member: ParsedFile, number: Segment): boolean {
  const previous = member.segments[member.segments.indexOf(number) - 1];
  if (!previous || !REVISION_NUMBER_PATTERN.test(number.text)) return false;
  const hasEvidence =
    isRevisionMarker(previous) ||
    isDownloadCounter(member, number) ||
    isNumberOfRevisedKind(member, number, previous);
  return hasEvidence && getFileKind(member) !== "series";
}

function hasStageMarker({ segments }: ParsedFile): boolean {
  return segments.some(
    (segment) =>
      segment.kind === "version" ||
      (segment.kind === "marker" &&
        (segment.marker === "draft" || segment.marker === "final")),
  );
}

/**
 * "Grant proposal" is a proposal, but "Proposal defense" is an event. A year
 * tells two proposals apart, but not two theses.
 */
function isDateOfRevisedKind(member: ParsedFile, date: NameDate): boolean {
  const lastWord = getLastWord(member);
  if (!lastWord || !isRevisedKind(lastWord)) return false;
  return date.precision !== "year" || !isCollectedKind(lastWord.text);
}

/** True for "Thesis Okafor.docx", but not for slides or "Thesis report.docx". */
function isTitledRevisedText(member: ParsedFile): boolean {
  const words = getWords(member);
  return (
    member.name.format.family === "wordProcessing" &&
    words.some(isRevisedKindWord) &&
    !words.some(isCompanionKind)
  );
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
    isDateOfRevisedKind(member, date) ||
    (date.precision === "day" &&
      (hasStageMarker(member) || isTitledRevisedText(member)))
  );
}
