import { SheafError } from "../../domain/errors";
import type { Ports } from "../ports";
import { removeUnrecordedExports } from "./removeUnrecordedExports";

const KEEP_AWAKE_TAG = "export";

/**
 * Runs `task` with a new id, which names its directory in the export storage.
 * If `task` rejects, the directory is removed.
 */
export async function withExportDirectory<Result>(
  ports: Ports,
  task: (exportId: string) => Promise<Result>,
): Promise<Result> {
  const exportId = ports.createId();
  await ports.keepAwake.activate(KEEP_AWAKE_TAG);
  try {
    await removeUnrecordedExports(ports);
    return await task(exportId);
  } catch (error) {
    await ports.exports.storage.removeDirectory(exportId);
    if (error instanceof SheafError) throw error;
    throw new SheafError("exportFailed", `Export "${exportId}" failed`, {
      cause: error,
    });
  } finally {
    await ports.keepAwake.deactivate(KEEP_AWAKE_TAG);
  }
}
