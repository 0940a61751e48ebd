const NON_ASCII_PATTERN = /[^ -~]/;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const ASCII_SEPARATOR_PATTERN = /[^a-z0-9+#]+/g;
const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}+#]+/gu;

/** Folds case, accents, normalization form and separators. */
export function normalizeText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase().replace(ASCII_SEPARATOR_PATTERN, " ").trim();
  }
  return text
    .normalize("NFKD")
    .toUpperCase()
    .toLowerCase()
    .replace(ACCENT_PATTERN, "")
    .replace(SEPARATOR_PATTERN, " ")
    .trim();
}
