import type { Family } from "../../../domain/model/family";

export interface FamilyRepository {
  listByProject(projectId: string): Promise<Family[]>;
  listByIds(familyIds: readonly string[]): Promise<Family[]>;
  /** Inserts each family, or replaces the one with its id. */
  saveAll(families: readonly Family[]): Promise<void>;
  removeAll(familyIds: readonly string[]): Promise<void>;
}
