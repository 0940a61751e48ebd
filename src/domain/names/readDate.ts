import {
  addTime,
  createDate,
  isDay,
  isMonth,
  isYear,
  parseCompactDate,
  parseDateFields,
} from "./dateFields";
import { createWordSet } from "./lexicon";
import {
  joinTokens,
  type DateSegment,
  type NameDate,
  type Token,
} from "./segment";
import { DATE_FILLER_WORDS, MONTH_NAMES } from "./vocabulary/dates";

interface DateMatch {
  date: NameDate;
  endIndex: number;
}

const FILLER_WORDS = createWordSet(DATE_FILLER_WORDS);
const MONTHS_BY_NAME = new Map(
  MONTH_NAMES.flatMap((list, index) =>
    [...createWordSet(list)].map((name) => [name, index + 1] as const),
  ),
);

export function isMonthName(word: string): boolean {
  return MONTHS_BY_NAME.has(word);
}

function getDigits(tokens: Token[], index: number): string {
  const token = tokens[index];
  return token?.kind === "number" ? token.text : "";
}

function getMonth(tokens: Token[], index: number): number | undefined {
  return MONTHS_BY_NAME.get(tokens[index]?.text ?? "");
}

function skipFillers(tokens: Token[], index: number): number {
  return FILLER_WORDS.has(tokens[index]?.text ?? "")
    ? skipFillers(tokens, index + 1)
    : index;
}

/** "2024-01-05", "5.1.2024", "01-05-24" and "2024年1月5日". */
function matchNumericDate(tokens: Token[], index: number): DateMatch | null {
  const step = tokens[index + 1]?.text === "年" ? 2 : 1;
  const second = tokens[index + step];
  const third = tokens[index + 2 * step];
  if (second?.kind !== "number" || third?.kind !== "number") return null;
  if (second.separator[0] !== third.separator[0]) return null;
  const first = getDigits(tokens, index);
  // Without a full year, "1.2.10" and "3 4 12" are more often outline numbers.
  const hasFullYear = isYear(first) || isYear(third.text);
  const isPadded = first.length === 2 && second.text.length === 2;
  if (!hasFullYear && !isPadded && second.separator !== "-") return null;
  const date = parseDateFields(first, second.text, third.text);
  const endIndex = index + 2 * step + 1;
  return (
    date && {
      date,
      endIndex: tokens[endIndex]?.text === "日" ? endIndex + 1 : endIndex,
    }
  );
}

/** "May 5th, 2024", "May 5" and "May 2024". A month alone may be a person. */
function matchMonthFirstDate(tokens: Token[], index: number): DateMatch | null {
  const month = getMonth(tokens, index);
  if (month === undefined) return null;
  const nextIndex = skipFillers(tokens, index + 1);
  const digits = getDigits(tokens, nextIndex);
  if (isYear(digits))
    return {
      date: createDate(Number(digits), month, 0),
      endIndex: nextIndex + 1,
    };
  if (!isDay(digits)) return null;
  const yearIndex = skipFillers(tokens, nextIndex + 1);
  const year = getDigits(tokens, yearIndex);
  if (isYear(year))
    return {
      date: createDate(Number(year), month, Number(digits)),
      endIndex: yearIndex + 1,
    };
  const date = createDate(0, month, Number(digits));
  return { date: { ...date, precision: "unknown" }, endIndex: yearIndex };
}

/** "5 May 2024", "5 de mayo", "05May24", "2024 May 5" and "2024 May". */
function matchMonthSecondDate(
  tokens: Token[],
  index: number,
): DateMatch | null {
  const monthIndex = skipFillers(tokens, index + 1);
  const month = getMonth(tokens, monthIndex);
  if (month === undefined) return null;
  const first = getDigits(tokens, index);
  const lastIndex = skipFillers(tokens, monthIndex + 1);
  const last = getDigits(tokens, lastIndex);
  if (isYear(first)) {
    return isDay(last)
      ? {
          date: createDate(Number(first), month, Number(last)),
          endIndex: lastIndex + 1,
        }
      : { date: createDate(Number(first), month, 0), endIndex: monthIndex + 1 };
  }
  // The 3 of "Site 3 May 5 2024" is not part of the date.
  if (
    !isDay(first) ||
    matchMonthFirstDate(tokens, monthIndex)?.date.precision === "day"
  )
    return null;
  return isYear(last) || last.length === 2
    ? {
        date: createDate(Number(last), month, Number(first)),
        endIndex: lastIndex + 1,
      }
    : { date: createDate(0, month, Number(first)), endIndex: monthIndex + 1 };
}

function matchCompactDate(tokens: Token[], index: number): DateMatch | null {
  const date = parseCompactDate(getDigits(tokens, index));
  return date && { date, endIndex: index + 1 };
}

/** "2024-01", "2024年1月", "01-2024" and "2024". */
function matchPeriod(tokens: Token[], index: number): DateMatch | null {
  const first = getDigits(tokens, index);
  const second = getDigits(tokens, index + 1);
  if (!isYear(first)) {
    // The 12 of "Unit 12 2024" or "Unit_12_2024" is not a month.
    const separator = tokens[index + 1]?.separator;
    if (
      !isMonth(first) ||
      !isYear(second) ||
      (separator !== "-" && separator !== ".")
    )
      return null;
    if (matchNumericDate(tokens, index + 1)) return null;
    return {
      date: createDate(Number(second), Number(first), 0),
      endIndex: index + 2,
    };
  }
  if (second.length === 2 && isMonth(second)) {
    return {
      date: createDate(Number(first), Number(second), 0),
      endIndex: index + 2,
    };
  }
  if (tokens[index + 3]?.text === "月") {
    return {
      date: createDate(Number(first), Number(getDigits(tokens, index + 2)), 0),
      endIndex: index + 4,
    };
  }
  return {
    date: createDate(Number(first), 0, 0),
    endIndex: tokens[index + 1]?.text === "年" ? index + 2 : index + 1,
  };
}

/** Extends a day by "101500", "T101500" or "at 10.15.00". */
function matchTime(tokens: Token[], match: DateMatch): DateMatch {
  const connector = tokens[match.endIndex]?.text;
  const index =
    connector === "t" || connector === "at"
      ? match.endIndex + 1
      : match.endIndex;
  const first = getDigits(tokens, index);
  if (first === "" || match.date.precision !== "day") return match;
  const fieldCount = first.length <= 2 ? 3 : 1;
  const digits =
    fieldCount === 1
      ? first
      : first.padStart(2, "0") +
        getDigits(tokens, index + 1) +
        getDigits(tokens, index + 2);
  if (
    !/^[0-2]\d[0-5]\d[0-5]\d$/.test(digits) ||
    index + fieldCount > tokens.length
  )
    return match;
  return { date: addTime(match.date, digits), endIndex: index + fieldCount };
}

/** One short number is no date, which spares most numbers every other test. */
function isLoneNumber(tokens: Token[], index: number): boolean {
  return index === tokens.length - 1 && getDigits(tokens, index).length < 4;
}

/** Reads the date that starts at `tokens[index]`, if one does. */
export function readDate(tokens: Token[], index: number): DateSegment | null {
  if (isLoneNumber(tokens, index)) return null;
  const match =
    tokens[index]?.kind === "number"
      ? (matchNumericDate(tokens, index) ??
        matchMonthSecondDate(tokens, index) ??
        matchCompactDate(tokens, index) ??
        matchPeriod(tokens, index))
      : matchMonthFirstDate(tokens, index);
  if (!match) return null;
  const { date, endIndex } = matchTime(tokens, match);
  return { ...joinTokens(tokens, index, endIndex), kind: "date", date };
}
