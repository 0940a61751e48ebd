import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
import { Modal, Portal } from "react-native-paper";
import Animated, { FadeIn } from "react-native-reanimated";
import { useOverlayRegistration } from "../hooks/useOverlayCount";
import { TRANSITION_MS } from "../theme/tokens";

interface Props {
  isVisible: boolean;
  accessibilityLabel: string;
  /** Without it, neither the scrim nor the back button closes the overlay. */
  onDismiss?: () => void;
  containerStyle?: StyleProp<ViewStyle>;
  surfaceStyle: StyleProp<ViewStyle>;
  maxWidth: number;
  /** The least distance from the left and right edges of the window. */
  margin?: number;
  children: ReactNode;
}

/** What Dialog and BottomSheet share: a modal that stays above the keyboard. */
export function Overlay({
  isVisible,
  accessibilityLabel,
  onDismiss,
  containerStyle,
  surfaceStyle,
  maxWidth,
  margin = 0,
  children,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  // On iOS Paper draws the surface as two nested views, and would apply a
  // maxWidth style to the inner one only.
  const width = Math.min(useWindowDimensions().width - 2 * margin, maxWidth);
  useOverlayRegistration(isVisible);
  if (!isVisible) return null;
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <Animated.View
          entering={FadeIn.duration(TRANSITION_MS)}
          style={styles.fill}
        >
          <Modal
            visible
            dismissable={onDismiss !== undefined}
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t("common.close")}
            style={containerStyle}
            contentContainerStyle={[surfaceStyle, { width }]}
          >
            <View
              role="dialog"
              aria-modal
              accessibilityLabel={accessibilityLabel}
              style={styles.content}
            >
              {children}
            </View>
          </Modal>
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexShrink: 1 },
});
