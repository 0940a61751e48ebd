import groupBy from "lodash/groupBy";
import type { ScannedFile } from "../model/file";
import type { ParsedFile } from "../names/parseFile";
import { DisjointSets } from "./disjointSets";

export function groupFiles<F extends ScannedFile>(
  files: ParsedFile<F>[],
): ParsedFile<F>[][] {
  const sets = new DisjointSets(files.length);
  const indexesByKey = new Map<string, number>();
  files.forEach(({ file, stemKey }, index) => {
    for (const key of file.sizeBytes > 0 ? [stemKey, file.sha256] : [stemKey]) {
      sets.mergeSets(indexesByKey.get(key) ?? index, index);
      indexesByKey.set(key, index);
    }
  });
  let index = 0;
  return Object.values(groupBy(files, () => sets.findRoot(index++)));
}
