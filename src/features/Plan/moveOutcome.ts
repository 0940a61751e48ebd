import partition from "lodash/partition";
import sumBy from "lodash/sumBy";
import type { MoveRecord } from "../../domain/model/move";
import type { CleanupPlan, PlannedMove } from "../../domain/model/plan";

const STORAGE_ERROR_CODES = [
  "readOnly",
  "storageFull",
  "moveUnsupported",
] as const;

export interface MoveOutcome {
  kind: "allMoved" | "someFailed" | "noneMoved" | "stopped";
  movedCount: number;
  movedBytes: number;
  failures: MoveRecord[];
  remainingCount: number;
  /** Set when one fault of the whole storage failed every file. */
  storageErrorCode?: (typeof STORAGE_ERROR_CODES)[number];
}

/** The moves of `plan` that have no record yet. */
export function listRemainingMoves(
  plan: CleanupPlan,
  records: readonly MoveRecord[],
): PlannedMove[] {
  const finishedFileIds = new Set(records.map(({ fileId }) => fileId));
  return plan.moves.filter(({ fileId }) => !finishedFileIds.has(fileId));
}

function getOutcomeKind(
  movedCount: number,
  failedCount: number,
  remainingCount: number,
): MoveOutcome["kind"] {
  if (remainingCount > 0) return "stopped";
  if (movedCount === 0) return "noneMoved";
  return failedCount > 0 ? "someFailed" : "allMoved";
}

/** `records` holds at most one record for each move of `plan`. */
export function getMoveOutcome(
  plan: CleanupPlan,
  records: readonly MoveRecord[],
): MoveOutcome {
  const [moved, failures] = partition(records, { state: "moved" });
  const remainingCount = plan.moves.length - records.length;
  return {
    kind: getOutcomeKind(moved.length, failures.length, remainingCount),
    movedCount: moved.length,
    movedBytes: sumBy(moved, "sizeBytes"),
    failures,
    remainingCount,
    storageErrorCode: STORAGE_ERROR_CODES.find(
      (code) =>
        records.length > 0 &&
        records.every(({ error }) => error?.code === code),
    ),
  };
}
