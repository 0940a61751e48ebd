import type { Family } from "../../domain/model/family";
import { refreshFamilies } from "../families/refreshFamilies";
import type { Ports } from "../ports";
import { yieldToEventLoop } from "../support/task";

const MAX_CHUNK_MEMBER_COUNT = 250;

/** A family of more than `MAX_CHUNK_MEMBER_COUNT` files is a chunk of its own. */
function chunkByMemberCount(
  familyIds: readonly string[],
  families: readonly Family[],
): string[][] {
  const familiesById = new Map(families.map((family) => [family.id, family]));
  const chunks: string[][] = [];
  let chunkMemberCount = Infinity;
  for (const familyId of familyIds) {
    // A family that was entirely in Review has no record.
    const memberCount = familiesById.get(familyId)?.memberCount ?? 1;
    if (chunkMemberCount + memberCount > MAX_CHUNK_MEMBER_COUNT) {
      chunks.push([]);
      chunkMemberCount = 0;
    }
    chunks.at(-1)?.push(familyId);
    chunkMemberCount += memberCount;
  }
  return chunks;
}

/** Recomputes the families that `commitOutcomes` marked. Needs no directory access. */
export async function refreshStaleFamilies(
  { database }: Ports,
  projectId: string,
): Promise<void> {
  const staleRows = await database.moveJournal.listStaleFamilies(projectId);
  const familyIds = staleRows.map(({ familyId }) => familyId);
  const families = await database.families.listByIds(familyIds);
  const chunks = chunkByMemberCount(familyIds, families);
  for (const [chunkIndex, chunkIds] of chunks.entries()) {
    if (chunkIndex > 0) await yieldToEventLoop();
    await database.runTransaction(async (repositories) => {
      await refreshFamilies(repositories, chunkIds);
      await repositories.moveJournal.removeStaleFamilies(chunkIds);
    });
  }
}
