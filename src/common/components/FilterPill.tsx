import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { createThemedStyles } from "../theme/createThemedStyles";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  label: string;
  /** "radio" is one of a set, and "checkbox" toggles on its own. */
  role: "radio" | "checkbox" | "button";
  isSelected?: boolean;
  icon?: IconName;
  onPress: () => void;
}

export function FilterPill({
  label,
  role,
  isSelected = false,
  icon,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const isFilled = isSelected && role === "radio";
  const isTicked = isSelected && role === "checkbox";
  const color = isTicked ? "accent" : "text";
  const iconName = isTicked ? "check" : icon;
  return (
    <Pressable
      role={role}
      accessibilityLabel={label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.pill,
          isFilled && styles.filled,
          isTicked && styles.ticked,
        ]}
      >
        {iconName && <Icon name={iconName} size={16} color={color} />}
        <Text
          variant="detailStrong"
          color={color}
          style={isFilled && styles.filledLabel}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: "center" },
  pressed: { opacity: 0.7 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: 36,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.pill,
    backgroundColor: palette.surface,
  },
  filled: { borderColor: palette.text, backgroundColor: palette.text },
  filledLabel: { color: palette.background },
  ticked: {
    borderColor: palette.tones.accent.container,
    backgroundColor: palette.tones.accent.container,
  },
}));
