import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../formatting/useFormatter";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { spacing } from "../theme/tokens";
import { ProgressRing } from "./ProgressRing";
import { Text } from "./Text";

interface Props {
  /** From 0 to 1. */
  fraction: number;
  fileCount: number;
  /** Follows `fileCount`, such as "of 248 files". */
  countCaption: string;
  /** Announced each time it changes. */
  title: string;
  /** Usually the current file's name. */
  detail: string;
}

/** The full-screen progress of a task that goes through files. */
export function FileProgress({
  fraction,
  fileCount,
  countCaption,
  title,
  detail,
}: Props): ReactElement {
  const { formatCount } = useFormatter();
  useAnnouncement(title);
  return (
    <>
      <ProgressRing accessibilityLabel={title} fraction={fraction}>
        <Text variant="display">{formatCount(fileCount)}</Text>
        <Text color="secondary" align="center" maxFontSizeMultiplier={1.3}>
          {countCaption}
        </Text>
      </ProgressRing>
      <View style={styles.texts}>
        <Text role="heading" variant="figure" align="center">
          {title}
        </Text>
        <Text
          variant="detail"
          color="secondary"
          align="center"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {detail}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs, marginVertical: spacing.md },
});
