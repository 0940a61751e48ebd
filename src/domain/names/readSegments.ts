import { PHRASES_BY_FIRST_WORD } from "./lexicon";
import { markQualifiers } from "./markQualifiers";
import { markReviewers } from "./markReviewers";
import { markTrailingNumbers } from "./markTrailingNumbers";
import { isMonthName, readDate } from "./readDate";
import { readNumber, readRoundNumber } from "./readNumber";
import { readPhrase } from "./readPhrase";
import type { Segment, Token } from "./segment";
import { tokenize } from "./tokenize";

function readSegment(
  tokens: Token[],
  index: number,
  token: Token,
  text: string,
): Segment {
  if (token.kind === "number")
    return readDate(tokens, index) ?? readNumber(tokens, index, text);
  if (PHRASES_BY_FIRST_WORD.has(token.text))
    return readPhrase(tokens, index) ?? token;
  if (isMonthName(token.text)) return readDate(tokens, index) ?? token;
  if (token.text === "r") return readRoundNumber(tokens, index) ?? token;
  return token;
}

/** Splits `text`, a name in NFKC form without its extension, into segments. */
export function readSegments(text: string): Segment[] {
  const tokens = tokenize(text);
  const segments: Segment[] = [];
  let offset = 0;
  tokens.forEach((token, index) => {
    if (token.start < offset) return;
    const segment = readSegment(tokens, index, token, text);
    segments.push(segment);
    offset = segment.end;
  });
  markReviewers(segments);
  const lastWordIndex = segments.findLastIndex(({ kind }) => kind === "word");
  markQualifiers(segments, lastWordIndex);
  markTrailingNumbers(segments, lastWordIndex);
  return segments;
}
