import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../app/routes";
import { AppBar } from "../../../common/components/AppBar";
import { Button } from "../../../common/components/Button";
import { CancelTaskButton } from "../../../common/components/CancelTaskButton";
import { Screen } from "../../../common/components/Screen";
import type { ErrorCode } from "../../../domain/errors";
import { CreationErrorBanner } from "../../Projects/components/CreationErrorBanner";
import { useProjectCreation } from "../../Projects/hooks/useProjectCreation";
import { useProject } from "../../Projects/hooks/useProjects";
import { ScanOutcome } from "../components/ScanOutcome";
import { ScanProgressView } from "../components/ScanProgressView";
import { useScan } from "../hooks/useScan";

function getRestartLabel(t: TFunction, errorCode: ErrorCode): string {
  if (errorCode === "cancelled") return t("scan.resume");
  if (errorCode === "accessLost") return t("projects.recovery.waiting.action");
  return t("common.scanAgain");
}

export function ScanScreen({
  route,
  navigation,
}: ScreenProps<"Scan">): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const project = useProject(projectId).data;
  const creation = useProjectCreation();
  const { progress, errorCode, isCancelling, restartScan, cancelScan } =
    useScan(projectId);

  if (errorCode === null) {
    return (
      <Screen
        hasBackdrop
        header={<AppBar leading="none" title={project?.name} />}
        footer={
          <CancelTaskButton isCancelling={isCancelling} onPress={cancelScan} />
        }
      >
        <ScanProgressView progress={progress} />
      </Screen>
    );
  }

  const isDraft = project?.status === "draft";
  const needsOtherDirectory =
    isDraft && (errorCode === "tooManyFiles" || errorCode === "emptyDirectory");
  return (
    <Screen
      // A new Screen ignores the second half of a double tap on Cancel.
      key="outcome"
      hasBackdrop
      header={<AppBar title={project?.name} />}
      footer={
        <>
          {needsOtherDirectory && (
            <Button
              icon="folder-open-outline"
              label={t("scan.chooseOtherDirectory")}
              onPress={() => creation.pickDirectory(projectId)}
            />
          )}
          <Button
            variant={needsOtherDirectory ? "text" : "primary"}
            label={getRestartLabel(t, errorCode)}
            onPress={restartScan}
          />
          {project && !isDraft && (
            <Button
              variant="text"
              label={t("scan.showEarlierResult")}
              onPress={() => navigation.replace("Families", { projectId })}
            />
          )}
        </>
      }
    >
      <ScanOutcome
        errorCode={errorCode}
        notice={<CreationErrorBanner creation={creation} />}
      />
    </Screen>
  );
}
