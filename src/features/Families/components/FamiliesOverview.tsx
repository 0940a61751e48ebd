import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../../app/routes";
import { Banner } from "../../../common/components/Banner";
import { StatsCard } from "../../../common/components/StatsCard";
import { useFormatter } from "../../../common/formatting/useFormatter";
import { spacing } from "../../../common/theme/tokens";
import type { FamilyTotals } from "../../../domain/families/familyList";
import { useSkippedFiles } from "../hooks/familyQueries";
import type { FamilyListState } from "../hooks/useFamilyList";

interface Props {
  projectId: string;
  totals: FamilyTotals;
  list: FamilyListState;
}

function TotalsSummary({
  projectId,
  totals,
}: Omit<Props, "list">): ReactElement | null {
  const { t } = useTranslation();
  const { formatBytes, formatCount } = useFormatter();
  const navigation = useAppNavigation();
  const { familyCount, pendingFileCount, reviewFileCount } = totals;

  // Without any family, the list's empty state says the same.
  if (familyCount === 0) return null;
  if (pendingFileCount > 0) {
    const stats = [
      {
        value: formatCount(familyCount),
        label: t("families.stats.families", { count: familyCount }),
      },
      {
        value: formatCount(pendingFileCount),
        label: t("families.stats.olderFiles", { count: pendingFileCount }),
      },
      {
        value: formatBytes(totals.pendingBytes),
        label: t("families.stats.toMove"),
      },
    ];
    // The terms need no explanation once the user has moved files.
    const caption =
      reviewFileCount === 0 ? t("families.explanation") : undefined;
    return <StatsCard stats={stats} caption={caption} />;
  }
  const reviewNotice = reviewFileCount > 0 && {
    message: t("families.tidy.inReview", { count: reviewFileCount }),
    action: {
      label: t("families.tidy.viewHistory"),
      onPress: () => navigation.navigate("History", { projectId }),
    },
  };
  return (
    <Banner
      tone="success"
      icon="check-circle-outline"
      title={t("families.tidy.title")}
      message={t("families.tidy.allKept")}
      {...reviewNotice}
    />
  );
}

/** The totals and notices above the list. */
export function FamiliesOverview({
  projectId,
  totals,
  list,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const skippedFiles = useSkippedFiles(projectId).data ?? [];
  const notDownloadedCount = skippedFiles.filter(
    ({ reason }) => reason === "notDownloaded",
  ).length;
  const newFamilyCount = list.familiesByFilter.newFiles.length;
  return (
    <View style={styles.overview}>
      <TotalsSummary projectId={projectId} totals={totals} />
      {notDownloadedCount > 0 && (
        <Banner
          tone="info"
          icon="cloud-download-outline"
          title={t("families.notDownloaded.title", {
            count: notDownloadedCount,
          })}
          message={t("families.notDownloaded.message")}
          action={{
            label: t("families.notDownloaded.show"),
            onPress: () => navigation.navigate("SkippedFiles", { projectId }),
          }}
        />
      )}
      {newFamilyCount > 0 && list.options.filter !== "newFiles" && (
        <Banner
          tone="warning"
          icon="file-plus-outline"
          title={t("families.newFiles.title")}
          message={t("families.newFiles.listMessage", {
            count: newFamilyCount,
          })}
          action={{
            label: t("families.newFiles.show"),
            onPress: () => list.changeOptions({ filter: "newFiles" }),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm, marginBottom: 6 },
});
