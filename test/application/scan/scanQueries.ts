import { buildPlan } from "../../../src/application/plan/buildPlan";
import { scanProject } from "../../../src/application/scan/scanProject";
import type { FileEntry } from "../../../src/domain/model/file";
import { applyDefaultPlan } from "../../support/createProjectAudit";
import {
  createScannedProject,
  type TestProject,
} from "../../support/createScannedProject";

export const OLD_VERSION = "report_v1.txt";
export const NEW_VERSION = "report_v2.txt";
export const VERSIONS = [OLD_VERSION, NEW_VERSION];

export function runScan({ ports, projectId }: TestProject) {
  return scanProject(ports, projectId);
}

export function listFiles({ ports, projectId }: TestProject) {
  return ports.database.files.listByProject(projectId);
}

export function listFamilies({ ports, projectId }: TestProject) {
  return ports.database.families.listByProject(projectId);
}

export function listSkippedFiles({ ports, projectId }: TestProject) {
  return ports.database.skippedFiles.listByProject(projectId);
}

export async function listScannedPaths(project: TestProject) {
  return (await listFiles(project)).map((file) => file.relativePath).sort();
}

/** The oldest entry with that original path. */
export async function getFile(
  project: TestProject,
  relativePath: string,
): Promise<FileEntry> {
  const files = await listFiles(project);
  const file = files.find((entry) => entry.relativePath === relativePath);
  if (!file) throw new Error(`no entry has relativePath "${relativePath}"`);
  return file;
}

export async function listPlannedPaths({ ports, projectId }: TestProject) {
  const plan = await buildPlan(ports, projectId);
  return plan.moves.map((move) => move.fromPath);
}

/** By default, `OLD_VERSION` is in Review and `NEW_VERSION` is kept. */
export async function createStagedProject(paths = VERSIONS) {
  const project = await createScannedProject(paths);
  await applyDefaultPlan(project);
  return project;
}
