import type {
  DirectoryAccessModule,
  EntryRecord,
} from "../../../modules/directory-access/types";
import type { DirectoryHandle } from "../../../src/application/ports/directoryAccess";
import { getErrorCode } from "../../../src/domain/errors";
import { getParentPath, joinPath } from "../../../src/domain/paths";
import type { FakeDirectory } from "../directory/fakeDirectory";
import { createFakeDirectoryHandle } from "../directory/fakeDirectoryHandle";

/** What differs between the Kotlin and the Swift module. */
interface PlatformSemantics {
  getId(path: string): string;
  getPath(id: string): string;
  /** Called with the former path of a moved or renamed file. */
  retireId(path: string): void;
  /** Called before each move, rename or creation. */
  prepareMutation(operation: "move" | "rename" | "create"): void;
  releaseGrant(): void;
}

export interface FakeNativeModule extends DirectoryAccessModule {
  directory: FakeDirectory;
  cancelledTaskIds: string[];
}

/** A native rejection is a plain `Error` with a `code`, not a `SheafError`. */
export function createCodedError(code: string): Error {
  return Object.assign(new Error(`native call failed with ${code}`), { code });
}

export function createFakeNativeModule(
  directory: FakeDirectory,
  platform: PlatformSemantics,
): FakeNativeModule {
  const { getId, getPath } = platform;
  const handlesById = new Map<string, DirectoryHandle>();
  const cancelledTaskIds: string[] = [];

  async function withHandle<Result>(
    handleId: string,
    call: (handle: DirectoryHandle) => Promise<Result>,
  ): Promise<Result> {
    const handle = handlesById.get(handleId);
    if (handle === undefined) throw createCodedError("accessLost");
    try {
      return await call(handle);
    } catch (error) {
      throw createCodedError(getErrorCode(error));
    }
  }

  function readEntry(directoryPath: string, name: string): EntryRecord {
    const path = joinPath(directoryPath, name);
    const node = directory.tree.findNode(path);
    if (node === undefined) throw new Error(`${path} does not exist`);
    const { kind, sizeBytes, modifiedAt } = node;
    return { id: getId(path), name, kind, sizeBytes, modifiedAt };
  }

  return {
    directory,
    cancelledTaskIds,
    pickDirectory: async () => directory.grantAccess(),
    async openDirectory(bookmark) {
      if (bookmark !== directory.locationId || !directory.hasAccess) {
        throw createCodedError("accessLost");
      }
      const handleId = `handle-${handlesById.size}`;
      handlesById.set(handleId, createFakeDirectoryHandle(directory, null));
      return {
        handleId,
        rootId: getId(""),
        renewedBookmark: directory.isBookmarkStale ? "renewed" : null,
        isLocalStorage: directory.traits.isLocalStorage,
      };
    },
    closeDirectory: (handleId) =>
      withHandle(handleId, (handle) => handle.close()),
    releaseDirectory: async () => platform.releaseGrant(),
    listDirectory: (handleId, directoryId) =>
      withHandle(handleId, async (handle) => {
        const path = getPath(directoryId);
        const { entries, isComplete } = await handle.listDirectory(path);
        return {
          entries: entries.map((entry) => ({
            ...entry,
            id: getId(joinPath(path, entry.name)),
          })),
          isComplete,
        };
      }),
    getFileUri: (handleId, fileId) =>
      withHandle(handleId, (handle) => handle.getFileUri(getPath(fileId))),
    hashFile: (handleId, fileId) =>
      withHandle(handleId, (handle) =>
        handle.hashFile(getPath(fileId), new AbortController().signal),
      ),
    cancelHash: (taskId) => void cancelledTaskIds.push(taskId),
    createDirectory: (handleId, parentId, name) =>
      withHandle(handleId, async (handle) => {
        platform.prepareMutation("create");
        const path = getPath(parentId);
        return readEntry(path, await handle.createDirectory(path, name));
      }),
    moveFile: (handleId, fileId, sourceDirectoryId, targetDirectoryId) =>
      withHandle(handleId, async (handle) => {
        platform.prepareMutation("move");
        const path = getPath(fileId);
        if (getPath(sourceDirectoryId) !== getParentPath(path)) {
          throw new Error("sourceDirectoryId is not the parent of fileId");
        }
        const targetPath = getPath(targetDirectoryId);
        const name = await handle.moveFile(path, targetPath);
        platform.retireId(path);
        return readEntry(targetPath, name);
      }),
    renameFile: (handleId, fileId, newName) =>
      withHandle(handleId, async (handle) => {
        platform.prepareMutation("rename");
        const path = getPath(fileId);
        const name = await handle.renameFile(path, newName);
        platform.retireId(path);
        return readEntry(getParentPath(path), name);
      }),
    getPrivateDirectory: async () => "file:///private/",
  };
}
