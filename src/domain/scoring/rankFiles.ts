import type { WeightsByMarker } from "../model/memory";
import type { ScoreReason } from "../model/scoreReason";
import type { NameSignals } from "../names/nameSignals";
import type { ParsedFile } from "../names/parseFile";
import { compareVersions, type Version } from "../names/segment";
import { comparePaths } from "./comparePaths";
import { findDuplicateGroups, type Duplicates } from "./findDuplicates";
import { getMarkerReasons } from "./getMarkerReasons";

export interface ScoredFile<P extends ParsedFile = ParsedFile> {
  member: P;
  signals: NameSignals;
  /** The explicit version or, if no file has one, the trailing number. */
  version: Version | null;
  /**
   * A redundant copy neither earns nor sets the highest version or the newest
   * date.
   */
  isRedundantCopy: boolean;
  score: number;
  reasons: ScoreReason[];
}

export interface ScoringContext extends Duplicates {
  weights: WeightsByMarker;
}

const HIGHEST_VERSION_POINTS = 20;
const NEWEST_POINTS = 10;
const DUPLICATE_POINTS = -5;

function addReason(scored: ScoredFile, reason: ScoreReason): void {
  scored.reasons.push(reason);
  scored.score += reason.points;
}

export function getHighestVersion(
  versions: (Version | null)[],
): Version | null {
  return versions.reduce(
    (highest, version) =>
      version && (!highest || compareVersions(version, highest) > 0)
        ? version
        : highest,
    null,
  );
}

function addVersionPoints(files: ScoredFile[]): void {
  const highest = getHighestVersion(files.map(({ version }) => version));
  if (!highest) return;
  for (const scored of files) {
    const { version, signals } = scored;
    if (!version || compareVersions(version, highest) < 0) continue;
    addReason(scored, {
      signal: "version",
      code: signals.version ? "highestVersion" : "highestNumber",
      version: version.label,
      points: HIGHEST_VERSION_POINTS,
    });
  }
}

function addRecencyPoints(files: ScoredFile[]): void {
  const newestDate = files.reduce(
    (newest, { member }) =>
      Math.max(newest, member.file.modifiedAt ?? -Infinity),
    -Infinity,
  );
  for (const scored of files) {
    if (scored.member.file.modifiedAt !== newestDate) continue;
    addReason(scored, {
      signal: "recency",
      code: "newest",
      points: NEWEST_POINTS,
    });
  }
}

/** Oldest first. A file without a date counts as the oldest. */
export function compareDates(first: ParsedFile, second: ParsedFile): number {
  return (first.file.modifiedAt ?? 0) - (second.file.modifiedAt ?? 0);
}

/**
 * Every exact duplicate except the oldest. On equal dates an original is the
 * older.
 */
function findLaterDuplicates(
  members: ParsedFile[],
  redundantCopies: ReadonlySet<ParsedFile>,
): ParsedFile[] {
  const compareAge = (first: ParsedFile, second: ParsedFile): number =>
    compareDates(first, second) ||
    Number(redundantCopies.has(first)) - Number(redundantCopies.has(second)) ||
    comparePaths(first, second);
  return findDuplicateGroups(members).flatMap((group) =>
    group.sort(compareAge).slice(1),
  );
}

function addDuplicatePoints(
  files: ScoredFile[],
  members: ParsedFile[],
  redundantCopies: ReadonlySet<ParsedFile>,
): void {
  const laterDuplicates = new Set(
    findLaterDuplicates(members, redundantCopies),
  );
  for (const scored of files) {
    if (!laterDuplicates.has(scored.member)) continue;
    addReason(scored, {
      signal: "duplicate",
      code: "exactDuplicate",
      points: DUPLICATE_POINTS,
    });
  }
}

function compareRank(first: ScoredFile, second: ScoredFile): number {
  return (
    second.score - first.score ||
    compareDates(second.member, first.member) ||
    second.member.file.sizeBytes - first.member.file.sizeBytes ||
    comparePaths(first.member, second.member)
  );
}

/** Scores `members` against each other and returns them best first. */
export function rankFiles<P extends ParsedFile>(
  members: P[],
  getSignals: (member: P) => NameSignals,
  { weights, duplicates, redundantCopies }: ScoringContext,
): ScoredFile<P>[] {
  const files = members.map((member): ScoredFile<P> => {
    const signals = getSignals(member);
    const reasons = getMarkerReasons(signals.markers, weights);
    const score = reasons.reduce((sum, { points }) => sum + points, 0);
    return {
      member,
      signals,
      version: signals.version,
      isRedundantCopy: redundantCopies.has(member),
      score,
      reasons,
    };
  });
  const contenders = files.filter(({ isRedundantCopy }) => !isRedundantCopy);
  if (contenders.every(({ version }) => version === null)) {
    for (const scored of contenders) scored.version = scored.signals.number;
  }
  addVersionPoints(contenders);
  addRecencyPoints(contenders);
  if (files.length === 1) return files;
  if (duplicates.size > 0)
    addDuplicatePoints(
      files,
      members.filter((member) => duplicates.has(member)),
      redundantCopies,
    );
  return files.sort(compareRank);
}
