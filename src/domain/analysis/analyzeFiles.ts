import { groupFiles } from "../grouping/groupFiles";
import type { Analysis, Family } from "../model/family";
import type { FileEntry, TrackedFile } from "../model/file";
import type { WeightsByMarker } from "../model/memory";
import { parseFile } from "../names/parseFile";
import {
  analyzeFamily,
  isInOriginalLocation,
  type ParsedMember,
} from "./analyzeFamily";
import { assignFamilyIds, type FamilyIds } from "./assignFamilyIds";
import { getRecordedWeights } from "./getRecordedWeights";

interface AnalysisInput {
  /** Every entry of the project, including those in Review or missing. */
  files: readonly (TrackedFile | FileEntry)[];
  previousFamilies: readonly Family[];
  weights: WeightsByMarker;
  createId: () => string;
}

function analyzeFamilies(
  members: readonly ParsedMember[],
  getFamilyId: (file: TrackedFile) => string | null,
  weights: WeightsByMarker,
): Analysis {
  const membersByFamilyId = new Map<string, ParsedMember[]>();
  for (const member of members) {
    const familyId = getFamilyId(member.file);
    if (familyId === null) {
      throw new RangeError(`file ${member.file.id} has no familyId`);
    }
    const familyMembers = membersByFamilyId.get(familyId);
    if (familyMembers) familyMembers.push(member);
    else membersByFamilyId.set(familyId, [member]);
  }

  const analysis: Analysis = { families: [], files: [] };
  membersByFamilyId.forEach((familyMembers, familyId) => {
    const { families, files } = analyzeFamily(familyId, familyMembers, weights);
    for (const family of families) analysis.families.push(family);
    for (const file of files) analysis.files.push(file);
  });
  return analysis;
}

function getSuccessorId(familyId: string, familyIds: FamilyIds): string {
  return familyIds.successorIdsByFamilyId.get(familyId) ?? familyId;
}

/** Points a moved or split file's choice at the ids of this analysis. */
function updateFamilyChoice(
  member: ParsedMember,
  familyIds: FamilyIds,
): ParsedMember {
  const { id, choice } = member.file;
  if (!choice?.familyId) return member;
  const familyId = getSuccessorId(choice.familyId, familyIds);
  const suggestedFamilyId =
    familyIds.groupIdsByFileId.get(id) ?? choice.suggestedFamilyId;
  const file = {
    ...member.file,
    choice: { ...choice, familyId, suggestedFamilyId },
  };
  return { ...member, file };
}

function getFamilyId(file: TrackedFile, familyIds: FamilyIds): string | null {
  if (file.choice?.familyId) return file.choice.familyId;
  if (file.location === "original" || file.familyId === null) {
    return familyIds.groupIdsByFileId.get(file.id) ?? null;
  }
  return getSuccessorId(file.familyId, familyIds);
}

/** Groups a project's files, scores each family and applies the user's choices. */
export function analyzeFiles({
  files,
  previousFamilies,
  weights,
  createId,
}: AnalysisInput): Analysis {
  const members: ParsedMember[] = files.map((file) => parseFile(file));
  // Files in Review are grouped too, because they can link two other members.
  const groups = groupFiles(
    members.filter(({ file }) => file.location !== "missing"),
  )
    .map((group) => group.map(({ file }) => file))
    .filter((group) => group.some(isInOriginalLocation));
  const keepFileIds = new Set(
    previousFamilies.map(({ keepFileId }) => keepFileId),
  );
  const familyIds = assignFamilyIds(groups, keepFileIds, createId);

  return analyzeFamilies(
    members.map((member) => updateFamilyChoice(member, familyIds)),
    (file) => getFamilyId(file, familyIds),
    weights,
  );
}

/** Recomputes the families that `files` are in, without regrouping. */
export function reanalyzeFamilies(files: readonly FileEntry[]): Analysis {
  return analyzeFamilies(
    files.map((file) => parseFile(file)),
    (file) => file.familyId,
    getRecordedWeights(files),
  );
}
