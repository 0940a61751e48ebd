import {
  filterFamilies,
  patchFamilies,
  searchFamilies,
  sortFamilies,
} from "../../../src/domain/families/familyList";
import type { Family } from "../../../src/domain/model/family";

function createFamily(id: string, changes: Partial<Family> = {}): Family {
  return {
    id,
    projectId: "project",
    label: id,
    keepFileId: "keep",
    suggestedKeepFileId: "keep",
    alsoKeepIds: [],
    confidence: "high",
    scoreLead: 20,
    userEdited: false,
    hasNewFiles: false,
    keepFileName: `${id}.txt`,
    memberCount: 2,
    pendingFileCount: 1,
    pendingBytes: 1,
    reviewFileCount: 0,
    searchText: id,
    ...changes,
  };
}

function getIds(families: readonly Family[]): string[] {
  return families.map(({ id }) => id);
}

test("sorts by the size to move, with kept families and single files last", () => {
  const families = [
    createFamily("single", { memberCount: 1, pendingFileCount: 0 }),
    createFamily("kept", { pendingFileCount: 0 }),
    createFamily("small"),
    createFamily("large", { pendingBytes: 9 }),
  ];

  expect(getIds(sortFamilies(families, "size"))).toEqual([
    "large",
    "small",
    "kept",
    "single",
  ]);
});

test("a search needs every word, in any order", () => {
  const families = [createFamily("harbor lease"), createFamily("car lease")];

  expect(getIds(searchFamilies(families, "lease_harb"))).toEqual([
    "harbor lease",
  ]);
});

test("the edited filter lists a single file while single files are hidden", () => {
  const family = createFamily("split", { memberCount: 1, userEdited: true });

  expect(filterFamilies([family], true).familiesByFilter).toMatchObject({
    all: [],
    edited: [family],
  });
});

test("a patch replaces, inserts, moves and removes in label order", () => {
  const families = ["a", "c", "e", "g"].map((id) => createFamily(id));
  const renamed = createFamily("a", { searchText: "z" });
  const edited = createFamily("c", { userEdited: true });
  const added = createFamily("d");

  expect(patchFamilies(families, [renamed, edited, added], ["e"])).toEqual([
    edited,
    added,
    createFamily("g"),
    renamed,
  ]);
});
