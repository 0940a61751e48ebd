import type { Family } from "../model/family";
import type { FileEntry, TrackedFile } from "../model/file";
import { foldText } from "../names/normalizeText";
import type { FamilySuggestion } from "../retention/suggestFamily";

// Two spaces sort before any longer label, and keep the text on the ASCII path.
const SEARCH_TEXT_SEPARATOR = "  ";

/** In an edited family: the file arrived or changed after the latest edit. */
export function isNewFile({ location, choice, sha256 }: TrackedFile): boolean {
  return (
    location === "original" &&
    (choice === null || (choice.sha256 ?? sha256) !== sha256)
  );
}

function hasNewFiles(files: readonly TrackedFile[]): boolean {
  // A restore also leaves a choice, but only an edit records a hash.
  const wasEdited = files.some(({ choice }) => choice?.sha256 !== undefined);
  return wasEdited && files.some(isNewFile);
}

export function summarizeFamily(
  familyId: string,
  suggestion: FamilySuggestion<TrackedFile>,
  keep: FileEntry,
  files: readonly FileEntry[],
): Family {
  const family: Family = {
    id: familyId,
    projectId: keep.projectId,
    label: suggestion.label,
    keepFileId: keep.id,
    suggestedKeepFileId: suggestion.members[0]?.file.id ?? keep.id,
    alsoKeepIds: [],
    confidence: suggestion.confidence,
    scoreLead: suggestion.scoreLead,
    userEdited: false,
    hasNewFiles: false,
    keepFileName: keep.name,
    memberCount: 0,
    pendingFileCount: 0,
    pendingBytes: 0,
    reviewFileCount: 0,
    searchText: suggestion.label,
  };
  for (const file of files) {
    if (file.location === "missing") continue;
    family.memberCount += 1;
    family.searchText += SEARCH_TEXT_SEPARATOR + file.name;
    if (file.choice !== null) family.userEdited = true;
    if (file.location === "review") {
      family.reviewFileCount += 1;
    } else if (file.role === "also-keep") {
      family.alsoKeepIds.push(file.id);
    } else if (file.role === "staged") {
      family.pendingFileCount += 1;
      family.pendingBytes += file.sizeBytes;
    }
  }
  family.searchText = foldText(family.searchText);
  family.hasNewFiles = family.userEdited && hasNewFiles(files);
  return family;
}
