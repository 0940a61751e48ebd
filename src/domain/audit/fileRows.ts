import type { FileEntry, FileRole } from "../model/file";
import type { MoveState } from "../model/move";
import type { Timestamp } from "../model/project";
import { type Audit, getLatestMoveRecord, sortMembers } from "./audit";
import type { AuditText } from "./auditText";

/** One line of the CSV, and one entry of the JSON's `files`. */
export interface FileRow {
  project: string;
  family: string | null;
  file: string;
  relativePath: string;
  sizeBytes: number;
  modifiedAt: string | null;
  sha256: string;
  role: FileRole;
  score: number;
  reasons: string;
  moveState: MoveState | null;
  /** When the file last moved to Review, even if it was restored since. */
  movedAt: string | null;
  familyId: string | null;
}

export function formatIsoDate(timestamp: Timestamp | null): string | null {
  return timestamp === null ? null : new Date(timestamp).toISOString();
}

/** The score reasons with their points, then the retention reason. */
function describeReasons(file: FileEntry, text: AuditText): string {
  const descriptions = file.reasons.map((reason) => {
    const sign = reason.points > 0 ? "+" : "";
    return `${text.describeScoreReason(reason)} (${sign}${reason.points})`;
  });
  if (file.retentionReason !== null) {
    descriptions.push(text.describeRetentionReason(file.retentionReason));
  }
  return descriptions.join("; ");
}

function getMovedAt(audit: Audit, fileId: string): Timestamp | null {
  const records = audit.moveRecordsByFileId.get(fileId);
  return records?.findLast(({ state }) => state === "moved")?.at ?? null;
}

export function* generateFileRows(
  audit: Audit,
  text: AuditText,
): Generator<FileRow> {
  for (const { family, files } of audit.families) {
    for (const file of sortMembers(files)) {
      yield {
        project: audit.project.name,
        family: family?.label ?? null,
        file: file.name,
        relativePath: file.relativePath,
        sizeBytes: file.sizeBytes,
        modifiedAt: formatIsoDate(file.modifiedAt),
        sha256: file.sha256,
        role: file.role,
        score: file.score,
        reasons: describeReasons(file, text),
        moveState: getLatestMoveRecord(audit, file.id)?.state ?? null,
        movedAt: formatIsoDate(getMovedAt(audit, file.id)),
        familyId: family?.id ?? null,
      };
    }
  }
}
