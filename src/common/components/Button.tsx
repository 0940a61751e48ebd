import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { createThemedStyles } from "../theme/createThemedStyles";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";
import { Icon, type IconName } from "./Icon";
import { getTextColor, Text, type TextColor } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  primary: "onPrimary",
  tonal: "accent",
  outlined: "primary",
  text: "primary",
  destructive: "error",
} satisfies Record<string, TextColor>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. Name the target where a list repeats one label. */
  accessibilityLabel?: string;
  variant?: keyof typeof LABEL_COLORS;
  /** The size for cards and rows. */
  isCompact?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, its label wraps at large text sizes. */
export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = "primary",
  isCompact = false,
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = isDisabled ? "neutral" : LABEL_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isDisabled && variant !== "text" && styles.disabled,
        style,
      ]}
    >
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          size={18}
          color={getTextColor(palette, color)}
        />
      )}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={isCompact ? "detailStrong" : "button"}
        color={color}
        align="center"
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: 52,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: "100%",
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  compact: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14 },
  primary: { backgroundColor: palette.primary },
  tonal: { backgroundColor: palette.tones.accent.container },
  outlined: {
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  text: { backgroundColor: "transparent" },
  destructive: { backgroundColor: palette.tones.error.container },
  disabled: { backgroundColor: palette.tones.neutral.container },
}));
