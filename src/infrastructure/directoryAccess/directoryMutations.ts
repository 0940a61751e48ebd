import type {
  DirectoryAccessModule,
  EntryRecord,
} from "../../../modules/directory-access/types";
import type { DirectoryHandle } from "../../application/ports/directoryAccess";
import { type ErrorCode, getErrorCode, SheafError } from "../../domain/errors";
import { getParentPath } from "../../domain/paths";
import type { EntryIndex } from "./entryIndex";
import type { EntryResolver } from "./entryResolver";
import { awaitNativeCall } from "./nativeErrors";
import { assertValidName } from "./relativePaths";

// These are refusals, so the cached listings stay valid. After any other
// error the mutation may have succeeded.
const REFUSAL_CODES: ErrorCode[] = ["readOnly", "moveUnsupported"];

interface IndexedDirectory {
  id: string;
  index: EntryIndex;
}

/** Android leaves the result of a collision to the provider. */
function assertFreeName({ index }: IndexedDirectory, name: string): void {
  assertValidName(name);
  if (index.isOccupied(name)) {
    throw new SheafError("alreadyExists", `name ${name} is occupied`);
  }
}

export function createDirectoryMutations(
  nativeModule: DirectoryAccessModule,
  handleId: string,
  resolver: EntryResolver,
): Pick<DirectoryHandle, "createDirectory" | "moveFile" | "renameFile"> {
  async function getDirectory(path: string): Promise<IndexedDirectory> {
    return {
      id: await resolver.getDirectoryId(path),
      index: await resolver.getIndex(path),
    };
  }

  async function awaitMutation(
    call: Promise<EntryRecord>,
    affectedDirectories: IndexedDirectory[],
  ): Promise<EntryRecord> {
    try {
      return await awaitNativeCall(call);
    } catch (error) {
      if (!REFUSAL_CODES.includes(getErrorCode(error))) {
        for (const { id } of affectedDirectories) {
          resolver.invalidateListing(id);
        }
      }
      throw error;
    }
  }

  return {
    async createDirectory(parentPath, name) {
      const parent = await getDirectory(parentPath);
      assertFreeName(parent, name);
      const created = await awaitMutation(
        nativeModule.createDirectory(handleId, parent.id, name),
        [parent],
      );
      parent.index.addEntry(created);
      return created.name;
    },

    async moveFile(filePath, targetDirectoryPath) {
      const file = await resolver.getFile(filePath);
      const source = await getDirectory(getParentPath(filePath));
      const target = await getDirectory(targetDirectoryPath);
      assertFreeName(target, file.name);
      const moved = await awaitMutation(
        nativeModule.moveFile(handleId, file.id, source.id, target.id),
        [source, target],
      );
      source.index.removeEntry(file.name);
      target.index.addEntry(moved);
      return moved.name;
    },

    async renameFile(filePath, newName) {
      const file = await resolver.getFile(filePath);
      const parent = await getDirectory(getParentPath(filePath));
      assertFreeName(parent, newName);
      const renamed = await awaitMutation(
        nativeModule.renameFile(handleId, file.id, newName),
        [parent],
      );
      parent.index.removeEntry(file.name);
      parent.index.addEntry(renamed);
      return renamed.name;
    },
  };
}
