import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../theme/createThemedStyles";
import { MAX_CONTENT_WIDTH, spacing } from "../theme/tokens";
import { Backdrop } from "./Backdrop";
import { SnackbarHost } from "./SnackbarHost";

interface Props {
  /** An AppBar or a SearchBar. */
  header: ReactNode;
  /** The primary action, pinned to the bottom. */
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
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={styles.screen}>
      {hasBackdrop && <Backdrop />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, sideInsets, { paddingTop: insets.top }]}>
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
            sideInsets,
            { paddingBottom: insets.bottom },
            Boolean(footer) && !hasBackdrop && styles.footerSurface,
          ]}
        >
          {Boolean(footer) && (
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
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  footerSurface: {
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
