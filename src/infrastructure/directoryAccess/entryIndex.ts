import type { EntryRecord } from "../../../modules/directory-access/types";
import { getCollisionKey } from "../../domain/paths";
import { isValidName } from "./relativePaths";

const DIVISION_SLASH = "\u2215";

/** The children of one directory, as of its latest listing. */
export interface EntryIndex {
  getEntry(name: string): EntryRecord | undefined;
  /** Also true for a name that differs only in case or normalization form. */
  isOccupied(name: string): boolean;
  addEntry(entry: EntryRecord): void;
  removeEntry(name: string): void;
}

/**
 * Cloud providers allow "/" in a name and several children with one name. No
 * path identifies such an entry, so it is listed once, as "virtual".
 */
export function toAddressableEntries(entries: EntryRecord[]): EntryRecord[] {
  const entriesByName = new Map<string, EntryRecord>();
  for (const entry of entries) {
    const name = entry.name.replaceAll("/", DIVISION_SLASH);
    const isAddressable = isValidName(entry.name) && !entriesByName.has(name);
    entriesByName.set(
      name,
      isAddressable ? entry : { ...entry, name, kind: "virtual" },
    );
  }
  return [...entriesByName.values()];
}

export function createEntryIndex(entries: EntryRecord[]): EntryIndex {
  // Case-sensitive storage can hold several entries with one collision key.
  const entriesByKey = new Map<string, EntryRecord[]>();

  function getCollidingEntries(name: string): EntryRecord[] {
    return entriesByKey.get(getCollisionKey(name)) ?? [];
  }

  function addEntry(entry: EntryRecord): void {
    entriesByKey.set(getCollisionKey(entry.name), [
      ...getCollidingEntries(entry.name),
      entry,
    ]);
  }

  entries.forEach(addEntry);
  return {
    getEntry: (name) =>
      getCollidingEntries(name).find((entry) => entry.name === name),
    isOccupied: (name) => getCollidingEntries(name).length > 0,
    addEntry,
    removeEntry(name) {
      entriesByKey.set(
        getCollisionKey(name),
        getCollidingEntries(name).filter((entry) => entry.name !== name),
      );
    },
  };
}
