import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import { spacing, TOUCH_TARGET_SIZE } from "../../../common/theme/tokens";

/** A share of the pane's width, so a narrow pane keeps room for the name. */
const INDENT_PERCENT = 5;

interface Props {
  /** The original pane's share of the width, from 0 to 100. */
  dividerPercent: SharedValue<number>;
  depth?: number;
  original: ReactNode;
  review: ReactNode;
}

/** One row across both panes, so a file lines up with its destination. */
export function PaneCells({
  dividerPercent,
  depth = 0,
  original,
  review,
}: Props): ReactElement {
  const widthStyle = useAnimatedStyle(() => ({
    width: `${dividerPercent.get()}%`,
  }));
  const indent = <View style={{ width: `${depth * INDENT_PERCENT}%` }} />;
  return (
    <View style={styles.row}>
      <Animated.View style={[styles.cell, widthStyle]}>
        {indent}
        {original}
      </Animated.View>
      <View style={[styles.cell, styles.reviewCell]}>
        {indent}
        {review}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", minHeight: TOUCH_TARGET_SIZE },
  cell: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: 6,
    paddingLeft: spacing.xs,
    paddingRight: 6,
  },
  reviewCell: { flex: 1 },
});
