import { SheafError } from "../../domain/errors";
import type { Project } from "../../domain/model/project";
import type { Ports } from "../ports";

export async function getProject(
  ports: Ports,
  projectId: string,
): Promise<Project> {
  const project = await ports.database.projects.findById(projectId);
  if (project) return project;
  throw new SheafError("projectNotFound", `no project has id "${projectId}"`);
}
