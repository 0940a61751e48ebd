import { throwIfCancelled, yieldToEventLoop } from "../support/task";

const TIME_SLICE_MS = 40;

/** Splits a long loop into time slices, so the screen stays responsive. */
export interface Checkpoint {
  /** True once the current time slice is used up. */
  isDue(): boolean;
  /** Starts a new time slice. Rejects with "cancelled" if `signal` aborted. */
  yieldThread(): Promise<void>;
}

export function createCheckpoint(signal: AbortSignal | undefined): Checkpoint {
  let sliceStartedAt = performance.now();
  return {
    isDue: () => performance.now() - sliceStartedAt >= TIME_SLICE_MS,
    async yieldThread() {
      await yieldToEventLoop();
      throwIfCancelled(signal);
      sliceStartedAt = performance.now();
    },
  };
}
