import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { Chip } from "../../../common/components/Chip";
import { Icon } from "../../../common/components/Icon";
import { IconButton } from "../../../common/components/IconButton";
import { Text } from "../../../common/components/Text";
import { createThemedStyles } from "../../../common/theme/createThemedStyles";
import { spacing } from "../../../common/theme/tokens";
import { addLineBreaks } from "../addLineBreaks";
import { isLeftAlone, type PlanDirectory } from "../planTree";
import { PaneButton } from "./PaneButton";
import { PaneCells } from "./PaneCells";
import { ReviewName } from "./ReviewName";

interface Props {
  directory: PlanDirectory;
  isExpanded: boolean;
  dividerPercent: SharedValue<number>;
  onToggle: (path: string) => void;
  onShowMenu: (directory: PlanDirectory) => void;
}

export function PlanDirectoryRow({
  directory,
  isExpanded,
  dividerPercent,
  onToggle,
  onShowMenu,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, reviewName, moveCount, keptCount } = directory;
  const hasMoves = moveCount > 0;
  const isOnlyInReview = !hasMoves && keptCount === 0;
  const summary = isLeftAlone(directory)
    ? t("plan.directory.leftAlone")
    : t("plan.directory.moveCount", { count: moveCount });
  const chevron = (
    <Icon
      name={isExpanded ? "chevron-down" : "chevron-right"}
      size={16}
      color="secondary"
    />
  );

  const originalCell = (
    <>
      {chevron}
      <Icon name="folder" size={16} color="secondary" />
      <Text variant="detailStrong" style={styles.texts}>
        {addLineBreaks(name)}
      </Text>
    </>
  );
  const reviewCell = (
    <>
      {isOnlyInReview && chevron}
      {reviewName !== null && (
        <Icon
          name="folder"
          size={16}
          color={hasMoves ? "primary" : "secondary"}
        />
      )}
      <View style={[styles.texts, hasMoves && styles.textsBeforeMenu]}>
        {reviewName !== null && (
          <Text
            variant="detailStrong"
            numberOfLines={isOnlyInReview ? undefined : 1}
            ellipsizeMode="middle"
          >
            <ReviewName name={name} reviewName={reviewName} />
          </Text>
        )}
        {hasMoves && !isExpanded && (
          <Text variant="detail" color="secondary">
            {summary}
          </Text>
        )}
        {isLeftAlone(directory) && (
          <View style={styles.badge}>
            <Chip tone="success" icon="lock-outline" label={summary} />
          </View>
        )}
      </View>
    </>
  );

  return (
    <View style={[styles.row, directory.depth === 0 && styles.topLevelRow]}>
      <PaneButton
        accessibilityLabel={t("plan.directory.label", { name, summary })}
        aria-expanded={isExpanded}
        onPress={() => onToggle(directory.path)}
      >
        <PaneCells
          dividerPercent={dividerPercent}
          depth={directory.depth}
          original={!isOnlyInReview && originalCell}
          review={reviewCell}
        />
      </PaneButton>
      {hasMoves && (
        <View style={styles.menu}>
          <IconButton
            icon="dots-vertical"
            color="secondary"
            accessibilityLabel={t("plan.directory.actions", { name })}
            onPress={() => onShowMenu(directory)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { justifyContent: "center" },
  topLevelRow: { borderTopWidth: 1, borderTopColor: palette.border },
  texts: { flex: 1 },
  textsBeforeMenu: { marginRight: spacing.xl },
  badge: { alignItems: "flex-start" },
  menu: { position: "absolute", right: 0 },
}));
