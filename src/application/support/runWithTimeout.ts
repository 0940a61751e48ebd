import { SheafError } from "../../domain/errors";
import { throwIfCancelled } from "./task";

const TICK_MS = 5_000;

interface TimeoutOptions {
  /** Names the operation in the error message. */
  description: string;
  timeoutMs: number;
  signal?: AbortSignal;
}

/**
 * Rejects with "timeout" or "cancelled" without waiting for `operation`, since
 * a stalled read may never settle. Both also abort the operation's signal.
 */
export async function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  { description, timeoutMs, signal }: TimeoutOptions,
): Promise<Result> {
  throwIfCancelled(signal);
  const controller = new AbortController();
  let rejectResult: (error: SheafError) => void;
  const abortOperation = (code: "timeout" | "cancelled"): void => {
    rejectResult(new SheafError(code, `${description} ended with ${code}`));
    controller.abort();
  };
  const cancelOperation = (): void => abortOperation("cancelled");

  // Counting ticks excludes the time for which the system suspends the app. A
  // single timer would expire on resume and fail every operation in flight.
  let elapsedMs = 0;
  const interval = setInterval(() => {
    elapsedMs += TICK_MS;
    if (elapsedMs >= timeoutMs) abortOperation("timeout");
  }, TICK_MS);
  signal?.addEventListener("abort", cancelOperation);
  try {
    return await new Promise<Result>((resolve, reject) => {
      rejectResult = reject;
      operation(controller.signal).then(resolve, reject);
    });
  } finally {
    clearInterval(interval);
    signal?.removeEventListener("abort", cancelOperation);
  }
}
