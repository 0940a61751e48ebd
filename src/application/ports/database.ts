import type { CorrectionRepository } from "./repositories/corrections";
import type { ExportRecordRepository } from "./repositories/exportRecords";
import type { FamilyRepository } from "./repositories/families";
import type { FileRepository } from "./repositories/files";
import type { HashCacheRepository } from "./repositories/hashCache";
import type { MemoryWeightRepository } from "./repositories/memoryWeights";
import type { MoveJournalRepository } from "./repositories/moveJournal";
import type { MoveRecordRepository } from "./repositories/moveRecords";
import type { ProjectRepository } from "./repositories/projects";
import type { SkippedFileRepository } from "./repositories/skippedFiles";

export interface Repositories {
  projects: ProjectRepository;
  files: FileRepository;
  families: FamilyRepository;
  skippedFiles: SkippedFileRepository;
  hashCache: HashCacheRepository;
  corrections: CorrectionRepository;
  memoryWeights: MemoryWeightRepository;
  moveRecords: MoveRecordRepository;
  moveJournal: MoveJournalRepository;
  exportRecords: ExportRecordRepository;
}

export interface Database extends Repositories {
  runMigrations(): Promise<void>;
  /**
   * Commits when `callback` resolves and rolls back when it rejects. Use only
   * its `repositories` inside: the database's own wait for the transaction.
   */
  runTransaction<Result>(
    callback: (repositories: Repositories) => Promise<Result>,
  ): Promise<Result>;
}
