import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../theme/tokens";
import { Text } from "./Text";

export function SectionHeader({ title }: { title: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant="detailStrong"
      color="secondary"
      style={styles.header}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
});
