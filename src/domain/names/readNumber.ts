import { readDate } from "./readDate";
import {
  joinTokens,
  type Segment,
  type Token,
  type VersionSegment,
} from "./segment";

const MAX_VERSION_DIGITS = 3;
const LETTER_PATTERN = /^[a-z]$/;

function getLetterIndex(letter: string): number {
  return letter.charCodeAt(0) - "a".charCodeAt(0) + 1;
}

/** True for the 3 of "1.3", and in a version also of "v1_3" and "v1-3". */
function isNextPart(
  tokens: Token[],
  index: number,
  isVersion: boolean,
): boolean {
  const token = tokens[index];
  if (token?.kind !== "number") return false;
  const hasPartSeparator =
    token.separator === "." ||
    (isVersion &&
      token.text.length === 1 &&
      (token.separator === "_" || token.separator === "-"));
  return hasPartSeparator && !readDate(tokens, index);
}

function findNumberEnd(
  tokens: Token[],
  index: number,
  isVersion: boolean,
): number {
  let endIndex = index + 1;
  while (isNextPart(tokens, endIndex, isVersion)) endIndex += 1;
  return endIndex;
}

/** Reads "12", "1.3" or the counter "(2)". `text` is the tokenized name. */
export function readNumber(
  tokens: Token[],
  index: number,
  text: string,
): Segment {
  const number = joinTokens(tokens, index, findNumberEnd(tokens, index, false));
  const isCounter = number.separator.endsWith("(") && text[number.end] === ")";
  return isCounter ? { ...number, kind: "counter" } : number;
}

/** Reads "v2", "v1.10" or "v2b", whose number starts at `numberIndex`. */
export function readNumberedVersion(
  tokens: Token[],
  index: number,
  numberIndex: number,
): VersionSegment | null {
  const number = tokens[numberIndex];
  if (number?.kind !== "number" || number.text.length > MAX_VERSION_DIGITS)
    return null;
  let endIndex = findNumberEnd(tokens, numberIndex, true);
  const digits = tokens.slice(numberIndex, endIndex).map((token) => token.text);
  const version = { parts: digits.map(Number), label: `v${digits.join(".")}` };
  const suffix = tokens[endIndex];
  if (
    suffix?.separator === "" &&
    LETTER_PATTERN.test(suffix.text) &&
    tokens[endIndex + 1]?.separator !== ""
  ) {
    version.parts.push(getLetterIndex(suffix.text));
    version.label += suffix.text;
    endIndex += 1;
  }
  return { ...joinTokens(tokens, index, endIndex), kind: "version", version };
}

/** Reads "rev B", whose letter is at `letterIndex`. */
export function readLetteredVersion(
  tokens: Token[],
  index: number,
  letterIndex: number,
): VersionSegment | null {
  const letter = tokens[letterIndex]?.text ?? "";
  if (!LETTER_PATTERN.test(letter)) return null;
  const version = {
    parts: [getLetterIndex(letter)],
    label: `rev ${letter.toUpperCase()}`,
  };
  return {
    ...joinTokens(tokens, index, letterIndex + 1),
    kind: "version",
    version,
  };
}

/** Reads "R2" as a number, since it may be a revision, a reviewer or a room. */
export function readRoundNumber(
  tokens: Token[],
  index: number,
): Segment | null {
  if (tokens[index]?.separator === "") return null;
  const number = tokens[index + 1];
  if (number?.kind !== "number" || number.separator !== "") return null;
  return { ...joinTokens(tokens, index, index + 2), kind: "number" };
}
