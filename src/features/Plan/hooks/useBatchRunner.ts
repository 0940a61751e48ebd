import { usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type {
  BatchProgress,
  BatchResult,
} from "../../../application/moves/batch";
import type { TaskOptions } from "../../../application/support/task";
import { useAnnouncement } from "../../../common/hooks/useAnnouncement";
import { useCancellableTask } from "../../../common/hooks/useCancellableTask";
import { useSnackbar } from "../../../common/hooks/useSnackbar";
import { type ErrorCode, getErrorCode } from "../../../domain/errors";
import type { MoveRecord } from "../../../domain/model/move";
import { useAccessRecovery } from "../../Projects/hooks/useAccessRecovery";
import { useProjectRefresh } from "../../Projects/hooks/useProjects";

const ANNOUNCEMENT_STEP_PERCENT = 25;

/** Runs, or continues, one batch. `records` is what it has finished so far. */
type BatchAttempt = (
  records: readonly MoveRecord[],
  options: Required<TaskOptions<BatchProgress>>,
) => Promise<BatchResult>;

export interface BatchReport {
  /** The latest record of each finished file. */
  records: readonly MoveRecord[];
  isStopped: boolean;
  /** Why the batch ended early, unless the user stopped it. */
  errorCode: ErrorCode | null;
}

export interface BatchStatus {
  isRunning: boolean;
  isStopping: boolean;
  progress: BatchProgress | null;
  stopBatch(): void;
}

interface BatchRunner extends BatchStatus {
  /** Never rejects. Resolves null while an earlier batch is running. */
  runBatch(
    runAttempt: BatchAttempt,
    earlierRecords?: readonly MoveRecord[],
  ): Promise<BatchReport | null>;
}

/** A file that is in both lists keeps its record from `laterRecords`. */
function mergeRecords(
  earlierRecords: readonly MoveRecord[],
  laterRecords: readonly MoveRecord[],
): MoveRecord[] {
  const records = earlierRecords.concat(laterRecords);
  const recordsByFileId = new Map(
    records.map((record) => [record.fileId, record]),
  );
  return Array.from(recordsByFileId.values());
}

function useProgressAnnouncement(progress: BatchProgress | null): void {
  const { t } = useTranslation();
  const fraction = progress ? progress.completedCount / progress.totalCount : 0;
  const stepCount = Math.floor((fraction * 100) / ANNOUNCEMENT_STEP_PERCENT);
  const percent = stepCount * ANNOUNCEMENT_STEP_PERCENT;
  const isMidway = percent > 0 && percent < 100;
  useAnnouncement(isMidway ? t("plan.batch.percentDone", { percent }) : null);
}

/**
 * What a move and a restore share: the screen cannot be left while the batch
 * runs, and the batch continues once lost access is granted again.
 */
export function useBatchRunner(projectId: string): BatchRunner {
  const { t } = useTranslation();
  const { showSnackbar, hideSnackbar } = useSnackbar();
  const { requestAccess, runWithAccess } = useAccessRecovery();
  const refreshProject = useProjectRefresh();
  const task = useCancellableTask<BatchProgress>();
  useProgressAnnouncement(task.progress);
  usePreventRemove(task.isRunning, () =>
    showSnackbar({ text: t("plan.batch.stopFirst") }),
  );

  async function runAttempts(
    runAttempt: BatchAttempt,
    earlierRecords: readonly MoveRecord[],
    options: Required<TaskOptions<BatchProgress>>,
  ): Promise<BatchReport> {
    try {
      const result = await runWithAccess(projectId, () =>
        runAttempt(earlierRecords, options),
      );
      const records = mergeRecords(earlierRecords, result.records);
      if (result.stopReason !== "accessLost") {
        const isStopped = result.stopReason === "stopped";
        return { records, isStopped, errorCode: null };
      }
      return (await requestAccess(projectId))
        ? runAttempts(runAttempt, records, options)
        : { records, isStopped: true, errorCode: "accessLost" };
    } catch (error) {
      const errorCode = getErrorCode(error);
      return { records: earlierRecords, isStopped: true, errorCode };
    }
  }

  return {
    isRunning: task.isRunning,
    isStopping: task.isCancelling,
    progress: task.progress,
    stopBatch: task.cancelTask,
    runBatch: (runAttempt, earlierRecords = []) =>
      task.runTask(async (options) => {
        // An earlier edit cannot be undone once files move.
        hideSnackbar();
        const report = await runAttempts(runAttempt, earlierRecords, options);
        await refreshProject(projectId);
        // The request to stop before leaving no longer applies.
        hideSnackbar();
        return report;
      }),
  };
}
