import type { ParsedFile } from "../names/parseFile";
import { isWithinDirectory } from "../paths";
import type { OriginalsByCopy } from "../scoring/findDuplicates";
import {
  getDocumentKey,
  identifyFile,
  type DocumentIdentity,
} from "./documentIdentity";
import {
  mergeLeadingStages,
  restoreIdentifyingDates,
  restoreIdentifyingNumbers,
} from "./siblingEvidence";

export interface FamilyDocument {
  key: string;
  identity: DocumentIdentity;
  members: ParsedFile[];
}

function isInNestedDirectories(first: ParsedFile, second: ParsedFile): boolean {
  return (
    isWithinDirectory(first.directory.key, second.directory.key) ||
    isWithinDirectory(second.directory.key, first.directory.key)
  );
}

/**
 * A copy joins its original's document, unless it is in an unrelated directory.
 */
export function splitDocuments(
  members: ParsedFile[],
  originalsByCopy: OriginalsByCopy,
): FamilyDocument[] {
  const files = members.map((member) => {
    const original = originalsByCopy.get(member);
    return original && isInNestedDirectories(member, original)
      ? { ...identifyFile(original), member }
      : identifyFile(member);
  });
  mergeLeadingStages(files);
  restoreIdentifyingDates(files);
  restoreIdentifyingNumbers(files);
  const documentsByKey = new Map<string, FamilyDocument>();
  for (const { member, identity } of files) {
    const key = getDocumentKey(identity);
    const document = documentsByKey.get(key);
    if (document) document.members.push(member);
    else documentsByKey.set(key, { key, identity, members: [member] });
  }
  return [...documentsByKey.values()];
}
