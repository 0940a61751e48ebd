import difference from "lodash/difference";
import { reanalyzeFamilies } from "../../domain/analysis/analyzeFiles";
import type { Family } from "../../domain/model/family";
import type { FileEntry } from "../../domain/model/file";
import type { Repositories } from "../ports/database";

export interface FamilyChanges {
  savedFamilies: Family[];
  removedFamilyIds: string[];
}

export function getFamilyIds(files: readonly FileEntry[]): string[] {
  return [...new Set(files.flatMap(({ familyId }) => familyId ?? []))];
}

/**
 * Recomputes the families of `updatedFiles` and saves them in place of
 * `storedFiles`. Both lists hold every member of those families.
 */
export async function saveFamilies(
  repositories: Repositories,
  storedFiles: readonly FileEntry[],
  updatedFiles: readonly FileEntry[],
): Promise<FamilyChanges> {
  const { families, files } = reanalyzeFamilies(updatedFiles);
  const removedFamilyIds = difference(
    getFamilyIds(storedFiles),
    families.map(({ id }) => id),
  );

  await repositories.families.saveAll(families);
  await repositories.files.saveAll(files);
  await repositories.families.removeAll(removedFamilyIds);
  return { savedFamilies: families, removedFamilyIds };
}

/** Call inside the transaction that changed a member's location or choice. */
export async function refreshFamilies(
  repositories: Repositories,
  familyIds: readonly string[],
): Promise<void> {
  const files = await repositories.files.listByFamilies(familyIds);
  await saveFamilies(repositories, files, files);
}
