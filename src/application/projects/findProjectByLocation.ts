import type { Project } from "../../domain/model/project";
import type { Ports } from "../ports";
import { listProjects } from "./listProjects";

export async function findProjectByLocation(
  ports: Ports,
  locationId: string,
): Promise<Project | undefined> {
  const projects = await listProjects(ports);
  return projects.find((project) => project.directoryLocationId === locationId);
}
