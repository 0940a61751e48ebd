import chunk from "lodash/chunk";
import { refreshFamilies } from "../families/refreshFamilies";
import type { Ports } from "../ports";
import { yieldToEventLoop } from "../support/task";

const FAMILIES_PER_TRANSACTION = 50;

/** Recomputes the families that `commitOutcomes` marked. Needs no directory access. */
export async function refreshStaleFamilies(
  { database }: Ports,
  projectId: string,
): Promise<void> {
  const families = await database.moveJournal.listStaleFamilies(projectId);
  const familyIds = families.map(({ familyId }) => familyId);
  const chunks = chunk(familyIds, FAMILIES_PER_TRANSACTION);
  for (const [chunkIndex, chunkIds] of chunks.entries()) {
    if (chunkIndex > 0) await yieldToEventLoop();
    await database.runTransaction(async (repositories) => {
      await refreshFamilies(repositories, chunkIds);
      await repositories.moveJournal.removeStaleFamilies(chunkIds);
    });
  }
}
