import type {
  DirectoryListing,
  FileDigest,
} from "../../../src/application/ports/directoryAccess";
import { SheafError } from "../../../src/domain/errors";
import { joinPath } from "../../../src/domain/paths";
import type { StorageTraits } from "./faults";
import { getByteLength, getContentHash, type FileTree } from "./fileTree";

/** Applies the storage traits to each operation on the tree. */
export class FakeProvider {
  private readonly listingCounts = new Map<string, number>();

  constructor(
    private readonly tree: FileTree,
    private readonly traits: StorageTraits,
  ) {}

  listDirectory(directoryPath: string): DirectoryListing {
    const { reportsSizes, reportsDates, partialListingCount } = this.traits;
    const entries = [...this.tree.getChildren(directoryPath).values()].map(
      (node) => ({
        name: node.name,
        kind: node.kind,
        sizeBytes: reportsSizes ? node.sizeBytes : null,
        modifiedAt: reportsDates ? node.modifiedAt : null,
      }),
    );
    const listingCount = this.listingCounts.get(directoryPath) ?? 0;
    const isComplete = listingCount >= partialListingCount;
    this.listingCounts.set(directoryPath, isComplete ? 0 : listingCount + 1);
    return {
      entries: isComplete ? entries : entries.slice(0, entries.length / 2),
      isComplete,
    };
  }

  hashFile(filePath: string): FileDigest {
    const { kind, content, sizeBytes } = this.tree.getFile(filePath);
    if (kind !== "file") {
      const code = kind === "notDownloaded" ? kind : "unreadable";
      throw new SheafError(code, `"${filePath}" has kind "${kind}"`);
    }
    return {
      sha256: getContentHash(content),
      sizeBytes: sizeBytes ?? getByteLength(content),
    };
  }

  createDirectory(parentPath: string, name: string, addsCounter: boolean) {
    const actualName = this.chooseName(parentPath, name, addsCounter);
    this.tree.createDirectories(joinPath(parentPath, actualName));
    return actualName;
  }

  /** A move, a rename, or both. Returns the actual name. */
  relocateFile(
    filePath: string,
    directoryPath: string,
    name: string,
    addsCounter: boolean,
  ): string {
    const node = this.tree.getFile(filePath);
    const actualName = this.chooseName(directoryPath, name, addsCounter);
    this.tree.removeNode(filePath);
    this.tree.insertNode(directoryPath, { ...node, name: actualName });
    return actualName;
  }

  private chooseName(
    directoryPath: string,
    name: string,
    addsCounter: boolean,
  ): string {
    const { isReadOnly, isFull, maxNameBytes, onCollision } = this.traits;
    const path = joinPath(directoryPath, name);
    this.tree.getChildren(directoryPath);
    if (isReadOnly) throw new SheafError("readOnly", `cannot write "${path}"`);
    if (isFull) throw new SheafError("storageFull", `no space for "${path}"`);
    if (getByteLength(name) > maxNameBytes) {
      throw new SheafError("nameTooLong", `"${name}" exceeds maxNameBytes`);
    }
    if (!addsCounter) {
      if (!this.tree.findNode(path) || onCollision === "overwrite") return name;
      if (onCollision === "reject") {
        throw new SheafError("alreadyExists", `"${path}" exists`);
      }
    }
    for (let counter = 1; ; counter++) {
      const candidate = name.replace(/(\.[^.]+)?$/, ` (${counter})$1`);
      if (!this.tree.findNode(joinPath(directoryPath, candidate))) {
        return candidate;
      }
    }
  }
}
