import type { SkippedFile, SkipReason } from "../model/file";
import { MAX_SCAN_DEPTH } from "./limits";

type EntryKind =
  "file" | "directory" | "symlink" | "package" | "virtual" | "notDownloaded";

const LOCK_FILE_PREFIX = "~$";
const SYSTEM_FILE_PATTERN = /^(thumbs\.db|desktop\.ini)$/i;

const NON_DOCUMENT_REASONS: ReadonlySet<SkipReason> = new Set([
  "hidden",
  "lockFile",
  "systemFile",
]);

/** `parentDepth` is the depth of the directory that holds the entry. */
export function getSkipReason(
  { name, kind }: { name: string; kind: EntryKind },
  parentDepth: number,
): SkipReason | null {
  if (name.startsWith(".")) return "hidden";
  if (kind === "directory") {
    return parentDepth >= MAX_SCAN_DEPTH ? "tooDeep" : null;
  }
  if (name.startsWith(LOCK_FILE_PREFIX)) return "lockFile";
  if (SYSTEM_FILE_PATTERN.test(name)) return "systemFile";
  return kind === "file" ? null : kind;
}

/** False for what the system or an editor leaves behind. */
export function canContainDocuments({ reason }: SkippedFile): boolean {
  return !NON_DOCUMENT_REASONS.has(reason);
}
