import { accessSync, constants, realpathSync, statSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { basename, join } from "node:path";
import { pathToFileURL } from "node:url";
import type {
  DirectoryAccess,
  DirectoryHandle,
} from "../../src/application/ports/directoryAccess";
import { type ErrorCode, SheafError } from "../../src/domain/errors";
import { getBaseName, getParentPath, joinPath } from "../../src/domain/paths";
import {
  assertRelativePath,
  assertValidName,
} from "../../src/infrastructure/directoryAccess/relativePaths";
import { encodeFileName } from "./fileNameEncoding";
import {
  computeDigest,
  readEntries,
  renameWithoutOverwrite,
} from "./nodeFileOperations";

type OperationKind = "read" | "mutation";

function toErrorCode(error: unknown, kind: OperationKind): ErrorCode {
  switch ((error as NodeJS.ErrnoException).code) {
    case "ENOENT":
    case "ENOTDIR":
      return "notFound";
    case "EEXIST":
      return "alreadyExists";
    case "ENAMETOOLONG":
      return "nameTooLong";
    case "ENOSPC":
    case "EDQUOT":
      return "storageFull";
    case "EXDEV":
      return "moveUnsupported";
    case "EACCES":
    case "EPERM":
    case "EROFS":
      return kind === "read" ? "unreadable" : "readOnly";
    default:
      return kind === "read" ? "unreadable" : "unknown";
  }
}

function assertReadableRoot(rootPath: string, code: ErrorCode): void {
  try {
    accessSync(rootPath, constants.R_OK | constants.X_OK);
  } catch (cause) {
    throw new SheafError(code, `${rootPath} cannot be read`, { cause });
  }
  if (!statSync(rootPath).isDirectory()) {
    throw new SheafError(code, `${rootPath} is not a directory`);
  }
}

/** `rootPath` is canonical, so any other real path implies a symlink. */
function resolveDirectory(rootPath: string, directoryPath: string): Buffer {
  assertRelativePath(directoryPath);
  const absolutePath = Buffer.concat([
    Buffer.from(rootPath),
    encodeFileName(directoryPath === "" ? "" : `/${directoryPath}`),
  ]);
  if (!realpathSync.native(absolutePath, "buffer").equals(absolutePath)) {
    throw new SheafError("notFound", `${directoryPath} contains a symlink`);
  }
  return absolutePath;
}

function resolveEntry(rootPath: string, entryPath: string): Buffer {
  assertRelativePath(entryPath);
  return Buffer.concat([
    resolveDirectory(rootPath, getParentPath(entryPath)),
    encodeFileName(`/${getBaseName(entryPath)}`),
  ]);
}

function createHandle(rootPath: string): DirectoryHandle {
  async function runOperation<Result>(
    kind: OperationKind,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await operation();
    } catch (cause) {
      assertReadableRoot(rootPath, "accessLost");
      if (cause instanceof SheafError) throw cause;
      throw new SheafError(toErrorCode(cause, kind), String(cause), { cause });
    }
  }

  function moveTo(
    filePath: string,
    directoryPath: string,
    name: string,
  ): Promise<string> {
    return runOperation("mutation", async () => {
      assertValidName(name);
      await renameWithoutOverwrite(
        resolveEntry(rootPath, filePath),
        resolveEntry(rootPath, joinPath(directoryPath, name)),
      );
      return name;
    });
  }

  return {
    renewedBookmark: null,
    isLocalStorage: true,
    listDirectory: (directoryPath) =>
      runOperation("read", async () => ({
        entries: await readEntries(resolveDirectory(rootPath, directoryPath)),
        isComplete: true,
      })),
    hashFile: (filePath, signal) =>
      runOperation("read", () =>
        computeDigest(resolveEntry(rootPath, filePath), signal),
      ),
    getFileUri: (filePath) =>
      runOperation("read", async () => {
        accessSync(resolveEntry(rootPath, filePath));
        return pathToFileURL(join(rootPath, filePath)).href;
      }),
    createDirectory: (parentPath, name) =>
      runOperation("mutation", async () => {
        assertValidName(name);
        await mkdir(resolveEntry(rootPath, joinPath(parentPath, name)));
        return name;
      }),
    moveFile: (filePath, targetDirectoryPath) =>
      moveTo(filePath, targetDirectoryPath, getBaseName(filePath)),
    renameFile: (filePath, newName) =>
      moveTo(filePath, getParentPath(filePath), newName),
    close: async () => {},
  };
}

/** A DirectoryAccess over Node's `fs` whose picker returns `pickedPath`. */
export function createNodeDirectoryAccess(pickedPath: string): DirectoryAccess {
  return {
    async pickDirectory() {
      assertReadableRoot(pickedPath, "accessDenied");
      const rootPath = realpathSync.native(pickedPath);
      return {
        bookmark: rootPath,
        displayName: basename(rootPath),
        locationId: rootPath,
      };
    },
    async openDirectory(bookmark) {
      assertReadableRoot(bookmark, "accessLost");
      return createHandle(realpathSync.native(bookmark));
    },
    releaseDirectory: async () => {},
  };
}
