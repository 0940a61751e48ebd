import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Snackbar, useTheme } from "react-native-paper";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useSnackbarState } from "../hooks/useSnackbar";
import { radii, spacing, typography } from "../theme/tokens";
import { Text } from "./Text";

const DURATION_MS = 6000;

/** Shows the current message on the focused screen only. */
export function SnackbarHost(): ReactElement | null {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const { message, messageCount, hideSnackbar } = useSnackbarState();
  useAnnouncement(isFocused && message ? message.text : null);
  if (!isFocused || message === null) return null;
  return (
    <Snackbar
      key={messageCount}
      visible
      duration={DURATION_MS}
      onDismiss={hideSnackbar}
      action={
        message.action && {
          ...message.action,
          labelStyle: typography.bodyStrong,
          contentStyle: styles.action,
        }
      }
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <Text style={{ color: colors.inverseOnSurface }}>{message.text}</Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // The Screen has already applied the safe area insets.
  wrapper: { paddingBottom: 0, paddingHorizontal: spacing.sm },
  snackbar: { borderRadius: radii.tile },
  action: { minHeight: 48 },
});
