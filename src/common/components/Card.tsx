import { Children, type ReactElement, type ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { createThemedStyles } from "../theme/createThemedStyles";
import { radii } from "../theme/tokens";

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, styles.first, styles.last, style]}>
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card with a divider between its children. */
export function CardList({ style, children }: CardProps): ReactElement {
  return (
    <Card style={style}>
      {Children.toArray(children).map((child, index) => (
        <View key={index}>
          {index > 0 && <Divider />}
          {child}
        </View>
      ))}
    </Card>
  );
}

interface CardSegmentProps extends CardProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Consecutive segments read as one card. */
export function CardSegment({
  isFirst,
  isLast,
  style,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  segment: {
    overflow: "hidden",
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: palette.border },
}));
