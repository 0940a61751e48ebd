import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { queryKeys } from "../../../app/queryKeys";
import type { ScreenProps } from "../../../app/routes";
import { useServices } from "../../../app/services";
import { getBatchOverview } from "../../../application/export/getBatchOverview";
import { Button } from "../../../common/components/Button";
import { IconTile } from "../../../common/components/IconTile";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { StateMessage } from "../../../common/components/StateMessage";
import { EXPORT_FORMATS } from "../../../domain/model/exportRecord";
import { QueryContent } from "../../Projects/components/QueryContent";
import { EarlierExports } from "../components/EarlierExports";
import { ExportLayout } from "../components/ExportLayout";
import { FormatPicker } from "../components/FormatPicker";
import { ProjectPicker } from "../components/ProjectPicker";

export function BatchExportScreen({
  navigation,
}: ScreenProps<"BatchExport">): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [formats, setFormats] = useState(EXPORT_FORMATS);
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const overviewQuery = useQuery({
    queryKey: queryKeys.exportRecords,
    queryFn: () => getBatchOverview(services),
  });
  const projects = overviewQuery.data?.projects ?? [];
  // Every project is selected until the user changes the selection.
  const projectIds = chosenIds ?? projects.map(({ id }) => id);

  return (
    <ExportLayout
      title={t("export.batch.title")}
      projectIds={projectIds}
      formats={formats}
      hasExportButton={overviewQuery.isSuccess && projects.length > 0}
    >
      <QueryContent query={overviewQuery}>
        {({ earlierExports }) =>
          projects.length === 0 ? (
            <ScrollContent isCentered>
              <StateMessage
                artwork={<IconTile isHero icon="folder-zip-outline" />}
                title={t("export.batch.empty.title")}
                message={t("export.batch.empty.message")}
              >
                <Button
                  variant="tonal"
                  label={t("export.batch.empty.action")}
                  onPress={() => navigation.goBack()}
                />
              </StateMessage>
            </ScrollContent>
          ) : (
            <ScrollContent>
              <ProjectPicker
                projects={projects}
                selectedIds={projectIds}
                onChange={setChosenIds}
              />
              <FormatPicker formats={formats} onChange={setFormats} />
              <EarlierExports records={earlierExports} />
            </ScrollContent>
          )
        }
      </QueryContent>
    </ExportLayout>
  );
}
