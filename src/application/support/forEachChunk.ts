import chunk from "lodash/chunk";
import { yieldToEventLoop } from "./task";

const CHUNK_SIZE = 1_000;

/** Calls `callback` with each chunk of `items`, and yields the thread between. */
export async function forEachChunk<Item>(
  items: readonly Item[],
  callback: (chunkItems: Item[]) => unknown,
): Promise<void> {
  for (const [index, chunkItems] of chunk(items, CHUNK_SIZE).entries()) {
    if (index > 0) await yieldToEventLoop();
    await callback(chunkItems);
  }
}
