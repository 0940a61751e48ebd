import type {
  FileEntry,
  FileLocation,
  FilePlacement,
} from "../../../domain/model/file";

export interface FileRepository {
  listByProject(projectId: string): Promise<FileEntry[]>;
  listPlacements(projectId: string): Promise<FilePlacement[]>;
  getLocationsById(
    fileIds: readonly string[],
  ): Promise<Map<string, FileLocation>>;
  listByFamilies(familyIds: readonly string[]): Promise<FileEntry[]>;
  listByIds(fileIds: readonly string[]): Promise<FileEntry[]>;
  /** The files whose original path is below `directoryPath`. */
  listByDirectory(
    projectId: string,
    directoryPath: string,
  ): Promise<FileEntry[]>;
  /** The files of every project whose `location` is "review". */
  listInReview(): Promise<FileEntry[]>;
  /** Inserts each file, or replaces the one with its id. */
  saveAll(files: readonly FileEntry[]): Promise<void>;
  removeAll(fileIds: readonly string[]): Promise<void>;
}
