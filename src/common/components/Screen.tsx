import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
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
  const hasFooter = Boolean(footer);
  const hasSideFooter = useIsCompactLandscape() && hasFooter;
  const hasFooterSurface = hasFooter && !hasBackdrop;
  const bodyInsets = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: hasSideFooter ? 0 : insets.right,
  };
  const footerInsets = {
    paddingBottom: insets.bottom,
    paddingLeft: hasSideFooter ? 0 : insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={styles.screen}>
      {hasBackdrop && <Backdrop />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, hasSideFooter && styles.row]}
      >
        <View style={[styles.fill, bodyInsets]}>
          <View style={[styles.fill, styles.column]}>
            {header}
            <View style={styles.fill}>
              {children}
              <SnackbarHost />
            </View>
          </View>
        </View>
        <View
          style={[
            footerInsets,
            hasSideFooter && styles.sideFooter,
            hasFooterSurface && styles.footerSurface,
            hasFooterSurface &&
              (hasSideFooter ? styles.leftBorder : styles.topBorder),
          ]}
        >
          {hasFooter && (
            <View style={[styles.column, styles.footer]}>{footer}</View>
          )}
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
  sideFooter: { width: "33%", justifyContent: "flex-end" },
  footerSurface: {
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  topBorder: { borderTopWidth: 1 },
  leftBorder: { borderLeftWidth: 1 },
}));
