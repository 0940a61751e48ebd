// Every decision about what is free and what needs Pro is in this module.

import { SheafError } from "../../domain/errors";
import type { Project } from "../../domain/model/project";
import type { Ports } from "../ports";
import { loadSettings } from "../settings/settings";
import { getEntitlement } from "./getEntitlement";
import { hasCompletedProject } from "./recordProjectCompletion";

export type ProjectAllowance =
  | { kind: "pro" }
  | { kind: "free" }
  /** The user can continue `project`, replace it, or upgrade. */
  | { kind: "freeInProgress"; project: Project }
  | { kind: "upgradeRequired" };

async function isProOwned(ports: Ports): Promise<boolean> {
  return (await getEntitlement(ports)).proOwned;
}

/** Decides whether a project can be created. Existing ones are never gated. */
export async function getProjectAllowance(
  ports: Ports,
): Promise<ProjectAllowance> {
  if (await isProOwned(ports)) return { kind: "pro" };
  if (await hasCompletedProject(ports)) return { kind: "upgradeRequired" };
  const [project] = await ports.database.projects.listSummaries();
  return project ? { kind: "freeInProgress", project } : { kind: "free" };
}

/** True when the project's next move or export uses up the free project. */
export async function willUseFreeProject(
  ports: Ports,
  projectId: string,
): Promise<boolean> {
  const allowance = await getProjectAllowance(ports);
  return (
    allowance.kind === "freeInProgress" && allowance.project.id === projectId
  );
}

export async function requireBatchExport(ports: Ports): Promise<void> {
  if (await isProOwned(ports)) return;
  throw new SheafError("proRequired", "batch export requires proOwned");
}

export async function isMemoryActive(ports: Ports): Promise<boolean> {
  if (!(await isProOwned(ports))) return false;
  return (await loadSettings(ports)).isMemoryEnabled;
}
