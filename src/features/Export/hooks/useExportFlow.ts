import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { queryKeys } from "../../../app/queryKeys";
import { useServices } from "../../../app/services";
import {
  createExport,
  type ExportProgress,
} from "../../../application/export/createExport";
import { useCancellableTask } from "../../../common/hooks/useCancellableTask";
import { useSnackbar } from "../../../common/hooks/useSnackbar";
import { type ErrorCode, getErrorCode } from "../../../domain/errors";
import type {
  ExportFormat,
  ExportRecord,
} from "../../../domain/model/exportRecord";
import { useProjectRefresh } from "../../Projects/hooks/useProjects";
import { createAuditText } from "../createAuditText";
import { useExportSharing } from "./useExportSharing";

type ExportState =
  | { kind: "choosing" }
  | { kind: "working"; progress: ExportProgress | null; isCancelling: boolean }
  | { kind: "done"; record: ExportRecord }
  | { kind: "failed"; errorCode: ErrorCode };

interface ExportFlow {
  state: ExportState;
  /** Writes the export, then opens the share sheet. */
  startExport(): void;
  cancelExport(): void;
  returnToChoices(): void;
}

export function useExportFlow(
  projectIds: string[],
  formats: ExportFormat[],
): ExportFlow {
  const services = useServices();
  const { t, i18n } = useTranslation();
  const queryClient = useQueryClient();
  const refreshProject = useProjectRefresh();
  const { showSnackbar, hideSnackbar } = useSnackbar();
  const shareRecord = useExportSharing();
  const task = useCancellableTask<ExportProgress>();
  const [outcome, setOutcome] = useState<ExportState>({ kind: "choosing" });

  function showResult(record: ExportRecord): void {
    setOutcome({ kind: "done", record });
    shareRecord(record);
    void queryClient.invalidateQueries({ queryKey: queryKeys.exportRecords });
    for (const projectId of projectIds) void refreshProject(projectId);
  }

  async function runExport(): Promise<void> {
    hideSnackbar();
    try {
      const text = createAuditText(i18n.language);
      await task.runTask(async (options) => {
        const request = { projectIds, formats, text };
        showResult(await createExport(services, request, options));
      });
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === "cancelled") {
        setOutcome({ kind: "choosing" });
        showSnackbar({ text: t("export.cancelled") });
      } else {
        setOutcome({ kind: "failed", errorCode });
      }
    }
  }

  const { isRunning, isCancelling, progress } = task;
  return {
    state: isRunning ? { kind: "working", progress, isCancelling } : outcome,
    startExport: () => void runExport(),
    cancelExport: task.cancelTask,
    returnToChoices: () => setOutcome({ kind: "choosing" }),
  };
}
