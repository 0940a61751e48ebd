import keyBy from "lodash/keyBy";
import { chooseRole } from "../../domain/edits/choices";
import type { FileEntry } from "../../domain/model/file";
import type { MoveRecord, MoveState } from "../../domain/model/move";
import type { Timestamp } from "../../domain/model/project";
import { getBaseName } from "../../domain/paths";
import { recordProjectCompletion } from "../entitlement/recordProjectCompletion";
import type { Ports } from "../ports";
import type { Repositories } from "../ports/database";
import type { JournalEntry } from "../ports/repositories/moveJournal";
import { isOnReviewSide, type Outcome } from "./outcome";

function getState({ entry, error }: Outcome): MoveState {
  if (entry.direction === "move") return error ? "failed" : "moved";
  return error ? "restoreBlocked" : "restored";
}

function createRecord(outcome: Outcome, at: Timestamp): MoveRecord {
  const { entry, path, error } = outcome;
  const { id, projectId, fileId, record } = entry;
  const state = getState(outcome);
  const toPath = state === "moved" && path !== null ? path : record.toPath;
  return { ...record, id, projectId, fileId, toPath, state, error, at };
}

/** Null when `outcome` leaves the file's entry as it is. */
function getUpdatedFile(file: FileEntry, outcome: Outcome): FileEntry | null {
  const { entry, path } = outcome;
  if (path === null) {
    // Outside Review, the next scan decides what is missing.
    return entry.direction === "move" ? null : { ...file, location: "missing" };
  }
  if (isOnReviewSide(entry, path)) {
    return { ...file, location: "review", reviewPath: path };
  }
  if (path === entry.sourcePath) return null;
  // The scanned hash stays, so an edited file cannot move again before a rescan.
  const restoredFile: FileEntry = {
    ...file,
    location: "original",
    reviewPath: null,
    relativePath: path,
    name: getBaseName(path),
  };
  return entry.keepsFile ? chooseRole(restoredFile, "also-keep") : restoredFile;
}

async function saveFileLocations(
  { files, moveJournal }: Repositories,
  outcomes: readonly Outcome[],
): Promise<FileEntry[]> {
  const outcomesByFileId = keyBy(outcomes, ({ entry }) => entry.fileId);
  const displacedFileIds = outcomes.flatMap(({ entry, error }) =>
    error ? [] : entry.displacedFileIds,
  );
  const storedFiles = await files.listByIds(
    Object.keys(outcomesByFileId).concat(displacedFileIds),
  );
  const updatedFiles = storedFiles.flatMap((file): FileEntry | [] => {
    const outcome = outcomesByFileId[file.id];
    if (!outcome) return { ...file, location: "missing" };
    return getUpdatedFile(file, outcome) ?? [];
  });
  await files.saveAll(updatedFiles);
  await moveJournal.saveStaleFamilies(
    updatedFiles.flatMap(({ familyId, projectId }) =>
      familyId === null ? [] : { familyId, projectId },
    ),
  );
  return updatedFiles;
}

/** Paths whose cached hash no longer describes the file there. */
function listStaleHashPaths({ entry, error }: Outcome): string[] {
  if (error?.code === "changedSinceScan" || error?.code === "keptFileChanged") {
    return [error.path];
  }
  return error ? [] : [entry.record.fromPath];
}

/**
 * In one transaction: appends the records, updates the file locations and the
 * project status, and removes the journal entries. Family summaries are only
 * marked stale, because one large family can span many commits.
 */
export async function commitOutcomes(
  ports: Ports,
  projectId: string,
  outcomes: readonly Outcome[],
  untouchedEntries: readonly JournalEntry[],
): Promise<MoveRecord[]> {
  const updatedAt = ports.getCurrentTime();
  const records = outcomes.map((outcome) => createRecord(outcome, updatedAt));
  const hasMovedFile = records.some(({ state }) => state === "moved");
  // Secure storage is outside the transaction. Written first, it is repeated
  // by recovery after a crash.
  if (hasMovedFile) await recordProjectCompletion(ports, projectId);

  await ports.database.runTransaction(async (repositories) => {
    const { corrections, hashCache, moveJournal, moveRecords, projects } =
      repositories;
    await moveJournal.removeAll(
      [...records, ...untouchedEntries].map(({ id }) => id),
    );
    if (records.length === 0) return;
    await moveRecords.appendAll(records);
    await hashCache.removeAll(projectId, outcomes.flatMap(listStaleHashPaths));
    const updatedFiles = await saveFileLocations(repositories, outcomes);
    if (updatedFiles.length > 0) await corrections.clearUndoStack(projectId);
    await projects.update(
      projectId,
      hasMovedFile ? { status: "applied", updatedAt } : { updatedAt },
    );
  });
  return records;
}
