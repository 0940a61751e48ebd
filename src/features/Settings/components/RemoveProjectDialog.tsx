import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../common/components/Button";
import { Dialog } from "../../../common/components/Dialog";
import { Text } from "../../../common/components/Text";
import type { ProjectSummary } from "../../../domain/model/project";
import { useProjectNavigation } from "../../Projects/hooks/useProjectNavigation";
import { useProjectRemoval } from "../hooks/useProjectRemoval";

/** What the user can do first, while the project still has files in Review. */
const PRECAUTIONS = [
  { labelKey: "restoreFirst", icon: "restore", routeName: "History" },
  { labelKey: "exportFirst", icon: "export-variant", routeName: "Export" },
] as const;

interface Props<Project> {
  project: Project;
  onDismiss: () => void;
}

/** Hidden while `project` is null. */
export function RemoveProjectDialog({
  project,
  onDismiss,
}: Props<ProjectSummary | null>): ReactElement | null {
  return project && <Confirmation project={project} onDismiss={onDismiss} />;
}

function Confirmation({
  project,
  onDismiss,
}: Props<ProjectSummary>): ReactElement {
  const { t } = useTranslation();
  const { openProjectScreen } = useProjectNavigation();
  const removal = useProjectRemoval(project, onDismiss);
  const hasStagedFiles = project.reviewFileCount > 0;

  return (
    <Dialog
      isVisible
      icon={hasStagedFiles ? "alert-outline" : "folder-remove-outline"}
      tone={hasStagedFiles ? "warning" : "error"}
      title={t("settings.removeProject.question", { name: project.name })}
      message={
        hasStagedFiles
          ? t("settings.removeProject.stagedMessage", {
              count: project.reviewFileCount,
            })
          : t("settings.removeProject.message")
      }
      onDismiss={onDismiss}
      actions={[
        { label: t("common.cancel"), variant: "text", onPress: onDismiss },
        {
          label: t("settings.removeProject.confirm"),
          variant: "destructive",
          isBusy: removal.isRemoving,
          onPress: removal.confirmRemoval,
        },
      ]}
    >
      {removal.isFreeProjectUsed && (
        <Text variant="detail" color="secondary">
          {t("settings.removeProject.freeProjectUsed")}
        </Text>
      )}
      {hasStagedFiles &&
        PRECAUTIONS.map(({ labelKey, icon, routeName }) => (
          <Button
            key={routeName}
            isCompact
            variant="tonal"
            icon={icon}
            label={t(`settings.removeProject.${labelKey}`)}
            isDisabled={removal.isRemoving}
            onPress={() => {
              onDismiss();
              openProjectScreen(project.id, routeName);
            }}
          />
        ))}
    </Dialog>
  );
}
