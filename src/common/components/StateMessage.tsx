import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/tokens";
import { Text } from "./Text";

interface Props {
  /** A SheafArtwork, or an IconTile with `isHero`. */
  artwork: ReactNode;
  title: string;
  message?: string;
  /** Uses the large title, for a message that is the whole screen. */
  isLarge?: boolean;
  /** Buttons or chips under the message. */
  children?: ReactNode;
}

/** The body of an empty, finished or failed state. */
export function StateMessage({
  artwork,
  title,
  message,
  isLarge = false,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>{artwork}</View>
      <Text
        role="heading"
        variant={isLarge ? "title" : "figure"}
        align="center"
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondary" align="center">
          {message}
        </Text>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: "center",
    gap: spacing.sm,
    width: "100%",
    maxWidth: 420,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
  artwork: { alignItems: "center", marginBottom: spacing.md },
  actions: { alignItems: "center", gap: spacing.sm, marginTop: spacing.md },
});
