import type { ProjectSummary } from "../../domain/model/project";
import type { Ports } from "../ports";

/** Most recently updated first. */
export function listProjects(ports: Ports): Promise<ProjectSummary[]> {
  return ports.database.projects.listSummaries();
}
