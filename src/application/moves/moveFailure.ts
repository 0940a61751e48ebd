import { getErrorCode, type ErrorCode } from "../../domain/errors";
import type { MoveError, MoveErrorCode } from "../../domain/model/move";
import { getParentPath } from "../../domain/paths";
import type { JournalEntry } from "../ports/repositories/moveJournal";

/** Fails one file of a batch, with the reason that its MoveRecord gets. */
export class MoveFailure extends Error {
  override readonly name = "MoveFailure";
  readonly moveError: MoveError;

  constructor(code: MoveErrorCode, path: string) {
    super(`${code} at "${path}"`);
    this.moveError = { code, path };
  }
}

const MOVE_ERROR_CODES: Partial<Record<ErrorCode, MoveErrorCode>> = {
  unreadable: "unreadable",
  timeout: "unreadable",
  notDownloaded: "notDownloaded",
  readOnly: "readOnly",
  storageFull: "storageFull",
  moveUnsupported: "moveUnsupported",
  nameTooLong: "nameTooLong",
  accessLost: "interrupted",
};

export function toMoveErrorCode(error: unknown): MoveErrorCode {
  return MOVE_ERROR_CODES[getErrorCode(error)] ?? "unknown";
}

/** The reason for a file that is still at `entry.sourcePath` after `error`. */
export function toMoveError(error: unknown, entry: JournalEntry): MoveError {
  if (error instanceof MoveFailure) return error.moveError;
  const { direction, sourcePath, targetPath } = entry;
  const code = getErrorCode(error);
  if (code === "alreadyExists") {
    return {
      code: direction === "move" ? "targetOccupied" : "pathOccupied",
      path: targetPath,
    };
  }
  if (code === "notFound" && direction === "restore") {
    return { code: "parentMissing", path: getParentPath(targetPath) };
  }
  return { code: toMoveErrorCode(error), path: sourcePath };
}

/** True for the errors that end a batch instead of failing one file. */
export function isBatchInterruption(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === "accessLost" || code === "cancelled";
}
