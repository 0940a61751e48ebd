import type { RetentionReason } from "../model/file";
import { isDefaultName, isProfileKind } from "../names/documentKind";
import type { FileFormat } from "../names/fileFormat";
import type { ParsedFile } from "../names/parseFile";
import type { NameDate, Segment } from "../names/segment";
import type { Marker } from "../names/vocabulary/markers";
import { getParentPath } from "../paths";
import {
  getFileKind,
  getWords,
  isRevisionDate,
  isRevisionNumber,
} from "./revisionEvidence";

/** Files are versions of one document when all of these are equal. */
export interface DocumentIdentity {
  directory: string;
  numbers: string;
  dates: string;
  format: string;
  /** A leading "Draft" or "Final" that may be part of the title, or "". */
  prefix: string;
  words: string;
  reviewer: string;
}

export interface IdentifiedFile {
  member: ParsedFile;
  identity: DocumentIdentity;
  /** The date that tells revisions apart, if the name has one. */
  revisionDate: NameDate | null;
  /** The first number that tells revisions apart, if the name has one. */
  revisionNumber: Segment | null;
}

const PHOTO_SUBJECT_MARKERS: Marker[] = ["old", "updated", "revised", "clean"];

/** An ambiguous date equals only its own spelling. */
export function formatDate({ value, readings }: NameDate): string {
  const isAmbiguous = readings?.some(
    (reading) => reading !== null && reading !== value,
  );
  return `${isAmbiguous ? readings?.join() : value};`;
}

/**
 * Clean data does not replace the raw data, and "Roof old.jpg" shows another
 * roof than "Roof new.jpg".
 */
function isSubjectMarker(marker: Marker, format: FileFormat): boolean {
  if (format.isCapture) return PHOTO_SUBJECT_MARKERS.includes(marker);
  return marker === "clean" && format.family === "spreadsheet";
}

/**
 * Cameras, scanners and banks give many documents one name, such as
 * "IMG_0001.jpg" or "statement.pdf".
 */
function hasReusedName(member: ParsedFile): boolean {
  const { segments, signals, name } = member;
  if (signals.version || signals.markers.length > 0) return false;
  if (isDefaultName(getWords(member))) return true;
  return (
    name.format.key === "pdf" &&
    segments.every(({ kind }) => kind === "word") &&
    getFileKind(member) === "series"
  );
}

/** An archive directory is no difference, unless the name is a reused one. */
function getIdentityDirectory(member: ParsedFile): string {
  const { directory, file } = member;
  return directory.markers.includes("old") && hasReusedName(member)
    ? getParentPath(file.relativePath)
    : directory.key;
}

/**
 * Reads the identity from the path alone, so equal content cannot join two
 * documents.
 */
export function identifyFile(member: ParsedFile): IdentifiedFile {
  const { name, segments } = member;
  const identity: DocumentIdentity = {
    directory: getIdentityDirectory(member),
    numbers: "",
    dates: "",
    format: name.format.key,
    prefix: "",
    // A name such as "---" has no segments and is its own document.
    words: segments.length === 0 ? name.title : "",
    reviewer: name.conflictSuffix,
  };
  let revisionDate: NameDate | null = null;
  let revisionNumber: Segment | null = null;
  for (const segment of segments) {
    switch (segment.kind) {
      case "word":
        // "CV Ana" and "Ana CV" are one title.
        if (isProfileKind(segment.text))
          identity.words = segment.text + identity.words;
        else identity.words += segment.text;
        break;
      case "qualifier":
        if (segment === segments[0]) identity.prefix = segment.text;
        else identity.words += segment.text;
        break;
      case "number":
        identity.numbers += `${segment.text}@${identity.words.length};`;
        break;
      case "trailingNumber":
        if (isRevisionNumber(member, segment)) revisionNumber ??= segment;
        else identity.numbers += `${segment.text}@${identity.words.length};`;
        break;
      case "counter":
        if (isRevisionNumber(member, segment)) revisionNumber ??= segment;
        else identity.numbers += `(${segment.text});`;
        break;
      case "date":
        if (isRevisionDate(member, segment)) revisionDate = segment.date;
        else identity.dates += formatDate(segment.date);
        break;
      case "version":
        // The first version of "API v2 guide v1" is the subject's, not the file's.
        if (segment.version !== member.signals.version)
          identity.numbers += `${segment.text};`;
        break;
      case "marker":
        if (isSubjectMarker(segment.marker, name.format))
          identity.words += segment.text;
        break;
      case "reviewer":
        identity.reviewer += segment.text;
        break;
    }
  }
  return { member, identity, revisionDate, revisionNumber };
}

/** No field but `directory` can hold a "/". */
export function getDocumentKey(identity: DocumentIdentity): string {
  const { directory, numbers, dates, format, prefix, words, reviewer } =
    identity;
  return `${directory}/${prefix}${words}${reviewer}/${numbers}/${dates}/${format}`;
}

/** The first difference between two documents. */
export function getDifference(
  first: DocumentIdentity,
  second: DocumentIdentity,
): RetentionReason {
  if (first.directory !== second.directory) return "differentDirectory";
  if (first.numbers !== second.numbers) return "differentNumber";
  if (first.dates !== second.dates) return "differentDate";
  if (first.format !== second.format) return "differentFormat";
  const hasSameTitle =
    first.prefix === second.prefix && first.words === second.words;
  return hasSameTitle ? "reviewerCopy" : "differentName";
}
