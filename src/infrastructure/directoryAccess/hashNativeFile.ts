import uniqueId from "lodash/uniqueId";
import type { DirectoryAccessModule } from "../../../modules/directory-access/types";
import type { FileDigest } from "../../application/ports/directoryAccess";
import { throwIfCancelled } from "../../application/support/task";
import { SheafError } from "../../domain/errors";
import { awaitNativeCall } from "./nativeErrors";

/** Rejects as soon as `signal` aborts, because a stalled read may never end. */
export function hashNativeFile(
  nativeModule: DirectoryAccessModule,
  handleId: string,
  fileId: string,
  signal: AbortSignal,
): Promise<FileDigest> {
  return new Promise((resolve, reject) => {
    throwIfCancelled(signal);
    const taskId = uniqueId("hash-");

    function cancelHash(): void {
      reject(new SheafError("cancelled", `${taskId} was aborted`));
      nativeModule.cancelHash(taskId);
    }

    signal.addEventListener("abort", cancelHash);
    awaitNativeCall(nativeModule.hashFile(handleId, fileId, taskId))
      .finally(() => signal.removeEventListener("abort", cancelHash))
      .then(resolve, reject);
  });
}
