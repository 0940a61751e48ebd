import type { ParsedFile } from "./parseFile";
import type { Segment } from "./segment";

const EDGE_SEPARATORS_PATTERN = /^[\s_.,–—-]+|[\s_.,–—-]+$/g;
const TRAILING_SEPARATORS_PATTERN = /[\s_.,#–—-]+$/;
const EMPTY_BRACKETS_PATTERN = /[\s_-]*[([【][\s_.,-]*[)\]】]/g;
const BRACKET_PADDING_PATTERN = /([([【])[\s_.,-]+/g;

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
    label += title
      .slice(offset, segment.start)
      .replace(TRAILING_SEPARATORS_PATTERN, "");
    offset = segment.end;
  }
  label += title.slice(offset);
  return label
    .replace(EMPTY_BRACKETS_PATTERN, "")
    .replace(BRACKET_PADDING_PATTERN, "$1")
    .replace(EDGE_SEPARATORS_PATTERN, "");
}
