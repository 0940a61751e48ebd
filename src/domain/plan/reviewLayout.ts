import {
  getBaseName,
  getCollisionKey,
  getParentPath,
  joinPath,
} from "../paths";
import { addDirectorySuffix, addFileSuffix } from "./suffixedName";

export interface ReviewEntry {
  /** Includes the Review directory's own name. */
  path: string;
  isDirectory: boolean;
}

/** Assigns each moved file a path under Review that collides with nothing. */
export class ReviewLayout {
  private readonly entriesByKey = new Map<string, ReviewEntry>();
  private readonly targetDirectories = new Map<string, string>();

  constructor(
    reviewDirectoryName: string,
    existingEntries: readonly ReviewEntry[],
    private readonly isSourcePathOccupied: (path: string) => boolean,
  ) {
    this.targetDirectories.set("", reviewDirectoryName);
    for (const entry of existingEntries) this.addEntry(entry);
  }

  assignTargetPath(sourcePath: string): string {
    const sourceDirectory = getParentPath(sourcePath);
    const targetDirectory = this.assignDirectory(sourceDirectory);
    const originalName = getBaseName(sourcePath);
    // The file is renamed before it moves, so a new name must be free in both.
    const isOccupied = (name: string): boolean =>
      this.findEntry(targetDirectory, name) !== undefined ||
      (name !== originalName &&
        this.isSourcePathOccupied(joinPath(sourceDirectory, name)));

    let name = originalName;
    for (let counter = 2; isOccupied(name); counter++) {
      name = addFileSuffix(originalName, counter);
    }
    const path = joinPath(targetDirectory, name);
    this.addEntry({ path, isDirectory: false });
    return path;
  }

  /** Reuses a directory in any spelling, and adds a suffix if a file has the name. */
  private assignDirectory(sourceDirectory: string): string {
    const assignedPath = this.targetDirectories.get(sourceDirectory);
    if (assignedPath !== undefined) return assignedPath;

    const parentPath = this.assignDirectory(getParentPath(sourceDirectory));
    const originalName = getBaseName(sourceDirectory);
    let name = originalName;
    let entry = this.findEntry(parentPath, name);
    for (let counter = 2; entry && !entry.isDirectory; counter++) {
      name = addDirectorySuffix(originalName, counter);
      entry = this.findEntry(parentPath, name);
    }
    const path = entry?.path ?? joinPath(parentPath, name);
    this.addEntry({ path, isDirectory: true });
    this.targetDirectories.set(sourceDirectory, path);
    return path;
  }

  private findEntry(parentPath: string, name: string): ReviewEntry | undefined {
    return this.entriesByKey.get(getCollisionKey(joinPath(parentPath, name)));
  }

  private addEntry(entry: ReviewEntry): void {
    this.entriesByKey.set(getCollisionKey(entry.path), entry);
  }
}
