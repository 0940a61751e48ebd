import type { FileEntry } from "./file";

export type Confidence = "high" | "medium" | "low";

export interface Family {
  id: string;
  projectId: string;
  label: string;
  keepFileId: string;
  suggestedKeepFileId: string;
  alsoKeepIds: string[];
  confidence: Confidence;
  /** Points between the two best members. Null for a family of one. */
  scoreLead: number | null;
  userEdited: boolean;
  /** True when a file joined after the user's last edit of this family. */
  hasNewFiles: boolean;
  // The fields below repeat member data, so that the list loads no members.
  keepFileName: string;
  /** Includes the members in Review. */
  memberCount: number;
  /** Members that the next plan moves, and their total size. */
  pendingFileCount: number;
  pendingBytes: number;
  reviewFileCount: number;
  /** The label, then the members' names, with case and accents folded. */
  searchText: string;
}

export interface FamilyWithFiles {
  family: Family;
  files: FileEntry[];
}

export interface Analysis {
  families: Family[];
  files: FileEntry[];
}
