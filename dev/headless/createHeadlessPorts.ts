import { randomUUID } from "node:crypto";
import { Mutex } from "async-mutex";
import { saveEntitlement } from "../../src/application/entitlement/saveEntitlement";
import type { Ports } from "../../src/application/ports";
import type { Database } from "../../src/application/ports/database";
import type { DirectoryAccess } from "../../src/application/ports/directoryAccess";
import { listProjects } from "../../src/application/projects/listProjects";
import { saveDirectoryBookmark } from "../../src/application/projects/saveDirectoryBookmark";
import { createFakeBilling } from "../../test/fakes/billing";
import { createFakeDevice } from "../../test/fakes/device";
import { createNodeExportPorts } from "./nodeExportPorts";

/**
 * The database file is the only state. Secure storage is in memory and filled
 * here: the Node adapter's bookmark is its `locationId`, and Pro is owned so
 * that one database can hold several directories.
 */
export async function createHeadlessPorts(
  database: Database,
  directoryAccess: DirectoryAccess,
): Promise<Ports> {
  const ports: Ports = {
    ...createFakeDevice(),
    createId: () => randomUUID(),
    getCurrentTime: () => Date.now(),
    database,
    directoryAccess,
    billing: createFakeBilling(),
    exports: createNodeExportPorts(),
    batchMutex: new Mutex(),
  };
  await saveEntitlement(ports, "headless");
  for (const { id, directoryLocationId } of await listProjects(ports)) {
    await saveDirectoryBookmark(ports, id, directoryLocationId);
  }
  return ports;
}
