import type { PDFDocument } from "@cantoo/pdf-lib";
import type { Paragraph } from "../../../domain/audit/report";
import { EmbeddedFont, type GlyphRun } from "./EmbeddedFont";
import type { FontLoader, FontName } from "./fontLoader";
import { CELL_STYLES, type TextStyle, TONE_COLORS } from "./pdfTheme";

export interface TextLine {
  runs: GlyphRun[];
  style: TextStyle;
  width: number;
}

// PDF marks a subset with six capital letters and "+" before the font's name.
const SUBSET_NAMES: Record<FontName, string> = {
  regular: "SHEAFR+NotoSans-Regular",
  semibold: "SHEAFS+NotoSans-SemiBold",
  cjk: "SHEAFC+NotoSansSC-Regular",
};

// Han, kana and their punctuation, and symbols such as ★ and ① that Noto Sans lacks.
const CJK_RANGES =
  "\\u2190-\\u26FF\\u2E80-\\u9FFF\\uF900-\\uFAFF\\uFE30-\\uFE4F\\uFF00-\\uFFEF\\u{20000}-\\u{3FFFF}";
const CJK_PATTERN = new RegExp(`[${CJK_RANGES}]`, "u");

// A line may break after a space, "/" or "_", and around a CJK character.
const WORD_PATTERN = new RegExp(
  `[^${CJK_RANGES} /_]+[ /_]*|[ /_]+|[${CJK_RANGES}]`,
  "gu",
);

// Longer text, such as a path or a hash, rarely repeats and would only fill a cache.
const MAX_CACHED_LENGTH = 32;

/** Embeds the fonts, and breaks text into lines of glyphs. */
export class Typesetter {
  private readonly fonts = new Map<FontName, EmbeddedFont>();
  private readonly linesByParagraphKey = new Map<string, TextLine[]>();
  private readonly runsByWord = {
    regular: new Map<string, GlyphRun>(),
    semibold: new Map<string, GlyphRun>(),
  };

  constructor(
    private readonly document: PDFDocument,
    private readonly loadFont: FontLoader,
  ) {}

  async embedFont(name: FontName): Promise<void> {
    const bytes = await this.loadFont(name);
    const font = await this.document.embedFont(bytes, {
      subset: true,
      customName: SUBSET_NAMES[name],
    });
    this.fonts.set(name, new EmbeddedFont(name, font));
  }

  listFonts(): EmbeddedFont[] {
    return [...this.fonts.values()];
  }

  /** When true, embed the "cjk" font before wrapping `text`. */
  needsCjkFont(text: string): boolean {
    return CJK_PATTERN.test(text) && !this.fonts.has("cjk");
  }

  wrapText(text: string, style: TextStyle, maxWidth: number): TextLine[] {
    let line: TextLine = { runs: [], style, width: 0 };
    const lines = [line];

    function appendRun(run: GlyphRun): void {
      const width = run.width * style.size;
      if (line.width + width > maxWidth && line.runs.length > 0) {
        line = { runs: [], style, width: 0 };
        lines.push(line);
      }
      line.runs.push(run);
      line.width += width;
    }

    // iOS lists names decomposed; composed, each accented letter is one glyph.
    for (const word of text.normalize("NFC").match(WORD_PATTERN) ?? []) {
      const run = this.encodeWord(word, style);
      if (run.width * style.size <= maxWidth) appendRun(run);
      else for (const part of word) appendRun(this.encodeWord(part, style));
    }
    return lines;
  }

  wrapParagraph(
    { text, style, tone }: Paragraph,
    maxWidth: number,
  ): TextLine[] {
    const key =
      text.length <= MAX_CACHED_LENGTH
        ? `${maxWidth} ${style} ${tone} ${text}`
        : null;
    const cachedLines = key && this.linesByParagraphKey.get(key);
    if (cachedLines) return cachedLines;
    const textStyle = tone
      ? { ...CELL_STYLES[style], color: TONE_COLORS[tone] }
      : CELL_STYLES[style];
    const lines = this.wrapText(text, textStyle, maxWidth);
    if (key) this.linesByParagraphKey.set(key, lines);
    return lines;
  }

  private encodeWord(word: string, { weight }: TextStyle): GlyphRun {
    const cachedRun = this.runsByWord[weight].get(word);
    if (cachedRun) return cachedRun;
    const run = this.selectFont(word, weight).encodeText(word);
    if (word.length <= MAX_CACHED_LENGTH) {
      this.runsByWord[weight].set(word, run);
    }
    return run;
  }

  private selectFont(word: string, weight: FontName): EmbeddedFont {
    const cjkFont = this.fonts.get("cjk");
    if (cjkFont && CJK_PATTERN.test(word) && cjkFont.canDraw(word)) {
      return cjkFont;
    }
    const font = this.fonts.get(weight);
    if (!font) throw new Error(`Font "${weight}" is not embedded`);
    return font;
  }
}

export function getTextHeight(lines: TextLine[]): number {
  let height = 0;
  for (const line of lines) height += line.style.lineHeight;
  return height;
}
