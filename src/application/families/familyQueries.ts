import { compareFamilies } from "../../domain/families/familyList";
import type { Family, FamilyWithFiles } from "../../domain/model/family";
import type { SkippedFile } from "../../domain/model/file";
import type { Ports } from "../ports";

/** Sorted by label. */
export async function listFamilies(
  { database }: Ports,
  projectId: string,
): Promise<Family[]> {
  const families = await database.families.listByProject(projectId);
  return families.sort(compareFamilies);
}

/** Null when an edit or a scan has removed the family. Omits missing files. */
export function findFamily(
  { database }: Ports,
  familyId: string,
): Promise<FamilyWithFiles | null> {
  return database.runTransaction(async (repositories) => {
    const [family] = await repositories.families.listByIds([familyId]);
    if (!family) return null;
    const files = await repositories.files.listByFamilies([familyId]);
    return {
      family,
      files: files.filter(({ location }) => location !== "missing"),
    };
  });
}

export function listSkippedFiles(
  { database }: Ports,
  projectId: string,
): Promise<SkippedFile[]> {
  return database.skippedFiles.listByProject(projectId);
}
