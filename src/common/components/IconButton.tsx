import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { radii, TOUCH_TARGET_SIZE } from "../theme/tokens";
import { Icon, type IconName } from "./Icon";
import type { TextColor } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: TextColor;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isDisabled = false,
}: Props): ReactElement {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.35 },
});
