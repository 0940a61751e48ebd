import type { Paragraph, Tone } from "../../../domain/audit/report";

// Lengths are in points, measured from the top left corner of an A4 page.
export const PAGE_WIDTH = 595;
export const PAGE_HEIGHT = 842;
export const MARGIN = 42;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_BOTTOM = PAGE_HEIGHT - 56;

/** Converts "#rrggbb" to the operands of the PDF colour operators. */
function parseColor(hexColor: string): string {
  return [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => Number(channel.toFixed(2)))
    .join(" ");
}

export const COLORS = {
  text: parseColor("#0f172a"),
  secondaryText: parseColor("#556377"),
  primary: parseColor("#7c3aed"),
  accentText: parseColor("#5b21b6"),
  accentSurface: parseColor("#f1ecfe"),
  surface: parseColor("#f1f5f9"),
  border: parseColor("#cbd5e1"),
};

export const TONE_COLORS: Record<Tone, string> = {
  neutral: COLORS.secondaryText,
  success: parseColor("#166534"),
  info: parseColor("#075985"),
  warning: parseColor("#92400e"),
  error: parseColor("#b91c1c"),
};

export interface TextStyle {
  weight: "regular" | "semibold";
  size: number;
  lineHeight: number;
  color: string;
}

function defineStyle(
  weight: TextStyle["weight"],
  size: number,
  lineHeight: number,
  color: string,
): TextStyle {
  return { weight, size, lineHeight, color };
}

export const TEXT_STYLES = {
  overline: defineStyle("semibold", 11, 16, COLORS.primary),
  title: defineStyle("semibold", 24, 31, COLORS.text),
  heading: defineStyle("semibold", 14, 20, COLORS.text),
  subheading: defineStyle("semibold", 11, 16, COLORS.text),
  figure: defineStyle("semibold", 19, 26, COLORS.text),
  label: defineStyle("semibold", 9, 13, COLORS.text),
  accentLabel: defineStyle("semibold", 9, 13, COLORS.accentText),
  body: defineStyle("regular", 9, 13, COLORS.text),
  detail: defineStyle("regular", 9, 13, COLORS.secondaryText),
  columnTitle: defineStyle("semibold", 7.5, 11, COLORS.secondaryText),
  caption: defineStyle("regular", 7.5, 11, COLORS.secondaryText),
  groupDetail: defineStyle("regular", 7.5, 13, COLORS.accentText),
};

export const CELL_STYLES: Record<Paragraph["style"], TextStyle> = {
  body: defineStyle("regular", 8, 11, COLORS.text),
  strong: defineStyle("semibold", 8, 11, COLORS.text),
  detail: defineStyle("regular", 7, 10, COLORS.secondaryText),
  hash: defineStyle("regular", 6, 10, COLORS.secondaryText),
};
