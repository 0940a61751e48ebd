import { analyzeFiles } from "../../domain/analysis/analyzeFiles";
import type { Correction } from "../../domain/model/correction";
import type { Family } from "../../domain/model/family";
import type { MoveRecord } from "../../domain/model/move";
import { reconcileFiles } from "../../domain/scan/reconcileFiles";
import type { HashedFile, ScannedTree } from "../../domain/scan/scannedTree";
import { getActiveWeights } from "../memory/getActiveWeights";
import type { Ports } from "../ports";
import type { FamilyRepository } from "../ports/repositories/families";
import { throwIfCancelled, yieldToEventLoop } from "../support/task";

export interface DirectoryScan {
  tree: ScannedTree<HashedFile>;
  vacatedFileIds: ReadonlySet<string>;
}

export interface ScanResult {
  /** Includes the files in Review. */
  fileCount: number;
  newFileCount: number;
}

function getHistoryFileIds(
  records: readonly MoveRecord[],
  corrections: readonly Correction[],
): Set<string> {
  const fileIds = [
    records.flatMap((record) => [record.fileId, record.supersededByFileId]),
    corrections.flatMap(({ fromFileId, toFileId }) => [fromFileId, toFileId]),
  ];
  return new Set(fileIds.flat().filter((fileId) => fileId !== null));
}

/** Records that each file is back, so that its history matches the disk. */
function createRestoreRecords(
  ports: Ports,
  records: readonly MoveRecord[],
  fileIds: readonly string[],
): MoveRecord[] {
  const latestRecords = new Map(
    records.map((record) => [record.fileId, record]),
  );
  return fileIds
    .flatMap((fileId) => latestRecords.get(fileId) ?? [])
    .map((record) => ({
      ...record,
      id: ports.createId(),
      state: "restored",
      error: null,
      at: ports.getCurrentTime(),
    }));
}

async function replaceFamilies(
  repository: FamilyRepository,
  previousFamilies: readonly Family[],
  families: readonly Family[],
): Promise<void> {
  const removedIds = new Set(previousFamilies.map(({ id }) => id));
  for (const { id } of families) removedIds.delete(id);
  await repository.removeAll([...removedIds]);
  await repository.saveAll(families);
}

/** Analyses `scan` and replaces the earlier result, entirely or not at all. */
export async function saveScan(
  ports: Ports,
  projectId: string,
  scan: DirectoryScan,
  signal: AbortSignal | undefined,
): Promise<ScanResult> {
  const { createId } = ports;
  const weights = await getActiveWeights(ports);
  // Reading in the same transaction keeps an edit made during the scan.
  return ports.database.runTransaction(async (repositories) => {
    const { files, families, moveRecords, corrections } = repositories;
    const previousFamilies = await families.listByProject(projectId);
    const knownFiles = await files.listByProject(projectId);
    const records = await moveRecords.listByProject(projectId);
    const historyFileIds = getHistoryFileIds(
      records,
      await corrections.listByProject(projectId),
    );
    await yieldToEventLoop();
    const changes = reconcileFiles({
      ...scan,
      projectId,
      knownFiles,
      historyFileIds,
      createId,
    });
    await yieldToEventLoop();
    const analysis = analyzeFiles({
      files: changes.trackedFiles,
      previousFamilies,
      weights,
      createId,
    });
    await yieldToEventLoop();

    const entries = analysis.files.concat(changes.detachedFiles);
    await files.removeAll(changes.removedFileIds);
    await files.saveAll(entries);
    await replaceFamilies(families, previousFamilies, analysis.families);
    await repositories.skippedFiles.replaceAll(
      projectId,
      scan.tree.skippedFiles,
    );
    await moveRecords.appendAll(
      createRestoreRecords(ports, records, changes.returnedFileIds),
    );
    await corrections.clearUndoStack(projectId);

    const fileCount = entries.filter(
      ({ location }) => location !== "missing",
    ).length;
    const scannedAt = ports.getCurrentTime();
    await repositories.projects.update(projectId, {
      status: "scanned",
      fileCount,
      scannedAt,
      updatedAt: scannedAt,
    });
    throwIfCancelled(signal);
    return { fileCount, newFileCount: changes.newFileCount };
  });
}
