import type { EntryRecord } from "../../../modules/directory-access/types";
import { createDirectoryAccess } from "../../../src/infrastructure/directoryAccess/createDirectoryAccess";
import { createFakeAndroidModule } from "../../fakes/native/fakeAndroidModule";
import { createFakeIosModule } from "../../fakes/native/fakeIosModule";
import {
  createCodedError,
  type FakeNativeModule,
} from "../../fakes/native/fakeNativeModule";

const { signal } = new AbortController();
const FILE_PATHS = Array.from({ length: 20 }, (_, index) => `old/${index}.txt`);

async function openModule(nativeModule: FakeNativeModule) {
  const { directory } = nativeModule;
  const access = createDirectoryAccess(nativeModule);
  const handle = await access.openDirectory(directory.locationId);
  return { nativeModule, directory, access, handle };
}

function openAndroid(...options: Parameters<typeof createFakeAndroidModule>) {
  return openModule(createFakeAndroidModule(...options));
}

async function listNativeNames(names: string[]) {
  const { nativeModule, handle } = await openAndroid([]);
  const entries = names.map((name, index): EntryRecord => {
    return { id: `${index}`, name, kind: "file", sizeBytes: 1, modifiedAt: 1 };
  });
  nativeModule.listDirectory = async () => ({ entries, isComplete: true });
  return (await handle.listDirectory("")).entries;
}

afterEach(() => jest.useRealTimers());

test("lists each directory once for concurrent hashes", async () => {
  const { directory, handle } = await openAndroid(FILE_PATHS);

  await Promise.all(FILE_PATHS.map((path) => handle.hashFile(path, signal)));

  expect(directory.callCounts.listDirectory).toBe(2);
});

test("reuses the caller's listings to resolve paths", async () => {
  const { directory, handle } = await openAndroid(FILE_PATHS);
  await handle.listDirectory("");
  await handle.listDirectory("old");

  for (const path of FILE_PATHS) await handle.moveFile(path, "");

  expect(directory.callCounts.listDirectory).toBe(2);
});

test("does not list again after each refused move", async () => {
  const { directory, handle } = await openAndroid(FILE_PATHS, {
    canMove: false,
  });

  for (const path of FILE_PATHS) await handle.moveFile(path, "").catch(String);

  expect(directory.callCounts.listDirectory).toBe(2);
});

test("finds a file at its target after a move rejects but succeeds", async () => {
  const { directory, handle } = await openAndroid(["old/a.txt"]);
  directory.injectFault({
    operation: "moveFile",
    effect: "rejectAfterSuccess",
  });
  await handle.moveFile("old/a.txt", "").catch(String);

  await expect(handle.hashFile("a.txt", signal)).resolves.toBeDefined();
});

test("resolves with the name that the provider chose", async () => {
  const { directory, handle } = await openAndroid(["a.txt"]);
  await handle.listDirectory("");
  directory.writeFile("b.txt", "added by another app");

  expect(await handle.renameFile("a.txt", "b.txt")).toBe("b (1).txt");
});

test("refuses a move onto a name that differs only in case", async () => {
  const { handle } = await openAndroid(["Notes.txt", "old/notes.txt"]);

  await expect(handle.moveFile("old/notes.txt", "")).rejects.toMatchObject({
    code: "alreadyExists",
  });
});

test("tells apart two files whose names differ only in case", async () => {
  const nativeModule = createFakeIosModule(["a.txt", "A.txt"]);
  const { directory, handle } = await openModule(nativeModule);

  await handle.renameFile("A.txt", "b.txt");

  expect(directory.readFile("b.txt")).toBe("A.txt");
});

test("waits for a complete listing before it takes a name as free", async () => {
  jest.useFakeTimers();
  const { handle } = await openAndroid(["old/a.txt", "a.txt"], {
    partialListingCount: 2,
  });

  const result = handle.moveFile("old/a.txt", "").catch((error) => error);
  await jest.runAllTimersAsync();

  expect(await result).toMatchObject({ code: "alreadyExists" });
});

test("times out when a listing never completes", async () => {
  jest.useFakeTimers();
  const { handle } = await openAndroid(["a.txt"], {
    partialListingCount: Infinity,
  });

  const result = handle.hashFile("a.txt", signal).catch((error) => error);
  await jest.runAllTimersAsync();

  expect(await result).toMatchObject({ code: "timeout" });
});

test("lists again after a failed lookup", async () => {
  const { directory, handle } = await openAndroid(["a.txt"]);
  directory.injectFault({
    operation: "listDirectory",
    effect: "reject",
    code: "unreadable",
    callCount: 1,
  });
  await handle.hashFile("a.txt", signal).catch(String);

  await expect(handle.hashFile("a.txt", signal)).resolves.toBeDefined();
});

test("cancels a stalled hash without waiting for it", async () => {
  const { nativeModule, directory, handle } = await openAndroid(["a.txt"]);
  directory.injectFault({ operation: "hashFile", effect: "stall" });
  const controller = new AbortController();

  setTimeout(() => controller.abort());

  await expect(
    handle.hashFile("a.txt", controller.signal),
  ).rejects.toMatchObject({ code: "cancelled" });
  expect(nativeModule.cancelledTaskIds).toHaveLength(1);
});

test("does not cancel a hash that has finished", async () => {
  const { nativeModule, handle } = await openAndroid(["a.txt"]);
  const controller = new AbortController();
  await handle.hashFile("a.txt", controller.signal);

  controller.abort();

  expect(nativeModule.cancelledTaskIds).toEqual([]);
});

test("does not read a file that is not downloaded", async () => {
  const { directory, handle } = await openModule(
    createFakeIosModule([{ path: "a.txt", kind: "notDownloaded" }]),
  );

  await expect(handle.hashFile("a.txt", signal)).rejects.toMatchObject({
    code: "notDownloaded",
  });
  expect(directory.callCounts.hashFile).toBe(0);
});

test("lists two documents with one name as one virtual entry", async () => {
  expect(await listNativeNames(["a.txt", "a.txt"])).toMatchObject([
    { name: "a.txt", kind: "virtual" },
  ]);
});

test("lists a document with a slash in its name as virtual", async () => {
  expect(await listNativeNames(["1/2.txt"])).toMatchObject([
    { name: "1\u22152.txt", kind: "virtual" },
  ]);
});

test("passes on a renewed bookmark", async () => {
  const nativeModule = createFakeIosModule([]);
  nativeModule.directory.isBookmarkStale = true;

  const { handle } = await openModule(nativeModule);

  expect(handle.renewedBookmark).toBe("renewed");
});

test("releases the grant of a bookmark", async () => {
  const { directory, access } = await openAndroid([]);

  await access.releaseDirectory(directory.locationId);

  expect(directory.hasAccess).toBe(false);
});

test.each([
  ["accessDenied", "accessDenied"],
  ["ERR_UNEXPECTED", "unknown"],
])("converts the native code %s to %s", async (nativeCode, code) => {
  const { nativeModule, access } = await openAndroid([]);
  nativeModule.pickDirectory = () =>
    Promise.reject(createCodedError(nativeCode));

  await expect(access.pickDirectory()).rejects.toMatchObject({
    name: "SheafError",
    code,
  });
});
