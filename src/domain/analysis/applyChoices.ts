import type { FileRole, RetentionReason, TrackedFile } from "../model/file";
import type { FamilySuggestion } from "../retention/suggestFamily";

type Member = FamilySuggestion<TrackedFile>["members"][number];

export const WITHIN_DOCUMENT_REASONS: ReadonlySet<RetentionReason> = new Set([
  "signedCopy",
  "laterVersion",
  "cleanCopy",
  "newerEdit",
]);

/**
 * Maps each file that the user staged to the keep that the choice was made for.
 * A choice expires once the file's bytes change or that keep is gone.
 */
export function getChosenSuperseders(
  files: readonly TrackedFile[],
): Map<string, string> {
  const keepCandidateIds = new Set(
    files
      .filter((file) => file.location === "original")
      .filter((file) => file.choice?.role !== "staged")
      .map((file) => file.id),
  );
  const superseders = new Map<string, string>();
  for (const { id, sha256, choice } of files) {
    if (choice?.role !== "staged" || choice.sha256 !== sha256) continue;
    if (choice.keepFileId && keepCandidateIds.has(choice.keepFileId)) {
      superseders.set(id, choice.keepFileId);
    }
  }
  return superseders;
}

/** Maps each member that is staged to the kept member that supersedes it. */
function getSuperseders(members: readonly Member[]): Map<string, string> {
  const files = members.map(({ file }) => file);
  const superseders = getChosenSuperseders(files);
  const chosenKeepIds = new Set(superseders.values());
  const hashesById = new Map(files.map(({ id, sha256 }) => [id, sha256]));
  const keptIds = new Set<string>();
  const keptIdsByHash = new Map<string | undefined, string>();

  function keepFile({ id, sha256, sizeBytes }: TrackedFile): void {
    keptIds.add(id);
    if (sizeBytes > 0) keptIdsByHash.set(sha256, id);
  }

  const stagedByDefault: { file: TrackedFile; suggestedId: string }[] = [];
  for (const { file, assessment } of members) {
    if (superseders.has(file.id)) continue;
    const suggestedId = assessment.supersededByFileId;
    const isKeptByUser =
      file.choice?.role === "keep" ||
      file.choice?.role === "also-keep" ||
      chosenKeepIds.has(file.id);
    if (isKeptByUser || suggestedId === null) keepFile(file);
    else stagedByDefault.push({ file, suggestedId });
  }

  // A default holds only while the bytes that justified it are still kept.
  for (const { file, suggestedId } of stagedByDefault) {
    const supersederId = keptIds.has(suggestedId)
      ? suggestedId
      : (keptIdsByHash.get(hashesById.get(suggestedId)) ??
        keptIdsByHash.get(file.sha256));
    if (supersederId) superseders.set(file.id, supersederId);
    else keepFile(file);
  }
  return superseders;
}

/** What sets the keep's document apart from the suggested keep's. */
function getDocumentReason(
  members: readonly Member[],
  keep: Member,
): RetentionReason {
  for (const { documentKey, assessment } of members) {
    const reason = assessment.retentionReason;
    if (documentKey !== keep.documentKey || reason === null) continue;
    if (!WITHIN_DOCUMENT_REASONS.has(reason)) return reason;
  }
  return "differentName";
}

/**
 * Lays the user's choices over the suggested roles. `members` are the files in
 * their original location, best first; the result has the same order.
 */
export function applyChoices(members: readonly Member[]): Member[] {
  const superseders = getSuperseders(members);
  const keptMembers = members.filter(({ file }) => !superseders.has(file.id));
  const keep =
    keptMembers.find(({ file }) => file.choice?.role === "keep") ??
    keptMembers[0];
  if (!keep) return [];
  const documentReason = getDocumentReason(members, keep);

  function getRole(member: Member): FileRole {
    if (member === keep) return "keep";
    return superseders.has(member.file.id) ? "staged" : "also-keep";
  }

  return members.map((member) => {
    const { file, documentKey, assessment } = member;
    const role = getRole(member);
    // The suggested keep, or a former duplicate, has no reason of its own.
    const needsReason = documentKey !== keep.documentKey && !file.choice?.role;
    const retentionReason =
      assessment.retentionReason ?? (needsReason ? documentReason : null);
    return {
      ...member,
      assessment: {
        ...assessment,
        role,
        retentionReason: role === "also-keep" ? retentionReason : null,
        supersededByFileId: superseders.get(file.id) ?? null,
      },
    };
  });
}
