import once from "lodash/once";
import type { FilePlacement } from "../model/file";
import type { CleanupPlan, KeptFile, PlannedMove } from "../model/plan";
import { getCollisionKey } from "../paths";
import { ReviewLayout, type ReviewEntry } from "./reviewLayout";

export interface ReviewContents {
  /** "Review", or the spelling of the directory that already exists. */
  directoryName: string;
  entries: ReviewEntry[];
}

interface PlanInput {
  id: string;
  projectId: string;
  files: readonly FilePlacement[];
  review: ReviewContents;
}

function createLayout({ files, review }: PlanInput): ReviewLayout {
  // The path of a file that has left Review stays reserved. Otherwise its
  // restore would take another file.
  const reservedEntries: ReviewEntry[] = [];
  for (const { reviewPath } of files) {
    if (reviewPath === null) continue;
    reservedEntries.push({ path: reviewPath, isDirectory: false });
  }
  const getSourceKeys = once(
    () =>
      new Set(
        files
          .filter(({ location }) => location === "original")
          .map(({ relativePath }) => getCollisionKey(relativePath)),
      ),
  );
  return new ReviewLayout(
    review.directoryName,
    reservedEntries.concat(review.entries),
    (path) => getSourceKeys().has(getCollisionKey(path)),
  );
}

function countKeptWholeFamilies(files: readonly FilePlacement[]): number {
  const seenIds = new Set<string>();
  const keptWholeIds = new Set<string | null>();
  for (const { familyId, location } of files) {
    if (familyId === null || location === "missing") continue;
    if (seenIds.has(familyId)) keptWholeIds.add(familyId);
    seenIds.add(familyId);
  }
  for (const { familyId, location, role } of files) {
    if (location !== "missing" && role === "staged") {
      keptWholeIds.delete(familyId);
    }
  }
  return keptWholeIds.size;
}

/** Moves and kept files are in path order, so listing order changes no suffix. */
export function createPlan(input: PlanInput): CleanupPlan {
  const { id, projectId, files, review } = input;
  const layout = createLayout(input);
  const moves: PlannedMove[] = [];
  const keptFiles: KeptFile[] = [];
  let totalBytes = 0;

  const presentFiles = files
    .filter(({ location }) => location === "original")
    .sort((a, b) => (a.relativePath < b.relativePath ? -1 : 1));
  for (const file of presentFiles) {
    const { familyId, relativePath, supersededByFileId, choice } = file;
    // The last scan could not read the file, and lists it as skipped.
    if (familyId === null) continue;
    if (file.role !== "staged" || supersededByFileId === null) {
      const isKeptByUser =
        choice?.role === "keep" || choice?.role === "also-keep";
      keptFiles.push({ fileId: file.id, familyId, relativePath, isKeptByUser });
      continue;
    }
    totalBytes += file.sizeBytes;
    moves.push({
      fileId: file.id,
      familyId,
      fromPath: relativePath,
      toPath: layout.assignTargetPath(relativePath),
      sizeBytes: file.sizeBytes,
      sha256: file.sha256,
      supersededByFileId,
    });
  }

  return {
    id,
    projectId,
    reviewDirectoryName: review.directoryName,
    moves,
    keptFiles,
    existingReviewPaths: review.entries
      .filter(({ isDirectory }) => !isDirectory)
      .map(({ path }) => path.slice(review.directoryName.length + 1))
      .sort(),
    totalBytes,
    keptWholeFamilyCount: countKeptWholeFamilies(files),
  };
}
