import { groupByKey } from "../grouping/groupByKey";
import type { ParsedFile } from "../names/parseFile";
import type { Segment } from "../names/segment";
import { comparePaths } from "./comparePaths";

export type OriginalsByCopy = ReadonlyMap<ParsedFile, ParsedFile>;

export interface Duplicates {
  /** The members whose non-empty content another member has. */
  duplicates: ReadonlySet<ParsedFile>;
  /** The duplicates whose name only adds a copy marker to their original's. */
  originalsByCopy: OriginalsByCopy;
  /**
   * Those copies, and the archived duplicates of a file that is not archived.
   */
  redundantCopies: ReadonlySet<ParsedFile>;
}

const NO_DUPLICATES: Duplicates = {
  duplicates: new Set(),
  originalsByCopy: new Map(),
  redundantCopies: new Set(),
};

/** The groups of two or more members that have the same non-empty content. */
export function findDuplicateGroups<P extends ParsedFile>(members: P[]): P[][] {
  if (new Set(members.map(({ file }) => file.sha256)).size === members.length)
    return [];
  const nonEmptyMembers = members.filter(({ file }) => file.sizeBytes > 0);
  return [
    ...groupByKey(nonEmptyMembers, ({ file }) => file.sha256).values(),
  ].filter((group) => group.length > 1);
}

function isArchived({ directory }: ParsedFile): boolean {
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

/**
 * The names that `member` may be a copy of, shortest first: "a" and "a (1)" for
 * "a (1) copy".
 */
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

/**
 * Pairs each copy in `group` with its original, preferring one in its own
 * directory.
 */
function findOriginals(group: ParsedFile[]): [ParsedFile, ParsedFile][] {
  const current = group.filter((member) => !isArchived(member));
  const candidates = (current.length > 0 ? current : group).filter(
    ({ name }) => name.conflictSuffix === "",
  );
  // Each candidate is listed under its name, and under its directory and name.
  const candidatesByKey = new Map<string, ParsedFile>();
  for (const candidate of candidates.sort(comparePaths)) {
    const name = joinSegments(candidate.segments);
    candidatesByKey
      .set(name, candidate)
      .set(`${candidate.directory.key}/${name}`, candidate);
  }
  return group.flatMap((member): [ParsedFile, ParsedFile][] => {
    const names = getOriginalNames(member);
    const keys = names
      .map((name) => `${member.directory.key}/${name}`)
      .concat(names);
    const original = keys.map((key) => candidatesByKey.get(key)).find(Boolean);
    return original ? [[member, original]] : [];
  });
}

function findArchivedCopies(group: ParsedFile[]): ParsedFile[] {
  return group.every(isArchived) ? [] : group.filter(isArchived);
}

export function findDuplicates(members: ParsedFile[]): Duplicates {
  const groups = members.length > 1 ? findDuplicateGroups(members) : [];
  if (groups.length === 0) return NO_DUPLICATES;
  const originalsByCopy = new Map(groups.flatMap(findOriginals));
  return {
    duplicates: new Set(groups.flat()),
    originalsByCopy,
    redundantCopies: new Set([
      ...originalsByCopy.keys(),
      ...groups.flatMap(findArchivedCopies),
    ]),
  };
}
