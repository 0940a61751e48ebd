import type { SkippedFile } from "../../../domain/model/file";

export interface SkippedFileRepository {
  listByProject(projectId: string): Promise<SkippedFile[]>;
  replaceAll(projectId: string, files: readonly SkippedFile[]): Promise<void>;
}
