import type { ScannedFile } from "../model/file";
import { getParentPath } from "../paths";
import { getLiteralStem, getStem, hasOnlyBasicMarkers } from "./getStem";
import { memoizeRecent } from "./memoizeRecent";
import { getNameSignals, type NameSignals } from "./nameSignals";
import { parseDirectory, type ParsedDirectory } from "./parseDirectory";
import { readSegments } from "./readSegments";
import type { Segment } from "./segment";
import { splitName, type NameParts } from "./splitName";

interface ParsedName {
  name: NameParts;
  /** The segments of `name.title`. */
  segments: Segment[];
  /** The name without markers, folded, with its tokens separated by spaces. */
  stem: string;
  /** See `getLiteralStem`. */
  literalStem: string;
  signals: NameSignals;
}

export interface ParsedFile<
  F extends ScannedFile = ScannedFile,
> extends ParsedName {
  file: F;
  directory: ParsedDirectory;
}

// An edit analyses its family twice, and the next edit does so again.
const parseName = memoizeRecent((fileName): ParsedName => {
  const name = splitName(fileName);
  const segments = readSegments(name.title);
  const stem = getStem(segments);
  const literalSegments =
    name.conflictSuffix === "" ? segments : readSegments(name.baseName);
  const isLiteral =
    literalSegments === segments && hasOnlyBasicMarkers(segments);
  return {
    name,
    segments,
    stem,
    literalStem: isLiteral ? stem : getLiteralStem(literalSegments),
    signals: getNameSignals(segments),
  };
});

export function parseFile<F extends ScannedFile>(file: F): ParsedFile<F> {
  const directory = parseDirectory(getParentPath(file.relativePath));
  return { ...parseName(file.name), file, directory };
}
