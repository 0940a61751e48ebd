import type { Timestamp } from "../../domain/model/project";

export interface PickedDirectory {
  /** Opaque. Reopens the directory in a later launch. */
  bookmark: string;
  displayName: string;
  /** Equal for two picks of one directory. Grants no access. */
  locationId: string;
}

export interface DirectoryEntry {
  name: string;
  kind:
    "file" | "directory" | "symlink" | "package" | "virtual" | "notDownloaded";
  sizeBytes: number | null;
  modifiedAt: Timestamp | null;
}

export interface DirectoryListing {
  entries: DirectoryEntry[];
  /** False while the provider is still loading; the caller lists again. */
  isComplete: boolean;
}

export interface FileDigest {
  sha256: string;
  /** The number of bytes that were hashed. */
  sizeBytes: number;
}

/**
 * An open directory. Paths are relative to it, with "/" separators. It has no
 * operation that deletes, copies, overwrites or writes content.
 *
 * Every method rejects with a `SheafError`, "accessLost" once access has ended.
 * A provider may choose another name than the requested one, so each mutation
 * resolves with the actual name. A mutation can also reject after succeeding.
 */
export interface DirectoryHandle {
  /** A replacement for a stale bookmark, which the caller must store. */
  readonly renewedBookmark: string | null;
  /** False for cloud providers, whose listings can change at any time. */
  readonly isLocalStorage: boolean;
  listDirectory(directoryPath: string): Promise<DirectoryListing>;
  /** Rejects with "cancelled" when `signal` aborts. */
  hashFile(filePath: string, signal: AbortSignal): Promise<FileDigest>;
  getFileUri(filePath: string): Promise<string>;
  createDirectory(parentPath: string, name: string): Promise<string>;
  /** Keeps the name. The caller checks that the target is free. */
  moveFile(filePath: string, targetDirectoryPath: string): Promise<string>;
  /** The caller checks that `newName` is free. */
  renameFile(filePath: string, newName: string): Promise<string>;
  close(): Promise<void>;
}

export interface DirectoryAccess {
  /** Resolves null on cancel, and rejects with "accessDenied". */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Rejects with "accessLost". */
  openDirectory(bookmark: string): Promise<DirectoryHandle>;
  /** Gives up the persistent grant. */
  releaseDirectory(bookmark: string): Promise<void>;
}
