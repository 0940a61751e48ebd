import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, View } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "../../../common/components/Icon";
import { createThemedStyles } from "../../../common/theme/createThemedStyles";
import {
  radii,
  TOUCH_TARGET_SIZE,
  TRANSITION_MS,
} from "../../../common/theme/tokens";

export const CENTER_PERCENT = 50;
const MIN_PANE_PERCENT = 30;
/** In a narrower pane, file names would break inside their words. */
const MIN_PANE_WIDTH = 132;
const DRAG_THRESHOLD = 4;
const PRESSED_SCALE = 1.25;
const ACCESSIBILITY_ACTIONS = [
  { name: "increment" },
  { name: "decrement" },
  { name: "activate" },
];

interface Props {
  dividerPercent: SharedValue<number>;
  /** The width of both panes together. */
  totalWidth: number;
}

/** Drags freely. A tap steps through the widths, for those who cannot drag. */
export function PaneDivider({
  dividerPercent,
  totalWidth,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [settledPercent, setSettledPercent] = useState(CENTER_PERCENT);
  const isPressed = useSharedValue(false);
  const minPercent = clamp(
    Math.round((100 * MIN_PANE_WIDTH) / totalWidth),
    MIN_PANE_PERCENT,
    CENTER_PERCENT,
  );
  const maxPercent = 100 - minPercent;
  const nextPercent =
    settledPercent < CENTER_PERCENT ? CENTER_PERCENT : maxPercent;
  const previousPercent =
    settledPercent > CENTER_PERCENT ? CENTER_PERCENT : minPercent;

  function moveDivider(percent: number): void {
    dividerPercent.set(withTiming(percent, { duration: TRANSITION_MS }));
    setSettledPercent(percent);
  }

  function cycleDivider(): void {
    moveDivider(settledPercent >= maxPercent ? minPercent : nextPercent);
  }

  function runAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === "activate") return cycleDivider();
    const isIncrement = nativeEvent.actionName === "increment";
    moveDivider(isIncrement ? nextPercent : previousPercent);
  }

  const drag = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: () => {
      isPressed.set(true);
    },
    onUpdate: ({ translationX }) => {
      const percent = settledPercent + (100 * translationX) / totalWidth;
      dividerPercent.set(clamp(percent, minPercent, maxPercent));
    },
    onDeactivate: () => {
      scheduleOnRN(setSettledPercent, Math.round(dividerPercent.get()));
    },
    onFinalize: () => {
      isPressed.set(false);
    },
  });
  const tap = useTapGesture({
    onActivate: () => {
      scheduleOnRN(cycleDivider);
    },
  });
  const gesture = useCompetingGestures(drag, tap);
  const positionStyle = useAnimatedStyle(() => ({
    left: `${dividerPercent.get()}%`,
  }));
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: isPressed.get() ? PRESSED_SCALE : 1 }],
  }));

  return (
    <Animated.View style={[styles.position, positionStyle]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          accessibilityLabel={t("plan.panes.divider")}
          aria-valuemin={minPercent}
          aria-valuemax={maxPercent}
          aria-valuenow={settledPercent}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={runAction}
          style={styles.target}
        >
          <Animated.View style={[styles.knob, pressStyle]}>
            <Icon name="unfold-more-vertical" size={18} color="secondary" />
          </Animated.View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  position: {
    position: "absolute",
    top: 0,
    marginLeft: -TOUCH_TARGET_SIZE / 2,
  },
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    padding: 3,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.pill,
    backgroundColor: palette.surface,
  },
}));
