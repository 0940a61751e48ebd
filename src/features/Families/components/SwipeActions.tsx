import { type ReactElement, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "../../../common/components/Icon";
import { Text } from "../../../common/components/Text";
import { radii, spacing } from "../../../common/theme/tokens";
import { usePalette } from "../../../common/theme/usePalette";
import { ROLE_ACTION_STYLES, type RoleAction } from "./memberActions";

const HINT_WIDTH = 112;
const TRIGGER_DISTANCE = 80;

/** Hidden from screen readers, which use the card's buttons instead. */
function SwipeHint({ action }: { action: RoleAction }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = ROLE_ACTION_STYLES[action];
  const backgroundColor = usePalette().tones[tone].container;
  return (
    <View aria-hidden style={[styles.hint, { backgroundColor }]}>
      <Icon name={icon} color={tone} />
      <Text variant="chip" color={tone} align="center">
        {t(`families.action.${action}`)}
      </Text>
    </View>
  );
}

interface Props {
  /** For a swipe right, then for a swipe left. */
  actions: RoleAction[];
  onAction: (action: RoleAction) => void;
  children: ReactNode;
}

/** Runs the action on release and springs back, so a recycled row is never open. */
export function SwipeActions({
  actions: [rightSwipeAction, leftSwipeAction],
  onAction,
  children,
}: Props): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  if (!rightSwipeAction || !leftSwipeAction) return children;
  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      overshootFriction={8}
      renderLeftActions={() => <SwipeHint action={rightSwipeAction} />}
      renderRightActions={() => <SwipeHint action={leftSwipeAction} />}
      onSwipeableWillOpen={(direction) => {
        swipeableRef.current?.close();
        onAction(
          direction === SwipeDirection.RIGHT
            ? rightSwipeAction
            : leftSwipeAction,
        );
      }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    width: HINT_WIDTH,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
  },
});
