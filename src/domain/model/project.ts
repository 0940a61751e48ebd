/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const MAX_PROJECT_NAME_LENGTH = 255;

export type ProjectStatus =
  "draft" | "scanned" | "planned" | "applied" | "exported";

/** The project's `directoryBookmark` is in secure storage, keyed by `id`. */
export interface Project {
  id: string;
  name: string;
  directoryDisplayName: string;
  /** Equal for two picks of one directory. Grants no access. */
  directoryLocationId: string;
  status: ProjectStatus;
  fileCount: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** When the latest scan completed, or null if none has. */
  scannedAt: Timestamp | null;
  isFreeProject: boolean;
}

export interface ProjectSummary extends Project {
  reviewFileCount: number;
  reviewBytes: number;
}
