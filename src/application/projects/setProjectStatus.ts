import type { ProjectStatus } from "../../domain/model/project";
import { recordProjectCompletion } from "../entitlement/recordProjectCompletion";
import type { Ports } from "../ports";

export async function setProjectStatus(
  ports: Ports,
  projectId: string,
  status: ProjectStatus,
): Promise<void> {
  if (status === "applied" || status === "exported") {
    await recordProjectCompletion(ports, projectId);
  }
  await ports.database.projects.update(projectId, {
    status,
    updatedAt: ports.getCurrentTime(),
  });
}
