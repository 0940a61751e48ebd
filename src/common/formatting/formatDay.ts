import type { TFunction } from "i18next";
import type { Timestamp } from "../../domain/model/project";
import type { Formatter } from "./createFormatter";

/** "Today", "Yesterday", "Jan 6" within the current year, or "Dec 14, 2026". */
export function formatDay(
  t: TFunction,
  formatter: Formatter,
  timestamp: Timestamp,
  currentTime: Timestamp,
): string {
  const date = new Date(timestamp);
  const today = new Date(currentTime);
  const yesterday = new Date(currentTime);
  yesterday.setDate(today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) return t("common.today");
  if (date.toDateString() === yesterday.toDateString()) {
    return t("common.yesterday");
  }
  return date.getFullYear() === today.getFullYear()
    ? formatter.formatMonthAndDay(timestamp)
    : formatter.formatDate(timestamp);
}
