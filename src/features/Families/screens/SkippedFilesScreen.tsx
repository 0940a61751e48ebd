import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../app/routes";
import { AppBar } from "../../../common/components/AppBar";
import { Button } from "../../../common/components/Button";
import { IconTile } from "../../../common/components/IconTile";
import { Screen } from "../../../common/components/Screen";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { StateMessage } from "../../../common/components/StateMessage";
import { QueryContent } from "../../Projects/components/QueryContent";
import { useProjectNavigation } from "../../Projects/hooks/useProjectNavigation";
import { useProject } from "../../Projects/hooks/useProjects";
import { SkippedFileList } from "../components/SkippedFileList";
import { useSkippedFiles } from "../hooks/familyQueries";

export function SkippedFilesScreen({
  route,
}: ScreenProps<"SkippedFiles">): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { startScan } = useProjectNavigation();
  const rootName = useProject(projectId).data?.directoryDisplayName;
  const skippedFilesQuery = useSkippedFiles(projectId);
  const canRescanHelp = skippedFilesQuery.data?.some(
    ({ reason }) => reason === "notDownloaded" || reason === "unreadable",
  );
  const footer = canRescanHelp && (
    <Button
      icon="refresh"
      label={t("common.scanAgain")}
      onPress={() => startScan(projectId)}
    />
  );
  return (
    <Screen
      header={<AppBar title={t("families.skipped.title")} />}
      footer={footer}
    >
      <QueryContent query={skippedFilesQuery}>
        {(files) =>
          files.length > 0 ? (
            <SkippedFileList files={files} rootName={rootName} />
          ) : (
            <ScrollContent isCentered>
              <StateMessage
                artwork={<IconTile isHero icon="check-bold" tone="success" />}
                title={t("families.skipped.emptyTitle")}
                message={t("families.skipped.emptyMessage")}
              />
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}
