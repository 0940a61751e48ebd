import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../common/components/Banner";
import {
  IconTile,
  type IconTileProps,
} from "../../../common/components/IconTile";
import { StateMessage } from "../../../common/components/StateMessage";
import { useFormatter } from "../../../common/formatting/useFormatter";
import { useAnnouncement } from "../../../common/hooks/useAnnouncement";
import type { ErrorCode } from "../../../domain/errors";
import type { MoveOutcome } from "../moveOutcome";

const OUTCOME_TILES: Record<MoveOutcome["kind"], IconTileProps> = {
  allMoved: { icon: "check-bold", tone: "success" },
  someFailed: { icon: "alert-circle-check-outline", tone: "warning" },
  noneMoved: { icon: "alert-circle-outline", tone: "error" },
  stopped: { icon: "pause", tone: "info" },
};

function describeOutcome(
  t: TFunction,
  { kind, movedCount, remainingCount }: MoveOutcome,
  size: string,
  location: string,
): { title: string; message: string } {
  switch (kind) {
    case "stopped":
      return {
        title: t("plan.result.stopped"),
        message: t("plan.result.stoppedMessage", {
          movedCount,
          count: remainingCount,
        }),
      };
    case "noneMoved":
      return {
        title: t("plan.result.noneMoved"),
        message: t("plan.result.noneMovedMessage"),
      };
    default:
      return {
        title: t("plan.result.moved", { count: movedCount }),
        message: t("plan.result.movedSize", { size, location }),
      };
  }
}

interface Props {
  outcome: MoveOutcome;
  errorCode: ErrorCode | null;
  /** Where the files went, such as "Contracts › Review". */
  location: string;
}

export function MoveSummary({
  outcome,
  errorCode,
  location,
}: Props): ReactElement {
  const { t } = useTranslation();
  const size = useFormatter().formatBytes(outcome.movedBytes);
  const { title, message } = describeOutcome(t, outcome, size, location);
  const causeCode = errorCode ?? outcome.storageErrorCode;
  const errorMessage = causeCode && t(`errors.${causeCode}`);
  const failedCount = outcome.failures.length;
  const failureMessage =
    failedCount > 0 && t("plan.result.failures", { count: failedCount });
  useAnnouncement(
    [title, message, errorMessage, failureMessage].filter(Boolean).join("\n"),
  );
  return (
    <>
      <StateMessage
        isLarge
        artwork={<IconTile isHero {...OUTCOME_TILES[outcome.kind]} />}
        title={title}
        message={message}
      />
      {errorMessage && (
        <Banner tone="warning" icon="alert-outline" message={errorMessage} />
      )}
    </>
  );
}
