import range from "lodash/range";
import { runConcurrently } from "../../../src/application/support/runConcurrently";
import { yieldToEventLoop } from "../../../src/application/support/task";

afterEach(() => jest.restoreAllMocks());

test("resolves with the results in the order of the items", async () => {
  const results = await runConcurrently([1, 2, 3], 2, async (item) => {
    if (item === 1) await yieldToEventLoop();
    return item * 10;
  });

  expect(results).toEqual([10, 20, 30]);
});

test("keeps as many calls in flight as the concurrency allows", async () => {
  let activeCount = 0;
  let maxActiveCount = 0;

  await runConcurrently(range(10), 3, async () => {
    maxActiveCount = Math.max(maxActiveCount, ++activeCount);
    await yieldToEventLoop();
    activeCount -= 1;
  });

  expect(maxActiveCount).toBe(3);
});

test("finishes only the calls in flight after a rejection", async () => {
  const finishedItems: number[] = [];

  const result = runConcurrently(range(10), 2, async (item) => {
    if (item === 1) throw new Error("item failed");
    await yieldToEventLoop();
    finishedItems.push(item);
  });

  await expect(result).rejects.toThrow("item failed");
  expect(finishedItems).toEqual([0]);
});

test("lets timers run between callbacks that do no I/O", async () => {
  let currentTime = 0;
  jest.spyOn(Date, "now").mockImplementation(() => currentTime);
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);

  await runConcurrently(range(3), 1, async () => void (currentTime += 60));

  expect(onTimer).toHaveBeenCalled();
});
