import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../app/routes";
import { AppBar } from "../../../common/components/AppBar";
import { Screen } from "../../../common/components/Screen";
import { PdfPages } from "../components/PdfPages";
import { ProjectPdf } from "../components/ProjectPdf";

export function PdfPreviewScreen({
  route: { params },
}: ScreenProps<"PdfPreview">): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen
      header={<AppBar title={t(`export.preview.titles.${params.kind}`)} />}
    >
      {params.kind === "saved" ? (
        <PdfPages uri={params.uri} />
      ) : (
        <ProjectPdf projectId={params.projectId} />
      )}
    </Screen>
  );
}
