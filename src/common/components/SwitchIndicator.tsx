import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { createThemedStyles } from "../theme/createThemedStyles";
import { radii, TRANSITION_MS } from "../theme/tokens";

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_INSET = 4;

/** Decorative: its parent is the control, so the whole row is the target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: TRANSITION_MS,
        }),
      },
    ],
  }));
  return (
    <View aria-hidden style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_INSET,
    padding: TRACK_INSET - 1,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: palette.secondaryText,
    backgroundColor: palette.tones.neutral.container,
  },
  activeTrack: {
    borderColor: palette.primary,
    backgroundColor: palette.primary,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: palette.secondaryText,
  },
  activeThumb: { backgroundColor: palette.onPrimary },
}));
