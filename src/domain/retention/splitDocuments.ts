import { groupByKey } from "../grouping/groupByKey";
import type { ParsedFile } from "../names/parseFile";
import { compareVersions } from "../names/segment";
import { isArchived, type OriginalsByCopy } from "../scoring/findDuplicates";
import {
  formatDate,
  getDocumentKey,
  identifyFile,
  type DocumentIdentity,
  type IdentifiedFile,
} from "./documentIdentity";
import { isWithinDirectory } from "../paths";

export interface FamilyDocument {
  key: string;
  identity: DocumentIdentity;
  members: ParsedFile[];
}

/** True when a later date has a lower version, as when each month starts at v1. */
function hasVersionRestart(files: IdentifiedFile[]): boolean {
  const versionsByDate = files
    .flatMap(({ member, revisionDate }) => {
      const { version } = member.signals;
      return version && revisionDate
        ? [{ version, date: revisionDate.readings[0] ?? 0 }]
        : [];
    })
    .sort(
      (first, second) =>
        first.date - second.date ||
        compareVersions(first.version, second.version),
    );
  return versionsByDate.some(({ version }, index) => {
    const previous = versionsByDate[index - 1];
    return (
      previous !== undefined && compareVersions(version, previous.version) < 0
    );
  });
}

/**
 * A date that looks like a revision still identifies a document when another
 * name has it as an identifier, or when the versions restart at a later date.
 */
function restoreIdentifyingDates(files: IdentifiedFile[]): void {
  const datedFiles = files.filter(({ revisionDate }) => revisionDate !== null);
  if (datedFiles.length === 0) return;
  const keys = new Set(files.map(({ identity }) => getDocumentKey(identity)));
  for (const group of groupByKey(datedFiles, ({ identity }) =>
    getDocumentKey(identity),
  ).values()) {
    const isSeries = hasVersionRestart(group);
    for (const { identity, revisionDate } of group) {
      const dates =
        identity.dates + (revisionDate ? formatDate(revisionDate) : "");
      if (isSeries || keys.has(getDocumentKey(identity, dates)))
        identity.dates = dates;
    }
  }
}

/** A copy stays its own document in an unrelated directory, or if archived under another name. */
export function belongsToOriginal(
  copy: ParsedFile,
  original: ParsedFile,
): boolean {
  const copyKey = copy.directory.key;
  const originalKey = original.directory.key;
  const isNested =
    isWithinDirectory(copyKey, originalKey) ||
    isWithinDirectory(originalKey, copyKey);
  return isNested && (!isArchived(copy) || copy.stem === original.stem);
}

/** Each copy in `originalsByCopy` joins the document of its original. */
export function splitDocuments(
  members: ParsedFile[],
  originalsByCopy: OriginalsByCopy,
): FamilyDocument[] {
  const files = members.map((member) => {
    const original = originalsByCopy.get(member);
    return original
      ? { ...identifyFile(original), member }
      : identifyFile(member);
  });
  restoreIdentifyingDates(files);
  const documentsByKey = new Map<string, FamilyDocument>();
  for (const { member, identity } of files) {
    const key = getDocumentKey(identity);
    const document = documentsByKey.get(key);
    if (document) document.members.push(member);
    else documentsByKey.set(key, { key, identity, members: [member] });
  }
  return [...documentsByKey.values()];
}
