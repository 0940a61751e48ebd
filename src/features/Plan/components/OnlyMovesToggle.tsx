import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { FilterPill } from "../../../common/components/FilterPill";
import { Icon } from "../../../common/components/Icon";
import { Touchable } from "../../../common/components/Touchable";
import { createThemedStyles } from "../../../common/theme/createThemedStyles";
import { radii, spacing } from "../../../common/theme/tokens";

/** Below this window width, at normal text size, the label would cut the title. */
const MIN_LABEL_WINDOW_WIDTH = 360;

interface Props {
  isSelected: boolean;
  onToggle: () => void;
}

export function OnlyMovesToggle({ isSelected, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const label = t("plan.onlyMoves");
  if (width / fontScale >= MIN_LABEL_WINDOW_WIDTH) {
    return (
      <View style={styles.pill}>
        <FilterPill
          role="checkbox"
          label={label}
          isSelected={isSelected}
          onPress={onToggle}
        />
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={onToggle}
      style={[styles.iconToggle, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? "filter-check" : "filter-outline"}
        size={24}
        color={isSelected ? "accent" : "text"}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  pill: { marginRight: spacing.md },
  iconToggle: { padding: spacing.md, borderRadius: radii.pill },
  selected: { backgroundColor: palette.tones.accent.container },
}));
