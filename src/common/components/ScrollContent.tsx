import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../theme/tokens";

interface Props {
  /** Centres content that is shorter than the screen. */
  isCentered?: boolean;
  children: ReactNode;
}

/** A scrolling column with the standard gutter and gap. */
export function ScrollContent({
  isCentered = false,
  children,
}: Props): ReactElement {
  return (
    <ScrollView
      // A hardware keyboard can then scroll content that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isCentered && styles.centered]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  centered: { flexGrow: 1, justifyContent: "center" },
});
