import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/services";
import { CardList } from "../../../common/components/Card";
import { IconButton } from "../../../common/components/IconButton";
import { IconTile } from "../../../common/components/IconTile";
import { ListRow } from "../../../common/components/ListRow";
import { SectionHeader } from "../../../common/components/SectionHeader";
import { formatDay } from "../../../common/formatting/formatDay";
import { useFormatter } from "../../../common/formatting/useFormatter";
import type { ExportRecord } from "../../../domain/model/exportRecord";
import { describeExport } from "../describeExport";
import { useExportSharing } from "../hooks/useExportSharing";

function EarlierExportRow({ record }: { record: ExportRecord }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getCurrentTime } = useServices();
  const shareRecord = useExportSharing();
  const day = formatDay(t, formatter, record.createdAt, getCurrentTime());
  const date = `${day}, ${formatter.formatTime(record.createdAt)}`;
  return (
    <ListRow
      leading={<IconTile icon="history" tone="neutral" />}
      title={date}
      subtitle={describeExport(t, record)}
      trailing={
        <IconButton
          icon="export-variant"
          color="primary"
          accessibilityLabel={t("export.earlier.shareAgain", { date })}
          onPress={() => shareRecord(record)}
        />
      }
    />
  );
}

export function EarlierExports({
  records,
}: {
  records: ExportRecord[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (records.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("export.earlier.title")} />
      <CardList>
        {records.map((record) => (
          <EarlierExportRow key={record.id} record={record} />
        ))}
      </CardList>
    </>
  );
}
