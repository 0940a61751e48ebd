import { groupByKey } from "../grouping/groupByKey";
import type { Correction } from "../model/correction";
import type { Family } from "../model/family";
import type { FileEntry, SkippedFile } from "../model/file";
import type { MoveRecord } from "../model/move";
import type { Project, Timestamp } from "../model/project";

/** Everything that the database records about one project. */
interface ProjectRecords {
  project: Project;
  files: FileEntry[];
  families: Family[];
  /** Oldest first. */
  corrections: Correction[];
  /** Oldest first. */
  moveRecords: MoveRecord[];
  skippedFiles: SkippedFile[];
}

export interface AuditFamily {
  /** Null for the files that belong to no family. */
  family: Family | null;
  files: FileEntry[];
}

/** The one model that the PDF, CSV and JSON render. */
export interface Audit extends Omit<ProjectRecords, "files" | "families"> {
  generatedAt: Timestamp;
  /** Sorted by label. Each file that has a row is in exactly one entry. */
  families: AuditFamily[];
  /** Includes the missing files that have no row. */
  filesById: ReadonlyMap<string, FileEntry>;
  /** Oldest first. */
  moveRecordsByFileId: ReadonlyMap<string, MoveRecord[]>;
}

// Code unit order is the same on every phone, unlike `localeCompare`.
function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function sortFamilies(families: Family[]): Family[] {
  return families
    .map((family) => ({ family, sortKey: family.label.toLowerCase() }))
    .sort((left, right) => compareText(left.sortKey, right.sortKey))
    .map(({ family }) => family);
}

const ROLE_RANKS = { keep: 0, "also-keep": 1, staged: 2 };

/** Kept files come first, then higher scores. */
export function sortMembers(files: FileEntry[]): FileEntry[] {
  return [...files].sort(
    (left, right) =>
      ROLE_RANKS[left.role] - ROLE_RANKS[right.role] ||
      right.score - left.score ||
      compareText(left.relativePath, right.relativePath),
  );
}

export function buildAudit(
  { files, families, ...records }: ProjectRecords,
  generatedAt: Timestamp,
): Audit {
  const moveRecordsByFileId = groupByKey(
    records.moveRecords,
    ({ fileId }) => fileId,
  );
  // A deleted or renamed file keeps its entry for the history that names it.
  // Without a move of its own, its row would read as a file that still exists.
  const listedFiles = files.filter(
    ({ id, location }) => location !== "missing" || moveRecordsByFileId.has(id),
  );
  // A file in Review keeps its `familyId` after the family itself has gone.
  const familyIds = new Set<string | null>(families.map(({ id }) => id));
  const filesByFamilyId = groupByKey(listedFiles, ({ familyId }) =>
    familyIds.has(familyId) ? familyId : null,
  );
  const auditFamilies: AuditFamily[] = sortFamilies(families).map((family) => ({
    family,
    files: filesByFamilyId.get(family.id) ?? [],
  }));
  const filesWithoutFamily = filesByFamilyId.get(null);
  if (filesWithoutFamily) {
    auditFamilies.push({ family: null, files: filesWithoutFamily });
  }
  return {
    ...records,
    generatedAt,
    families: auditFamilies,
    filesById: new Map(files.map((file) => [file.id, file])),
    moveRecordsByFileId,
  };
}

export function getLatestMoveRecord(
  audit: Audit,
  fileId: string,
): MoveRecord | null {
  return audit.moveRecordsByFileId.get(fileId)?.at(-1) ?? null;
}

/** Null when `fileId` is null, or a rescan has removed the file's entry. */
export function getFilePath(
  audit: Audit,
  fileId: string | null,
): string | null {
  if (fileId === null) return null;
  return audit.filesById.get(fileId)?.relativePath ?? null;
}
