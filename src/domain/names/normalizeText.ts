const NON_ASCII_PATTERN = /[^ -~]/;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const ASCII_SEPARATOR_PATTERN = /[^a-z0-9+#$]+/g;
const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}\p{Sc}\p{So}+#]+/gu;

/** Guards Unicode patterns, which are slow without a JIT. */
export function isAscii(text: string): boolean {
  return !NON_ASCII_PATTERN.test(text);
}

/** Folds case, accents and normalization form. */
export function foldText(text: string): string {
  if (isAscii(text)) return text.toLowerCase();
  // Uppercasing first folds "ß" with "ss" and "ς" with "σ".
  return text
    .normalize("NFKD")
    .toUpperCase()
    .toLowerCase()
    .replace(ACCENT_PATTERN, "");
}

/** Folds `text` and replaces each run of separators with one space. */
export function normalizeText(text: string): string {
  const foldedText = foldText(text);
  const pattern = isAscii(foldedText)
    ? ASCII_SEPARATOR_PATTERN
    : SEPARATOR_PATTERN;
  return foldedText.replace(pattern, " ").trim();
}
