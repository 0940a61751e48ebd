import type {
  DirectoryAccessModule,
  ListingRecord,
  OpenedDirectoryRecord,
} from "../../../modules/directory-access/types";
import type {
  DirectoryAccess,
  DirectoryHandle,
} from "../../application/ports/directoryAccess";
import { createDirectoryMutations } from "./directoryMutations";
import { toAddressableEntries } from "./entryIndex";
import { createEntryResolver } from "./entryResolver";
import { hashNativeFile } from "./hashNativeFile";
import { awaitNativeCall } from "./nativeErrors";

function createHandle(
  nativeModule: DirectoryAccessModule,
  { handleId, rootId, renewedBookmark, isLocalStorage }: OpenedDirectoryRecord,
): DirectoryHandle {
  async function fetchListing(directoryId: string): Promise<ListingRecord> {
    const { entries, isComplete } = await awaitNativeCall(
      nativeModule.listDirectory(handleId, directoryId),
    );
    return { entries: toAddressableEntries(entries), isComplete };
  }

  const resolver = createEntryResolver(rootId, fetchListing);

  return {
    renewedBookmark,
    isLocalStorage,
    async listDirectory(directoryPath) {
      const directoryId = await resolver.getDirectoryId(directoryPath);
      const listing = await fetchListing(directoryId);
      if (listing.isComplete) {
        resolver.replaceListing(directoryId, listing.entries);
      }
      return listing;
    },
    async hashFile(filePath, signal) {
      const file = await resolver.getFile(filePath);
      return hashNativeFile(nativeModule, handleId, file.id, signal);
    },
    async getFileUri(filePath) {
      const file = await resolver.getFile(filePath);
      return awaitNativeCall(nativeModule.getFileUri(handleId, file.id));
    },
    ...createDirectoryMutations(nativeModule, handleId, resolver),
    close: () => awaitNativeCall(nativeModule.closeDirectory(handleId)),
  };
}

/** The production adapter over `modules/directory-access`. */
export function createDirectoryAccess(
  nativeModule: DirectoryAccessModule,
): DirectoryAccess {
  return {
    pickDirectory: () => awaitNativeCall(nativeModule.pickDirectory()),
    async openDirectory(bookmark) {
      const opened = await awaitNativeCall(
        nativeModule.openDirectory(bookmark),
      );
      return createHandle(nativeModule, opened);
    },
    releaseDirectory: (bookmark) =>
      awaitNativeCall(nativeModule.releaseDirectory(bookmark)),
  };
}
