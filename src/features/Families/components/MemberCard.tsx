import compact from "lodash/compact";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../common/components/Card";
import { Icon } from "../../../common/components/Icon";
import { IconButton } from "../../../common/components/IconButton";
import { Text } from "../../../common/components/Text";
import { Touchable } from "../../../common/components/Touchable";
import { useFormatter } from "../../../common/formatting/useFormatter";
import { createThemedStyles } from "../../../common/theme/createThemedStyles";
import { spacing, TOUCH_TARGET_SIZE } from "../../../common/theme/tokens";
import { getNameSegments } from "../../../domain/families/nameSegments";
import type { Family } from "../../../domain/model/family";
import type { FileEntry } from "../../../domain/model/file";
import { DirectoryLine } from "./DirectoryLine";
import { Chips } from "./FamilyChips";
import { getRoleActions, type MemberAction } from "./memberActions";
import { MemberButtons } from "./MemberButtons";
import { getMemberChips } from "./memberChips";
import { SwipeActions } from "./SwipeActions";

interface Props {
  file: FileEntry;
  family: Family;
  commonParts: ReadonlySet<string>;
  /** Null when the header names the one directory of all members. */
  directoryName: string | null;
  isExpanded: boolean;
  onToggle: () => void;
  onAction: (action: MemberAction) => void;
}

function KeepMarker({
  file,
  onAction,
}: Pick<Props, "file" | "onAction">): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (getRoleActions(file).includes("setKeep")) {
    return (
      <View style={styles.marker}>
        <IconButton
          icon="radiobox-blank"
          color="secondary"
          accessibilityLabel={t("families.member.select", { name: file.name })}
          onPress={() => onAction("setKeep")}
        />
      </View>
    );
  }
  return (
    <View style={[styles.marker, styles.staticMarker]}>
      {file.role === "keep" ? (
        <Icon name="check-circle" size={24} color="primary" />
      ) : (
        <Icon name="tray-full" color="secondary" />
      )}
    </View>
  );
}

export function MemberCard({
  file,
  family,
  commonParts,
  directoryName,
  isExpanded,
  onToggle,
  onAction,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const chips = getMemberChips(t, formatter, file, family);
  const score = formatter.formatScore(file.score);
  const details = compact([
    formatter.formatBytes(file.sizeBytes),
    file.modifiedAt !== null && formatter.formatDate(file.modifiedAt),
    file.versionLabel,
  ]);
  const accessibilityLabel = compact([
    file.name,
    ...details,
    directoryName,
    `${score} ${t("families.member.score")}`,
    ...chips.map(({ label }) => label),
  ]).join(", ");

  return (
    <SwipeActions actions={getRoleActions(file)} onAction={onAction}>
      <Card style={file.role === "keep" && styles.keepCard}>
        <Touchable
          accessibilityLabel={accessibilityLabel}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.body}
        >
          <View style={styles.summary}>
            <View style={styles.texts}>
              <Text variant="bodyStrong">
                {getNameSegments(file.name, commonParts).map(
                  ({ text, isDifferent }, index) => (
                    <Text
                      key={index}
                      variant="bodyStrong"
                      color={isDifferent ? "primary" : "text"}
                    >
                      {text}
                    </Text>
                  ),
                )}
              </Text>
              <Text variant="detail" color="secondary">
                {details.join(" · ")}
              </Text>
              {directoryName !== null && <DirectoryLine text={directoryName} />}
            </View>
            <View style={styles.score}>
              <Text variant="figure">{score}</Text>
              <Text variant="detail" color="secondary" style={styles.caption}>
                {t("families.member.score")}
              </Text>
            </View>
            <View style={styles.chevron}>
              <Icon
                name={isExpanded ? "chevron-up" : "chevron-down"}
                size={20}
                color="secondary"
              />
            </View>
          </View>
          <Chips chips={chips} />
        </Touchable>
        <KeepMarker file={file} onAction={onAction} />
        {isExpanded && <MemberButtons file={file} onAction={onAction} />}
      </Card>
    </SwipeActions>
  );
}

const useStyles = createThemedStyles((palette) => ({
  keepCard: {
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: palette.primary,
  },
  body: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.md },
  summary: { flexDirection: "row", gap: spacing.sm, paddingLeft: 34 },
  texts: { flex: 1, gap: 2 },
  score: { alignItems: "flex-end", marginTop: -spacing.xs },
  caption: { marginTop: -2, fontSize: 12 },
  chevron: { marginLeft: -spacing.xs, marginRight: -6 },
  // Over the card's body instead of inside it, since buttons must not nest.
  marker: { position: "absolute", top: -2, left: 1 },
  staticMarker: {
    alignItems: "center",
    justifyContent: "center",
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    pointerEvents: "none",
  },
}));
