// Each rule takes one document's files, best first, and returns those that the
// best file does not safely supersede.
import maxBy from "lodash/maxBy";
import type { RetentionReason } from "../model/file";
import type { ParsedFile } from "../names/parseFile";
import { compareVersions } from "../names/segment";
import type { Marker } from "../names/vocabulary/markers";
import {
  compareDates,
  getHighestVersion,
  type ScoredFile,
} from "../scoring/rankFiles";

type RetentionRule = (files: ScoredFile[], best: ScoredFile) => ScoredFile[];

const NEWER_EDIT_MARGIN_MS = 60 * 60 * 1000;
const MAX_MINOR_VERSION_STEP = 10;
const DATE_READING_INDEXES = [0, 1, 2];
const UNCLEAN_MARKERS: Marker[] = [
  "redline",
  "tracked",
  "comments",
  "old",
  "copy",
];
const EARLIER_MARKERS: Marker[] = ["draft", "old", "copy"];

/** Counts the markers of the directory, but not a qualifier such as that of "Old house". */
function hasMarker(
  { segments, directory }: ParsedFile,
  markers: Marker[],
): boolean {
  return (
    segments.some(
      (segment) =>
        segment.kind === "marker" && markers.includes(segment.marker),
    ) || directory.markers.some((marker) => markers.includes(marker))
  );
}

function isSigned({ signals }: ScoredFile): boolean {
  return (
    signals.markers.includes("signed") || signals.markers.includes("executed")
  );
}

function findSignedCopies(files: ScoredFile[]): ScoredFile[] {
  return files.filter(isSigned);
}

function findHigherVersions(
  files: ScoredFile[],
  best: ScoredFile,
): ScoredFile[] {
  const highest = getHighestVersion(
    files.map(({ signals }) => signals.version),
  );
  if (
    !highest ||
    !best.signals.version ||
    compareVersions(best.signals.version, highest) >= 0
  )
    return [];
  return files.filter(
    ({ signals }) =>
      signals.version && compareVersions(signals.version, highest) === 0,
  );
}

/**
 * Versions compare part by part, but a jump from 1.5 to 1.41 suggests decimals,
 * where 1.5 is the later one.
 */
function findHigherDecimal(
  files: ScoredFile[],
  best: ScoredFile,
): ScoredFile[] {
  if (best.version?.parts.length !== 2) return [];
  const [major, minor = 0] = best.version.parts;
  const getMinor = ({ version }: ScoredFile): number =>
    version?.parts[0] === major ? (version?.parts[1] ?? 0) : 0;
  const previous = maxBy(
    files.filter((scored) => getMinor(scored) < minor),
    getMinor,
  );
  if (!previous || minor - getMinor(previous) <= MAX_MINOR_VERSION_STEP)
    return [];
  const getFraction = (scored: ScoredFile): number =>
    Number(`0.${getMinor(scored)}`);
  const highest = maxBy(files, getFraction);
  return highest && getFraction(highest) > getFraction(best) ? [highest] : [];
}

/** The latest date in the name, or 0 if it has none. */
function getNameDate({ member }: ScoredFile, readingIndex: number): number {
  return member.segments.reduce(
    (latest, segment) =>
      segment.kind === "date"
        ? Math.max(latest, segment.date.readings[readingIndex] ?? 0)
        : latest,
    0,
  );
}

/** Where day and month can be swapped, the latest file of each reading is retained. */
function findLaterDates(files: ScoredFile[], best: ScoredFile): ScoredFile[] {
  if (getNameDate(best, 0) === 0) return [];
  return DATE_READING_INDEXES.flatMap((readingIndex) => {
    const dates = files.map((scored) => getNameDate(scored, readingIndex));
    const latestDate = dates.reduce(
      (latest, date) => Math.max(latest, date),
      0,
    );
    if (getNameDate(best, readingIndex) >= latestDate) return [];
    return files.filter((_, index) => dates[index] === latestDate);
  });
}

function isClean({ member }: ScoredFile): boolean {
  return member.file.sizeBytes > 0 && !hasMarker(member, UNCLEAN_MARKERS);
}

function findCleanCopy(files: ScoredFile[], best: ScoredFile): ScoredFile[] {
  if (isClean(best)) return [];
  // An empty file supersedes no content, even where no file is clean.
  const cleanCopy =
    files.find(isClean) ??
    files.find(({ member }) => member.file.sizeBytes > 0);
  return cleanCopy ? [cleanCopy] : [];
}

function isNamedEarlier(
  { member, version }: ScoredFile,
  best: ScoredFile,
): boolean {
  const hasLowerVersion =
    version !== null &&
    best.version !== null &&
    compareVersions(version, best.version) < 0;
  return hasLowerVersion || hasMarker(member, EARLIER_MARKERS);
}

function findNewerEdit(files: ScoredFile[], best: ScoredFile): ScoredFile[] {
  if (isSigned(best)) return [];
  return files
    .filter(
      (scored) =>
        compareDates(scored.member, best.member) > NEWER_EDIT_MARGIN_MS &&
        !isNamedEarlier(scored, best),
    )
    .sort((first, second) => compareDates(second.member, first.member))
    .slice(0, 1);
}

/** In order of precedence. */
const RULES: [RetentionReason, RetentionRule][] = [
  ["signedCopy", findSignedCopies],
  ["laterVersion", findHigherVersions],
  ["laterVersion", findHigherDecimal],
  ["laterVersion", findLaterDates],
  ["cleanCopy", findCleanCopy],
  ["newerEdit", findNewerEdit],
];

/** The reason to retain each of `files` beside `best`, for those that have one. */
export function findRetainedFiles(
  files: ScoredFile[],
  best: ScoredFile,
): Map<ParsedFile, RetentionReason> {
  const reasonsByMember = new Map<ParsedFile, RetentionReason>();
  // A redundant copy is covered by its original, unless only the copy says "signed".
  const candidates = files.filter(
    (scored) => !scored.isRedundantCopy || isSigned(scored),
  );
  for (const [reason, findFiles] of RULES) {
    for (const { member } of findFiles(candidates, best)) {
      if (member !== best.member && !reasonsByMember.has(member))
        reasonsByMember.set(member, reason);
    }
  }
  return reasonsByMember;
}

/** The reason to show for `best`, which outranks the family's `keep` within their document. */
export function explainOutranking(
  best: ScoredFile,
  keep: ScoredFile,
): RetentionReason {
  const reason = findRetainedFiles([best, keep], keep).get(best.member);
  if (reason) return reason;
  if (best.reasons.some(({ signal }) => signal === "version"))
    return "laterVersion";
  return compareDates(best.member, keep.member) > 0 ? "newerEdit" : "cleanCopy";
}
