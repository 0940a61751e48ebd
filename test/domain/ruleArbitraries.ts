import fc from "fast-check";
import { HOUR_MS } from "./ruleFixtures";

export const PARAMETERS = { seed: 20260105, numRuns: 300 };
const WORDS = [
  "amber",
  "birch",
  "cedar",
  "delta",
  "ember",
  "fjord",
  "grove",
  "heath",
  "inlet",
  "jetty",
  "knoll",
  "larch",
  "marsh",
  "north",
  "oasis",
  "plain",
  "quarry",
  "ridge",
  "shore",
  "trail",
];
export const BASIC_MARKERS = [
  "v1",
  "v2",
  "rev3",
  "draft",
  "final",
  "signed",
  "approved",
  "copy",
  "old",
  "(1)",
  "2025-01-07",
];
const EXTENDED_MARKERS = [
  "2",
  "3",
  "v1.10",
  "JD",
  "revised",
  "redline",
  "not signed",
  "Version 4",
  "5 May 2025",
];
const DIRECTORIES = [
  "",
  "",
  "",
  "North/",
  "South/",
  "North/Legal/",
  "Archive/",
  "Final/",
  "v2/",
];

const pickFrom = (values: string[]) => fc.constantFrom(...values);

function createListings(title: fc.Arbitrary<string>, markers: string[]) {
  const spec = fc
    .record({
      directory: pickFrom(DIRECTORIES),
      title,
      suffixes: fc.array(pickFrom(markers), { maxLength: 2 }),
      extension: pickFrom(["docx", "docx", "odt", "pdf"]),
      content: fc.option(pickFrom(["a", "b", ""]), { freq: 2, nil: undefined }),
      hour: fc.option(fc.integer({ min: 1, max: 6 })),
    })
    .map(({ directory, title, suffixes, extension, content, hour }) => ({
      path: `${directory}${[title, ...suffixes].join(" ")}.${extension}`,
      content,
      modifiedAt: hour && hour * HOUR_MS,
    }));
  return fc.uniqueArray(spec, {
    minLength: 2,
    maxLength: 25,
    size: "max",
    selector: ({ path }) => path,
  });
}

/** Titles that differ by a few words, so that many pairs are near the threshold. */
export const createSimilarListings = (markers: string[]) =>
  fc.integer({ min: 3, max: WORDS.length }).chain((wordCount) =>
    createListings(
      fc
        .shuffledSubarray(WORDS.slice(0, wordCount), {
          minLength: Math.max(wordCount - 4, 1),
        })
        .map((words) => words.join(" ")),
      markers,
    ),
  );
export const ALL_MARKERS = [...BASIC_MARKERS, ...EXTENDED_MARKERS];
export const versionedListings = createListings(
  pickFrom([
    "Thèse",
    "Thesis",
    "Invoice",
    "Offer",
    "Final offer",
    "Draft offer",
    "final",
  ]),
  ALL_MARKERS,
);
