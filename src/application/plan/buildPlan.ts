import type { CleanupPlan } from "../../domain/model/plan";
import { createPlan } from "../../domain/plan/createPlan";
import { recoverProject } from "../moves/recoverProject";
import type { Ports } from "../ports";
import { withProjectDirectory } from "../projects/withProjectDirectory";
import { readReviewContents } from "./readReviewContents";

/** A later status stays, so that a new plan does not hide that files have moved. */
function markPlanned(ports: Ports, projectId: string): Promise<void> {
  return ports.database.runTransaction(async ({ projects }) => {
    if ((await projects.findById(projectId))?.status !== "scanned") return;
    const updatedAt = ports.getCurrentTime();
    await projects.update(projectId, { status: "planned", updatedAt });
  });
}

/** Rejects with "accessLost" or "reviewNameOccupied". */
export function buildPlan(
  ports: Ports,
  projectId: string,
): Promise<CleanupPlan> {
  const { batchMutex, database } = ports;
  return withProjectDirectory(ports, projectId, async (directory) => {
    const unfinishedIds = await database.moveJournal.listUnfinishedProjectIds();
    if (unfinishedIds.includes(projectId)) {
      await batchMutex.runExclusive(() =>
        recoverProject(ports, projectId, directory),
      );
    }
    const review = await readReviewContents(directory);
    const files = await database.files.listPlacements(projectId);
    const plan = createPlan({ id: ports.createId(), projectId, files, review });
    await markPlanned(ports, projectId);
    return plan;
  });
}
