import type { ReactElement, ReactNode } from "react";
import {
  type AccessibilityProps,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { createThemedStyles } from "../theme/createThemedStyles";

interface Props extends AccessibilityProps {
  accessibilityLabel: string;
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of every control: it requires a label and shows each press. */
export function Touchable({
  role = "button",
  style,
  children,
  ...pressableProps
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable role={role} style={[styles.base, style]} {...pressableProps}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && (
            <View style={[StyleSheet.absoluteFill, styles.pressed]} />
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  base: { overflow: "hidden" },
  pressed: { backgroundColor: palette.ripple, pointerEvents: "none" },
}));
