import type { Mutex } from "async-mutex";
import type { Billing } from "./billing";
import type { Database } from "./database";
import type { DevicePorts } from "./device";
import type { DirectoryAccess } from "./directoryAccess";
import type { ExportPorts } from "./export";

/** The first parameter of every use case. */
export interface Ports extends DevicePorts {
  database: Database;
  directoryAccess: DirectoryAccess;
  billing: Billing;
  exports: ExportPorts;
  /** Held during a scan, a move or restore batch, and journal recovery. */
  batchMutex: Mutex;
}
