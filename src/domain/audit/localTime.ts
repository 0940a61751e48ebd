import type { Timestamp } from "../model/project";

const MINUTE_MS = 60_000;

function getUtcOffsetMinutes(timestamp: Timestamp): number {
  return -new Date(timestamp).getTimezoneOffset();
}

/** "2027-01-11 09:41:07" on the phone's clock. Far faster than `Intl`. */
export function formatLocalTime(timestamp: Timestamp): string {
  const offsetMs = getUtcOffsetMinutes(timestamp) * MINUTE_MS;
  const isoText = new Date(timestamp + offsetMs).toISOString();
  return isoText.slice(0, -".000Z".length).replace("T", " ");
}

/** "2027-01-11" on the phone's calendar. */
export function formatLocalDate(timestamp: Timestamp): string {
  return formatLocalTime(timestamp).slice(0, -" 00:00:00".length);
}

/** "UTC+01:00". Daylight saving time makes it depend on `timestamp`. */
export function formatUtcOffset(timestamp: Timestamp): string {
  const offsetMinutes = getUtcOffsetMinutes(timestamp);
  const sign = offsetMinutes < 0 ? "-" : "+";
  const isoText = new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString();
  return `UTC${sign}${isoText.slice(11, 16)}`;
}
