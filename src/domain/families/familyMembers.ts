import partition from "lodash/partition";
import { isSigned } from "../edits/roleEdits";
import type { FileEntry, RetentionReason } from "../model/file";

export interface MemberSections {
  keep: FileEntry | undefined;
  /** The other members in their original location. */
  others: FileEntry[];
  inReview: FileEntry[];
}

function compareMembers(first: FileEntry, second: FileEntry): number {
  return (
    second.score - first.score ||
    (second.versionNumber ?? 0) - (first.versionNumber ?? 0) ||
    (second.modifiedAt ?? 0) - (first.modifiedAt ?? 0)
  );
}

/** Each section is ranked best first. Roles do not affect the order. */
export function getMemberSections(files: readonly FileEntry[]): MemberSections {
  const [inReview, present] = partition(
    [...files].sort(compareMembers),
    ({ location }) => location === "review",
  );
  return {
    keep: present.find(({ role }) => role === "keep"),
    others: present.filter(({ role }) => role !== "keep"),
    inReview,
  };
}

export interface Retention {
  reason: RetentionReason;
  /** False when "keep only one" would stage nothing, as with signed copies. */
  canKeepOnlyOne: boolean;
}

/** Why the default plan keeps more than the keep, or null if it does not. */
export function getRetention(files: readonly FileEntry[]): Retention | null {
  const retainedFiles = files.filter(
    ({ retentionReason, choice }) => retentionReason && !choice?.role,
  );
  const unsignedFile = retainedFiles.find((file) => !isSigned(file));
  if (unsignedFile?.retentionReason) {
    return { reason: unsignedFile.retentionReason, canKeepOnlyOne: true };
  }
  const reason = retainedFiles[0]?.retentionReason;
  return reason ? { reason, canKeepOnlyOne: false } : null;
}
