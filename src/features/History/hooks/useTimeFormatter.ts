import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/services";
import { formatDay } from "../../../common/formatting/formatDay";
import { useFormatter } from "../../../common/formatting/useFormatter";
import type { Timestamp } from "../../../domain/model/project";

/** Returns a function that gives text such as "Today, 09:41". */
export function useTimeFormatter(): (timestamp: Timestamp) => string {
  const { t } = useTranslation();
  const { getCurrentTime } = useServices();
  const formatter = useFormatter();
  return (timestamp) => {
    const day = formatDay(t, formatter, timestamp, getCurrentTime());
    return `${day}, ${formatter.formatTime(timestamp)}`;
  };
}
