import { act, renderHook } from "@testing-library/react-native";
import { useCancellableTask } from "../../src/common/hooks/useCancellableTask";

async function renderRunningTask() {
  const hook = await renderHook(() => useCancellableTask<number>());
  const task = jest.fn().mockReturnValue(new Promise(() => {}));
  await act(() => void hook.result.current.runTask(task));
  return { ...hook, task, options: task.mock.calls[0][0] };
}

afterEach(() => jest.useRealTimers());

test("ignores a second start while a task runs", async () => {
  const { result, task } = await renderRunningTask();

  await act(() => result.current.runTask(task));

  expect(task).toHaveBeenCalledTimes(1);
});

test("aborts the task when the caller unmounts", async () => {
  const { unmount, options } = await renderRunningTask();

  await unmount();

  expect(options.signal.aborted).toBe(true);
});

test("shows only the first of a burst of progress reports", async () => {
  jest.useFakeTimers();
  const { result, options } = await renderRunningTask();

  await act(() =>
    [1, 2, 3].forEach((progress) => options.onProgress(progress)),
  );

  expect(result.current.progress).toBe(1);
});
