import partition from "lodash/partition";
import sortedLastIndexBy from "lodash/sortedLastIndexBy";
import type { Confidence, Family } from "../model/family";
import { normalizeText } from "../names/normalizeText";

export const FAMILY_SORTS = ["confidence", "size", "name"] as const;
export type FamilySort = (typeof FAMILY_SORTS)[number];
export type FamilyFilter = "all" | "lowConfidence" | "edited" | "newFiles";

const CONFIDENCE_ORDER: Confidence[] = ["low", "medium", "high"];

/** `searchText` starts with the folded label; a collator is too slow here. */
export function compareFamilies(first: Family, second: Family): number {
  if (first.searchText === second.searchText) return 0;
  return first.searchText < second.searchText ? -1 : 1;
}

/** Applies an edit's result to a list in label order, without sorting it again. */
export function patchFamilies(
  families: readonly Family[],
  savedFamilies: readonly Family[],
  removedFamilyIds: readonly string[],
): Family[] {
  const savedById = new Map(savedFamilies.map((family) => [family.id, family]));
  const removedIds = new Set(removedFamilyIds);
  const patchedFamilies: Family[] = [];
  for (const family of families) {
    const savedFamily = savedById.get(family.id);
    if (savedFamily?.searchText === family.searchText) {
      patchedFamilies.push(savedFamily);
      savedById.delete(family.id);
    } else if (!savedFamily && !removedIds.has(family.id)) {
      patchedFamilies.push(family);
    }
  }
  for (const family of savedById.values()) {
    const index = sortedLastIndexBy(patchedFamilies, family, "searchText");
    patchedFamilies.splice(index, 0, family);
  }
  return patchedFamilies;
}

function sortWithinSection(families: Family[], sort: FamilySort): Family[] {
  if (sort === "name") return families;
  if (sort === "size") {
    return families.sort(
      (first, second) => second.pendingBytes - first.pendingBytes,
    );
  }
  return CONFIDENCE_ORDER.flatMap((confidence) =>
    families.filter((family) => family.confidence === confidence),
  );
}

/**
 * Families that move something come first, and single files last. `families`
 * must be in label order, which breaks every tie.
 */
export function sortFamilies(
  families: readonly Family[],
  sort: FamilySort,
): Family[] {
  const [singles, others] = partition(families, isSingleFile);
  const [moving, kept] = partition(
    others,
    ({ pendingFileCount }) => pendingFileCount > 0,
  );
  return sortWithinSection(moving, sort).concat(
    sortWithinSection(kept, sort),
    singles,
  );
}

export function isSingleFile(family: Family): boolean {
  return family.memberCount === 1;
}

/** The families whose names hold every word of `query`, in any order. */
export function searchFamilies(
  families: readonly Family[],
  query: string,
): readonly Family[] {
  if (query.trim() === "") return families;
  return normalizeText(query)
    .split(" ")
    .reduce(
      (matches, word) =>
        matches.filter(({ searchText }) => searchText.includes(word)),
      families,
    );
}

export interface FilteredFamilies {
  familiesByFilter: Record<FamilyFilter, Family[]>;
  singleFileCount: number;
}

/** `hidesSingles` spares the filters for edits, where a split file belongs. */
export function filterFamilies(
  families: readonly Family[],
  hidesSingles: boolean,
): FilteredFamilies {
  const all: Family[] = [];
  const lowConfidence: Family[] = [];
  const edited: Family[] = [];
  const newFiles: Family[] = [];
  let singleFileCount = 0;
  for (const family of families) {
    const isSingle = isSingleFile(family);
    if (isSingle) singleFileCount += 1;
    if (!isSingle || !hidesSingles) all.push(family);
    if (!isSingle && family.confidence === "low") lowConfidence.push(family);
    if (family.userEdited) edited.push(family);
    if (family.hasNewFiles) newFiles.push(family);
  }
  return {
    familiesByFilter: { all, lowConfidence, edited, newFiles },
    singleFileCount,
  };
}

export interface FamilyTotals {
  /** Families of several files. */
  familyCount: number;
  pendingFileCount: number;
  pendingBytes: number;
  reviewFileCount: number;
}

export function getFamilyTotals(families: readonly Family[]): FamilyTotals {
  const totals = {
    familyCount: 0,
    pendingFileCount: 0,
    pendingBytes: 0,
    reviewFileCount: 0,
  };
  for (const family of families) {
    if (isSingleFile(family)) continue;
    totals.familyCount += 1;
    totals.pendingFileCount += family.pendingFileCount;
    totals.pendingBytes += family.pendingBytes;
    totals.reviewFileCount += family.reviewFileCount;
  }
  return totals;
}
