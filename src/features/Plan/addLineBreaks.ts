const ZERO_WIDTH_SPACE = "\u200b";

/** Lets "lease_v2.docx" wrap after an underscore, not inside a word. */
export function addLineBreaks(name: string): string {
  return name.replaceAll("_", `_${ZERO_WIDTH_SPACE}`);
}
