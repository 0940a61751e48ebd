import type { ExportRecord } from "../../domain/model/exportRecord";
import type { Ports } from "../ports";

/** The exports that include the project, alone or in a batch. Newest first. */
export async function listProjectExports(
  ports: Ports,
  projectId: string,
): Promise<ExportRecord[]> {
  const records = await ports.database.exportRecords.listAll();
  return records.filter((record) => record.projectIds.includes(projectId));
}
