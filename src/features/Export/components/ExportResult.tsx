import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../../common/components/Card";
import { FileTypeTile } from "../../../common/components/FileTypeTile";
import { IconTile } from "../../../common/components/IconTile";
import { ListRow } from "../../../common/components/ListRow";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { StateMessage } from "../../../common/components/StateMessage";
import { useAnnouncement } from "../../../common/hooks/useAnnouncement";
import type { ExportRecord } from "../../../domain/model/exportRecord";
import { describeExport } from "../describeExport";

export function ExportResult({
  record,
}: {
  record: ExportRecord;
}): ReactElement {
  const { t } = useTranslation();
  const title = t("export.done.title", { count: record.projectIds.length });
  const [fileName = ""] = record.fileNames;
  useAnnouncement(title);
  return (
    <ScrollContent isCentered>
      <StateMessage
        isLarge
        artwork={<IconTile isHero icon="check-bold" tone="success" />}
        title={title}
        message={t("export.done.message")}
      />
      <Card>
        <ListRow
          leading={<FileTypeTile fileName={fileName} />}
          title={fileName}
          subtitle={describeExport(t, record)}
        />
      </Card>
    </ScrollContent>
  );
}
