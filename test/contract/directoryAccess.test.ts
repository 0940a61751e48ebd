import { createHash } from "node:crypto";
import type { DirectoryHandle } from "../../src/application/ports/directoryAccess";
import { FIXTURE_FACTORIES } from "./implementations";

const { signal } = new AbortController();

const OPERATIONS: Record<
  string,
  (handle: DirectoryHandle) => Promise<unknown>
> = {
  listDirectory: (handle) => handle.listDirectory("old"),
  hashFile: (handle) => handle.hashFile("old/a.txt", signal),
  getFileUri: (handle) => handle.getFileUri("old/a.txt"),
  createDirectory: (handle) => handle.createDirectory("old", "Review"),
  moveFile: (handle) => handle.moveFile("old/a.txt", ""),
  renameFile: (handle) => handle.renameFile("old/a.txt", "b.txt"),
};

function getSha256(content: string): string {
  return createHash("sha256").update(content).digest("hex");
}

async function expectRejection(call: Promise<unknown>, code: string) {
  await expect(call).rejects.toMatchObject({ name: "SheafError", code });
}

describe.each(Object.entries(FIXTURE_FACTORIES))("%s", (_, createFixture) => {
  async function openFixture(paths: string[]) {
    const fixture = createFixture(paths);
    const picked = await fixture.access.pickDirectory();
    if (picked === null) throw new Error("pickDirectory resolved null");
    const handle = await fixture.access.openDirectory(picked.bookmark);
    return { ...fixture, picked, handle };
  }

  test("returns the name of the picked directory", async () => {
    const { picked } = await openFixture([]);

    expect(picked.displayName).toBe("Contracts");
  });

  test("returns one locationId for two picks of a directory", async () => {
    const { access, picked } = await openFixture([]);

    const pickedAgain = await access.pickDirectory();

    expect(pickedAgain?.locationId).toBe(picked.locationId);
  });

  test("reopens a closed directory from its bookmark", async () => {
    const { access, picked, handle } = await openFixture(["a.txt"]);
    await handle.close();

    const reopened = await access.openDirectory(picked.bookmark);

    expect((await reopened.listDirectory("")).entries).toHaveLength(1);
  });

  test("rejects openDirectory after access has ended", async () => {
    const { access, picked, revokeAccess } = await openFixture([]);
    revokeAccess();

    await expectRejection(access.openDirectory(picked.bookmark), "accessLost");
  });

  test("lists only direct children, with their kinds", async () => {
    const { handle } = await openFixture(["a.txt", "old/b.txt"]);

    const { entries } = await handle.listDirectory("");

    expect(entries.map(({ name, kind }) => `${name}:${kind}`).sort()).toEqual([
      "a.txt:file",
      "old:directory",
    ]);
  });

  test("lists a file's size and modified date", async () => {
    const { handle } = await openFixture(["old/b.txt"]);

    expect(await handle.listDirectory("old")).toMatchObject({
      entries: [{ sizeBytes: 9, modifiedAt: expect.any(Number) }],
      isComplete: true,
    });
  });

  test("hashes a file whose directory was not listed first", async () => {
    const { handle } = await openFixture(["a/b/c.txt"]);

    expect(await handle.hashFile("a/b/c.txt", signal)).toEqual({
      sha256: getSha256("a/b/c.txt"),
      sizeBytes: 9,
    });
  });

  test("rejects hashFile when the signal has aborted", async () => {
    const { handle } = await openFixture(["a.txt"]);

    await expectRejection(
      handle.hashFile("a.txt", AbortSignal.abort()),
      "cancelled",
    );
  });

  test("returns a URI with a scheme for a file", async () => {
    const { handle } = await openFixture(["a b.txt"]);

    expect(await handle.getFileUri("a b.txt")).toMatch(/^\w+:\/\/\S+$/);
  });

  test("moves a file into a directory that it created", async () => {
    const { handle, readContents } = await openFixture(["a.txt"]);

    const directoryName = await handle.createDirectory("", "Review");
    const fileName = await handle.moveFile("a.txt", directoryName);

    expect(fileName).toBe("a.txt");
    expect(readContents()).toEqual({ "Review/a.txt": "a.txt" });
  });

  test("renames a file within its directory", async () => {
    const { handle, readContents } = await openFixture(["old/a.txt"]);

    expect(await handle.renameFile("old/a.txt", "a (2).txt")).toBe("a (2).txt");
    expect(readContents()).toEqual({ "old/a (2).txt": "old/a.txt" });
  });

  test("hashes a file at its path after a rename and a move", async () => {
    const { handle } = await openFixture(["old/a.txt"]);
    await handle.renameFile("old/a.txt", "b.txt");
    await handle.moveFile("old/b.txt", "");

    const { sha256 } = await handle.hashFile("b.txt", signal);

    expect(sha256).toBe(getSha256("old/a.txt"));
  });

  test("finds no file at its former path after a move", async () => {
    const { handle } = await openFixture(["old/a.txt"]);
    await handle.moveFile("old/a.txt", "");

    await expectRejection(handle.hashFile("old/a.txt", signal), "notFound");
  });

  test("leaves a directory that a move has emptied", async () => {
    const { handle } = await openFixture(["old/a.txt"]);
    await handle.moveFile("old/a.txt", "");

    expect((await handle.listDirectory("old")).entries).toEqual([]);
  });

  test.each([
    "re\u0301sume\u0301.txt",
    "r\u00e9sum\u00e9.txt",
    "契約 100% #1?.txt",
  ])("preserves the name %j through a move", async (name) => {
    const { handle } = await openFixture([`old/${name}`]);
    await handle.moveFile(`old/${name}`, "");

    const { entries } = await handle.listDirectory("");

    expect(entries.map((entry) => entry.name)).toContain(name);
  });

  test("does not overwrite the target of a move", async () => {
    const { handle, readContents } = await openFixture(["a.txt", "old/a.txt"]);

    await expectRejection(handle.moveFile("a.txt", "old"), "alreadyExists");
    expect(readContents()).toEqual({
      "a.txt": "a.txt",
      "old/a.txt": "old/a.txt",
    });
  });

  test("does not overwrite the target of a rename", async () => {
    const { handle, readContents } = await openFixture(["a.txt", "b.txt"]);

    await expectRejection(handle.renameFile("a.txt", "b.txt"), "alreadyExists");
    expect(readContents()).toEqual({ "a.txt": "a.txt", "b.txt": "b.txt" });
  });

  test("does not replace a file with a directory", async () => {
    const { handle, readContents } = await openFixture(["Review"]);

    await expectRejection(
      handle.createDirectory("", "Review"),
      "alreadyExists",
    );
    expect(readContents()).toEqual({ Review: "Review" });
  });

  test("does not create the target directory of a move", async () => {
    const { handle, readContents } = await openFixture(["a.txt"]);

    await expectRejection(handle.moveFile("a.txt", "Review"), "notFound");
    expect(readContents()).toEqual({ "a.txt": "a.txt" });
  });

  test("rejects listDirectory on a file", async () => {
    const { handle } = await openFixture(["a.txt"]);

    await expectRejection(handle.listDirectory("a.txt"), "notFound");
  });

  test.each(["..", "old/../.."])(
    "rejects a move to %j, which is outside the root",
    async (targetPath) => {
      const { handle } = await openFixture(["a.txt", "old/b.txt"]);

      await expectRejection(handle.moveFile("a.txt", targetPath), "notFound");
    },
  );

  describe.each(Object.entries(OPERATIONS))("%s", (_name, runOperation) => {
    test("rejects with notFound for a missing path", async () => {
      const { handle } = await openFixture(["other.txt"]);

      await expectRejection(runOperation(handle), "notFound");
    });

    test("rejects with accessLost after access has ended", async () => {
      const { handle, revokeAccess } = await openFixture(["old/a.txt"]);
      await handle.listDirectory("old");
      revokeAccess();

      await expectRejection(runOperation(handle), "accessLost");
    });
  });
});
