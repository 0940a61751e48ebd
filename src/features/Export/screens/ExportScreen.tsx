import { useQuery } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { queryKeys } from "../../../app/queryKeys";
import type { ScreenProps } from "../../../app/routes";
import { useServices } from "../../../app/services";
import {
  type ExportOverview,
  getExportOverview,
} from "../../../application/export/getExportOverview";
import { Banner } from "../../../common/components/Banner";
import { Card, CardList } from "../../../common/components/Card";
import { IconTile } from "../../../common/components/IconTile";
import { ListRow } from "../../../common/components/ListRow";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { SectionHeader } from "../../../common/components/SectionHeader";
import { EXPORT_FORMATS } from "../../../domain/model/exportRecord";
import { QueryContent } from "../../Projects/components/QueryContent";
import { EarlierExports } from "../components/EarlierExports";
import { ExportLayout } from "../components/ExportLayout";
import { FormatPicker } from "../components/FormatPicker";
import { SavedAuditRow } from "../components/SavedAuditRow";

function describeOverview(
  t: TFunction,
  { project, familyCount, batchCount }: ExportOverview,
): string {
  const parts: string[] = [
    t("common.fileCount", { count: project.fileCount }),
    t("export.familyCount", { count: familyCount }),
  ];
  if (batchCount > 0) parts.push(t("export.batchCount", { count: batchCount }));
  return parts.join(" · ");
}

export function ExportScreen({
  navigation,
  route,
}: ScreenProps<"Export">): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const services = useServices();
  const [formats, setFormats] = useState(EXPORT_FORMATS);
  const overviewQuery = useQuery({
    queryKey: [...queryKeys.project(projectId), "exportOverview"],
    queryFn: () => getExportOverview(services, projectId),
  });

  return (
    <ExportLayout
      title={t("export.title")}
      projectIds={[projectId]}
      formats={formats}
      hasExportButton={overviewQuery.isSuccess}
    >
      <QueryContent query={overviewQuery}>
        {(overview) => (
          <ScrollContent>
            <Card>
              <ListRow
                leading={<IconTile icon="folder-outline" />}
                title={overview.project.name}
                subtitle={describeOverview(t, overview)}
              />
            </Card>
            {overview.usesFreeProject && (
              <Banner
                tone="accent"
                icon="gift-outline"
                message={t("export.freeProjectNotice")}
              />
            )}
            <FormatPicker formats={formats} onChange={setFormats} />
            <EarlierExports records={overview.earlierExports} />
            <SectionHeader title={t("export.readTitle")} />
            <CardList>
              <ListRow
                hasChevron
                leading={<IconTile icon="eye-outline" />}
                title={t("export.preview.open")}
                subtitle={t("export.preview.hint")}
                onPress={() =>
                  navigation.navigate("PdfPreview", {
                    kind: "project",
                    projectId,
                  })
                }
              />
              <SavedAuditRow />
            </CardList>
          </ScrollContent>
        )}
      </QueryContent>
    </ExportLayout>
  );
}
