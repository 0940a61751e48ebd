import throttle from "lodash/throttle";
import { useEffect, useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

const PROGRESS_INTERVAL_MS = 100;

interface RunOptions<Progress> {
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}

export interface CancellableTask<Progress> {
  isRunning: boolean;
  isCancelling: boolean;
  /** Null until the first report. Updates at most ten times a second. */
  progress: Progress | null;
  /** Resolves null without calling `task` while an earlier one is running. */
  runTask<Result>(
    task: (options: RunOptions<Progress>) => Promise<Result>,
  ): Promise<Result | null>;
  cancelTask(): void;
}

function createTaskStore<Progress>(): StoreApi<CancellableTask<Progress>> {
  let controller = new AbortController();
  return createStore((set, get) => ({
    isRunning: false,
    isCancelling: false,
    progress: null,
    async runTask(task) {
      if (get().isRunning) return null;
      controller = new AbortController();
      const onProgress = throttle(
        (progress: Progress) => set({ progress }),
        PROGRESS_INTERVAL_MS,
      );
      set({ isRunning: true, isCancelling: false, progress: null });
      try {
        return await task({ signal: controller.signal, onProgress });
      } finally {
        onProgress.cancel();
        set({ isRunning: false, isCancelling: false });
      }
    },
    cancelTask() {
      controller.abort();
      set({ isCancelling: get().isRunning });
    },
  }));
}

/** Runs one long task at a time, and cancels it when the caller unmounts. */
export function useCancellableTask<Progress>(): CancellableTask<Progress> {
  const [store] = useState(createTaskStore<Progress>);
  useEffect(() => () => store.getState().cancelTask(), [store]);
  return useStore(store);
}
