import xor from "lodash/xor";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CardList } from "../../../common/components/Card";
import {
  IconTile,
  type IconTileProps,
} from "../../../common/components/IconTile";
import { ListRow } from "../../../common/components/ListRow";
import { SectionHeader } from "../../../common/components/SectionHeader";
import {
  EXPORT_FORMATS,
  type ExportFormat,
} from "../../../domain/model/exportRecord";

const FORMAT_TILES: Record<ExportFormat, IconTileProps> = {
  pdf: { icon: "file-pdf-box", tone: "error" },
  csv: { icon: "table", tone: "success" },
  json: { icon: "code-json", tone: "info" },
};

interface Props {
  formats: ExportFormat[];
  /** The formats are always in the order of `EXPORT_FORMATS`. */
  onChange: (formats: ExportFormat[]) => void;
}

export function FormatPicker({ formats, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  function toggleFormat(toggledFormat: ExportFormat): void {
    const selectedFormats = xor(formats, [toggledFormat]);
    onChange(
      EXPORT_FORMATS.filter((format) => selectedFormats.includes(format)),
    );
  }

  return (
    <>
      <SectionHeader title={t("export.formats.title")} />
      <CardList>
        {EXPORT_FORMATS.map((format) => (
          <ListRow
            key={format}
            leading={<IconTile {...FORMAT_TILES[format]} />}
            title={format.toUpperCase()}
            subtitle={t(`export.formats.${format}`)}
            selection={{
              role: "checkbox",
              isChecked: formats.includes(format),
            }}
            onPress={() => toggleFormat(format)}
          />
        ))}
      </CardList>
    </>
  );
}
