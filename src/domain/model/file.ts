import type { Timestamp } from "./project";
import type { ScoreReason } from "./scoreReason";

/** What a scan reads about one file. */
export interface ScannedFile {
  id: string;
  /** The original path, exactly as listed, with "/" separators. */
  relativePath: string;
  name: string;
  sizeBytes: number;
  /** Null when the storage provider reports no date. */
  modifiedAt: Timestamp | null;
  sha256: string;
}

export type FileLocation = "original" | "review" | "missing";

/** "staged" covers both a planned move and a completed one. */
export type FileRole = "keep" | "also-keep" | "staged";

/** Why the default plan keeps a file that is not its family's keep. */
export type RetentionReason =
  | "differentDirectory"
  | "differentNumber"
  | "differentDate"
  | "differentFormat"
  | "reviewerCopy"
  | "differentName"
  | "signedCopy"
  | "laterVersion"
  | "cleanCopy"
  | "newerEdit";

/**
 * The user's overrides for one file. They outrank every default. An edit gives
 * a choice to every member of its family, so a member without one is new.
 */
export interface FileChoice {
  /** Null leaves the role to the suggestion. */
  role: FileRole | null;
  /** Set by a move or split; the file joins this family after grouping. */
  familyId: string | null;
  /** With `familyId`: the family that grouping puts the file in. */
  suggestedFamilyId?: string;
  /** The file's hash at the latest edit of its family. */
  sha256?: string;
  /** With the role "staged": the kept file that the choice was made for. */
  keepFileId?: string;
  /** The user declared the members with this flag versions of one document. */
  isVersion?: boolean;
}

/** The part of a FileEntry that outlives an analysis. */
export interface TrackedFile extends ScannedFile {
  projectId: string;
  location: FileLocation;
  /** The path under Review. A file that went missing from Review keeps it. */
  reviewPath: string | null;
  /**
   * Null before the first analysis, and while a scan cannot read the file. A
   * family with no member in its original location has no Family record; its id
   * stays here for a later restore.
   */
  familyId: string | null;
  choice: FileChoice | null;
}

/** What an analysis concludes about one file. */
export interface FileAssessment {
  tokens: string[];
  /** Canonical English markers, such as "final", whatever the name's language. */
  markers: string[];
  /** The first part of the version: 1 for "v1.10". */
  versionNumber: number | null;
  /** The whole version for display, such as "v1.10" or "rev B". */
  versionLabel: string | null;
  /** True when another member of the family has the same bytes. */
  isDuplicate: boolean;
  score: number;
  reasons: ScoreReason[];
  role: FileRole;
  retentionReason: RetentionReason | null;
  /**
   * The kept file that makes staging safe; in Review, the one that did at the
   * move. Null unless `role` is "staged".
   */
  supersededByFileId: string | null;
}

export interface FileEntry extends TrackedFile, FileAssessment {}

export const PLACEMENT_KEYS = [
  "id",
  "familyId",
  "relativePath",
  "sizeBytes",
  "sha256",
  "location",
  "reviewPath",
  "choice",
  "role",
  "supersededByFileId",
] as const;

/** Where a file is and whether it moves. It loads faster than a whole entry. */
export type FilePlacement = Pick<FileEntry, (typeof PLACEMENT_KEYS)[number]>;

export type SkipReason =
  | "hidden"
  | "lockFile"
  | "systemFile"
  | "symlink"
  | "package"
  | "virtual"
  | "unreadable"
  | "tooDeep"
  | "notDownloaded"
  | "otherProjectReview";

export interface SkippedFile {
  relativePath: string;
  isDirectory: boolean;
  reason: SkipReason;
}
