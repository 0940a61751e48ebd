import type { Analysis } from "../model/family";
import type { FileEntry, TrackedFile } from "../model/file";
import type { WeightsByMarker } from "../model/memory";
import type { ParsedFile } from "../names/parseFile";
import {
  suggestFamily,
  type FamilySuggestion,
} from "../retention/suggestFamily";
import { applyChoices } from "./applyChoices";
import { summarizeFamily } from "./summarizeFamily";

export type ParsedMember = ParsedFile<TrackedFile>;

export function isInOriginalLocation(file: TrackedFile): boolean {
  return file.location === "original";
}

function isAssessed(file: TrackedFile): file is FileEntry {
  return "role" in file;
}

/**
 * Members in Review take part, so that a move changes no other member's score
 * or role. They are left out only when one of them would become the keep.
 */
export function getSuggestion(
  members: readonly ParsedMember[],
  weights: WeightsByMarker,
): FamilySuggestion<TrackedFile> {
  const suggestion = suggestFamily(
    members.filter(({ file }) => file.location !== "missing"),
    weights,
  );
  if (suggestion.members[0]?.file.location === "original") return suggestion;

  const candidates = members.filter(({ file }) => isInOriginalLocation(file));
  const hasChosenKeep = candidates.some(
    ({ file }) => file.choice?.role === "keep",
  );
  return hasChosenKeep ? suggestion : suggestFamily(candidates, weights);
}

/**
 * A file in Review or missing keeps its recorded score and superseding file,
 * and is never the keep.
 */
function updateAbsentFile(file: FileEntry, familyId: string): FileEntry {
  if (file.location === "review") {
    return { ...file, familyId, role: "staged", retentionReason: null };
  }
  const role = file.role === "keep" ? "also-keep" : file.role;
  return { ...file, familyId, role };
}

/**
 * Scores one family and applies the user's choices. The result has no Family
 * when no member is in its original location.
 */
export function analyzeFamily(
  familyId: string,
  members: readonly ParsedMember[],
  weights: WeightsByMarker,
): Analysis {
  const absentFiles: FileEntry[] = [];
  let hasChoices = false;
  for (const { file } of members) {
    if (file.choice !== null) hasChoices = true;
    if (file.location !== "original" && isAssessed(file)) {
      absentFiles.push(updateAbsentFile(file, familyId));
    }
  }
  if (absentFiles.length === members.length) {
    return { families: [], files: absentFiles };
  }

  const suggestion = getSuggestion(members, weights);
  const assessedMembers =
    hasChoices || absentFiles.length > 0
      ? applyChoices(
          suggestion.members.filter(({ file }) => isInOriginalLocation(file)),
        )
      : suggestion.members;
  const presentFiles: FileEntry[] = assessedMembers.map(
    ({ file, assessment }) => ({ ...file, ...assessment, familyId }),
  );
  const keep = presentFiles.find(({ role }) => role === "keep");
  if (!keep) throw new RangeError(`family ${familyId} has no keep`);

  const files = presentFiles.concat(absentFiles);
  return {
    families: [summarizeFamily(familyId, suggestion, keep, files)],
    files,
  };
}
