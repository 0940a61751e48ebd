import type { DirectoryHandle } from "../../../src/application/ports/directoryAccess";
import { SheafError } from "../../../src/domain/errors";
import { getBaseName, getParentPath } from "../../../src/domain/paths";
import type { FakeDirectory } from "./fakeDirectory";
import { FakeProvider } from "./fakeProvider";
import type { FakeOperation } from "./faults";

export function createFakeDirectoryHandle(
  directory: FakeDirectory,
  renewedBookmark: string | null,
): DirectoryHandle {
  const { tree, traits } = directory;
  const provider = new FakeProvider(tree, traits);
  let isClosed = false;
  directory.openHandleCount += 1;

  async function runCall<Result>(
    operation: FakeOperation,
    path: string,
    execute: (addsCounter: boolean) => Result,
  ): Promise<Result> {
    directory.callCounts[operation] += 1;
    if (traits.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, traits.delayMs));
    }
    const fault = directory.faults.matchCall(operation, path);
    const description = `${operation}("${path}")`;
    if (fault?.effect === "stall") return new Promise(() => {});
    if (fault?.effect === "callBefore") fault.callback();
    if (fault?.effect === "revokeAccess") directory.revokeAccess();
    if (isClosed || !directory.hasAccess) {
      throw new SheafError("accessLost", `${description} has no access`);
    }
    if (fault?.effect === "reject") {
      throw new SheafError(fault.code, `${description} failed by injection`);
    }
    const result = execute(fault?.effect === "renameSilently");
    if (fault?.effect === "rejectAfterSuccess") {
      const code = fault.code ?? "unknown";
      throw new SheafError(code, `${description} rejected after succeeding`);
    }
    return result;
  }

  return {
    renewedBookmark,
    isLocalStorage: traits.isLocalStorage,
    listDirectory: (path) =>
      runCall("listDirectory", path, () => provider.listDirectory(path)),
    hashFile: (path, signal) =>
      runCall("hashFile", path, () => {
        if (signal.aborted) {
          throw new SheafError("cancelled", "signal was aborted");
        }
        return provider.hashFile(path);
      }),
    getFileUri: (path) =>
      runCall("getFileUri", path, () => {
        tree.getFile(path);
        return `fake://${directory.locationId}/${encodeURI(path)}`;
      }),
    createDirectory: (parentPath, name) =>
      runCall("createDirectory", parentPath, (addsCounter) =>
        provider.createDirectory(parentPath, name, addsCounter),
      ),
    moveFile: (path, targetPath) =>
      runCall("moveFile", path, (addsCounter) => {
        if (!traits.canMove) {
          throw new SheafError("moveUnsupported", `cannot move "${path}"`);
        }
        const name = tree.findNode(path)?.name ?? getBaseName(path);
        return provider.relocateFile(path, targetPath, name, addsCounter);
      }),
    renameFile: (path, newName) =>
      runCall("renameFile", path, (addsCounter) =>
        provider.relocateFile(path, getParentPath(path), newName, addsCounter),
      ),
    async close() {
      if (!isClosed) directory.openHandleCount -= 1;
      isClosed = true;
    },
  };
}
