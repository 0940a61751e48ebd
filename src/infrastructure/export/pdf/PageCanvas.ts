import type { FontName } from "./fontLoader";
import { COLORS, CONTENT_WIDTH, MARGIN, PAGE_HEIGHT } from "./pdfTheme";
import type { TextLine } from "./Typesetter";

/** The names by which a content stream refers to the fonts. */
export const FONT_KEYS: Record<FontName, string> = {
  regular: "R",
  semibold: "S",
  cjk: "C",
};

// The baseline's distance below the middle of a line, at a font size of 1.
const BASELINE_OFFSET = 0.36;

// Quarters are exact in binary, so relative offsets stay short and never drift.
function roundLength(length: number): number {
  return Math.round(length * 4) / 4;
}

/**
 * Collects the operators of one content stream, with `y` measured from the top.
 * It repeats no font or colour, to keep a report of 2,000 pages small.
 */
export class PageCanvas {
  private shapeOperators = "";
  private textOperators = "";
  private fontName: FontName | null = null;
  private fontSize = 0;
  private textColor = "";
  private textX = 0;
  private textY = 0;

  fillRectangle(
    x: number,
    y: number,
    width: number,
    height: number,
    color: string,
  ): void {
    const bottom = PAGE_HEIGHT - y - height;
    this.shapeOperators += `${color} rg ${x} ${bottom} ${width} ${height} re f\n`;
  }

  /** Draws a hairline between the margins. */
  drawRule(y: number): void {
    const bottom = PAGE_HEIGHT - y;
    this.shapeOperators += `${MARGIN} ${bottom} m ${MARGIN + CONTENT_WIDTH} ${bottom} l S\n`;
  }

  /** `x` is the left edge of each line, or the right edge if aligned right. */
  drawText(
    lines: TextLine[],
    x: number,
    y: number,
    alignment: "left" | "right" = "left",
  ): void {
    let top = y;
    for (const line of lines) {
      const { lineHeight, size } = line.style;
      this.moveTo(
        alignment === "right" ? x - line.width : x,
        top + lineHeight / 2 + size * BASELINE_OFFSET,
      );
      this.showLine(line);
      top += lineHeight;
    }
  }

  /** Shapes come first, so they never cover text. */
  serialize(): Uint8Array {
    return new TextEncoder().encode(
      `q ${COLORS.border} RG 0.4 w\n${this.shapeOperators}BT\n${this.textOperators}ET Q\n`,
    );
  }

  private moveTo(x: number, y: number): void {
    const textX = roundLength(x);
    const textY = roundLength(PAGE_HEIGHT - y);
    this.textOperators += `${textX - this.textX} ${textY - this.textY} Td`;
    this.textX = textX;
    this.textY = textY;
  }

  private showLine({ runs, style }: TextLine): void {
    let operators = style.color === this.textColor ? "" : ` ${style.color} rg`;
    this.textColor = style.color;
    let pendingText = "";
    for (const { fontName, encodedText } of runs) {
      if (fontName !== this.fontName || style.size !== this.fontSize) {
        if (pendingText !== "") operators += `(${pendingText})Tj`;
        operators += `/${FONT_KEYS[fontName]} ${style.size} Tf`;
        pendingText = "";
        this.fontName = fontName;
        this.fontSize = style.size;
      }
      pendingText += encodedText;
    }
    this.textOperators += `${operators}(${pendingText})Tj\n`;
  }
}
