import type { MoveError } from "../../domain/model/move";
import { getParentPath } from "../../domain/paths";
import type { JournalEntry } from "../ports/repositories/moveJournal";

/** How a journal entry ended. */
export interface Outcome {
  entry: JournalEntry;
  /** Where the file is now. Null when it is gone. */
  path: string | null;
  /** Null when the move or restore succeeded. */
  error: MoveError | null;
}

/** The outcome for a file that is still at its source, or missing from it. */
export function createFailure(entry: JournalEntry, error: MoveError): Outcome {
  const isMissing =
    error.code === "fileMissing" || error.code === "missingFromReview";
  return { entry, path: isMissing ? null : entry.sourcePath, error };
}

/** Which end of the route of `entry` the directory of `path` is. */
export function isOnReviewSide(entry: JournalEntry, path: string): boolean {
  const reviewPath =
    entry.direction === "move" ? entry.targetPath : entry.sourcePath;
  return getParentPath(path) === getParentPath(reviewPath);
}
