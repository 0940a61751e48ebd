import type { Ports } from "../ports";
import { COMPLETED_PROJECT_KEY } from "./storageKeys";

export async function hasCompletedProject(ports: Ports): Promise<boolean> {
  return (await ports.secureStorage.getItem(COMPLETED_PROJECT_KEY)) !== null;
}

/**
 * Uses up the free project. The fact is in secure storage, not the database,
 * so it outlives a rescan and the project's removal.
 */
export async function recordProjectCompletion(
  ports: Ports,
  projectId: string,
): Promise<void> {
  if (await hasCompletedProject(ports)) return;
  await ports.secureStorage.setItem(COMPLETED_PROJECT_KEY, projectId);
}
