import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet } from "../../../common/components/ActionSheet";
import { Dialog } from "../../../common/components/Dialog";
import type { NewProjectFlow } from "../hooks/useNewProjectFlow";
import { useProjectNavigation } from "../hooks/useProjectNavigation";

export function NewProjectPrompt({
  flow,
}: {
  flow: NewProjectFlow;
}): ReactElement | null {
  const { t } = useTranslation();
  const { openProject } = useProjectNavigation();
  const { prompt, dismissPrompt } = flow;
  if (prompt === null) return null;

  if (prompt.kind === "pickerHint") {
    return (
      <Dialog
        isVisible
        icon="folder-information-outline"
        tone="info"
        title={t("projects.pickerHint.title")}
        message={t("projects.pickerHint.message")}
        onDismiss={dismissPrompt}
        actions={[
          {
            label: t("common.cancel"),
            variant: "text",
            onPress: dismissPrompt,
          },
          {
            label: t("projects.pickerHint.confirm"),
            onPress: () => flow.confirmPickerHint(prompt.replacedProjectId),
          },
        ]}
      />
    );
  }

  const { project } = prompt;
  return (
    <ActionSheet
      isVisible
      title={t("projects.freeInProgress.title")}
      onDismiss={dismissPrompt}
      actions={[
        {
          icon: "folder-open-outline",
          label: t("projects.freeInProgress.continue", { name: project.name }),
          description: t("projects.freeInProgress.continueHint"),
          onPress: () => void openProject(project),
        },
        {
          icon: "folder-swap-outline",
          tone: "warning",
          label: t("projects.freeInProgress.replace"),
          description: t("projects.freeInProgress.replaceHint"),
          onPress: () => flow.replaceProject(project.id),
        },
        {
          icon: "infinity",
          label: t("projects.freeInProgress.upgrade"),
          description: t("projects.freeInProgress.upgradeHint"),
          onPress: flow.openUpgrade,
        },
      ]}
    />
  );
}
