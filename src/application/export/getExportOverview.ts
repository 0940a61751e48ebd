import type { ExportRecord } from "../../domain/model/exportRecord";
import type { Project } from "../../domain/model/project";
import { willUseFreeProject } from "../entitlement/gates";
import type { Ports } from "../ports";
import { getProject } from "../projects/getProject";
import { listProjectExports } from "./listProjectExports";

export interface ExportOverview {
  project: Project;
  /** Families of several files. */
  familyCount: number;
  batchCount: number;
  earlierExports: ExportRecord[];
  usesFreeProject: boolean;
}

export async function getExportOverview(
  ports: Ports,
  projectId: string,
): Promise<ExportOverview> {
  const project = await getProject(ports, projectId);
  const families = await ports.database.families.listByProject(projectId);
  const moveRecords = await ports.database.moveRecords.listByProject(projectId);
  return {
    project,
    familyCount: families.filter(({ memberCount }) => memberCount > 1).length,
    batchCount: new Set(moveRecords.map(({ batchId }) => batchId)).size,
    earlierExports: await listProjectExports(ports, projectId),
    usesFreeProject: await willUseFreeProject(ports, projectId),
  };
}
