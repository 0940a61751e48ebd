import { isRevisedKind } from "./documentKind";
import { isUnspacedScript } from "./lexicon";
import type { Segment } from "./segment";

/**
 * A number that is joined to a word is part of it ("Q3", "W9"), with these
 * exceptions.
 */
function isDetached(number: Segment, previous: Segment): boolean {
  return (
    number.separator !== "" ||
    previous.kind !== "word" ||
    previous.text.endsWith("v") ||
    isRevisedKind(previous) ||
    isUnspacedScript(previous.text)
  );
}

/**
 * Marks, in place, the numbers that leave the stem: each one after a marker,
 * and the last other one that follows every word.
 */
export function markTrailingNumbers(
  segments: Segment[],
  lastWordIndex: number,
): void {
  let isTrailing = lastWordIndex >= 0;
  for (let index = segments.length - 1; index > 0; index -= 1) {
    const segment = segments[index];
    const previous = segments[index - 1];
    if (segment?.kind !== "number" || !previous) continue;
    if (previous.kind === "marker" && !previous.isUnambiguous) {
      segment.kind = "trailingNumber";
    } else if (isTrailing) {
      isTrailing = false;
      if (index > lastWordIndex && isDetached(segment, previous)) {
        segment.kind = "trailingNumber";
      }
    }
  }
}
