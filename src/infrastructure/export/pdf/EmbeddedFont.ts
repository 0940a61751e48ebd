import type { PDFFont } from "@cantoo/pdf-lib";
import type { FontName } from "./fontLoader";

/** Text in one font, ready for the `Tj` operator. */
export interface GlyphRun {
  fontName: FontName;
  /** The content of a PDF literal string, in ASCII only. */
  encodedText: string;
  /** At a font size of 1. */
  width: number;
}

// Glyphs are placed one after another, which is wrong for combining marks,
// invisible characters, and the scripts that join, reorder or run right to left.
const UNPRINTABLE_PATTERN =
  /[\p{M}\p{C}\p{Zl}\p{Zp}\u0530-\u1CFF\uA8F2-\uA8FE]/u;

const RESERVED_BYTES = new Set(
  Array.from("()\\\r\n", (character) => character.charCodeAt(0)),
);

// A literal string is half as long as a hexadecimal one.
function encodeByte(byte: number): string {
  return byte > 127 || RESERVED_BYTES.has(byte)
    ? `\\${byte.toString(8).padStart(3, "0")}`
    : String.fromCharCode(byte);
}

function formatCodePoint(character: string): string {
  const hexDigits = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
  return `[U+${hexDigits.padStart(4, "0")}]`;
}

/**
 * Encodes each character once. The library's own text layout takes minutes for
 * 20,000 rows without a JIT.
 */
export class EmbeddedFont {
  private readonly codePoints: Set<number>;
  private readonly runsByCharacter = new Map<string, GlyphRun>();

  constructor(
    readonly name: FontName,
    readonly font: PDFFont,
  ) {
    this.codePoints = new Set(font.getCharacterSet());
  }

  canDraw(character: string): boolean {
    return (
      this.codePoints.has(character.codePointAt(0) ?? 0) &&
      !UNPRINTABLE_PATTERN.test(character)
    );
  }

  /** A character that the font cannot draw becomes its code point. */
  encodeText(text: string): GlyphRun {
    let encodedText = "";
    let width = 0;
    for (const character of text) {
      const run =
        this.runsByCharacter.get(character) ?? this.addCharacter(character);
      encodedText += run.encodedText;
      width += run.width;
    }
    return { fontName: this.name, encodedText, width };
  }

  private addCharacter(character: string): GlyphRun {
    const run = this.canDraw(character)
      ? this.encodeGlyph(character)
      : this.encodeText(formatCodePoint(character));
    this.runsByCharacter.set(character, run);
    return run;
  }

  private encodeGlyph(character: string): GlyphRun {
    const bytes = this.font.encodeText(character).asBytes();
    return {
      fontName: this.name,
      encodedText: Array.from(bytes, encodeByte).join(""),
      width: this.font.widthOfTextAtSize(character, 1),
    };
  }
}
