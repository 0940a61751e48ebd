import type { NameDate } from "./segment";

/** A date in the form YYYYMMDDhhmmss is its day times this, plus its time. */
const TIME_SCALE = 1_000_000;

export function isYear(digits: string): boolean {
  return digits.length === 4 && digits >= "1900" && digits <= "2099";
}

export function isDay(digits: string): boolean {
  return digits.length <= 2 && Number(digits) >= 1 && Number(digits) <= 31;
}

export function isMonth(digits: string): boolean {
  return digits.length <= 2 && Number(digits) >= 1 && Number(digits) <= 12;
}

function encodeDate(year: number, month: number, day: number): number {
  const fullYear = year < 100 ? 2000 + year : year;
  return (fullYear * 10_000 + month * 100 + day) * TIME_SCALE;
}

/** Pass 0 for each field that the name leaves out. */
export function createDate(year: number, month: number, day: number): NameDate {
  const periodPrecision = month === 0 ? "year" : "month";
  return {
    precision: day === 0 ? periodPrecision : "day",
    value: encodeDate(year, month, day),
    readings: null,
  };
}

function getReading(year: string, month: string, day: string): number | null {
  const isValid =
    (year.length === 2 || isYear(year)) && isMonth(month) && isDay(day);
  return isValid ? encodeDate(Number(year), Number(month), Number(day)) : null;
}

/** Reads three numbers in each order that gives a valid date. */
export function parseDateFields(
  first: string,
  second: string,
  third: string,
): NameDate | null {
  const readings = [
    getReading(first, second, third),
    getReading(third, second, first),
    getReading(third, first, second),
  ];
  const value = readings.find((reading) => reading !== null);
  if (value === undefined) return null;
  return { precision: "day", value, readings: isYear(first) ? null : readings };
}

/** `digits` is hhmm or hhmmss. */
export function addTime(
  { value, readings }: NameDate,
  digits: string,
): NameDate {
  const time = Number(digits.padEnd(6, "0"));
  return {
    precision: "day",
    value: value + time,
    readings: readings && readings.map((reading) => reading && reading + time),
  };
}

/** Reads 20240105, 05012024, 240105 and 20240105101500. */
export function parseCompactDate(digits: string): NameDate | null {
  const splitAt = (first: number, second: number): NameDate | null =>
    parseDateFields(
      digits.slice(0, first),
      digits.slice(first, second),
      digits.slice(second, 8),
    );
  switch (digits.length) {
    case 6: {
      const date = splitAt(2, 4);
      return date && { ...date, precision: "unknown" };
    }
    case 8:
      return splitAt(4, 6) ?? splitAt(2, 4);
    case 12:
    case 14: {
      const date = splitAt(4, 6);
      return date && addTime(date, digits.slice(8));
    }
    default:
      return null;
  }
}
