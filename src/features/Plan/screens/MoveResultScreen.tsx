import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../app/routes";
import { AppBar } from "../../../common/components/AppBar";
import { Button, type ButtonProps } from "../../../common/components/Button";
import { Screen } from "../../../common/components/Screen";
import { Text } from "../../../common/components/Text";
import { useProject } from "../../Projects/hooks/useProjects";
import { MoveProgress } from "../components/MoveProgress";
import { MoveReport } from "../components/MoveReport";
import { MoveSummary } from "../components/MoveSummary";
import { StopButton } from "../components/StopButton";
import { formatLocation } from "../formatLocation";
import { useMove } from "../hooks/useMove";
import { getMoveOutcome } from "../moveOutcome";

/** Runs the confirmed plan, then shows what happened. */
export function MoveResultScreen({
  route,
  navigation,
}: ScreenProps<"MoveResult">): ReactElement {
  const { projectId, plan } = route.params;
  const { t } = useTranslation();
  const project = useProject(projectId).data;
  const { report, continueMove, ...batch } = useMove(plan);

  if (report === null || batch.isRunning) {
    const initialProgress = {
      completedCount: report?.records.length ?? 0,
      totalCount: plan.moves.length,
      currentFileName: "",
    };
    return (
      <Screen
        hasBackdrop
        header={<AppBar leading="none" title={project?.name} />}
        footer={
          <>
            <Text variant="detail" color="secondary" align="center">
              {t("plan.moving.note")}
            </Text>
            <StopButton batch={batch} />
          </>
        }
      >
        <MoveProgress progress={batch.progress ?? initialProgress} />
      </Screen>
    );
  }

  const outcome = getMoveOutcome(plan, report.records);
  const { errorCode } = report;

  function getMainAction(): ButtonProps {
    if (errorCode === "planOutdated") {
      return {
        label: t("plan.result.showNewPlan"),
        onPress: () => navigation.replace("Plan", { projectId }),
      };
    }
    return outcome.kind === "stopped"
      ? { label: t("plan.result.continue"), onPress: continueMove }
      : { label: t("common.done"), onPress: () => navigation.popToTop() };
  }

  return (
    <Screen
      hasBackdrop
      header={<AppBar leading="close" />}
      footer={
        <>
          <Button {...getMainAction()} />
          {/* It takes the position of Stop, so a second tap there moves nothing. */}
          {outcome.kind === "stopped" && (
            <Button
              variant="text"
              label={t("plan.result.finishLater")}
              onPress={() => navigation.goBack()}
            />
          )}
        </>
      }
    >
      <MoveReport
        projectId={projectId}
        outcome={outcome}
        summary={
          <MoveSummary
            outcome={outcome}
            errorCode={errorCode}
            location={formatLocation(
              project?.directoryDisplayName ?? "",
              plan.reviewDirectoryName,
            )}
          />
        }
      />
    </Screen>
  );
}
