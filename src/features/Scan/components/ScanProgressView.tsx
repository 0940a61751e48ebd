import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ScanProgress } from "../../../application/scan/scanProgress";
import { ProgressRing } from "../../../common/components/ProgressRing";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { Text } from "../../../common/components/Text";
import { useFormatter } from "../../../common/formatting/useFormatter";
import { useAnnouncement } from "../../../common/hooks/useAnnouncement";
import { spacing } from "../../../common/theme/tokens";
import { ScanSteps } from "./ScanSteps";

export function ScanProgressView({
  progress,
}: {
  progress: ScanProgress;
}): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const { phase, scannedFileCount, totalFileCount } = progress;
  const isListing = phase === "listing";
  const title = t(`scan.titles.${phase}`);
  useAnnouncement(title);
  return (
    <ScrollContent isCentered>
      <ProgressRing
        accessibilityLabel={title}
        fraction={scannedFileCount / Math.max(totalFileCount, 1)}
      >
        <Text variant="display">
          {formatCount(isListing ? totalFileCount : scannedFileCount)}
        </Text>
        <Text color="secondary" align="center" maxFontSizeMultiplier={1.3}>
          {isListing
            ? t("scan.filesFound", { count: totalFileCount })
            : t("scan.ofFiles", { count: totalFileCount })}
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
          {progress.currentFileName || t("scan.nothingMoves")}
        </Text>
      </View>
      <ScanSteps progress={progress} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs, marginVertical: spacing.md },
});
