import once from "lodash/once";
import without from "lodash/without";
import type { EntryRecord } from "../../../modules/directory-access/types";
import { groupByKey } from "../../domain/grouping/groupByKey";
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
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  // Case-sensitive storage can hold several names with one collision key. Only
  // a mutation needs the keys, so a scan does not compute them.
  const getNamesByKey = once(() =>
    groupByKey([...entriesByName.keys()], getCollisionKey),
  );

  function getCollidingNames(name: string): string[] {
    return getNamesByKey().get(getCollisionKey(name)) ?? [];
  }

  function setCollidingNames(name: string, names: string[]): void {
    getNamesByKey().set(getCollisionKey(name), names);
  }

  return {
    getEntry: (name) => entriesByName.get(name),
    isOccupied: (name) => getCollidingNames(name).length > 0,
    addEntry(entry) {
      const { name } = entry;
      setCollidingNames(name, [...getCollidingNames(name), name]);
      entriesByName.set(name, entry);
    },
    removeEntry(name) {
      setCollidingNames(name, without(getCollidingNames(name), name));
      entriesByName.delete(name);
    },
  };
}
