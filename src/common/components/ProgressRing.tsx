import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { usePalette } from "../theme/usePalette";

const SIZE = 216;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
};

interface Props {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  /** Shown in the centre. */
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  accessibilityLabel,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.circles}>
        <Circle {...CIRCLE} stroke={palette.tones.accent.container} />
        {fraction > 0 && (
          <Circle
            {...CIRCLE}
            stroke={palette.primary}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
            transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    padding: 2 * STROKE_WIDTH,
  },
  circles: { position: "absolute", top: 0, left: 0 },
});
