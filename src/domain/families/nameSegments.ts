// A version, a number, a word (also inside camel case), or any other character.
const PART_PATTERN =
  /[vV]\d+(?:\.\d+)*|\d+|\p{Lu}?\p{Ll}+|\p{Lu}+(?!\p{Ll})|[^]/gu;
const DIGIT_PATTERN = /\d/;
const MAX_SAMPLED_NAMES = 200;
const COMMON_WORD_SHARE = 0.8;

interface NameSegment {
  text: string;
  isDifferent: boolean;
}

function splitName(name: string): string[] {
  return name.normalize("NFC").match(PART_PATTERN) ?? [];
}

/**
 * The parts that the names share. A number must be in every name. A word may be
 * missing from a few, so that one renamed duplicate does not highlight them all.
 */
export function getCommonParts(names: readonly string[]): Set<string> {
  const sampledNames = names.slice(0, MAX_SAMPLED_NAMES);
  const countsByPart = new Map<string, number>();
  for (const name of sampledNames) {
    const parts = new Set(splitName(name).map((part) => part.toLowerCase()));
    for (const part of parts) {
      countsByPart.set(part, (countsByPart.get(part) ?? 0) + 1);
    }
  }
  const commonParts = new Set<string>();
  countsByPart.forEach((count, part) => {
    const requiredShare = DIGIT_PATTERN.test(part) ? 1 : COMMON_WORD_SHARE;
    if (count >= sampledNames.length * requiredShare) commonParts.add(part);
  });
  return commonParts;
}

/** Splits `name` into runs that are common to its family and runs that differ. */
export function getNameSegments(
  name: string,
  commonParts: ReadonlySet<string>,
): NameSegment[] {
  const segments: NameSegment[] = [];
  for (const text of splitName(name)) {
    const previous = segments.at(-1);
    const isDifferent = !commonParts.has(text.toLowerCase());
    if (previous?.isDifferent === isDifferent) previous.text += text;
    else segments.push({ text, isDifferent });
  }
  return segments;
}
