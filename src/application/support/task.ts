import { SheafError } from "../../domain/errors";
import type { Ports } from "../ports";

/** The last parameter of every long-running use case. */
export interface TaskOptions<Progress> {
  signal?: AbortSignal;
  /** Called often; the screen throttles it. */
  onProgress?: (progress: Progress) => void;
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new SheafError("cancelled", "signal was aborted");
}

/** Lets the JavaScript thread render and handle input. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Runs `task` under `batchMutex` with the screen kept awake. Rejects with
 * "batchInProgress" instead of queueing, so a double tap starts one task.
 */
export async function runExclusiveTask<Result>(
  { batchMutex, keepAwake }: Ports,
  task: () => Promise<Result>,
): Promise<Result> {
  if (batchMutex.isLocked()) {
    throw new SheafError("batchInProgress", "batchMutex is already held");
  }
  return batchMutex.runExclusive(async () => {
    await keepAwake.activate("batch");
    try {
      return await task();
    } finally {
      await keepAwake.deactivate("batch");
    }
  });
}
