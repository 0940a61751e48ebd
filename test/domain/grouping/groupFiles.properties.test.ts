import fc from "fast-check";
import { groupFiles } from "../../../src/domain/grouping/groupFiles";
import type { ParsedFile } from "../../../src/domain/names/parseFile";
import { getParentPath } from "../../../src/domain/paths";
import {
  ALL_MARKERS,
  BASIC_MARKERS,
  PARAMETERS,
  createSimilarListings,
  versionedListings,
} from "../ruleArbitraries";
import { parseSpec } from "../ruleFixtures";

function areSimilar(first: string[], second: string[]): boolean {
  const unionSize = new Set([...first, ...second]).size;
  return (
    (new Set(first).size + new Set(second).size - unionSize) / unionSize >= 0.8
  );
}

function areLinked(first: ParsedFile, second: ParsedFile): boolean {
  if (first.file.sizeBytes > 0 && first.file.sha256 === second.file.sha256)
    return true;
  if (first.name.format.family !== second.name.format.family) return false;
  if (first.stem === "" || second.stem === "") {
    return (
      first.stem === second.stem &&
      getParentPath(first.file.relativePath) ===
        getParentPath(second.file.relativePath)
    );
  }
  return [first.stem, first.literalStem].some((firstStem) =>
    [second.stem, second.literalStem].some(
      (secondStem) =>
        firstStem.replaceAll(" ", "") === secondStem.replaceAll(" ", "") ||
        areSimilar(firstStem.split(" "), secondStem.split(" ")),
    ),
  );
}

function groupByBruteForce(files: ParsedFile[]): ParsedFile[][] {
  let families: ParsedFile[][] = [];
  for (const file of files) {
    const linked = families.filter((family) =>
      family.some((other) => areLinked(file, other)),
    );
    families = [
      ...families.filter((family) => !linked.includes(family)),
      [...linked.flat(), file],
    ];
  }
  return families;
}

function listFamilies(families: ParsedFile[][]): string[] {
  return families
    .map((family) =>
      family
        .map(({ file }) => file.id)
        .sort()
        .join("|"),
    )
    .sort();
}

/** The stem under the basic markers, read independently of the parser. */
function getBasicTokens({ file }: ParsedFile): string[] {
  return file.name
    .toLowerCase()
    .replace(/\.\w+$/, "")
    .replace(
      /\b(v\d+|rev\d+|draft|final|signed|approved|copy|old)\b|\(\d\)|\d{4}-\d\d-\d\d/g,
      " ",
    )
    .trim()
    .split(/\W+/);
}

test("indexed grouping equals comparing every pair", () => {
  fc.assert(
    fc.property(
      fc.oneof(createSimilarListings(ALL_MARKERS), versionedListings),
      (specs) => {
        const files = specs.map(parseSpec);

        expect(listFamilies(groupFiles(files))).toEqual(
          listFamilies(groupByBruteForce(files)),
        );
      },
    ),
    PARAMETERS,
  );
});

test("files that the basic markers group stay grouped", () => {
  const listings = createSimilarListings([
    ...BASIC_MARKERS,
    "JD",
    "revised",
    "redline",
    "Version 4",
  ]);
  fc.assert(
    fc.property(listings, (specs) => {
      const pdfFiles = specs
        .filter(({ path }) => path.endsWith(".pdf"))
        .map(parseSpec);

      const separatedFiles = groupFiles(pdfFiles).flatMap((family) =>
        pdfFiles.filter(
          (file) =>
            !family.includes(file) &&
            family.some((member) =>
              areSimilar(getBasicTokens(member), getBasicTokens(file)),
            ),
        ),
      );

      expect(separatedFiles).toEqual([]);
    }),
    PARAMETERS,
  );
});
