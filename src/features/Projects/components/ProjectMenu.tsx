import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionSheet,
  type SheetAction,
} from "../../../common/components/ActionSheet";
import type { Project } from "../../../domain/model/project";
import { useProjectNavigation } from "../hooks/useProjectNavigation";

interface Props {
  project: Project;
  onRename: () => void;
  onRemove: () => void;
  onDismiss: () => void;
}

export function ProjectMenu({
  project,
  onRename,
  onRemove,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { startScan, openProjectScreen } = useProjectNavigation();
  const scannedProjectActions: SheetAction[] = [
    {
      icon: "history",
      label: t("families.menu.history"),
      description: t("families.menu.historyHint"),
      onPress: () => openProjectScreen(project.id, "History"),
    },
    {
      icon: "export-variant",
      label: t("families.menu.export"),
      description: t("families.menu.exportHint"),
      onPress: () => openProjectScreen(project.id, "Export"),
    },
  ];
  return (
    <ActionSheet
      isVisible
      title={project.name}
      onDismiss={onDismiss}
      actions={[
        {
          icon: "refresh",
          label: t("common.scanAgain"),
          description: t("families.menu.scanAgainHint"),
          onPress: () => startScan(project.id),
        },
        ...(project.status === "draft" ? [] : scannedProjectActions),
        {
          icon: "pencil-outline",
          label: t("projects.menu.rename"),
          onPress: onRename,
        },
        {
          icon: "folder-remove-outline",
          tone: "error",
          label: t("projects.menu.remove"),
          description: t("projects.menu.removeHint"),
          onPress: onRemove,
        },
      ]}
    />
  );
}
