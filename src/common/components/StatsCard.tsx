import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../theme/createThemedStyles";
import { spacing } from "../theme/tokens";
import { Card } from "./Card";
import { Text } from "./Text";

interface Props {
  stats: { value: string; label: string }[];
  /** Explains the figures. */
  caption?: string;
}

export function StatsCard({ stats, caption }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.stats}>
        {stats.map(({ value, label }) => (
          <View key={label} accessible style={styles.stat}>
            <Text variant="figure">{value}</Text>
            <Text variant="detail" color="secondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {caption !== undefined && (
        <Text variant="detail" color="accent" style={styles.caption}>
          {caption}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  stats: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.sm,
    paddingVertical: 14,
  },
  stat: {
    flexGrow: 1,
    maxWidth: "100%",
    // The card clips the divider of the first stat in each line.
    marginLeft: -1,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: palette.border,
  },
  caption: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.tintedSurface,
  },
}));
