import { SheafError } from "../../domain/errors";
import { MAX_PROJECT_NAME_LENGTH } from "../../domain/model/project";
import type { Ports } from "../ports";
import { getProject } from "./getProject";

/** Changes the project's name only; the directory keeps its own. */
export async function renameProject(
  ports: Ports,
  projectId: string,
  name: string,
): Promise<void> {
  const trimmedName = name.trim();
  if (trimmedName === "" || trimmedName.length > MAX_PROJECT_NAME_LENGTH) {
    throw new SheafError(
      "invalidProjectName",
      `name must have 1 to ${MAX_PROJECT_NAME_LENGTH} characters, received ${trimmedName.length}`,
    );
  }
  await getProject(ports, projectId);
  await ports.database.projects.update(projectId, {
    name: trimmedName,
    updatedAt: ports.getCurrentTime(),
  });
}
