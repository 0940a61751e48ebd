// Each rule takes the other files of one document, best first, and returns those
// that its best file does not safely supersede.

import sumBy from "lodash/sumBy";
import type { RetentionReason } from "../model/file";
import type { ParsedFile } from "../names/parseFile";
import { compareVersions } from "../names/segment";
import type { Marker } from "../names/vocabulary/markers";
import { compareDates, type ScoredFile } from "../scoring/rankFiles";
import {
  findHigherDecimal,
  findHigherVersions,
  findLaterDates,
} from "./laterVersionRules";

type RetentionRule = (files: ScoredFile[], best: ScoredFile) => ScoredFile[];

const NEWER_EDIT_MARGIN_MS = 60 * 60 * 1000;

const UNCLEAN_MARKERS: Marker[] = [
  "redline",
  "tracked",
  "comments",
  "old",
  "copy",
];
const REVISED_MARKERS: Marker[] = ["revised", "updated", "clean"];
const EARLIER_MARKERS: Marker[] = ["draft", "old", "copy"];

/**
 * Counts the markers of the directory, but not a qualifier such as that of "Old
 * house".
 */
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

function getScoreWithoutRecency({ reasons }: ScoredFile): number {
  return sumBy(reasons, ({ signal, points }) =>
    signal === "recency" ? 0 : points,
  );
}

/**
 * "Revised" earns no points, and modified dates within an hour, as a sync
 * leaves them, do not show that the unmarked file is the later one.
 */
function findRevisedCopies(
  files: ScoredFile[],
  best: ScoredFile,
): ScoredFile[] {
  if (hasMarker(best.member, REVISED_MARKERS)) return [];
  return files.filter(
    (scored) =>
      compareDates(best.member, scored.member) <= NEWER_EDIT_MARGIN_MS &&
      hasMarker(scored.member, REVISED_MARKERS) &&
      getScoreWithoutRecency(scored) === getScoreWithoutRecency(best),
  );
}

function isClean({ member }: ScoredFile): boolean {
  return member.file.sizeBytes > 0 && !hasMarker(member, UNCLEAN_MARKERS);
}

function findCleanCopy(files: ScoredFile[], best: ScoredFile): ScoredFile[] {
  if (isClean(best)) return [];
  // An empty file supersedes no content, even where no file is clean.
  const fallback =
    best.member.file.sizeBytes === 0
      ? files.find(({ member }) => member.file.sizeBytes > 0)
      : undefined;
  const cleanCopy = files.find(isClean) ?? fallback;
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
const RULES: { reason: RetentionReason; findFiles: RetentionRule }[] = [
  { reason: "signedCopy", findFiles: findSignedCopies },
  { reason: "laterVersion", findFiles: findHigherVersions },
  { reason: "laterVersion", findFiles: findHigherDecimal },
  { reason: "laterVersion", findFiles: findLaterDates },
  { reason: "laterVersion", findFiles: findRevisedCopies },
  { reason: "cleanCopy", findFiles: findCleanCopy },
  { reason: "newerEdit", findFiles: findNewerEdit },
];

/**
 * The reason to retain each of `files` beside `best`, for those that have one.
 */
export function findRetainedFiles(
  files: ScoredFile[],
  best: ScoredFile,
): Map<ParsedFile, RetentionReason> {
  const reasonsByMember = new Map<ParsedFile, RetentionReason>();
  // A redundant copy is covered by its original, unless only the copy says "signed".
  const candidates = files.filter(
    (scored) =>
      scored !== best && (!scored.isRedundantCopy || isSigned(scored)),
  );
  RULES.forEach(({ reason, findFiles }) => {
    findFiles(candidates, best).forEach(({ member }) => {
      if (!reasonsByMember.has(member)) reasonsByMember.set(member, reason);
    });
  });
  return reasonsByMember;
}

/**
 * Another document can hold the family's highest version or newest date, so the
 * family's `keep` is not always the best of its own document's `files`. Returns
 * the reason to retain the best file then, and otherwise null.
 */
export function explainOutranking(
  files: ScoredFile[],
  keep: ParsedFile,
): RetentionReason | null {
  const best = files[0];
  const scoredKeep = files.find(({ member }) => member === keep);
  if (!best || !scoredKeep || best === scoredKeep) return null;
  const reason = findRetainedFiles([best, scoredKeep], scoredKeep).get(
    best.member,
  );
  if (reason) return reason;
  const isNamedLater = best.reasons.some(
    ({ signal, points }) =>
      signal === "version" || (signal === "approvalWord" && points > 0),
  );
  if (isNamedLater) return "laterVersion";
  return compareDates(best.member, keep) > 0 ? "newerEdit" : "cleanCopy";
}
