import times from "lodash/times";
import { yieldToEventLoop } from "./task";

const TIME_SLICE_MS = 40;

/**
 * Calls `callback` for each item, at most `concurrency` at a time, and resolves
 * with the results in the order of `items`. After a rejection it starts no more
 * calls, waits for those in flight, and rejects with the first error.
 */
export async function runConcurrently<Item, Result>(
  items: readonly Item[],
  concurrency: number,
  callback: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const queue = items.entries();
  const results = new Array<Result>(items.length);
  const errors: unknown[] = [];
  let sliceStartedAt = Date.now();
  // Shared, or each worker would resume in turn and use a time slice of its own.
  let nextSlice: Promise<void> | null = null;

  async function startNextSlice(): Promise<void> {
    await yieldToEventLoop();
    sliceStartedAt = Date.now();
    nextSlice = null;
  }

  async function runWorker(): Promise<void> {
    for (const [index, item] of queue) {
      // Callbacks that resolve without I/O would otherwise block rendering.
      if (Date.now() - sliceStartedAt > TIME_SLICE_MS) {
        nextSlice ??= startNextSlice();
        await nextSlice;
      }
      if (errors.length > 0) return;
      try {
        results[index] = await callback(item);
      } catch (error) {
        errors.push(error);
      }
    }
  }

  await Promise.all(times(concurrency, runWorker));
  if (errors.length > 0) throw errors[0];
  return results;
}
