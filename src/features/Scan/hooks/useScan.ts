import { useMutation } from "@tanstack/react-query";
import noop from "lodash/noop";
import { useEffect } from "react";
import { useAppNavigation } from "../../../app/routes";
import { useServices } from "../../../app/services";
import {
  INITIAL_SCAN_PROGRESS,
  type ScanProgress,
} from "../../../application/scan/scanProgress";
import { scanProject } from "../../../application/scan/scanProject";
import { useCancellableTask } from "../../../common/hooks/useCancellableTask";
import { type ErrorCode, getErrorCode } from "../../../domain/errors";
import { useAccessRecovery } from "../../Projects/hooks/useAccessRecovery";
import { useProjectRefresh } from "../../Projects/hooks/useProjects";

interface Scan {
  progress: ScanProgress;
  /** Why the scan ended early, "cancelled" included. Null while it runs. */
  errorCode: ErrorCode | null;
  isCancelling: boolean;
  restartScan(): void;
  cancelScan(): void;
}

/** Scans on mount, and replaces the screen with Families on success. */
export function useScan(projectId: string): Scan {
  const services = useServices();
  const navigation = useAppNavigation();
  const { runWithAccess } = useAccessRecovery();
  const refreshProject = useProjectRefresh();
  const task = useCancellableTask<ScanProgress>();
  const { mutate, error, isSuccess } = useMutation({
    mutationFn: () =>
      task.runTask((options) =>
        runWithAccess(projectId, () =>
          scanProject(services, projectId, options),
        ),
      ),
    onSuccess: () => refreshProject(projectId),
    // The screen shows `errorCode` in place of the default snackbar.
    onError: noop,
  });

  useEffect(() => mutate(), [mutate]);
  useEffect(() => {
    if (isSuccess) navigation.replace("Families", { projectId });
  }, [isSuccess, navigation, projectId]);

  return {
    progress: task.progress ?? INITIAL_SCAN_PROGRESS,
    errorCode: error && getErrorCode(error),
    isCancelling: task.isCancelling,
    restartScan: () => mutate(),
    cancelScan: task.cancelTask,
  };
}
