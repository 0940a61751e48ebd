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
      {stats.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          style={[styles.stat, index > 0 && styles.dividedStat]}
        >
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
  card: { flexDirection: "row", paddingVertical: 14 },
  stat: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: 14,
    paddingRight: spacing.sm,
  },
  dividedStat: { borderLeftWidth: 1, borderLeftColor: palette.border },
}));
