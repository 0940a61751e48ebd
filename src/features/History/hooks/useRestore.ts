import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/services";
import {
  restoreFiles,
  type RestoreSelection,
} from "../../../application/moves/restoreFiles";
import { useSnackbar } from "../../../common/hooks/useSnackbar";
import {
  type BatchStatus,
  useBatchRunner,
} from "../../Plan/hooks/useBatchRunner";
import { countBlocked, describeRestore } from "../describeHistory";

interface Restore extends BatchStatus {
  startRestore(selection: RestoreSelection): void;
}

/** Reports each restore in the snackbar, whose action is `onShowProblems`. */
export function useRestore(
  projectId: string,
  onShowProblems: () => void,
): Restore {
  const { t } = useTranslation();
  const services = useServices();
  const { showSnackbar } = useSnackbar();
  const { runBatch, ...status } = useBatchRunner(projectId);

  async function restoreSelection(selection: RestoreSelection): Promise<void> {
    const report = await runBatch((_records, options) =>
      restoreFiles(services, projectId, selection, options),
    );
    if (report === null) return;
    // The row of a single file is already on the screen.
    const hasHiddenProblems =
      selection.kind !== "file" && countBlocked(report) > 0;
    showSnackbar({
      text: describeRestore(t, report),
      action: hasHiddenProblems
        ? { label: t("history.action.show"), onPress: onShowProblems }
        : undefined,
    });
  }

  return {
    ...status,
    startRestore: (selection) => void restoreSelection(selection),
  };
}
