import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../../app/services";
import { Card, Divider } from "../../../common/components/Card";
import { Chip } from "../../../common/components/Chip";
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

function Figure({
  value,
  label,
}: {
  value: string;
  label: string;
}): ReactElement {
  return (
    <Text variant="detail" color="secondary">
      <Text variant="detailStrong">{value}</Text> {label}
    </Text>
  );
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
  const figures = [
    {
      value: formatter.formatCount(project.fileCount),
      label: t("projects.files", { count: project.fileCount }),
    },
    {
      value: formatter.formatBytes(project.reviewBytes),
      label: t("projects.inReview"),
    },
  ];
  const day = formatDay(t, formatter, project.updatedAt, currentTime);
  // A project has its directory's name until it is renamed.
  const details =
    project.name === project.directoryDisplayName
      ? [day]
      : [project.directoryDisplayName, day];
  return (
    <Card>
      <Touchable
        accessibilityLabel={[
          project.name,
          ...details,
          status,
          ...figures.map(({ value, label }) => `${value} ${label}`),
        ].join(", ")}
        onPress={onOpen}
        onLongPress={onShowMenu}
      >
        <View style={styles.header}>
          <IconTile icon="folder-outline" />
          <View style={styles.summary}>
            <View style={styles.names}>
              <Text variant="bodyStrong">{project.name}</Text>
              <Text variant="detail" color="secondary">
                {details.join(" · ")}
              </Text>
            </View>
            <Chip label={status} {...STATUS_CHIPS[project.status]} />
          </View>
        </View>
        <Divider />
        <View style={styles.footer}>
          {figures.map((figure) => (
            <Figure key={figure.label} {...figure} />
          ))}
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
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  names: { flexGrow: 1, maxWidth: "100%", gap: 2 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
    paddingLeft: 14,
    paddingRight: TOUCH_TARGET_SIZE,
    paddingVertical: 15,
  },
  menuButton: { position: "absolute", right: 0, bottom: 0 },
});
