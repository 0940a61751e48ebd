import type { Correction } from "../../../domain/model/correction";
import type { Timestamp } from "../../../domain/model/project";

export interface CorrectionRepository {
  /** Oldest first. */
  listByProject(projectId: string): Promise<Correction[]>;
  findLatestUndoable(projectId: string): Promise<Correction | null>;
  insert(correction: Correction): Promise<void>;
  markUndone(correctionId: string, undoneAt: Timestamp): Promise<void>;
  clearUndoStack(projectId: string): Promise<void>;
  clearAllUndoStacks(): Promise<void>;
}
