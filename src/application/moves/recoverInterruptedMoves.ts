import type { MoveRecord } from "../../domain/model/move";
import type { Ports } from "../ports";
import { withProjectDirectory } from "../projects/withProjectDirectory";
import { recoverProject } from "./recoverProject";
import { refreshStaleFamilies } from "./refreshStaleFamilies";

interface ProjectRecovery {
  projectId: string;
  /** Empty when the batch was interrupted between two files. */
  records: MoveRecord[];
  /** True until the directory is readable and writable again. */
  isWaitingForAccess: boolean;
}

/** One item for each project whose batch was interrupted. */
export type RecoveryReport = ProjectRecovery[];

async function recoverAtLaunch(
  ports: Ports,
  projectId: string,
): Promise<ProjectRecovery> {
  await refreshStaleFamilies(ports, projectId);
  const entries = await ports.database.moveJournal.listByProject(projectId);
  if (entries.length === 0) {
    return { projectId, records: [], isWaitingForAccess: false };
  }
  try {
    const records = await withProjectDirectory(ports, projectId, (directory) =>
      recoverProject(ports, projectId, directory),
    );
    return { projectId, records, isWaitingForAccess: false };
  } catch {
    // One project's storage must not stop the launch. The entries stay in the
    // journal, and the project's next scan or batch reports the cause.
    return { projectId, records: [], isWaitingForAccess: true };
  }
}

export function recoverInterruptedMoves(ports: Ports): Promise<RecoveryReport> {
  return ports.batchMutex.runExclusive(async () => {
    const report: RecoveryReport = [];
    const { moveJournal } = ports.database;
    for (const projectId of await moveJournal.listUnfinishedProjectIds()) {
      report.push(await recoverAtLaunch(ports, projectId));
    }
    return report;
  });
}
