import type { PlanDirectory, PlanFile } from "./planTree";

export type PlanRow =
  | PlanFile
  | {
      kind: "directory";
      key: string;
      directory: PlanDirectory;
      isExpanded: boolean;
    };

interface RowOptions {
  showsOnlyMoves: boolean;
  collapsedPaths: ReadonlySet<string>;
}

/** Flattens the tree. A directory's own files precede its subdirectories. */
export function listPlanRows(
  root: PlanDirectory,
  { showsOnlyMoves, collapsedPaths }: RowOptions,
): PlanRow[] {
  const rows: PlanRow[] = [];
  function addChildren(parent: PlanDirectory): void {
    for (const file of parent.files) {
      if (!showsOnlyMoves || file.kind === "moved") rows.push(file);
    }
    for (const directory of parent.directories) {
      if (showsOnlyMoves && directory.moveCount === 0) continue;
      const isExpanded = !collapsedPaths.has(directory.path);
      const key = `directory:${directory.path}`;
      rows.push({ kind: "directory", key, directory, isExpanded });
      if (isExpanded) addChildren(directory);
    }
  }
  addChildren(root);
  return rows;
}

/** Splits `reviewName` around its collision suffix, which is "" if it has none. */
export function splitReviewName(
  name: string,
  reviewName: string,
): [stem: string, suffix: string, extension: string] {
  const match = /^(.* )(\(\d+\))([^ ]*)$/.exec(reviewName);
  if (!match || reviewName.toLowerCase() === name.toLowerCase()) {
    return [reviewName, "", ""];
  }
  const [, stem = "", suffix = "", extension = ""] = match;
  return [stem, suffix, extension];
}
