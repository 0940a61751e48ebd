import type { ExportRecord } from "../../domain/model/exportRecord";
import type { Project } from "../../domain/model/project";
import type { Ports } from "../ports";
import { listProjects } from "../projects/listProjects";

interface BatchOverview {
  /** Without drafts, which have nothing to audit. */
  projects: Project[];
  /** The exports of several projects, newest first. */
  earlierExports: ExportRecord[];
}

export async function getBatchOverview(ports: Ports): Promise<BatchOverview> {
  const projects = await listProjects(ports);
  const records = await ports.database.exportRecords.listAll();
  return {
    projects: projects.filter(({ status }) => status !== "draft"),
    earlierExports: records.filter(({ projectIds }) => projectIds.length > 1),
  };
}
