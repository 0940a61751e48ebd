import type { ReactElement, ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { createThemedStyles } from "../common/theme/createThemedStyles";
import { MAX_CONTENT_WIDTH, spacing } from "../common/theme/tokens";
import { View } from "react-native";

/** Frames the states that show while the navigator is not mounted. */
export function StartupFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.frame}>
      <View style={styles.column}>{children}</View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: { flex: 1, alignItems: "center", backgroundColor: palette.background },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    paddingTop: spacing.xxl,
  },
}));
