import type { Timestamp } from "../../domain/model/project";

export interface Formatter {
  formatCount(count: number): string;
  /** "+20", "−5" or "0". */
  formatPoints(points: number): string;
  /** "70" or "−5". */
  formatScore(score: number): string;
  /** Decimal units, as the phones' own file managers show: "2.4 MB". */
  formatBytes(sizeBytes: number): string;
  /** "Jan 6, 2027". */
  formatDate(timestamp: Timestamp): string;
  /** "Jan 6". */
  formatMonthAndDay(timestamp: Timestamp): string;
  formatTime(timestamp: Timestamp): string;
}

const BYTES_PER_UNIT = 1000;
const BYTE_UNITS = ["B", "kB", "MB", "GB", "TB"];
const FRENCH_BYTE_UNITS = ["o", "ko", "Mo", "Go", "To"];
const NO_BREAK_SPACE = "\u00a0";
const MINUS_SIGN = "\u2212";

/** `locale` is a BCP 47 tag, such as "de" or "en-GB". */
export function createFormatter(locale: string): Formatter {
  const integerFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 0,
  });
  const decimalFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 1,
  });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    year: "numeric",
    month: "short",
    day: "numeric",
  });
  const monthAndDayFormat = new Intl.DateTimeFormat(locale, {
    month: "short",
    day: "numeric",
  });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: "numeric",
    minute: "2-digit",
  });
  const byteUnits = locale.startsWith("fr") ? FRENCH_BYTE_UNITS : BYTE_UNITS;

  function formatBytes(sizeBytes: number): string {
    let amount = sizeBytes;
    let unitIndex = 0;
    while (
      Math.round(amount) >= BYTES_PER_UNIT &&
      unitIndex < byteUnits.length - 1
    ) {
      amount /= BYTES_PER_UNIT;
      unitIndex += 1;
    }
    const numberFormat = amount < 10 ? decimalFormat : integerFormat;
    return numberFormat.format(amount) + NO_BREAK_SPACE + byteUnits[unitIndex];
  }

  function formatScore(score: number): string {
    return score < 0 ? `${MINUS_SIGN}${-score}` : `${score}`;
  }

  return {
    formatBytes,
    formatScore,
    formatPoints: (points) => (points > 0 ? `+${points}` : formatScore(points)),
    formatCount: (count) => integerFormat.format(count),
    formatDate: (timestamp) => dateFormat.format(timestamp),
    formatMonthAndDay: (timestamp) => monthAndDayFormat.format(timestamp),
    formatTime: (timestamp) => timeFormat.format(timestamp),
  };
}
