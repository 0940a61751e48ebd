import { createTranslator } from "../../../src/common/translations/createTranslator";
import type { HistoryItem } from "../../../src/domain/history/historyBatch";
import type { MoveErrorCode, MoveState } from "../../../src/domain/model/move";
import {
  describeBatch,
  describeItem,
} from "../../../src/features/History/describeHistory";
import {
  createItemFilter,
  type HistoryRow,
  listHistoryRows,
  summarizeBatch,
} from "../../../src/features/History/historyRows";

const { t } = createTranslator("en");

function createItem(
  fromPath: string,
  state: MoveState = "moved",
  errorCode?: MoveErrorCode,
): HistoryItem {
  const isMissing = errorCode === "missingFromReview";
  return {
    isMissing,
    canRestore: !isMissing && (state === "moved" || state === "restoreBlocked"),
    record: {
      id: fromPath,
      projectId: "project",
      batchId: "batch",
      fileId: fromPath,
      fromPath,
      toPath: `Review/${fromPath}`,
      state,
      error: errorCode ? { code: errorCode, path: fromPath } : null,
      at: 0,
      sizeBytes: 1,
      sha256: "",
      supersededByFileId: null,
      supersededByPath: null,
      coexistingPaths: [],
    },
  };
}

function createBatch(batchId: string, items: HistoryItem[]) {
  return summarizeBatch({ batchId, startedAt: 0, items });
}

function getKeys(rows: HistoryRow[]) {
  return rows.map(({ key }) => key);
}

describe("listHistoryRows", () => {
  const batches = [
    createBatch("new", [createItem("a"), createItem("b")]),
    createBatch("old", [
      createItem("Müller/Lease_v1"),
      createItem("c", "restoreBlocked", "pathOccupied"),
    ]),
  ];

  test("expands only the newest batch at first", () => {
    expect(getKeys(listHistoryRows(batches, [], null))).toEqual([
      "new",
      "new:a",
      "new:b",
      "old",
    ]);
  });

  test("reverses the state of a toggled batch", () => {
    const rows = listHistoryRows(batches, ["new", "old"], null);

    expect(getKeys(rows)).toEqual([
      "new",
      "old",
      "old:Müller/Lease_v1",
      "old:c",
    ]);
  });

  test("marks the last visible row of each batch", () => {
    const rows = listHistoryRows(batches, [], null);

    expect(getKeys(rows.filter(({ isLast }) => isLast))).toEqual([
      "new:b",
      "old",
    ]);
  });

  test("finds words of a path in any order, case and accents", () => {
    const filter = createItemFilter("lease MULLER", false);

    expect(getKeys(listHistoryRows(batches, [], filter))).toEqual([
      "old",
      "old:Müller/Lease_v1",
    ]);
  });

  test("lists only the files that need attention when asked", () => {
    const filter = createItemFilter("", true);

    expect(getKeys(listHistoryRows(batches, [], filter))).toEqual([
      "old",
      "old:c",
    ]);
  });

  test("does not filter by a blank query", () => {
    expect(createItemFilter("  ", false)).toBeNull();
  });
});

describe("describeItem", () => {
  test.each<[MoveState, MoveErrorCode | undefined, string]>([
    ["moved", undefined, "In Review · from Leases"],
    ["restored", undefined, "Restored to Leases"],
    ["failed", "changedSinceScan", "Not moved: changed since scan"],
    ["restoreBlocked", "pathOccupied", "Cannot restore – path unavailable"],
    ["restoreBlocked", "parentMissing", "Cannot restore – path unavailable"],
    ["restoreBlocked", "readOnly", "Cannot restore – the folder is read-only"],
    ["restoreBlocked", "missingFromReview", "Missing from Review"],
  ])("describes %s with error %s as %j", (state, errorCode, expected) => {
    const item = createItem("Work/Leases/a.pdf", state, errorCode);

    expect(describeItem(t, item, "Documents").status).toBe(expected);
  });

  test("names the project's directory for a top-level file", () => {
    expect(describeItem(t, createItem("a.pdf"), "Documents").status).toBe(
      "In Review · from Documents",
    );
  });

  test("offers no restore for a file that left Review by other means", () => {
    const item = { ...createItem("a.pdf"), canRestore: false };

    expect(describeItem(t, item, "Documents").restoreLabel).toBeUndefined();
  });
});

test("describeBatch counts a blocked file as still in Review", () => {
  const batch = createBatch("batch", [
    createItem("a"),
    createItem("b", "restoreBlocked", "pathOccupied"),
    createItem("c", "restored"),
  ]);

  expect(describeBatch(t, batch)).toMatch(/^2\sin\sReview\s· 1\srestored$/);
});
