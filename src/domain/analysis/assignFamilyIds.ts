import type { TrackedFile } from "../model/file";

type Group = readonly TrackedFile[];

/** The family that the previous analysis grouped `file` in, before any move. */
function getSuggestedFamilyId(file: TrackedFile): string | null {
  return file.choice?.suggestedFamilyId ?? file.familyId;
}

/**
 * Gives each group the id that its members had. When a family falls apart, the
 * group with its keep inherits the id.
 */
function assignGroupIds(
  groups: readonly Group[],
  keepFileIds: ReadonlySet<string>,
  createId: () => string,
): Map<Group, string> {
  const idsByGroup = new Map<Group, string>();
  const assignedIds = new Set<string>();

  function inheritId(group: Group, candidates: Group): void {
    for (const file of candidates) {
      const previousId = getSuggestedFamilyId(file);
      if (previousId === null || assignedIds.has(previousId)) continue;
      idsByGroup.set(group, previousId);
      assignedIds.add(previousId);
      return;
    }
  }

  if (keepFileIds.size > 0) {
    for (const group of groups) {
      inheritId(
        group,
        group.filter((file) => keepFileIds.has(file.id)),
      );
    }
  }
  for (const group of groups) {
    if (!idsByGroup.has(group)) inheritId(group, group);
    if (!idsByGroup.has(group)) idsByGroup.set(group, createId());
  }
  return idsByGroup;
}

export interface FamilyIds {
  /** The id of the group that each grouped file is in. */
  groupIdsByFileId: Map<string, string>;
  /** For each family that merged into another, the id of that other. */
  successorIdsByFamilyId: Map<string, string>;
}

export function assignFamilyIds(
  groups: readonly Group[],
  keepFileIds: ReadonlySet<string>,
  createId: () => string,
): FamilyIds {
  const idsByGroup = assignGroupIds(groups, keepFileIds, createId);
  const assignedIds = new Set(idsByGroup.values());
  const groupIdsByFileId = new Map<string, string>();
  const successorIdsByFamilyId = new Map<string, string>();

  idsByGroup.forEach((groupId, group) => {
    for (const file of group) {
      groupIdsByFileId.set(file.id, groupId);
      const previousId = getSuggestedFamilyId(file);
      if (previousId !== null && !assignedIds.has(previousId)) {
        successorIdsByFamilyId.set(previousId, groupId);
      }
    }
  });
  return { groupIdsByFileId, successorIdsByFamilyId };
}
