import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../theme/createThemedStyles";
import { radii } from "../theme/tokens";

interface Props {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
}: Props): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    borderRadius: radii.pill,
    backgroundColor: palette.tones.accent.container,
  },
  fill: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: palette.primary,
  },
}));
