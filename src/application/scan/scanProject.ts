import partition from "lodash/partition";
import sumBy from "lodash/sumBy";
import { SheafError } from "../../domain/errors";
import { canContainDocuments } from "../../domain/scan/skipRules";
import { recoverProject } from "../moves/recoverProject";
import type { Ports } from "../ports";
import type { DirectoryHandle } from "../ports/directoryAccess";
import { getProject } from "../projects/getProject";
import { withProjectDirectory } from "../projects/withProjectDirectory";
import { runExclusiveTask, type TaskOptions } from "../support/task";
import { findVacatedFileIds } from "./findVacatedFileIds";
import { hashTree } from "./hashTree";
import { listTree } from "./listTree";
import { openHashCache } from "./openHashCache";
import { saveScan, type DirectoryScan, type ScanResult } from "./saveScan";
import { INITIAL_SCAN_PROGRESS, type ScanProgress } from "./scanProgress";
import { createCachedLister } from "./scanReads";

async function readDirectory(
  { database }: Ports,
  projectId: string,
  directory: DirectoryHandle,
  { signal, onProgress }: TaskOptions<ScanProgress>,
): Promise<DirectoryScan> {
  let progress = INITIAL_SCAN_PROGRESS;
  function reportProgress(changes: Partial<ScanProgress>): void {
    progress = { ...progress, ...changes };
    onProgress?.(progress);
  }

  reportProgress({ phase: "listing" });
  const [stagedFiles, otherProjectsStagedFiles] = partition(
    await database.files.listInReview(),
    (file) => file.projectId === projectId,
  );
  const listEntries = createCachedLister(directory, signal);
  const listedTree = await listTree(
    listEntries,
    otherProjectsStagedFiles,
    (files) =>
      reportProgress({
        totalFileCount: files.length,
        currentFileName: files.at(-1)?.name ?? "",
      }),
  );

  const totalBytes = sumBy(listedTree.files, (file) => file.sizeBytes ?? 0);
  reportProgress({ phase: "hashing", totalBytes });
  const cache = await openHashCache(
    database.hashCache,
    projectId,
    listedTree.files,
  );
  const tree = await hashTree(directory, cache, listedTree, {
    signal,
    onFileScanned: (file) =>
      reportProgress({
        scannedFileCount: progress.scannedFileCount + 1,
        scannedBytes: progress.scannedBytes + (file.sizeBytes ?? 0),
        currentFileName: file.name,
      }),
  });

  reportProgress({ phase: "grouping", currentFileName: "" });
  const vacatedFileIds = await findVacatedFileIds(
    listEntries,
    stagedFiles,
    tree.files,
  );
  return { tree, vacatedFileIds };
}

/**
 * Scans or rescans the project's directory, and never changes it. Rejects with
 * "cancelled", "tooManyFiles", "accessLost" or, until one scan has completed,
 * "emptyDirectory". After a rejection the earlier result stands.
 */
export function scanProject(
  ports: Ports,
  projectId: string,
  options: TaskOptions<ScanProgress> = {},
): Promise<ScanResult> {
  return runExclusiveTask(ports, () =>
    withProjectDirectory(ports, projectId, async (directory) => {
      await recoverProject(ports, projectId, directory);
      const scan = await readDirectory(ports, projectId, directory, options);

      // Skipped documents complete the scan, so that the user sees the reasons.
      const { files, skippedFiles } = scan.tree;
      const isEmpty =
        files.length === 0 && !skippedFiles.some(canContainDocuments);
      const { scannedAt } = await getProject(ports, projectId);
      if (isEmpty && scannedAt === null) {
        throw new SheafError("emptyDirectory", "the directory holds no files");
      }
      return saveScan(ports, projectId, scan, options.signal);
    }),
  );
}
