import { createHash } from "node:crypto";
import {
  closeSync,
  constants,
  lstatSync,
  openSync,
  read,
  type Stats,
} from "node:fs";
import { readdir, rename } from "node:fs/promises";
import { promisify } from "node:util";
import clamp from "lodash/clamp";
import type {
  DirectoryEntry,
  FileDigest,
} from "../../src/application/ports/directoryAccess";
import { throwIfCancelled } from "../../src/application/support/task";
import { SheafError } from "../../src/domain/errors";
import { decodeFileName } from "./fileNameEncoding";

const MAX_CHUNK_BYTES = 1024 * 1024;
const MIN_CHUNK_BYTES = 4096;
// Without O_NONBLOCK, a file that was replaced by a FIFO would block `open`.
const READ_FLAGS =
  constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK;

const readChunk = promisify(read);

function getEntryKind(stats: Stats): DirectoryEntry["kind"] {
  if (stats.isFile()) return "file";
  if (stats.isDirectory()) return "directory";
  if (stats.isSymbolicLink()) return "symlink";
  return "virtual";
}

export async function readEntries(
  directoryPath: Buffer,
): Promise<DirectoryEntry[]> {
  const names = await readdir(directoryPath, { encoding: "buffer" });
  return names.flatMap((name) => {
    const entryPath = Buffer.concat([directoryPath, Buffer.from("/"), name]);
    const stats = lstatSync(entryPath, { throwIfNoEntry: false });
    if (stats === undefined) return [];
    return {
      name: decodeFileName(name),
      kind: getEntryKind(stats),
      sizeBytes: stats.isFile() ? stats.size : null,
      modifiedAt: Math.floor(stats.mtimeMs),
    };
  });
}

function assertRegularFile(filePath: Buffer): Stats {
  const stats = lstatSync(filePath);
  if (!stats.isFile()) {
    throw new SheafError("unreadable", `${filePath} is not a regular file`);
  }
  return stats;
}

export async function computeDigest(
  filePath: Buffer,
  signal: AbortSignal,
): Promise<FileDigest> {
  throwIfCancelled(signal);
  const { size } = assertRegularFile(filePath);
  // With a spare byte, one read both gets a small file and shows its end.
  const chunk = Buffer.allocUnsafe(
    clamp(size + 1, MIN_CHUNK_BYTES, MAX_CHUNK_BYTES),
  );
  const hash = createHash("sha256");
  let sizeBytes = 0;
  const descriptor = openSync(filePath, READ_FLAGS);
  try {
    for (;;) {
      const { bytesRead } = await readChunk(descriptor, { buffer: chunk });
      throwIfCancelled(signal);
      hash.update(chunk.subarray(0, bytesRead));
      sizeBytes += bytesRead;
      const isAtEnd =
        bytesRead === 0 || (bytesRead < chunk.length && sizeBytes === size);
      if (isAtEnd) return { sha256: hash.digest("hex"), sizeBytes };
    }
  } finally {
    closeSync(descriptor);
  }
}

/** Node has no RENAME_NOREPLACE, so this checks `targetPath` just before. */
export async function renameWithoutOverwrite(
  sourcePath: Buffer,
  targetPath: Buffer,
): Promise<void> {
  assertRegularFile(sourcePath);
  if (lstatSync(targetPath, { throwIfNoEntry: false }) !== undefined) {
    throw new SheafError("alreadyExists", `${targetPath} already exists`);
  }
  await rename(sourcePath, targetPath);
}
