import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import type { ScanProgress } from "../../../application/scan/scanProgress";
import { CardList } from "../../../common/components/Card";
import { Icon } from "../../../common/components/Icon";
import { Text } from "../../../common/components/Text";
import { useFormatter } from "../../../common/formatting/useFormatter";
import { spacing } from "../../../common/theme/tokens";
import { RemainingTime } from "./RemainingTime";

const PHASES: ScanProgress["phase"][] = ["listing", "hashing", "grouping"];

export function ScanSteps({
  progress,
}: {
  progress: ScanProgress;
}): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const currentIndex = PHASES.indexOf(progress.phase);
  return (
    <CardList style={styles.card}>
      {PHASES.map((phase, index) => (
        <View key={phase} style={styles.step}>
          {index < currentIndex && <Icon name="check-circle" color="success" />}
          {index === currentIndex && (
            <ActivityIndicator aria-hidden size={18} style={styles.spinner} />
          )}
          {index > currentIndex && (
            <Icon name="circle-outline" color="secondary" />
          )}
          <View style={styles.texts}>
            <Text
              variant={index === currentIndex ? "bodyStrong" : "body"}
              color={index > currentIndex ? "secondary" : "text"}
            >
              {t(`scan.steps.${phase}`)}
            </Text>
            {phase === "listing" && (
              <Text variant="detail" color="secondary">
                {formatCount(progress.totalFileCount)}
              </Text>
            )}
            {phase === "hashing" && index === currentIndex && (
              <RemainingTime progress={progress} />
            )}
          </View>
        </View>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: "center", width: "100%", maxWidth: 420 },
  step: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  spinner: { width: 22 },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
