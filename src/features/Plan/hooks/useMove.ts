import { useEffect, useEffectEvent, useState } from "react";
import { useServices } from "../../../app/services";
import { applyPlan } from "../../../application/moves/applyPlan";
import type { CleanupPlan } from "../../../domain/model/plan";
import { listRemainingMoves } from "../moveOutcome";
import {
  type BatchReport,
  type BatchStatus,
  useBatchRunner,
} from "./useBatchRunner";

interface Move extends BatchStatus {
  /** Null until the first run ends. */
  report: BatchReport | null;
  continueMove(): void;
}

/** Starts moving the files of `plan` on mount. */
export function useMove(plan: CleanupPlan): Move {
  const services = useServices();
  const { runBatch, ...status } = useBatchRunner(plan.projectId);
  const [report, setReport] = useState<BatchReport | null>(null);

  function moveRemainingFiles(): void {
    void runBatch((records, { signal, onProgress }) => {
      const moves = listRemainingMoves(plan, records);
      return applyPlan(
        services,
        { ...plan, moves },
        {
          signal,
          // Progress counts the whole plan, also after Continue.
          onProgress: ({ completedCount, totalCount, currentFileName }) =>
            onProgress({
              completedCount: plan.moves.length - totalCount + completedCount,
              totalCount: plan.moves.length,
              currentFileName,
            }),
        },
      );
    }, report?.records).then((newReport) => newReport && setReport(newReport));
  }

  const startMove = useEffectEvent(moveRemainingFiles);
  useEffect(() => startMove(), []);

  return { ...status, report, continueMove: moveRemainingFiles };
}
