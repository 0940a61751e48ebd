import type { Timestamp } from "./project";

export type MoveState = "moved" | "restored" | "failed" | "restoreBlocked";

export type MoveErrorCode =
  | "changedSinceScan"
  | "fileMissing"
  | "keptFileChanged"
  | "keptFileMissing"
  | "notDownloaded"
  | "unreadable"
  | "targetOccupied"
  | "nameTooLong"
  | "readOnly"
  | "storageFull"
  | "moveUnsupported"
  | "interrupted"
  | "nameChanged"
  | "pathOccupied"
  | "parentMissing"
  | "missingFromReview"
  | "unknown";

export interface MoveError {
  code: MoveErrorCode;
  /** The path that caused the error, such as the kept file that changed. */
  path: string;
}

/**
 * One event in a file's history. Records are only appended. A restore repeats
 * the `batchId`, `fromPath` and `toPath` of the move that it reverses.
 */
export interface MoveRecord {
  id: string;
  projectId: string;
  batchId: string;
  fileId: string;
  /** The original path. */
  fromPath: string;
  /** The path under Review, including the Review directory's own name. */
  toPath: string;
  state: MoveState;
  error: MoveError | null;
  at: Timestamp;
  sizeBytes: number;
  sha256: string;
  supersededByFileId: string | null;
  supersededByPath: string | null;
  /**
   * `fromPath` and the paths beside it that differed only in letter case or
   * normalization form, which proves that the storage tells them apart.
   * Empty when there were none.
   */
  coexistingPaths: string[];
}
