import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../../app/services";
import { Card, Divider } from "../../../common/components/Card";
import { Chip, ChipRow } from "../../../common/components/Chip";
import type { IconName } from "../../../common/components/Icon";
import { IconButton } from "../../../common/components/IconButton";
import { IconTile } from "../../../common/components/IconTile";
import { Text } from "../../../common/components/Text";
import { Touchable } from "../../../common/components/Touchable";
import { formatDay } from "../../../common/formatting/formatDay";
import { useFormatter } from "../../../common/formatting/useFormatter";
import type { Tone } from "../../../common/theme/palettes";
import { spacing, TOUCH_TARGET_SIZE } from "../../../common/theme/tokens";
import type {
  ProjectStatus,
  ProjectSummary,
} from "../../../domain/model/project";

const STATUS_CHIPS: Record<ProjectStatus, { tone: Tone; icon?: IconName }> = {
  draft: { tone: "neutral" },
  scanned: { tone: "warning" },
  planned: { tone: "accent" },
  applied: { tone: "success", icon: "check" },
  exported: { tone: "info" },
};

interface Props {
  project: ProjectSummary;
  onOpen: () => void;
  onShowMenu: () => void;
}

export function ProjectCard({
  project,
  onOpen,
  onShowMenu,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentTime = useServices().getCurrentTime();
  const status = t(`projects.status.${project.status}`);
  const fileCount = t("common.fileCount", { count: project.fileCount });
  const reviewSize = t("projects.inReview", {
    size: formatter.formatBytes(project.reviewBytes),
  });
  const day = formatDay(t, formatter, project.updatedAt, currentTime);
  return (
    <Card>
      <Touchable
        accessibilityLabel={[
          project.name,
          project.directoryDisplayName,
          status,
          fileCount,
          reviewSize,
          day,
        ].join(", ")}
        onPress={onOpen}
        onLongPress={onShowMenu}
      >
        <View style={styles.header}>
          <IconTile icon="folder-outline" />
          <View style={styles.names}>
            <Text variant="bodyStrong">{project.name}</Text>
            <ChipRow>
              <Text
                variant="detail"
                color="secondary"
                style={styles.directoryName}
              >
                {project.directoryDisplayName}
              </Text>
              <Chip label={status} {...STATUS_CHIPS[project.status]} />
            </ChipRow>
          </View>
        </View>
        <Divider />
        <View style={styles.footer}>
          <Text variant="detailStrong">{fileCount}</Text>
          <Text variant="detail" color="secondary" style={styles.reviewSize}>
            {reviewSize}
          </Text>
          <Text variant="detail" color="secondary">
            {day}
          </Text>
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon="dots-vertical"
          color="secondary"
          accessibilityLabel={t("projects.actionsFor", { name: project.name })}
          onPress={onShowMenu}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 14,
    paddingRight: TOUCH_TARGET_SIZE,
  },
  names: { flex: 1, gap: 2 },
  directoryName: { flexShrink: 1, marginRight: 2 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  reviewSize: { flexGrow: 1 },
  menuButton: { position: "absolute", top: spacing.md, right: 0 },
});
