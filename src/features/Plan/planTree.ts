import type { CleanupPlan } from "../../domain/model/plan";
import { getBaseName, getParentPath, joinPath } from "../../domain/paths";

interface TreeFile {
  key: string;
  name: string;
  depth: number;
}

export type PlanFile =
  | (TreeFile & { kind: "kept"; familyId: string })
  | (TreeFile & { kind: "moved"; familyId: string; reviewName: string })
  /** A file that Review already holds. */
  | (TreeFile & { kind: "existing" });

/** One directory of the project, merged with its counterpart under Review. */
export interface PlanDirectory {
  path: string;
  name: string;
  /** Null when Review will hold nothing from this directory. */
  reviewName: string | null;
  /** -1 for the root, so that its children have depth 0. */
  depth: number;
  parent: PlanDirectory | null;
  directories: PlanDirectory[];
  files: PlanFile[];
  // The counts include every subdirectory.
  moveCount: number;
  keptCount: number;
  keptByUserCount: number;
}

function createDirectory(
  path: string,
  parent: PlanDirectory | null,
): PlanDirectory {
  return {
    path,
    name: getBaseName(path),
    reviewName: null,
    depth: parent ? parent.depth + 1 : -1,
    parent,
    directories: [],
    files: [],
    moveCount: 0,
    keptCount: 0,
    keptByUserCount: 0,
  };
}

/** Finds directories by either of their paths, and creates the missing ones. */
class DirectoryLookup {
  readonly root = createDirectory("", null);
  private readonly byPath = new Map([["", this.root]]);
  /** The keys are relative to the Review directory. */
  private readonly byReviewPath = new Map([["", this.root]]);

  getByPath(path: string): PlanDirectory {
    const knownDirectory = this.byPath.get(path);
    if (knownDirectory) return knownDirectory;
    const parent = this.getByPath(getParentPath(path));
    const directory = createDirectory(path, parent);
    parent.directories.push(directory);
    this.byPath.set(path, directory);
    return directory;
  }

  getByReviewPath(reviewPath: string): PlanDirectory {
    const knownDirectory = this.byReviewPath.get(reviewPath);
    if (knownDirectory) return knownDirectory;
    const parent = this.getByReviewPath(getParentPath(reviewPath));
    const path = joinPath(parent.path, getBaseName(reviewPath));
    const directory = this.getByPath(path);
    this.linkReviewPath(directory, reviewPath);
    return directory;
  }

  /** The two paths can differ in letter case, or by a collision suffix. */
  linkReviewPath(directory: PlanDirectory, reviewPath: string): void {
    if (directory.parent === null || directory.reviewName !== null) return;
    directory.reviewName = getBaseName(reviewPath);
    this.byReviewPath.set(reviewPath, directory);
    this.linkReviewPath(directory.parent, getParentPath(reviewPath));
  }
}

/** Ignores letter case. A collator is too slow for 20,000 names. */
function sortByName<Item>(
  items: Iterable<Item>,
  getName: (item: Item) => string,
): Item[] {
  return Array.from(items, (item) => ({
    item,
    sortKey: getName(item).toLowerCase(),
  }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ item }) => item);
}

/** Keeps each family together, under the name of its first file. */
function sortFiles(files: readonly PlanFile[]): PlanFile[] {
  const groups = new Map<string, [PlanFile, ...PlanFile[]]>();
  for (const file of files) {
    const groupKey = file.kind === "existing" ? file.key : file.familyId;
    const group = groups.get(groupKey);
    if (group) group.push(file);
    else groups.set(groupKey, [file]);
  }
  return sortByName(groups.values(), (group) => group[0].name).flat();
}

function sortAndCount(directory: PlanDirectory): void {
  directory.files = sortFiles(directory.files);
  directory.directories = sortByName(directory.directories, ({ name }) => name);
  for (const child of directory.directories) {
    sortAndCount(child);
    directory.moveCount += child.moveCount;
    directory.keptCount += child.keptCount;
    directory.keptByUserCount += child.keptByUserCount;
  }
}

/** Returns the root. Within a family, kept files precede the ones that move. */
export function buildPlanTree(plan: CleanupPlan): PlanDirectory {
  const lookup = new DirectoryLookup();
  const reviewPrefixLength = plan.reviewDirectoryName.length + 1;

  for (const {
    fileId,
    familyId,
    relativePath,
    isKeptByUser,
  } of plan.keptFiles) {
    const directory = lookup.getByPath(getParentPath(relativePath));
    directory.keptCount += 1;
    if (isKeptByUser) directory.keptByUserCount += 1;
    directory.files.push({
      kind: "kept",
      key: fileId,
      name: getBaseName(relativePath),
      depth: directory.depth + 1,
      familyId,
    });
  }
  for (const { fileId, familyId, fromPath, toPath } of plan.moves) {
    const directory = lookup.getByPath(getParentPath(fromPath));
    const reviewPath = toPath.slice(reviewPrefixLength);
    lookup.linkReviewPath(directory, getParentPath(reviewPath));
    directory.moveCount += 1;
    directory.files.push({
      kind: "moved",
      key: fileId,
      name: getBaseName(fromPath),
      depth: directory.depth + 1,
      familyId,
      reviewName: getBaseName(reviewPath),
    });
  }
  for (const reviewPath of plan.existingReviewPaths) {
    const directory = lookup.getByReviewPath(getParentPath(reviewPath));
    directory.files.push({
      kind: "existing",
      key: `existing:${reviewPath}`,
      name: getBaseName(reviewPath),
      depth: directory.depth + 1,
    });
  }

  sortAndCount(lookup.root);
  return lookup.root;
}

/** True when the user chose to keep every file under `directory`. */
export function isLeftAlone(directory: PlanDirectory): boolean {
  const { moveCount, keptCount, keptByUserCount } = directory;
  return moveCount === 0 && keptCount > 0 && keptByUserCount === keptCount;
}
