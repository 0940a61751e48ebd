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

async function compareFile(
  directory: DirectoryHandle,
  { file, paths }: SampledFile,
): Promise<"same" | "different" | "notDownloaded"> {
  for (const path of paths) {
    try {
      const { sha256 } = await hashFile(directory, path, file.sizeBytes);
      if (sha256 === file.sha256) return "same";
    } catch (error) {
      const code = getErrorCode(error);
      if (code === "accessLost") throw error;
      if (code === "notDownloaded") return code;
    }
  }
  return "different";
}

/** Most compared files must match. The recorded location breaks a tie. */
async function isSameDirectory(
  ports: Ports,
  project: Project,
  picked: PickedDirectory,
): Promise<boolean> {
  const owner = await findProjectByLocation(ports, picked.locationId);
  if (owner && owner.id !== project.id) return false;
  const sample = await sampleFiles(ports, project.id);
  if (sample.length === 0) return true;

  const directory = await ports.directoryAccess.openDirectory(picked.bookmark);
  try {
    const results = await runConcurrently(sample, HASH_CONCURRENCY, (file) =>
      compareFile(directory, file),
    );
    const lead =
      results.filter((result) => result === "same").length -
      results.filter((result) => result === "different").length;
    return lead > 0 || (lead === 0 && owner !== undefined);
  } finally {
    await directory.close();
  }
}

/** On Android, every pick of one directory shares one grant. */
async function releaseUnusedGrant(
  ports: Ports,
  locationId: string,
  bookmark: string | null,
): Promise<void> {
  if (bookmark === null) return;
  if (await findProjectByLocation(ports, locationId)) return;
  // Releasing fails when the grant has already ended, which is the goal.
  await ports.directoryAccess.releaseDirectory(bookmark).catch(() => undefined);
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
