import type {
  HashedFile,
  ListedFile,
  ScannedTree,
} from "../../domain/scan/scannedTree";
import type { DirectoryHandle, FileDigest } from "../ports/directoryAccess";
import { hashFile } from "../support/hashFile";
import { runConcurrently } from "../support/runConcurrently";
import type { HashCache } from "./openHashCache";
import { getReadFailureReason } from "./scanReads";

const HASH_CONCURRENCY = 8;

interface HashOptions {
  signal: AbortSignal | undefined;
  onFileScanned: (file: ListedFile) => void;
}

/** Hashes the files that `cache` lacks. A file that cannot be read is skipped. */
export async function hashTree(
  directory: DirectoryHandle,
  cache: HashCache,
  listedTree: ScannedTree<ListedFile>,
  { signal, onFileScanned }: HashOptions,
): Promise<ScannedTree<HashedFile>> {
  const skippedFiles = [...listedTree.skippedFiles];

  async function readDigest(file: ListedFile): Promise<FileDigest | null> {
    const { relativePath, sizeBytes } = file;
    let digest: FileDigest;
    try {
      digest = await hashFile(directory, relativePath, sizeBytes, signal);
    } catch (error) {
      const reason = getReadFailureReason(error);
      skippedFiles.push({ relativePath, isDirectory: false, reason });
      return null;
    }
    await cache.addDigest(file, digest);
    return digest;
  }

  async function scanFile(file: ListedFile): Promise<HashedFile | null> {
    const digest = cache.findDigest(file) ?? (await readDigest(file));
    onFileScanned(file);
    return (
      digest && { ...file, sizeBytes: digest.sizeBytes, sha256: digest.sha256 }
    );
  }

  try {
    const files = await runConcurrently(
      listedTree.files,
      HASH_CONCURRENCY,
      scanFile,
    );
    return { files: files.filter((file) => file !== null), skippedFiles };
  } finally {
    await cache.savePendingHashes();
  }
}
