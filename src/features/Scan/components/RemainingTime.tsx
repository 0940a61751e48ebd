import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/services";
import type { ScanProgress } from "../../../application/scan/scanProgress";
import { Text } from "../../../common/components/Text";
import { estimateRemainingSeconds } from "../estimateRemainingSeconds";

const SECONDS_PER_MINUTE = 60;

/** Mount it when hashing starts: it measures speed from its first render. */
export function RemainingTime({
  progress,
}: {
  progress: ScanProgress;
}): ReactElement | null {
  const { t } = useTranslation();
  const currentTime = useServices().getCurrentTime();
  const [start] = useState({ progress, time: currentTime });
  const seconds = estimateRemainingSeconds(
    start.progress,
    progress,
    currentTime - start.time,
  );
  if (seconds === null) return null;
  return (
    <Text variant="detail" color="secondary" align="right">
      {seconds < SECONDS_PER_MINUTE
        ? t("scan.secondsLeft", { seconds })
        : t("scan.minutesLeft", {
            minutes: Math.round(seconds / SECONDS_PER_MINUTE),
          })}
    </Text>
  );
}
