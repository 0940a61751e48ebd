import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import type { DirectoryEntry } from "../../../src/application/ports/directoryAccess";
import { SheafError } from "../../../src/domain/errors";
import {
  getBaseName,
  getCollisionKey,
  getParentPath,
  joinPath,
} from "../../../src/domain/paths";

interface TreeNode extends DirectoryEntry {
  content: string;
  /** Keyed by `FileTree.getKey`. Null unless `kind` is "directory". */
  children: Map<string, TreeNode> | null;
}

export function getContentHash(content: string): string {
  return bytesToHex(sha256(utf8ToBytes(content)));
}

export function getByteLength(text: string): number {
  return utf8ToBytes(text).length;
}

function createDirectoryNode(name: string): TreeNode {
  return {
    name,
    kind: "directory",
    sizeBytes: null,
    modifiedAt: null,
    content: "",
    children: new Map(),
  };
}

/** An in-memory file system with no permissions and no faults. */
export class FileTree {
  private readonly root = createDirectoryNode("");

  constructor(private readonly isCaseSensitive: boolean) {}

  findNode(path: string): TreeNode | undefined {
    if (path === "") return this.root;
    let node: TreeNode | undefined = this.root;
    for (const name of path.split("/")) {
      node = node?.children?.get(this.getKey(name));
    }
    return node;
  }

  getChildren(directoryPath: string): Map<string, TreeNode> {
    const children = this.findNode(directoryPath)?.children;
    if (children) return children;
    throw new SheafError("notFound", `no directory at "${directoryPath}"`);
  }

  getFile(filePath: string): TreeNode {
    const node = this.findNode(filePath);
    if (node && node.kind !== "directory") return node;
    throw new SheafError("notFound", `no file at "${filePath}"`);
  }

  /** Replaces any node of the same name in `directoryPath`. */
  insertNode(directoryPath: string, node: TreeNode): void {
    this.getChildren(directoryPath).set(this.getKey(node.name), node);
  }

  removeNode(path: string): void {
    const parent = this.findNode(getParentPath(path));
    parent?.children?.delete(this.getKey(getBaseName(path)));
  }

  createDirectories(directoryPath: string): void {
    if (this.findNode(directoryPath)) return;
    const parentPath = getParentPath(directoryPath);
    this.createDirectories(parentPath);
    this.insertNode(
      parentPath,
      createDirectoryNode(getBaseName(directoryPath)),
    );
  }

  listFilePaths(directoryPath = ""): string[] {
    return [...this.getChildren(directoryPath).values()].flatMap((node) => {
      const path = joinPath(directoryPath, node.name);
      return node.children ? this.listFilePaths(path) : [path];
    });
  }

  private getKey(name: string): string {
    return this.isCaseSensitive ? name : getCollisionKey(name);
  }
}
