import { FlashList } from "@shopify/flash-list";
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../common/components/Banner";
import { CardSegment } from "../../../common/components/Card";
import type { IconName } from "../../../common/components/Icon";
import { IconTile } from "../../../common/components/IconTile";
import { ListRow } from "../../../common/components/ListRow";
import { SectionHeader } from "../../../common/components/SectionHeader";
import { Text } from "../../../common/components/Text";
import { spacing } from "../../../common/theme/tokens";
import { describeSkipReason } from "../../../common/translations/describe";
import type { SkippedFile, SkipReason } from "../../../domain/model/file";
import { getBaseName, getParentPath } from "../../../domain/paths";
import { LIST_PROPS } from "./listProps";

/** In section order: the reasons that the user can act on come first. */
const REASON_ICONS: Record<SkipReason, IconName> = {
  notDownloaded: "cloud-download-outline",
  unreadable: "file-alert-outline",
  tooDeep: "file-tree-outline",
  virtual: "cloud-outline",
  package: "package-variant-closed",
  symlink: "link-variant",
  otherProjectReview: "tray-full",
  lockFile: "lock-outline",
  systemFile: "cog-outline",
  hidden: "eye-off-outline",
};

interface Row {
  file: SkippedFile;
  index: number;
  sectionSize: number;
}

function getRows(files: readonly SkippedFile[]): Row[] {
  const filesByReason = groupBy(files, "reason");
  return Object.keys(REASON_ICONS).flatMap((reason) =>
    sortBy(filesByReason[reason], "relativePath").map(
      (file, index, section) => ({ file, index, sectionSize: section.length }),
    ),
  );
}

function SkippedFileRow({
  row: { file, index, sectionSize: count },
  rootName,
}: {
  row: Row;
  rootName: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const isNotDownloaded = file.reason === "notDownloaded";
  const reason = describeSkipReason(t, file.reason);
  return (
    <>
      {index === 0 && (
        <View style={styles.section}>
          <SectionHeader
            title={t("families.skipped.section", { reason, count })}
          />
          {isNotDownloaded && (
            <Banner
              tone="info"
              icon="information-outline"
              message={t("families.notDownloaded.message")}
            />
          )}
        </View>
      )}
      <CardSegment isFirst={index === 0} isLast={index === count - 1}>
        <ListRow
          title={getBaseName(file.relativePath)}
          subtitle={getParentPath(file.relativePath) || rootName}
          leading={
            <IconTile
              icon={
                file.isDirectory ? "folder-outline" : REASON_ICONS[file.reason]
              }
              tone={isNotDownloaded ? "info" : "neutral"}
            />
          }
        />
      </CardSegment>
    </>
  );
}

interface Props {
  files: readonly SkippedFile[];
  /** Shown as the directory of a top-level file. */
  rootName: string | undefined;
}

export function SkippedFileList({ files, rootName }: Props): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(() => getRows(files), [files]);
  return (
    <FlashList
      {...LIST_PROPS}
      data={rows}
      keyExtractor={({ file }) => file.relativePath}
      renderItem={({ item }) => (
        <SkippedFileRow row={item} rootName={rootName} />
      )}
      ListHeaderComponent={
        <Text color="secondary" style={styles.message}>
          {t("families.skipped.message")}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs },
  section: { gap: spacing.sm, paddingVertical: spacing.sm },
});
