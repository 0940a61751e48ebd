import type { MoveRecord } from "../../domain/model/move";
import type { Ports } from "../ports";
import type { DirectoryHandle } from "../ports/directoryAccess";
import { commitOutcomes } from "./commitOutcomes";
import { DirectoryIndex } from "./directoryIndex";
import { reconcileEntries } from "./reconcileEntries";
import { refreshStaleFamilies } from "./refreshStaleFamilies";

/**
 * Records what an interrupted batch really did, and reverses a half-finished
 * move. Rejects while an entry cannot be settled; no scan or batch may run
 * then. The caller holds `batchMutex`.
 */
export async function recoverProject(
  ports: Ports,
  projectId: string,
  directory: DirectoryHandle,
): Promise<MoveRecord[]> {
  const entries = await ports.database.moveJournal.listByProject(projectId);
  const { outcomes, untouchedEntries, pendingError } = await reconcileEntries(
    ports,
    projectId,
    new DirectoryIndex(directory),
    entries.map((entry) => ({ entry })),
  );
  const records =
    entries.length > 0
      ? await commitOutcomes(ports, projectId, outcomes, untouchedEntries)
      : [];
  await refreshStaleFamilies(ports, projectId);
  if (pendingError) throw pendingError;
  return records;
}
