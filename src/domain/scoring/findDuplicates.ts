import { groupByKey } from "../grouping/groupByKey";
import type { ParsedFile } from "../names/parseFile";
import type { Segment } from "../names/segment";
import { comparePaths } from "./comparePaths";

/** Maps each redundant copy to its original. */
export type OriginalsByCopy = ReadonlyMap<ParsedFile, ParsedFile>;

/** The groups of two or more members that have the same non-empty content. */
export function findDuplicateGroups<P extends ParsedFile>(members: P[]): P[][] {
  if (members.length < 2) return [];
  const nonEmptyMembers = members.filter(({ file }) => file.sizeBytes > 0);
  return [
    ...groupByKey(nonEmptyMembers, ({ file }) => file.sha256).values(),
  ].filter((group) => group.length > 1);
}

export function isArchived({ directory }: ParsedFile): boolean {
  return directory.markers.includes("old");
}

function isCopyMarker(segment: Segment | undefined): boolean {
  return segment?.kind === "marker" && segment.marker === "copy";
}

function isCopySuffix(segment: Segment | undefined): boolean {
  return (
    isCopyMarker(segment) ||
    segment?.kind === "counter" ||
    (segment?.kind === "trailingNumber" && segment.text.length <= 2)
  );
}

function joinSegments(segments: Segment[]): string {
  return segments.map(({ text }) => text).join(" ");
}

/** The names that `member` may be a copy of, shortest first: "a" and "a (1)" for "a (1) copy". */
function getOriginalNames({ segments, name }: ParsedFile): string[] {
  const names = name.conflictSuffix === "" ? [] : [joinSegments(segments)];
  let remainder = segments;
  while (
    isCopyMarker(remainder[0]) ||
    isCopySuffix(remainder[remainder.length - 1])
  ) {
    remainder = isCopyMarker(remainder[0])
      ? remainder.slice(1)
      : remainder.slice(0, -1);
    names.unshift(joinSegments(remainder));
  }
  return names;
}

function addOriginals(
  group: ParsedFile[],
  originalsByCopy: Map<ParsedFile, ParsedFile>,
): void {
  // Each candidate is listed under its name, and under its directory and name.
  const candidatesByKey = new Map<string, ParsedFile>();
  const current = group.filter((member) => !isArchived(member));
  const candidates = (current.length > 0 ? current : group).sort(comparePaths);
  for (const member of candidates.filter(
    ({ name }) => name.conflictSuffix === "",
  )) {
    const name = joinSegments(member.segments);
    candidatesByKey
      .set(name, member)
      .set(`${member.directory.key}/${name}`, member);
  }
  for (const member of group) {
    const isArchivedCopy = current.length > 0 && isArchived(member);
    const names = getOriginalNames(member);
    if (isArchivedCopy) names.push(joinSegments(member.segments));
    const keys = [
      ...names.map((name) => `${member.directory.key}/${name}`),
      ...names,
    ];
    const namedOriginal = keys
      .map((key) => candidatesByKey.get(key))
      .find(Boolean);
    const original =
      namedOriginal ?? (isArchivedCopy ? candidates[0] : undefined);
    if (original) originalsByCopy.set(member, original);
  }
}

/**
 * Finds the redundant copies: exact duplicates whose name only adds a copy
 * marker to their original's, or that are in an archive directory.
 */
export function findOriginals(
  duplicateGroups: ParsedFile[][],
): OriginalsByCopy {
  const originalsByCopy = new Map<ParsedFile, ParsedFile>();
  for (const group of duplicateGroups)
    addOriginals([...group], originalsByCopy);
  return originalsByCopy;
}
