import type {
  HistoryBatch,
  HistoryItem,
} from "../../domain/history/historyBatch";
import { foldText, normalizeText } from "../../domain/names/normalizeText";

export type ItemStatus =
  | "inReview"
  /** In Review, after a restore that failed. */
  | "blocked"
  | "missing"
  | "restored"
  | "notMoved"
  /** Out of Review by other means than a restore of this batch. */
  | "leftReview";

export interface BatchSummary extends HistoryBatch {
  counts: Record<ItemStatus, number>;
}

export type HistoryRow = { key: string; isLast: boolean } & (
  | { kind: "batch"; batch: BatchSummary; isExpanded: boolean }
  | { kind: "item"; item: HistoryItem }
);

export type ItemFilter = (item: HistoryItem) => boolean;

export function getItemStatus({
  record,
  canRestore,
  isMissing,
}: HistoryItem): ItemStatus {
  if (isMissing) return "missing";
  if (canRestore) return record.state === "moved" ? "inReview" : "blocked";
  if (record.state === "restored") return "restored";
  return record.state === "failed" ? "notMoved" : "leftReview";
}

/** A file that the user tried to restore, and that did not come back. */
function needsAttention(item: HistoryItem): boolean {
  const status = getItemStatus(item);
  return status === "blocked" || status === "missing";
}

export function summarizeBatch(batch: HistoryBatch): BatchSummary {
  const counts = {
    inReview: 0,
    blocked: 0,
    missing: 0,
    restored: 0,
    notMoved: 0,
    leftReview: 0,
  };
  for (const item of batch.items) counts[getItemStatus(item)] += 1;
  return { ...batch, counts };
}

export function countRestorable({ counts }: BatchSummary): number {
  return counts.inReview + counts.blocked;
}

// Each path is folded at the first keystroke, not at every one.
const searchTexts = new WeakMap<HistoryItem, string>();

function getSearchText(item: HistoryItem): string {
  let searchText = searchTexts.get(item);
  if (searchText === undefined) {
    searchText = foldText(item.record.fromPath);
    searchTexts.set(item, searchText);
  }
  return searchText;
}

/** Matches paths that hold every word of `query`. Null if nothing is filtered. */
export function createItemFilter(
  query: string,
  showsOnlyProblems: boolean,
): ItemFilter | null {
  if (query.trim() === "") return showsOnlyProblems ? needsAttention : null;
  const words = normalizeText(query).split(" ");
  return (item) => {
    if (showsOnlyProblems && !needsAttention(item)) return false;
    const searchText = getSearchText(item);
    return words.every((word) => searchText.includes(word));
  };
}

/**
 * The newest batch starts expanded, and under a filter every batch with a
 * match does. `toggledBatchIds` are in the opposite state.
 */
export function listHistoryRows(
  batches: readonly BatchSummary[],
  toggledBatchIds: readonly string[],
  filter: ItemFilter | null,
): HistoryRow[] {
  const rows: HistoryRow[] = [];
  for (const batch of batches) {
    const items = filter ? batch.items.filter(filter) : batch.items;
    if (items.length === 0) continue;
    const startsExpanded = filter !== null || batch === batches[0];
    const isExpanded =
      startsExpanded !== toggledBatchIds.includes(batch.batchId);
    rows.push({
      kind: "batch",
      key: batch.batchId,
      batch,
      isExpanded,
      isLast: !isExpanded,
    });
    if (!isExpanded) continue;
    const lastItem = items[items.length - 1];
    for (const item of items) {
      const key = `${batch.batchId}:${item.record.fileId}`;
      rows.push({ kind: "item", key, item, isLast: item === lastItem });
    }
  }
  return rows;
}
