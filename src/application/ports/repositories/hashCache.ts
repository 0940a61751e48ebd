import type { Timestamp } from "../../../domain/model/project";

export interface CachedHash {
  relativePath: string;
  sizeBytes: number;
  modifiedAt: Timestamp;
  sha256: string;
}

export interface HashCacheRepository {
  listByProject(projectId: string): Promise<CachedHash[]>;
  saveAll(projectId: string, hashes: readonly CachedHash[]): Promise<void>;
  removeAll(projectId: string, relativePaths: readonly string[]): Promise<void>;
}
