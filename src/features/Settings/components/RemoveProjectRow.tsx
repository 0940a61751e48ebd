import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet } from "../../../common/components/ActionSheet";
import { IconTile } from "../../../common/components/IconTile";
import { ListRow } from "../../../common/components/ListRow";
import type { ProjectSummary } from "../../../domain/model/project";
import { RemoveProjectDialog } from "./RemoveProjectDialog";

export function RemoveProjectRow({
  projects,
}: {
  projects: ProjectSummary[];
}): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const [chosenProject, setChosenProject] = useState<ProjectSummary | null>(
    null,
  );
  const hasProjects = projects.length > 0;

  function describeProject(project: ProjectSummary): string {
    const fileCount = t("common.fileCount", { count: project.fileCount });
    if (project.reviewFileCount === 0) return fileCount;
    const reviewCount = t("settings.removeProject.reviewCount", {
      count: project.reviewFileCount,
    });
    return `${fileCount} · ${reviewCount}`;
  }

  return (
    <>
      <ListRow
        hasChevron={hasProjects}
        leading={<IconTile icon="folder-remove-outline" tone="error" />}
        title={t("settings.removeProject.title")}
        subtitle={t(`settings.removeProject.${hasProjects ? "hint" : "empty"}`)}
        isDisabled={!hasProjects}
        onPress={() => setIsChoosing(true)}
      />
      <ActionSheet
        isVisible={isChoosing}
        title={t("settings.removeProject.choose")}
        onDismiss={() => setIsChoosing(false)}
        actions={projects.map((project) => ({
          icon: "folder-outline",
          label: project.name,
          description: describeProject(project),
          onPress: () => setChosenProject(project),
        }))}
      />
      <RemoveProjectDialog
        project={chosenProject}
        onDismiss={() => setChosenProject(null)}
      />
    </>
  );
}
