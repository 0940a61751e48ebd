import { groupFiles } from "../../src/domain/grouping/groupFiles";
import type { FileAssessment, ScannedFile } from "../../src/domain/model/file";
import type { WeightsByMarker } from "../../src/domain/model/memory";
import { parseFile, type ParsedFile } from "../../src/domain/names/parseFile";
import { getBaseName } from "../../src/domain/paths";
import {
  suggestFamily,
  type FamilySuggestion,
} from "../../src/domain/retention/suggestFamily";

export const HOUR_MS = 60 * 60 * 1000;

/** Content defaults to the path, and dates ascend by a day in list order. */
export type FileSpec =
  string | { path: string; content?: string; modifiedAt?: number | null };

export function parseSpec(spec: FileSpec, index = 0): ParsedFile {
  const {
    path,
    content = path,
    modifiedAt = (index + 1) * 24 * HOUR_MS,
  } = typeof spec === "string" ? { path: spec } : spec;
  return parseFile({
    id: path,
    relativePath: path,
    name: getBaseName(path),
    sizeBytes: content.length,
    modifiedAt,
    sha256: `hash of ${content}`,
  });
}

export function withEqualContent(...paths: string[]): FileSpec[] {
  return paths.map((path) => ({ path, content: "equal bytes" }));
}

export function withEqualDates(...paths: string[]): FileSpec[] {
  return paths.map((path) => ({ path, modifiedAt: HOUR_MS }));
}

export function countFamilies(specs: FileSpec[]): number {
  return groupFiles(specs.map(parseSpec)).length;
}

/** Treats `specs` as one family, whether or not grouping would. */
export function suggestSpecs(
  specs: FileSpec[],
  weights: WeightsByMarker = new Map(),
): FamilySuggestion<ScannedFile> {
  return suggestFamily(specs.map(parseSpec), weights);
}

/** Groups and assesses `files`, and returns one value per path. */
export function mapAssessments<T>(
  files: ParsedFile[],
  getValue: (assessment: FileAssessment) => T,
): Record<string, T> {
  const members = groupFiles(files).flatMap(
    (family) => suggestFamily(family, new Map()).members,
  );
  return Object.fromEntries(
    members.map(({ file, assessment }) => [
      file.relativePath,
      getValue(assessment),
    ]),
  );
}

/** Each file's retention reason or, without one, its role; in the order of `specs`. */
export function getOutcomes(specs: FileSpec[]): (string | undefined)[] {
  const files = specs.map(parseSpec);
  const outcomes = mapAssessments(
    files,
    ({ retentionReason, role }) => retentionReason ?? role,
  );
  return files.map(({ file }) => outcomes[file.relativePath]);
}
