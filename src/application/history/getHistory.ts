import { groupHistory } from "../../domain/history/groupHistory";
import type { HistoryBatch } from "../../domain/history/historyBatch";
import type { Ports } from "../ports";

/** Newest batch first. Needs no access to the directory. */
export function getHistory(
  ports: Ports,
  projectId: string,
): Promise<HistoryBatch[]> {
  return ports.database.runTransaction(async ({ files, moveRecords }) => {
    const records = await moveRecords.listByProject(projectId);
    const fileIds = records.map(({ fileId }) => fileId);
    return groupHistory(records, await files.getLocationsById(fileIds));
  });
}
