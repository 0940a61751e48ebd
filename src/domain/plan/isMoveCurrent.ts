import type { FilePlacement } from "../model/file";
import type { PlannedMove } from "../model/plan";

/** False once an edit or a rescan has changed what `move` was planned from. */
export function isMoveCurrent(
  move: PlannedMove,
  file: FilePlacement,
  keptFile: FilePlacement,
): boolean {
  return (
    file.location === "original" &&
    file.role === "staged" &&
    file.relativePath === move.fromPath &&
    file.sha256 === move.sha256 &&
    file.supersededByFileId === keptFile.id &&
    keptFile.location === "original" &&
    keptFile.role !== "staged"
  );
}
