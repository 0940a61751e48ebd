import { runWithTimeout } from "../../../src/application/support/runWithTimeout";

const OPTIONS = { description: "reading", timeoutMs: 30_000 };

function createStalledOperation() {
  return jest.fn<Promise<void>, [AbortSignal]>(() => new Promise(() => {}));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("aborts an operation that exceeds the timeout", async () => {
  const operation = createStalledOperation();
  const result = runWithTimeout(operation, OPTIONS);

  jest.advanceTimersByTime(OPTIONS.timeoutMs);

  await expect(result).rejects.toMatchObject({ code: "timeout" });
  expect(operation.mock.lastCall?.[0].aborted).toBe(true);
});

test("rejects on cancel without waiting for the operation", async () => {
  const controller = new AbortController();
  const { signal } = controller;
  const result = runWithTimeout(createStalledOperation(), {
    ...OPTIONS,
    signal,
  });

  controller.abort();

  await expect(result).rejects.toMatchObject({ code: "cancelled" });
});

test("does not start an operation that is already cancelled", async () => {
  const operation = createStalledOperation();

  await expect(
    runWithTimeout(operation, { ...OPTIONS, signal: AbortSignal.abort() }),
  ).rejects.toMatchObject({ code: "cancelled" });

  expect(operation).not.toHaveBeenCalled();
});

test("leaves no timer behind", async () => {
  await runWithTimeout(async () => "result", OPTIONS);

  expect(jest.getTimerCount()).toBe(0);
});
