import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDoubleTapGuard } from "../hooks/useDoubleTapGuard";
import { useIsCompactLandscape } from "../hooks/useIsCompactLandscape";
import { createThemedStyles } from "../theme/createThemedStyles";
import { MAX_CONTENT_WIDTH, spacing } from "../theme/tokens";
import { Backdrop } from "./Backdrop";
import { SnackbarHost } from "./SnackbarHost";

interface Props {
  /** An AppBar or a SearchBar. */
  header: ReactNode;
  /** The primary action, pinned to the bottom, or to the side in landscape. */
  footer?: ReactNode;
  /** Draws the corner shapes, and the footer without its own surface. */
  hasBackdrop?: boolean;
  children: ReactNode;
}

/** Handles safe areas, the keyboard, wide displays and the snackbar. */
export function Screen({
  header,
  footer,
  hasBackdrop = false,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsCompactLandscape();
  const shouldCaptureTouch = useDoubleTapGuard();
  const hasFooter = Boolean(footer);
  const columnStyle = !isLandscape && styles.column;
  const footerStyle = isLandscape
    ? styles.sideFooter
    : !hasBackdrop && styles.footerSurface;
  const outerInsets = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isLandscape ? insets.bottom : 0,
  };
  // A bottom footer takes the inset, so that its surface reaches the edge.
  const footerInsets = { paddingBottom: isLandscape ? 0 : insets.bottom };
  return (
    <View
      style={styles.screen}
      onStartShouldSetResponderCapture={shouldCaptureTouch}
    >
      {hasBackdrop && <Backdrop />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, outerInsets]}>
          <View style={columnStyle}>{header}</View>
          <View style={[styles.fill, isLandscape && styles.row]}>
            <View style={[styles.fill, columnStyle]}>
              {children}
              <SnackbarHost />
            </View>
            <View style={[footerInsets, hasFooter && footerStyle]}>
              {hasFooter && (
                <View style={[columnStyle, styles.footer]}>{footer}</View>
              )}
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  sideFooter: { width: "30%", justifyContent: "flex-end" },
  footerSurface: {
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
