import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { queryKeys } from "../../../app/queryKeys";
import { Banner } from "../../../common/components/Banner";
import type { Project } from "../../../domain/model/project";
import { useAccessRecovery } from "../hooks/useAccessRecovery";
import { useProjectNavigation } from "../hooks/useProjectNavigation";
import { useStartupQuery } from "../hooks/useStartupQuery";

/** One banner for each project whose move was interrupted before this launch. */
export function RecoveryNotices({
  projects,
}: {
  projects: Project[];
}): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const report = useStartupQuery().data ?? [];
  const { requestAccess } = useAccessRecovery();
  const { openProjectScreen } = useProjectNavigation();

  function dismissNotice(projectId: string): void {
    queryClient.setQueryData(
      queryKeys.startup,
      report.filter((entry) => entry.projectId !== projectId),
    );
  }

  async function openHistory(
    projectId: string,
    needsAccess: boolean,
  ): Promise<void> {
    if (needsAccess && !(await requestAccess(projectId))) return;
    dismissNotice(projectId);
    openProjectScreen(projectId, "History");
  }

  return (
    <>
      {report.map(({ projectId, isWaitingForAccess }) => {
        const name = projects.find(({ id }) => id === projectId)?.name;
        if (name === undefined) return null;
        const state = isWaitingForAccess ? "waiting" : "recovered";
        return (
          <Banner
            key={projectId}
            tone={isWaitingForAccess ? "warning" : "info"}
            icon="backup-restore"
            title={t(`projects.recovery.${state}.title`)}
            message={t(`projects.recovery.${state}.message`, { name })}
            action={{
              label: t(`projects.recovery.${state}.action`),
              onPress: () => void openHistory(projectId, isWaitingForAccess),
            }}
            onDismiss={() => dismissNotice(projectId)}
          />
        );
      })}
    </>
  );
}
