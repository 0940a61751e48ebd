import type { ParsedFile } from "./parseFile";
import type { Segment } from "./segment";

const SEPARATORS = " _.,–—-";
const OPENING_BRACKET_PATTERN = /[([【]/;
const EMPTY_BRACKETS_PATTERN = /[\s_-]*[([【][\s_.,-]*[)\]】]/g;
const BRACKET_PADDING_PATTERN = /([([【])[\s_.,-]+/g;

function trimSeparatorsAtStart(text: string): string {
  let start = 0;
  while (start < text.length && SEPARATORS.includes(text.charAt(start)))
    start += 1;
  return text.slice(start);
}

function trimSeparatorsAtEnd(text: string): string {
  let end = text.length;
  while (end > 0 && SEPARATORS.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

function tidyBrackets(text: string): string {
  if (!OPENING_BRACKET_PATTERN.test(text)) return text;
  return text
    .replace(EMPTY_BRACKETS_PATTERN, "")
    .replace(BRACKET_PADDING_PATTERN, "$1");
}

function isInEveryName(segment: Segment, members: ParsedFile[]): boolean {
  return members.every(({ segments }) =>
    segments.some(({ text }) => text === segment.text),
  );
}

function isInLabel(segment: Segment, members: ParsedFile[]): boolean {
  switch (segment.kind) {
    case "word":
    case "number":
    case "qualifier":
      return true;
    // What every member has belongs to the title: "Price list UK", "Smith2019".
    case "reviewer":
      return isInEveryName(segment, members);
    case "date":
      return (
        segment.date.precision === "year" &&
        segment.separator === "" &&
        segment.start > 0 &&
        isInEveryName(segment, members)
      );
    default:
      return false;
  }
}

/** The name of `keep` without markers and extension, in its own spelling. */
export function getLabel(keep: ParsedFile, members: ParsedFile[]): string {
  const { title, baseName } = keep.name;
  if (keep.stem === "") return baseName;
  let label = "";
  let offset = 0;
  for (const segment of keep.segments) {
    if (isInLabel(segment, members)) continue;
    const separatorStart = segment.start - segment.separator.length;
    // The "#" of "Invoice #12" goes with its number.
    label +=
      title.slice(offset, separatorStart) +
      trimSeparatorsAtEnd(segment.separator.replace("#", ""));
    offset = segment.end;
  }
  return trimSeparatorsAtStart(
    trimSeparatorsAtEnd(tidyBrackets(label + title.slice(offset))),
  );
}
