import type { Ports } from "../ports";
import { findProjectByLocation } from "./findProjectByLocation";

/** On Android, every pick of one directory shares one grant. */
export async function releaseUnusedGrant(
  ports: Ports,
  locationId: string,
  bookmark: string | null,
): Promise<void> {
  if (bookmark === null) return;
  if (await findProjectByLocation(ports, locationId)) return;
  // Releasing fails when the grant has already ended, which is the goal.
  await ports.directoryAccess.releaseDirectory(bookmark).catch(() => undefined);
}
