import { isKindWord } from "./documentKind";
import { createWordSet } from "./lexicon";
import type { Segment } from "./segment";
import { AGENT_WORDS, NON_INITIALS } from "./vocabulary/markers";

const AGENTS = createWordSet(AGENT_WORDS);
const SHORT_WORDS = createWordSet(NON_INITIALS);
const SHORT_WORD_PATTERN = /^[a-z]{2,3}$/;
const VOWEL_PATTERN = /[aeiouy]/;

/**
 * Two letters, three consonants, or any three letters after a version, number
 * or date.
 */
function isInitials({ text, separator }: Segment, previous: Segment): boolean {
  if (text.length > 3 || !SHORT_WORD_PATTERN.test(text)) return false;
  if (SHORT_WORDS.has(text) || isKindWord(text)) return false;
  if (previous.kind === "version" || previous.kind === "date") return true;
  if (separator === "") return false;
  if (previous.kind === "number") return true;
  // In "Specs old PC", the marker describes the last word.
  if (
    previous.kind === "marker" &&
    (previous.marker === "old" || previous.marker === "updated")
  )
    return false;
  return text.length === 2 || !VOWEL_PATTERN.test(text);
}

function markInitials(segments: Segment[], firstWordIndex: number): void {
  for (let index = segments.length - 1; index > firstWordIndex; index -= 1) {
    const segment = segments[index];
    const previous = segments[index - 1];
    if (!segment || !previous || segment.kind === "number") return;
    if (segment.kind !== "word") continue;
    if (!isInitials(segment, previous)) return;
    segment.kind = "reviewer";
  }
}

function markAgent(segments: Segment[], firstWordIndex: number): void {
  let isInAgent = false;
  for (let index = firstWordIndex + 2; index < segments.length; index += 1) {
    const segment = segments[index];
    if (segment?.kind !== "word") continue;
    isInAgent ||=
      segments[index - 1]?.kind === "marker" && AGENTS.has(segment.text);
    if (isInAgent) segment.kind = "reviewer";
  }
}

/** Marks, in place, trailing initials and the "by Ana" of "revised by Ana". */
export function markReviewers(segments: Segment[]): void {
  const firstWordIndex = segments.findIndex(({ kind }) => kind === "word");
  if (firstWordIndex === -1) return;
  markAgent(segments, firstWordIndex);
  markInitials(segments, firstWordIndex);
}
