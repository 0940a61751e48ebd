import { getErrorCode } from "../../domain/errors";
import type { MoveError } from "../../domain/model/move";
import { getBaseName, getParentPath, joinPath } from "../../domain/paths";
import type { JournalEntry } from "../ports/repositories/moveJournal";
import type { DirectoryIndex } from "./directoryIndex";
import { isBatchInterruption } from "./moveFailure";
import { createFailure, isOnReviewSide, type Outcome } from "./outcome";
import { getRoute, relocateFile } from "./route";

/** Resolves with the file's path, and with the error if the step did not run. */
async function tryStep(
  index: DirectoryIndex,
  entry: JournalEntry,
  fromPath: string,
  toPath: string,
): Promise<{ path: string; error?: unknown }> {
  const { coexistingPaths } = entry.record;
  try {
    return {
      path: await relocateFile(index, fromPath, toPath, coexistingPaths),
    };
  } catch (error) {
    if (isBatchInterruption(error)) throw error;
    index.invalidateListing(getParentPath(fromPath));
    index.invalidateListing(getParentPath(toPath));
    if (await index.findEntry(fromPath)) return { path: fromPath, error };
    if (await index.findEntry(toPath)) return { path: toPath };
    throw error;
  }
}

/**
 * Gives a file that stopped between two steps the name that it should have in
 * the directory where it is. Outside Review that reverses a move or completes a
 * restore. Rejects when a later attempt can do better.
 */
async function repairName(
  index: DirectoryIndex,
  entry: JournalEntry,
  path: string,
): Promise<string> {
  const { direction, sourcePath, targetPath } = entry;
  const isAtSource = getParentPath(path) === getParentPath(sourcePath);
  const expectedPath = isAtSource ? sourcePath : targetPath;
  if (path === expectedPath) return path;

  const rename = await tryStep(index, entry, path, expectedPath);
  // In Review any name will do: it is recorded, and a restore reverses it.
  if (!rename.error || isOnReviewSide(entry, path)) return rename.path;

  const reviewPath = joinPath(getParentPath(sourcePath), getBaseName(path));
  if (direction === "restore" && getRoute(entry).includes(reviewPath)) {
    const reversal = await tryStep(index, entry, path, reviewPath);
    if (!reversal.error) return repairName(index, entry, reversal.path);
  }
  if (getErrorCode(rename.error) === "alreadyExists") return path;
  throw rename.error;
}

/**
 * Brings the file that was found at `foundPath` to one end of its route.
 * `error` is the reason to record if that end is the source.
 */
export async function settleEntry(
  index: DirectoryIndex,
  entry: JournalEntry,
  foundPath: string | null,
  error: MoveError,
): Promise<Outcome> {
  const isMove = entry.direction === "move";
  if (foundPath === null) {
    const code = isMove ? "fileMissing" : "missingFromReview";
    return createFailure(entry, { code, path: entry.sourcePath });
  }
  const path = await repairName(index, entry, foundPath);
  if (isOnReviewSide(entry, path)) {
    return { entry, path, error: isMove ? null : error };
  }
  if (path === entry.targetPath) return { entry, path, error: null };
  if (path === entry.sourcePath) return { entry, path, error };
  return { entry, path, error: { code: "nameChanged", path } };
}
