import xor from "lodash/xor";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CardList } from "../../../common/components/Card";
import { IconTile } from "../../../common/components/IconTile";
import { ListRow } from "../../../common/components/ListRow";
import { SectionHeader } from "../../../common/components/SectionHeader";
import type { Project } from "../../../domain/model/project";

interface Props {
  projects: Project[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function ProjectPicker({
  projects,
  selectedIds,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const areAllSelected = selectedIds.length === projects.length;
  return (
    <>
      <SectionHeader title={t("export.batch.projects")} />
      <CardList>
        {projects.length > 1 && (
          <ListRow
            leading={<IconTile icon="folder-multiple-outline" tone="neutral" />}
            title={t("export.batch.allProjects")}
            subtitle={t("export.batch.selection", {
              selectedCount: selectedIds.length,
              totalCount: projects.length,
            })}
            selection={{ role: "checkbox", isChecked: areAllSelected }}
            onPress={() =>
              onChange(areAllSelected ? [] : projects.map(({ id }) => id))
            }
          />
        )}
        {projects.map(({ id, name, fileCount, status }) => (
          <ListRow
            key={id}
            leading={<IconTile icon="folder-outline" />}
            title={name}
            subtitle={`${t("common.fileCount", { count: fileCount })} · ${t(`projects.status.${status}`)}`}
            selection={{
              role: "checkbox",
              isChecked: selectedIds.includes(id),
            }}
            onPress={() => onChange(xor(selectedIds, [id]))}
          />
        ))}
      </CardList>
    </>
  );
}
