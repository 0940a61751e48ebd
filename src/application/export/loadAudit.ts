import { type Audit, buildAudit } from "../../domain/audit/audit";
import { SheafError } from "../../domain/errors";
import type { Ports } from "../ports";
import { yieldToEventLoop } from "../support/task";

/** Reads only the database, so it needs no access to the project's directory. */
export async function loadAudit(
  ports: Ports,
  projectId: string,
): Promise<Audit> {
  // One transaction, so that a move cannot land between two of the reads.
  const records = await ports.database.runTransaction(async (repositories) => {
    const project = await repositories.projects.findById(projectId);
    if (project === null) {
      throw new SheafError("projectNotFound", `No project has id ${projectId}`);
    }
    return {
      project,
      files: await repositories.files.listByProject(projectId),
      families: await repositories.families.listByProject(projectId),
      corrections: await repositories.corrections.listByProject(projectId),
      moveRecords: await repositories.moveRecords.listByProject(projectId),
      skippedFiles: await repositories.skippedFiles.listByProject(projectId),
    };
  });
  await yieldToEventLoop();
  return buildAudit(records, ports.getCurrentTime());
}
