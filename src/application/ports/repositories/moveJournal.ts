import type { MoveRecord } from "../../../domain/model/move";

/** Written before a file is touched, and removed with its MoveRecord's insert. */
export interface JournalEntry {
  /** Becomes the id of the MoveRecord. */
  id: string;
  projectId: string;
  fileId: string;
  direction: "move" | "restore";
  sourcePath: string;
  /** Where the file is between the steps of a move that changes its name. */
  intermediatePaths: string[];
  targetPath: string;
  /** The fields of the MoveRecord that do not depend on the outcome. */
  record: Omit<
    MoveRecord,
    "id" | "projectId" | "fileId" | "state" | "error" | "at"
  >;
  /** True for a file restored on its own, which becomes "also-keep". */
  keepsFile: boolean;
  /** Entries whose file was at `targetPath` in the last scan, and is gone. */
  displacedFileIds: string[];
}

/** A family whose summary does not yet reflect a committed move or restore. */
interface StaleFamily {
  familyId: string;
  projectId: string;
}

export interface MoveJournalRepository {
  /** Projects with a journal entry or a stale family. */
  listUnfinishedProjectIds(): Promise<string[]>;
  listByProject(projectId: string): Promise<JournalEntry[]>;
  insertAll(entries: readonly JournalEntry[]): Promise<void>;
  removeAll(entryIds: readonly string[]): Promise<void>;
  listStaleFamilies(projectId: string): Promise<StaleFamily[]>;
  saveStaleFamilies(families: readonly StaleFamily[]): Promise<void>;
  removeStaleFamilies(familyIds: readonly string[]): Promise<void>;
}
