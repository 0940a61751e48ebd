import { useMemo } from "react";
import { useFamilies } from "./familyQueries";

interface FamilyPosition {
  index: number;
  total: number;
  previousId: string | undefined;
  nextId: string | undefined;
}

/**
 * `familyIds` is the list's order when the family was opened, so an edit does
 * not change what comes next. Null for a family that was opened from elsewhere.
 */
export function useFamilyPosition(
  projectId: string,
  familyId: string,
  familyIds: readonly string[] | undefined,
): FamilyPosition | null {
  const families = useFamilies(projectId).data;
  const existingIds = useMemo(
    () => new Set(families?.map(({ id }) => id)),
    [families],
  );
  const orderedIds = familyIds?.filter(
    (id) => id === familyId || existingIds.has(id),
  );
  if (!orderedIds) return null;
  const index = orderedIds.indexOf(familyId);
  return {
    index,
    total: orderedIds.length,
    previousId: orderedIds[index - 1],
    nextId: orderedIds[index + 1],
  };
}
