import { audit } from "../../src/common/translations/en/audit";
import type { PdfTextItem } from "./parseExports";

const HASH_PATTERN = /^[0-9a-f]{64}$/;
const CODE_POINT_PATTERN = /\[U\+([0-9A-F]+)\]/g;

/**
 * Reads the file tables of an English PDF whose paths each fit on one line.
 * Text comes in drawing order: path, hash, size, and the state near the end.
 */
export function parsePdfFiles(pages: PdfTextItem[][]) {
  const allItems = pages.slice(1).flat();
  const historyIndex = allItems.findIndex(
    ({ text }) => text === audit.history.title,
  );
  const items = historyIndex < 0 ? allItems : allItems.slice(0, historyIndex);
  const hashIndexes = items.flatMap(({ text }, index) =>
    HASH_PATTERN.test(text) ? [index] : [],
  );

  return hashIndexes.map((hashIndex, rowIndex) => {
    const pathBaseline = items[hashIndex - 1]!.baseline;
    const pathItems = items
      .slice(hashIndexes[rowIndex - 1] ?? 0, hashIndex)
      .filter(({ baseline }) => baseline === pathBaseline);
    const texts = items
      .slice(hashIndex + 1, hashIndexes[rowIndex + 1])
      .map(({ text }) => text);
    const stateEntry = Object.entries(audit.labels.moveStates).find(
      ([, label]) => texts.includes(label),
    );
    return {
      relativePath: joinLine(pathItems).replace(
        CODE_POINT_PATTERN,
        (_, hexDigits) => String.fromCodePoint(parseInt(hexDigits, 16)),
      ),
      sizeBytes: Number(texts[0]!.replaceAll(",", "")),
      moveState: stateEntry?.[0] ?? null,
    };
  });
}

/** A change of font starts a new item, and a space there is only a gap. */
function joinLine(items: PdfTextItem[]): string {
  return items
    .map(({ text, left }, index) =>
      left - (items[index - 1]?.right ?? left) > 1 ? ` ${text}` : text,
    )
    .join("");
}
