import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "../../../common/components/ProgressBar";
import { Text } from "../../../common/components/Text";
import { useAnnouncement } from "../../../common/hooks/useAnnouncement";
import { spacing } from "../../../common/theme/tokens";
import { StopButton } from "../../Plan/components/StopButton";
import type { BatchStatus } from "../../Plan/hooks/useBatchRunner";

export function RestoreProgress({
  batch,
}: {
  batch: BatchStatus;
}): ReactElement {
  const { t } = useTranslation();
  const {
    completedCount = 0,
    totalCount = 0,
    currentFileName,
  } = batch.progress ?? {};
  const title = t("history.restoring.title");
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View>
        <Text variant="bodyStrong">
          {totalCount > 1
            ? t("history.restoring.progress", {
                position: Math.min(completedCount + 1, totalCount),
                total: totalCount,
              })
            : title}
        </Text>
        <Text
          variant="detail"
          color="secondary"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {currentFileName || t("plan.moving.checking")}
        </Text>
      </View>
      <ProgressBar
        accessibilityLabel={title}
        fraction={completedCount / Math.max(totalCount, 1)}
      />
      <StopButton batch={batch} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });
