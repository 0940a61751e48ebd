/** Written before a file is touched, and removed with its MoveRecord's insert. */
export interface JournalEntry {
  id: string;
  projectId: string;
  batchId: string;
  fileId: string;
  direction: "move" | "restore";
  sourcePath: string;
  /** Where the file is between the two steps of a move that changes its name. */
  intermediatePath: string | null;
  targetPath: string;
  sha256: string;
}

export interface MoveJournalRepository {
  listAll(): Promise<JournalEntry[]>;
  insertAll(entries: readonly JournalEntry[]): Promise<void>;
  removeAll(entryIds: readonly string[]): Promise<void>;
}
