import { SheafError } from "../../domain/errors";
import type { Project } from "../../domain/model/project";
import {
  getProjectAllowance,
  type ProjectAllowance,
} from "../entitlement/gates";
import type { Ports } from "../ports";
import type { PickedDirectory } from "../ports/directoryAccess";
import { findProjectByLocation } from "./findProjectByLocation";
import { removeProject } from "./removeProject";
import { saveDirectoryBookmark } from "./saveDirectoryBookmark";

function isCreationAllowed(
  allowance: ProjectAllowance,
  replacedProjectId: string | undefined,
): boolean {
  if (allowance.kind === "freeInProgress") {
    return allowance.project.id === replacedProjectId;
  }
  return allowance.kind !== "upgradeRequired";
}

/**
 * Creates a draft project, or resolves with the one that the directory already
 * has, in which case nothing is replaced. Rejects with "proRequired".
 */
export async function createProject(
  ports: Ports,
  picked: PickedDirectory,
  { replacedProjectId }: { replacedProjectId?: string } = {},
): Promise<{ project: Project; isExisting: boolean }> {
  const existingProject = await findProjectByLocation(ports, picked.locationId);
  if (existingProject) {
    await saveDirectoryBookmark(ports, existingProject.id, picked.bookmark);
    return { project: existingProject, isExisting: true };
  }

  const allowance = await getProjectAllowance(ports);
  if (!isCreationAllowed(allowance, replacedProjectId)) {
    throw new SheafError(
      "proRequired",
      `allowance "${allowance.kind}" permits no further project`,
    );
  }

  const createdAt = ports.getCurrentTime();
  const project: Project = {
    id: ports.createId(),
    name: picked.displayName,
    directoryDisplayName: picked.displayName,
    directoryLocationId: picked.locationId,
    status: "draft",
    fileCount: 0,
    createdAt,
    updatedAt: createdAt,
    scannedAt: null,
    isFreeProject: allowance.kind !== "pro",
  };
  await saveDirectoryBookmark(ports, project.id, picked.bookmark);
  // Before the insert, so that a failure never leaves two free projects.
  if (replacedProjectId) await removeProject(ports, replacedProjectId);
  await ports.database.projects.insert(project);
  return { project, isExisting: false };
}
