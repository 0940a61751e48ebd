import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { StatsCard } from "../../../common/components/StatsCard";
import { Text } from "../../../common/components/Text";
import { useFormatter } from "../../../common/formatting/useFormatter";
import { useAnnouncement } from "../../../common/hooks/useAnnouncement";
import type { CleanupPlan } from "../../../domain/model/plan";

/** Below this window height, at normal text size, the panes need the card's room. */
const MIN_CARD_WINDOW_HEIGHT = 640;

export function PlanTotals({ plan }: { plan: CleanupPlan }): ReactElement {
  const { t } = useTranslation();
  const { formatBytes, formatCount } = useFormatter();
  const { height, fontScale } = useWindowDimensions();
  const moveCount = plan.moves.length;
  const keptCount = plan.keptFiles.length;
  const stats = [
    {
      value: formatCount(moveCount),
      label: t("plan.totals.moves", { count: moveCount }),
    },
    { value: formatBytes(plan.totalBytes), label: t("plan.totals.size") },
    {
      value: formatCount(keptCount),
      label: t("plan.totals.kept", { count: keptCount }),
    },
  ];
  const summary = stats
    .map(({ value, label }) => `${value}\u00a0${label}`)
    .join(" · ");
  useAnnouncement(summary);
  return height / fontScale >= MIN_CARD_WINDOW_HEIGHT ? (
    <StatsCard stats={stats} />
  ) : (
    <Text variant="detailStrong" align="center">
      {summary}
    </Text>
  );
}
