import { type Audit, buildAudit } from "../../domain/audit/audit";
import type { Ports } from "../ports";
import { getProject } from "../projects/getProject";
import { yieldToEventLoop } from "../support/task";

/** Reads only the database, so it needs no access to the project's directory. */
export async function loadAudit(
  ports: Ports,
  projectId: string,
): Promise<Audit> {
  const project = await getProject(ports, projectId);
  // One transaction, so that a move cannot land between two of the reads.
  const records = await ports.database.runTransaction(async (repositories) => ({
    project,
    files: await repositories.files.listByProject(projectId),
    families: await repositories.families.listByProject(projectId),
    corrections: await repositories.corrections.listByProject(projectId),
    moveRecords: await repositories.moveRecords.listByProject(projectId),
    skippedFiles: await repositories.skippedFiles.listByProject(projectId),
  }));
  await yieldToEventLoop();
  return buildAudit(records, ports.getCurrentTime());
}
