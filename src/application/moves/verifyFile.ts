import { getErrorCode } from "../../domain/errors";
import type { FileEntry } from "../../domain/model/file";
import type { MoveErrorCode } from "../../domain/model/move";
import { hashFile } from "../support/hashFile";
import type { DirectoryIndex } from "./directoryIndex";
import {
  isBatchInterruption,
  MoveFailure,
  toMoveErrorCode,
} from "./moveFailure";

type ScannedContent = Pick<FileEntry, "relativePath" | "sizeBytes" | "sha256">;

const FAILURE_CODES = {
  staged: { missing: "fileMissing", changed: "changedSinceScan" },
  kept: { missing: "keptFileMissing", changed: "keptFileChanged" },
} as const;

/** Rejects with a `MoveFailure` unless `file` still has its scanned bytes. */
export async function verifyFile(
  index: DirectoryIndex,
  file: ScannedContent,
  role: keyof typeof FAILURE_CODES,
  signal: AbortSignal | undefined,
): Promise<void> {
  const { relativePath: path, sizeBytes } = file;
  const { missing, changed } = FAILURE_CODES[role];

  async function findFailureCode(): Promise<MoveErrorCode | null> {
    const entry = await index.findEntry(path);
    if (!entry) return missing;
    // Reading the file would download it.
    if (entry.kind === "notDownloaded") return "notDownloaded";
    if (entry.kind !== "file") return changed;
    const { sha256 } = await hashFile(index.handle, path, sizeBytes, signal);
    return sha256 === file.sha256 ? null : changed;
  }

  const code = await findFailureCode().catch((error: unknown) => {
    if (isBatchInterruption(error)) throw error;
    return getErrorCode(error) === "notFound"
      ? missing
      : toMoveErrorCode(error);
  });
  if (code !== null) throw new MoveFailure(code, path);
}
