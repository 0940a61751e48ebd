import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/routes";
import {
  ActionSheet,
  type SheetAction,
} from "../../../common/components/ActionSheet";
import type { BottomSheetProps } from "../../../common/components/BottomSheet";
import { useProjectNavigation } from "../../Projects/hooks/useProjectNavigation";
import { useCanUndo, useSkippedFiles } from "../hooks/familyQueries";
import { useEditActions } from "../hooks/useEditActions";

export function FamiliesMenu({
  projectId,
  ...sheetProps
}: BottomSheetProps & { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { startScan } = useProjectNavigation();
  const { undoLastEdit } = useEditActions(projectId);
  const canUndo = useCanUndo(projectId);
  const skippedCount = useSkippedFiles(projectId).data?.length ?? 0;

  const actions: SheetAction[] = [
    {
      icon: "history",
      label: t("families.menu.history"),
      description: t("families.menu.historyHint"),
      onPress: () => navigation.navigate("History", { projectId }),
    },
    {
      icon: "export-variant",
      label: t("families.menu.export"),
      description: t("families.menu.exportHint"),
      onPress: () => navigation.navigate("Export", { projectId }),
    },
    {
      icon: "refresh",
      label: t("common.scanAgain"),
      description: t("families.menu.scanAgainHint"),
      onPress: () => startScan(projectId),
    },
    {
      icon: "file-hidden",
      label: t("families.skipped.title"),
      description:
        skippedCount > 0
          ? t("families.menu.skippedHint", { count: skippedCount })
          : t("families.skipped.emptyTitle"),
      onPress: () => navigation.navigate("SkippedFiles", { projectId }),
    },
  ];
  if (canUndo) {
    actions.unshift({
      icon: "undo",
      label: t("families.menu.undo"),
      onPress: () => void undoLastEdit(),
    });
  }
  return <ActionSheet {...sheetProps} actions={actions} />;
}
