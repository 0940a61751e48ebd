import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../theme/createThemedStyles";
import { spacing } from "../theme/tokens";
import { Card } from "./Card";
import { Text } from "./Text";

interface Props {
  stats: { value: string; label: string }[];
}

export function StatsCard({ stats }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant="figure">{value}</Text>
          <Text variant="detail" color="secondary">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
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
}));
