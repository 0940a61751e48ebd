import range from "lodash/range";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { createThemedStyles } from "../theme/createThemedStyles";
import { radii, spacing } from "../theme/tokens";
import { CardList } from "./Card";

const PULSE_MS = 800;

/** The loading state of a list. */
export function Skeleton({
  rowCount = 6,
}: {
  rowCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t("common.loading")}
      style={styles.container}
    >
      <CardList>
        {range(rowCount).map((index) => (
          <Animated.View key={index} style={[styles.row, pulseStyle]}>
            <View style={[styles.block, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </View>
          </Animated.View>
        ))}
      </CardList>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flex: 1, overflow: "hidden", paddingHorizontal: spacing.lg },
  row: { flexDirection: "row", gap: spacing.md, padding: 14 },
  lines: { flex: 1, justifyContent: "center", gap: spacing.sm },
  block: {
    borderRadius: radii.tile,
    backgroundColor: palette.tones.neutral.container,
  },
  tile: { width: 42, height: 42 },
  title: { width: "55%", height: 12 },
  subtitle: { width: "80%", height: 10 },
}));
