import type {
  DirectoryEntry,
  PickedDirectory,
} from "../../../src/application/ports/directoryAccess";
import { getBaseName, getParentPath } from "../../../src/domain/paths";
import {
  DEFAULT_TRAITS,
  FaultList,
  type FakeOperation,
  type Fault,
  type StorageTraits,
} from "./faults";
import { FileTree, getByteLength } from "./fileTree";

interface FakeFile {
  path: string;
  /** Defaults to `path`. */
  content?: string;
  /** Overrides the size that listings and digests report. */
  sizeBytes?: number | null;
  /** Defaults to a time after that of every earlier file. */
  modifiedAt?: number | null;
  kind?: DirectoryEntry["kind"];
}

export type FakeFileSpec = string | FakeFile;

export interface FakeDirectoryOptions extends Partial<StorageTraits> {
  /** False by default: phone storage ignores case and normalization form. */
  isCaseSensitive?: boolean;
}

const FIRST_MODIFIED_AT = Date.UTC(2025, 0, 6, 9);
const MODIFIED_AT_STEP_MS = 2 * 60 * 60 * 1000;

function createCallCounts(): Record<FakeOperation, number> {
  return {
    listDirectory: 0,
    hashFile: 0,
    getFileUri: 0,
    createDirectory: 0,
    moveFile: 0,
    renameFile: 0,
  };
}

/** A directory as other apps see it, with switches for storage faults. */
export class FakeDirectory {
  readonly tree: FileTree;
  readonly traits: StorageTraits;
  readonly faults = new FaultList();
  callCounts = createCallCounts();
  openHandleCount = 0;
  hasAccess = true;
  /** When true, the next `openDirectory` returns a renewed bookmark. */
  isBookmarkStale = false;
  private writeCount = 0;

  constructor(
    readonly locationId: string,
    readonly displayName: string,
    { isCaseSensitive = false, ...traits }: FakeDirectoryOptions,
  ) {
    this.tree = new FileTree(isCaseSensitive);
    this.traits = { ...DEFAULT_TRAITS, ...traits };
  }

  /** Creates missing parent directories, and replaces an existing file. */
  addFile(spec: FakeFileSpec): void {
    const file: FakeFile = typeof spec === "string" ? { path: spec } : spec;
    const {
      path,
      kind = "file",
      content = path,
      sizeBytes = getByteLength(content),
      modifiedAt = FIRST_MODIFIED_AT + this.writeCount * MODIFIED_AT_STEP_MS,
    } = file;
    this.writeCount += 1;
    if (kind === "directory") return this.tree.createDirectories(path);
    this.tree.createDirectories(getParentPath(path));
    this.tree.insertNode(getParentPath(path), {
      name: getBaseName(path),
      kind,
      sizeBytes,
      modifiedAt,
      content,
      children: null,
    });
  }

  writeFile(path: string, content: string): void {
    this.addFile({ path, content });
  }

  /** Removes a file, or a directory with everything in it. */
  removePath(path: string): void {
    this.tree.removeNode(path);
  }

  /** Returns null when `path` is not a file. */
  readFile(path: string): string | null {
    const node = this.tree.findNode(path);
    return node && node.kind !== "directory" ? node.content : null;
  }

  /** Sorted by UTF-16 code unit. */
  listFilePaths(): string[] {
    return this.tree.listFilePaths().sort();
  }

  /** Grants access, and returns what the system picker would. */
  grantAccess(): PickedDirectory {
    this.hasAccess = true;
    const { locationId, displayName } = this;
    return { bookmark: locationId, displayName, locationId };
  }

  revokeAccess(): void {
    this.hasAccess = false;
  }

  setTraits(traits: Partial<StorageTraits>): void {
    Object.assign(this.traits, traits);
  }

  injectFault(fault: Fault): void {
    this.faults.addFault(fault);
  }

  /** Removes the injected faults. Traits stay as they are. */
  clearFaults(): void {
    this.faults.clearFaults();
  }

  resetCallCounts(): void {
    this.callCounts = createCallCounts();
  }
}
