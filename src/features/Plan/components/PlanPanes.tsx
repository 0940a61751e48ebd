import { type ReactElement, type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import { Card } from "../../../common/components/Card";
import { Icon } from "../../../common/components/Icon";
import { Text } from "../../../common/components/Text";
import { createThemedStyles } from "../../../common/theme/createThemedStyles";
import { spacing } from "../../../common/theme/tokens";
import { PaneCells } from "./PaneCells";
import { PaneDivider } from "./PaneDivider";

interface Props {
  dividerPercent: SharedValue<number>;
  originalTitle: string;
  reviewTitle: string;
  /** An IconButton at the end of the header. */
  action: ReactNode;
  children: ReactNode;
}

/** The frame of the two panes: their titles, backgrounds and divider. */
export function PlanPanes({
  dividerPercent,
  originalTitle,
  reviewTitle,
  action,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const reviewPaneStyle = useAnimatedStyle(() => ({
    left: `${dividerPercent.get()}%`,
  }));
  return (
    <Card style={styles.card}>
      <Animated.View style={[styles.reviewPane, reviewPaneStyle]} />
      <View
        style={styles.header}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <PaneCells
          dividerPercent={dividerPercent}
          original={
            <>
              <Icon name="folder-open" size={18} color="secondary" />
              <Text
                role="heading"
                variant="bodyStrong"
                numberOfLines={1}
                ellipsizeMode="middle"
                style={styles.originalTitle}
              >
                {originalTitle}
              </Text>
            </>
          }
          review={
            <View style={styles.reviewHeading}>
              <Icon name="tray-arrow-down" size={18} color="primary" />
              <Text
                role="heading"
                variant="bodyStrong"
                color="primary"
                numberOfLines={1}
                style={styles.reviewTitle}
              >
                {reviewTitle}
              </Text>
            </View>
          }
        />
        <PaneDivider dividerPercent={dividerPercent} totalWidth={width} />
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { flex: 1 },
  reviewPane: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderLeftColor: palette.border,
    backgroundColor: palette.tintedSurface,
  },
  header: { borderBottomWidth: 1, borderBottomColor: palette.border },
  originalTitle: { flex: 1, marginRight: spacing.md },
  reviewHeading: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginLeft: spacing.sm,
    marginRight: spacing.xl,
  },
  reviewTitle: { flex: 1 },
  action: { position: "absolute", top: 0, right: 0 },
}));
