export interface PlannedMove {
  fileId: string;
  familyId: string;
  fromPath: string;
  /** Includes the Review directory's own name and any collision suffix. */
  toPath: string;
  sizeBytes: number;
  sha256: string;
  supersededByFileId: string;
}

export interface KeptFile {
  fileId: string;
  familyId: string;
  relativePath: string;
  isKeptByUser: boolean;
}

export interface CleanupPlan {
  /** Becomes the `batchId` of the move records. */
  id: string;
  projectId: string;
  /** "Review", or the spelling of the directory that already exists. */
  reviewDirectoryName: string;
  moves: PlannedMove[];
  keptFiles: KeptFile[];
  /** Files that Review already holds, relative to the Review directory. */
  existingReviewPaths: string[];
  totalBytes: number;
  /** Families of several files that stage nothing. */
  keptWholeFamilyCount: number;
}
