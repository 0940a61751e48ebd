const ZERO_WIDTH_SPACE = "\u200b";
const WORD_JOINER = "\u2060";
const HYPHEN_BETWEEN_DIGITS = /(\d-)(?=\d)/g;

/** Lets "lease_2026-09-08.docx" wrap after an underscore, and not inside the date. */
export function addLineBreaks(name: string): string {
  return name
    .replaceAll("_", `_${ZERO_WIDTH_SPACE}`)
    .replace(HYPHEN_BETWEEN_DIGITS, `$1${WORD_JOINER}`);
}
