import type { TFunction } from "i18next";
import type { Tone } from "../../common/theme/palettes";
import { describeMoveError } from "../../common/translations/describe";
import type { HistoryItem } from "../../domain/history/historyBatch";
import type { MoveError } from "../../domain/model/move";
import { getBaseName, getParentPath } from "../../domain/paths";
import type { BatchReport } from "../Plan/hooks/useBatchRunner";
import {
  type BatchSummary,
  countRestorable,
  getItemStatus,
} from "./historyRows";

export interface ItemDescription {
  status: string;
  tone: Tone;
  /** What the user can do about a problem. */
  remedy?: string;
  /** The label of the button that restores the file, if it has one. */
  restoreLabel?: string;
}

function describeBlockedRestore(
  t: TFunction,
  error: MoveError,
): Pick<ItemDescription, "status" | "remedy"> {
  const { code, path } = error;
  if (code === "pathOccupied" || code === "parentMissing") {
    return {
      status: t("history.status.pathUnavailable"),
      remedy: t(`history.remedy.${code}`, { path }),
    };
  }
  return {
    status: t("history.status.blocked", {
      reason: describeMoveError(t, error),
    }),
    remedy: t(`history.remedy.${code === "nameChanged" ? code : "other"}`),
  };
}

/** `rootName` stands for the directory of a file at the top level. */
export function describeItem(
  t: TFunction,
  item: HistoryItem,
  rootName: string,
): ItemDescription {
  const { fromPath, toPath } = item.record;
  const directory = getBaseName(getParentPath(fromPath)) || rootName;
  const error = item.record.error ?? { code: "unknown", path: fromPath };
  switch (getItemStatus(item)) {
    case "inReview":
      return {
        status: t("history.status.inReview", { directory }),
        tone: "neutral",
        restoreLabel: t("history.action.restore"),
      };
    case "blocked":
      return {
        ...describeBlockedRestore(t, error),
        tone: "warning",
        restoreLabel: t("history.action.retry"),
      };
    case "missing":
      return {
        status: t("history.status.missing"),
        tone: "error",
        remedy: t("history.remedy.missing", { path: toPath }),
        restoreLabel: t("history.action.retry"),
      };
    case "restored":
      return {
        status: t("history.status.restored", { directory }),
        tone: "neutral",
      };
    case "notMoved":
      return {
        status: t("history.status.notMoved", {
          reason: describeMoveError(t, error),
        }),
        tone: "error",
        remedy:
          error.code === "nameChanged"
            ? t("history.remedy.nameChanged")
            : undefined,
      };
    case "leftReview":
      return { status: t("history.status.leftReview"), tone: "neutral" };
  }
}

/** Such as "114 in Review · 1 restored". */
export function describeBatch(t: TFunction, batch: BatchSummary): string {
  const counts = { ...batch.counts, inReview: countRestorable(batch) };
  return (
    ["inReview", "restored", "notMoved", "missing", "leftReview"] as const
  )
    .filter((status) => counts[status] > 0)
    .map((status) => t(`history.counts.${status}`, { count: counts[status] }))
    .map((text) => text.replaceAll(" ", "\u00a0"))
    .join("\u00a0· ");
}

export function countBlocked({ records }: BatchReport): number {
  return records.filter(({ state }) => state !== "restored").length;
}

/** Such as "3 files restored · 1 file could not be restored". */
export function describeRestore(t: TFunction, report: BatchReport): string {
  if (report.errorCode !== null) return t(`errors.${report.errorCode}`);
  const blockedCount = countBlocked(report);
  const restoredCount = report.records.length - blockedCount;
  const parts: string[] = [];
  if (report.isStopped) parts.push(t("history.summary.stopped"));
  if (restoredCount > 0 || blockedCount === 0) {
    parts.push(t("history.summary.restored", { count: restoredCount }));
  }
  if (blockedCount > 0) {
    parts.push(t("history.summary.blocked", { count: blockedCount }));
  }
  return parts.join(" · ");
}
