import type { ScannedFile } from "../model/file";
import { getParentPath } from "../paths";
import { getLiteralStem, getStem, hasOnlyBasicMarkers } from "./getStem";
import { getNameSignals, type NameSignals } from "./nameSignals";
import { parseDirectory, type ParsedDirectory } from "./parseDirectory";
import { readSegments } from "./readSegments";
import type { Segment } from "./segment";
import { splitName, type NameParts } from "./splitName";

export interface ParsedFile<F extends ScannedFile = ScannedFile> {
  file: F;
  name: NameParts;
  /** The segments of `name.title`. */
  segments: Segment[];
  /** The name without markers, folded, with its tokens separated by spaces. */
  stem: string;
  /** See `getLiteralStem`. */
  literalStem: string;
  signals: NameSignals;
  directory: ParsedDirectory;
}

export function parseFile<F extends ScannedFile>(file: F): ParsedFile<F> {
  const name = splitName(file.name);
  const segments = readSegments(name.title);
  const stem = getStem(segments);
  const literalSegments =
    name.conflictSuffix === "" ? segments : readSegments(name.baseName);
  const isLiteral =
    literalSegments === segments && hasOnlyBasicMarkers(segments);
  return {
    file,
    name,
    segments,
    stem,
    literalStem: isLiteral ? stem : getLiteralStem(literalSegments),
    signals: getNameSignals(segments),
    directory: parseDirectory(getParentPath(file.relativePath)),
  };
}
