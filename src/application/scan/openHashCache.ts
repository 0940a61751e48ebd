import type { ListedFile } from "../../domain/scan/scannedTree";
import type { FileDigest } from "../ports/directoryAccess";
import type {
  CachedHash,
  HashCacheRepository,
} from "../ports/repositories/hashCache";

// A killed scan repeats at most this much work.
const MAX_PENDING_HASH_COUNT = 250;
const MAX_PENDING_BYTES = 32 * 1024 * 1024;

export interface HashCache {
  /** Finds nothing unless path, size and date are known and unchanged. */
  findDigest(file: ListedFile): FileDigest | undefined;
  addDigest(file: ListedFile, digest: FileDigest): Promise<void>;
  savePendingHashes(): Promise<void>;
}

/** Also discards the hashes of paths that are not in `listedFiles`. */
export async function openHashCache(
  repository: HashCacheRepository,
  projectId: string,
  listedFiles: readonly ListedFile[],
): Promise<HashCache> {
  const hashesByPath = new Map<string, CachedHash>();
  for (const hash of await repository.listByProject(projectId)) {
    hashesByPath.set(hash.relativePath, hash);
  }
  const unlistedPaths = new Set(hashesByPath.keys());
  for (const file of listedFiles) unlistedPaths.delete(file.relativePath);
  await repository.removeAll(projectId, [...unlistedPaths]);

  const pendingHashes: CachedHash[] = [];
  let pendingBytes = 0;

  function savePendingHashes(): Promise<void> {
    pendingBytes = 0;
    return repository.saveAll(projectId, pendingHashes.splice(0));
  }

  return {
    findDigest({ relativePath, sizeBytes, modifiedAt }) {
      const hash = hashesByPath.get(relativePath);
      const isUnchanged =
        hash?.sizeBytes === sizeBytes && hash.modifiedAt === modifiedAt;
      return isUnchanged ? hash : undefined;
    },
    async addDigest({ relativePath, sizeBytes, modifiedAt }, digest) {
      // Differing sizes mean that the file changed after it was listed.
      if (modifiedAt === null || sizeBytes !== digest.sizeBytes) return;
      const { sha256 } = digest;
      pendingHashes.push({ relativePath, sizeBytes, modifiedAt, sha256 });
      pendingBytes += sizeBytes;
      if (
        pendingHashes.length >= MAX_PENDING_HASH_COUNT ||
        pendingBytes >= MAX_PENDING_BYTES
      ) {
        await savePendingHashes();
      }
    },
    savePendingHashes,
  };
}
