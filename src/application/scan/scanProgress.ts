export interface ScanProgress {
  phase: "listing" | "hashing" | "grouping";
  /** During "listing", the number of files found so far. */
  totalFileCount: number;
  /** Includes the files whose hash was cached, and those that failed. */
  scannedFileCount: number;
  /** A file of unknown size counts as 0 bytes. */
  totalBytes: number;
  scannedBytes: number;
  currentFileName: string;
}

export const INITIAL_SCAN_PROGRESS: ScanProgress = {
  phase: "listing",
  totalFileCount: 0,
  scannedFileCount: 0,
  totalBytes: 0,
  scannedBytes: 0,
  currentFileName: "",
};
