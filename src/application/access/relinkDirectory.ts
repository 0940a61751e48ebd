import countBy from "lodash/countBy";
import { getErrorCode, SheafError } from "../../domain/errors";
import type { FileEntry } from "../../domain/model/file";
import type { Project } from "../../domain/model/project";
import { recoverProject } from "../moves/recoverProject";
import { getRoute } from "../moves/route";
import type { Ports } from "../ports";
import type {
  DirectoryHandle,
  PickedDirectory,
} from "../ports/directoryAccess";
import { findProjectByLocation } from "../projects/findProjectByLocation";
import { getBookmarkKey } from "../projects/getBookmarkKey";
import { getProject } from "../projects/getProject";
import { releaseUnusedGrant } from "../projects/releaseUnusedGrant";
import { saveDirectoryBookmark } from "../projects/saveDirectoryBookmark";
import { withProjectDirectory } from "../projects/withProjectDirectory";
import { hashFile } from "../support/hashFile";
import { runConcurrently } from "../support/runConcurrently";

const SAMPLE_SIZE = 20;
const HASH_CONCURRENCY = 4;

interface SampledFile {
  file: FileEntry;
  /** Several when an interrupted batch can have moved the file. */
  paths: string[];
}

/** Spread over the whole project. Empty files count only if there is no other. */
async function sampleFiles(
  { database }: Ports,
  projectId: string,
): Promise<SampledFile[]> {
  const entries = await database.moveJournal.listByProject(projectId);
  const routes = new Map(entries.map((item) => [item.fileId, getRoute(item)]));
  const files = (await database.files.listByProject(projectId)).filter(
    ({ location }) => location !== "missing",
  );
  const nonEmptyFiles = files.filter(({ sizeBytes }) => sizeBytes > 0);
  const candidates = nonEmptyFiles.length > 0 ? nonEmptyFiles : files;
  const step = Math.ceil(candidates.length / SAMPLE_SIZE);
  return candidates
    .filter((_file, index) => index % step === 0)
    .map((file) => ({
      file,
      paths: routes.get(file.id) ?? [file.reviewPath ?? file.relativePath],
    }));
}

type Comparison = "same" | "different" | "notDownloaded" | "missingFromReview";

async function compareFile(
  directory: DirectoryHandle,
  { file, paths }: SampledFile,
): Promise<Comparison> {
  let comparison: Comparison = "different";
  for (const path of paths) {
    try {
      const { sha256 } = await hashFile(directory, path, file.sizeBytes);
      if (sha256 === file.sha256) return "same";
    } catch (error) {
      const code = getErrorCode(error);
      if (code === "accessLost") throw error;
      if (code === "notDownloaded") return code;
      if (code === "notFound" && path === file.reviewPath) {
        comparison = "missingFromReview";
      }
    }
  }
  return comparison;
}

function isMatch(
  comparisons: readonly Comparison[],
  isRecordedLocation: boolean,
): boolean {
  const {
    same = 0,
    different = 0,
    missingFromReview = 0,
  } = countBy(comparisons);
  // The user may have emptied Review. At another location, an empty Review
  // suggests a backup from before the move.
  return isRecordedLocation
    ? same >= different
    : same > different + missingFromReview;
}

async function isSameDirectory(
  ports: Ports,
  project: Project,
  picked: PickedDirectory,
): Promise<boolean> {
  const owner = await findProjectByLocation(ports, picked.locationId);
  if (owner && owner.id !== project.id) return false;
  // A draft has no recorded file that another directory could contradict.
  if (project.scannedAt === null) return true;

  const sample = await sampleFiles(ports, project.id);
  const directory = await ports.directoryAccess.openDirectory(picked.bookmark);
  try {
    const comparisons = await runConcurrently(
      sample,
      HASH_CONCURRENCY,
      (file) => compareFile(directory, file),
    );
    return isMatch(comparisons, owner !== undefined);
  } finally {
    await directory.close();
  }
}

/**
 * Gives a project the directory that the user picked again, then runs any
 * waiting recovery. Rejects with "differentDirectory".
 */
export async function relinkDirectory(
  ports: Ports,
  projectId: string,
  picked: PickedDirectory,
): Promise<void> {
  const project = await getProject(ports, projectId);
  if (!(await isSameDirectory(ports, project, picked))) {
    await releaseUnusedGrant(ports, picked.locationId, picked.bookmark);
    const message = `"${picked.displayName}" does not hold the files of project ${projectId}`;
    throw new SheafError("differentDirectory", message);
  }

  const oldBookmark = await ports.secureStorage.getItem(
    getBookmarkKey(projectId),
  );
  await saveDirectoryBookmark(ports, projectId, picked.bookmark);
  await ports.database.projects.update(projectId, {
    directoryLocationId: picked.locationId,
    directoryDisplayName: picked.displayName,
  });
  await releaseUnusedGrant(ports, project.directoryLocationId, oldBookmark);
  await ports.batchMutex.runExclusive(() =>
    withProjectDirectory(ports, projectId, (directory) =>
      recoverProject(ports, projectId, directory),
    ),
  );
}
