import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { BatchProgress } from "../../../application/moves/batch";
import { ProgressRing } from "../../../common/components/ProgressRing";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { Text } from "../../../common/components/Text";
import { useFormatter } from "../../../common/formatting/useFormatter";
import { useAnnouncement } from "../../../common/hooks/useAnnouncement";
import { spacing } from "../../../common/theme/tokens";

export function MoveProgress({
  progress: { completedCount, totalCount, currentFileName },
}: {
  progress: BatchProgress;
}): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const title = t("plan.moving.title");
  useAnnouncement(title);
  return (
    <ScrollContent isCentered>
      <ProgressRing
        accessibilityLabel={title}
        fraction={completedCount / totalCount}
      >
        <Text variant="display">{formatCount(completedCount)}</Text>
        <Text color="secondary" align="center" maxFontSizeMultiplier={1.3}>
          {t("scan.ofFiles", { count: totalCount })}
        </Text>
      </ProgressRing>
      <View style={styles.texts}>
        <Text role="heading" variant="figure" align="center">
          {title}
        </Text>
        <Text
          variant="detail"
          color="secondary"
          align="center"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {currentFileName || t("plan.moving.checking")}
        </Text>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs, marginVertical: spacing.md },
});
