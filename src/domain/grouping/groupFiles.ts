import type { ScannedFile } from "../model/file";
import type { ParsedFile } from "../names/parseFile";
import { getParentPath } from "../paths";
import { DisjointSets } from "./disjointSets";
import { groupByKey } from "./groupByKey";
import { linkSimilarStems, type IndexedStem } from "./linkSimilarStems";

/**
 * Returns a function that links the files of one key, and tells whether the key
 * is new.
 */
function createKeyLinker(
  sets: DisjointSets,
): (key: string, fileIndex: number) => boolean {
  const fileIndexesByKey = new Map<string, number>();
  return (key, fileIndex) => {
    const firstIndex = fileIndexesByKey.get(key);
    if (firstIndex === undefined) fileIndexesByKey.set(key, fileIndex);
    else sets.mergeSets(firstIndex, fileIndex);
    return firstIndex === undefined;
  };
}

function linkEqualContent(files: ParsedFile[], sets: DisjointSets): void {
  const linkByHash = createKeyLinker(sets);
  files.forEach(({ file }, fileIndex) => {
    if (file.sizeBytes > 0) linkByHash(file.sha256, fileIndex);
  });
}

/** Links equal stems, and returns each distinct stem once. */
function linkEqualStems(
  files: ParsedFile[],
  sets: DisjointSets,
): IndexedStem[] {
  const linkByDirectory = createKeyLinker(sets);
  const linkByStem = createKeyLinker(sets);
  const linkByLetters = createKeyLinker(sets);
  const stems: IndexedStem[] = [];
  const addStem = (
    stem: string,
    extensionFamily: string,
    fileIndex: number,
  ): void => {
    const key = `${extensionFamily}/${stem}`;
    if (!linkByStem(key, fileIndex)) return;
    // Separators do not matter, so "time plan" equals "timeplan".
    linkByLetters(key.replaceAll(" ", ""), fileIndex);
    stems.push({ stem, extensionFamily, fileIndex });
  };
  files.forEach(({ file, name, stem, literalStem }, fileIndex) => {
    const { family } = name.format;
    if (stem === "") {
      linkByDirectory(
        `${family}/${getParentPath(file.relativePath)}`,
        fileIndex,
      );
      return;
    }
    addStem(stem, family, fileIndex);
    if (literalStem !== stem && literalStem !== "")
      addStem(literalStem, family, fileIndex);
  });
  return stems;
}

/**
 * Groups files into families. Two files are linked when they have the same
 * non-empty content, or the same extension family and equal or similar stems.
 */
export function groupFiles<F extends ScannedFile>(
  files: ParsedFile<F>[],
): ParsedFile<F>[][] {
  const sets = new DisjointSets(files.length);
  linkEqualContent(files, sets);
  const stems = linkEqualStems(files, sets);
  for (const familyStems of groupByKey(
    stems,
    ({ extensionFamily }) => extensionFamily,
  ).values()) {
    linkSimilarStems(familyStems, sets);
  }
  return [
    ...groupByKey(files, (_, fileIndex) => sets.findRoot(fileIndex)).values(),
  ];
}
