import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useId } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/services";
import { createPdfPreview } from "../../../application/export/createPdfPreview";
import { FailureState } from "../../../common/components/FailureState";
import { useCancellableTask } from "../../../common/hooks/useCancellableTask";
import { getErrorCode } from "../../../domain/errors";
import { createAuditText } from "../createAuditText";
import { PdfPages } from "./PdfPages";
import { ProgressMessage } from "./ProgressMessage";

/** Renders the project's PDF without exporting it. Unmounting cancels the work. */
export function ProjectPdf({ projectId }: { projectId: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const { progress, runTask } = useCancellableTask<number>();
  // Each mount has its own key, so it never receives the result of a cancelled run.
  const previewId = useId();
  const {
    data: uri,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ["pdfPreview", previewId],
    queryFn: () =>
      runTask((options) =>
        createPdfPreview(
          services,
          projectId,
          createAuditText(i18n.language),
          options,
        ),
      ),
  });

  if (uri) return <PdfPages uri={uri} />;
  if (error && !isFetching) {
    return (
      <FailureState
        errorCode={getErrorCode(error)}
        onRetry={() => void refetch()}
      />
    );
  }
  return (
    <ProgressMessage
      fraction={progress ?? 0}
      title={t("export.preview.preparing")}
    />
  );
}
