import difference from "lodash/difference";
import isEqual from "lodash/isEqual";
import { reanalyzeFamilies } from "../../domain/analysis/analyzeFiles";
import type { Family } from "../../domain/model/family";
import type { FileEntry } from "../../domain/model/file";
import type { WeightsByMarker } from "../../domain/model/memory";
import type { Repositories } from "../ports/database";

export interface FamilyChanges {
  savedFamilies: Family[];
  removedFamilyIds: string[];
}

/**
 * Recomputes the families of `updatedFiles` and saves what differs from
 * `storedFiles`. Both lists hold every member of those families.
 */
export async function saveFamilies(
  repositories: Repositories,
  storedFiles: readonly FileEntry[],
  updatedFiles: readonly FileEntry[],
  weights: WeightsByMarker,
): Promise<FamilyChanges> {
  const { families, files } = reanalyzeFamilies(updatedFiles, weights);
  const storedFilesById = new Map(storedFiles.map((file) => [file.id, file]));
  const removedFamilyIds = difference(
    [...new Set(storedFiles.flatMap(({ familyId }) => familyId ?? []))],
    families.map(({ id }) => id),
  );

  await repositories.families.saveAll(families);
  await repositories.files.saveAll(
    files.filter((file) => !isEqual(file, storedFilesById.get(file.id))),
  );
  await repositories.families.removeAll(removedFamilyIds);
  return { savedFamilies: families, removedFamilyIds };
}

/** Call inside the transaction that changed a member's location or choice. */
export async function refreshFamilies(
  repositories: Repositories,
  familyIds: readonly string[],
  weights: WeightsByMarker,
): Promise<void> {
  const files = await repositories.files.listByFamilies([
    ...new Set(familyIds),
  ]);
  await saveFamilies(repositories, files, files, weights);
}
