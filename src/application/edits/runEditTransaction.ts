import isEmpty from "lodash/isEmpty";
import partition from "lodash/partition";
import {
  capChanges,
  type WeightChanges,
} from "../../domain/edits/weightChanges";
import { SheafError } from "../../domain/errors";
import type { Correction } from "../../domain/model/correction";
import type { Timestamp } from "../../domain/model/project";
import { isMemoryActive } from "../entitlement/gates";
import type { FamilyChanges } from "../families/refreshFamilies";
import type { Ports } from "../ports";
import type { Repositories } from "../ports/database";

export interface EditResult extends FamilyChanges {
  correction: Correction;
}

interface EditTransaction {
  repositories: Repositories;
  currentTime: Timestamp;
  /** Resolves with the changes that were applied: none while memory is off. */
  changeWeights(changes: WeightChanges): Promise<WeightChanges>;
}

async function saveWeightChanges(
  { memoryWeights }: Repositories,
  changes: WeightChanges,
  updatedAt: Timestamp,
): Promise<WeightChanges> {
  const storedWeights = await memoryWeights.listAll();
  const weights = new Map(
    storedWeights.map(({ marker, weight }) => [marker, weight]),
  );
  const appliedChanges = capChanges(changes, weights);
  const [neutralWeights, updatedWeights] = partition(
    Object.entries(appliedChanges).map(([marker, change]) => ({
      marker,
      weight: (weights.get(marker) ?? 0) + change,
      updatedAt,
    })),
    ({ weight }) => weight === 0,
  );
  await memoryWeights.saveAll(updatedWeights);
  await memoryWeights.removeAll(neutralWeights.map(({ marker }) => marker));
  return appliedChanges;
}

/** Rejects with "batchInProgress" during a scan, a move or a restore. */
export async function runEditTransaction(
  ports: Ports,
  projectId: string,
  callback: (transaction: EditTransaction) => Promise<EditResult>,
): Promise<EditResult> {
  const canUseMemory = await isMemoryActive(ports);
  return ports.database.runTransaction(async (repositories) => {
    if (ports.batchMutex.isLocked()) {
      throw new SheafError("batchInProgress", "batchMutex is held");
    }
    const currentTime = ports.getCurrentTime();
    await repositories.projects.update(projectId, { updatedAt: currentTime });
    return callback({
      repositories,
      currentTime,
      changeWeights: async (changes) =>
        canUseMemory && !isEmpty(changes)
          ? saveWeightChanges(repositories, changes, currentTime)
          : {},
    });
  });
}
