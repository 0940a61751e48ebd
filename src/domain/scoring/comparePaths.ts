import type { ParsedFile } from "../names/parseFile";

/**
 * The last tie-break. A file in Review can share its path with a newer file.
 */
export function comparePaths(
  { file: first }: ParsedFile,
  { file: second }: ParsedFile,
): number {
  if (first.relativePath !== second.relativePath) {
    return first.relativePath < second.relativePath ? -1 : 1;
  }
  return first.id < second.id ? -1 : 1;
}
