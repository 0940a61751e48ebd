import { loadAudit } from "../../src/application/export/loadAudit";
import { applyPlan } from "../../src/application/moves/applyPlan";
import { buildPlan } from "../../src/application/plan/buildPlan";
import type { Audit } from "../../src/domain/audit/audit";
import type { FakeFileSpec } from "../fakes/directory/fakeDirectoryAccess";
import { createScannedProject, type TestProject } from "./createScannedProject";

export async function createProjectAudit(
  files: readonly FakeFileSpec[],
): Promise<Audit> {
  const { ports, projectId } = await createScannedProject(files);
  return loadAudit(ports, projectId);
}

export async function applyDefaultPlan({ ports, projectId }: TestProject) {
  await applyPlan(ports, await buildPlan(ports, projectId));
}
