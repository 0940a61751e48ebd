import { StyleSheet } from "react-native";
import { spacing } from "../../../common/theme/tokens";

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    // The last row can scroll clear of the snackbar.
    paddingBottom: 72,
  },
});

/** The FlashList props that this feature's lists share. */
export const LIST_PROPS = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: "on-drag",
  // Filters and edits reorder rows, and the list must not follow one of them.
  maintainVisibleContentPosition: { disabled: true },
} as const;
