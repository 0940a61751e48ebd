import { useMemo, useState } from "react";
import {
  type FamilyFilter,
  type FamilySort,
  type FilteredFamilies,
  filterFamilies,
  searchFamilies,
  sortFamilies,
} from "../../../domain/families/familyList";
import type { Family } from "../../../domain/model/family";

interface ListOptions {
  filter: FamilyFilter;
  sort: FamilySort;
  hidesSingles: boolean;
  /** Null while the search bar is closed. */
  query: string | null;
}

export interface FamilyListState extends FilteredFamilies {
  options: ListOptions;
  changeOptions(changes: Partial<ListOptions>): void;
}

const DEFAULT_OPTIONS: ListOptions = {
  filter: "all",
  sort: "confidence",
  hidesSingles: true,
  query: null,
};

/** Each step is cached, so a keystroke does not sort and a filter does not search. */
export function useFamilyList(
  families: readonly Family[] | undefined,
): FamilyListState {
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const { sort, hidesSingles } = options;
  const query = options.query ?? "";
  const sortedFamilies = useMemo(
    () => sortFamilies(families ?? [], sort),
    [families, sort],
  );
  const filteredFamilies = useMemo(
    () => filterFamilies(searchFamilies(sortedFamilies, query), hidesSingles),
    [sortedFamilies, query, hidesSingles],
  );
  return {
    ...filteredFamilies,
    options,
    changeOptions: (changes) =>
      setOptions((current) => ({ ...current, ...changes })),
  };
}
