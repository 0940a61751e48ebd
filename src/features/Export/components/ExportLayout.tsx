import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppBar } from "../../../common/components/AppBar";
import { Button } from "../../../common/components/Button";
import { CancelTaskButton } from "../../../common/components/CancelTaskButton";
import { FailureState } from "../../../common/components/FailureState";
import { Screen } from "../../../common/components/Screen";
import { Text } from "../../../common/components/Text";
import type { ExportFormat } from "../../../domain/model/exportRecord";
import { useExportFlow } from "../hooks/useExportFlow";
import { useExportSharing } from "../hooks/useExportSharing";
import { ExportResult } from "./ExportResult";
import { ProgressMessage } from "./ProgressMessage";

interface Props {
  title: string;
  projectIds: string[];
  formats: ExportFormat[];
  /** False while the choices are loading, have failed to load, or are empty. */
  hasExportButton: boolean;
  /** The choices. */
  children: ReactNode;
}

/** Shows the choices, then the export's progress, then its result. */
export function ExportLayout({
  title,
  projectIds,
  formats,
  hasExportButton,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const shareRecord = useExportSharing();
  const { state, startExport, cancelExport, returnToChoices } = useExportFlow(
    projectIds,
    formats,
  );

  function getHint(): string {
    if (projectIds.length === 0) return t("export.hints.noProject");
    if (formats.length === 0) return t("export.hints.noFormat");
    return t("export.hints.privacy");
  }

  function renderState(): { body: ReactNode; footer: ReactNode } {
    switch (state.kind) {
      case "choosing":
        return {
          body: children,
          footer: hasExportButton && (
            <>
              <Text variant="detail" color="secondary" align="center">
                {getHint()}
              </Text>
              <Button
                icon="export-variant"
                label={
                  projectIds.length > 1
                    ? t("export.batch.start", {
                        projectCount: projectIds.length,
                      })
                    : t("export.start")
                }
                isDisabled={projectIds.length === 0 || formats.length === 0}
                onPress={startExport}
              />
            </>
          ),
        };
      case "working": {
        const { progress, isCancelling } = state;
        return {
          body: (
            <ProgressMessage
              fraction={progress?.fraction ?? 0}
              title={
                progress
                  ? t("export.writing", {
                      format: progress.format.toUpperCase(),
                    })
                  : t("export.preparing")
              }
              message={progress?.projectName}
            />
          ),
          footer: (
            <CancelTaskButton
              isCancelling={isCancelling}
              onPress={cancelExport}
            />
          ),
        };
      }
      case "done":
        return {
          body: <ExportResult record={state.record} />,
          footer: (
            <>
              <Button label={t("common.done")} onPress={returnToChoices} />
              <Button
                variant="text"
                icon="export-variant"
                label={t("export.done.shareAgain")}
                onPress={() => shareRecord(state.record)}
              />
            </>
          ),
        };
      case "failed":
        return {
          body: (
            <FailureState errorCode={state.errorCode} onRetry={startExport} />
          ),
          footer: (
            <Button
              variant="outlined"
              label={t("export.backToFormats")}
              onPress={returnToChoices}
            />
          ),
        };
    }
  }

  const { body, footer } = renderState();
  return (
    <Screen
      header={<AppBar title={title} />}
      footer={footer}
      hasBackdrop={state.kind !== "choosing"}
    >
      {body}
    </Screen>
  );
}
