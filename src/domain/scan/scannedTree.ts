import type { ScannedFile, SkippedFile } from "../model/file";
import type { Timestamp } from "../model/project";

/** A file as its directory's listing reports it. */
export interface ListedFile {
  relativePath: string;
  name: string;
  sizeBytes: number | null;
  modifiedAt: Timestamp | null;
}

export type HashedFile = Omit<ScannedFile, "id">;

export interface ScannedTree<File> {
  files: File[];
  skippedFiles: SkippedFile[];
}
