import type { Correction } from "../../../domain/model/correction";
import type { Timestamp } from "../../../domain/model/project";

export interface CorrectionRepository {
  /** Oldest first. */
  listByProject(projectId: string): Promise<Correction[]>;
  findLatestUndoable(projectId: string): Promise<Correction | null>;
  /** The files of every move and split, whether or not it still holds. */
  listRegroupedFileIds(projectId: string): Promise<string[]>;
  insert(correction: Correction): Promise<void>;
  markUndone(correctionId: string, undoneAt: Timestamp): Promise<void>;
  clearUndoStack(projectId: string): Promise<void>;
  clearAllUndoStacks(): Promise<void>;
}
