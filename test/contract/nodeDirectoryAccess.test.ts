import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { readdirSync, statSync, symlinkSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { createNodeDirectoryAccess } from "../../dev/headless/nodeDirectoryAccess";
import { createDiskDirectory } from "./diskDirectory";

const { signal } = new AbortController();
// macOS and Windows cannot store a name that is not valid Unicode.
const testOnLinux = process.platform === "linux" ? test : test.skip;

async function openDirectory(filePaths: string[]) {
  const rootPath = createDiskDirectory(filePaths);
  const access = createNodeDirectoryAccess(rootPath);
  return { rootPath, handle: await access.openDirectory(rootPath) };
}

test("denies a picked path that is not a directory", async () => {
  const filePath = join(createDiskDirectory(["a.txt"]), "a.txt");

  await expect(
    createNodeDirectoryAccess(filePath).pickDirectory(),
  ).rejects.toMatchObject({ code: "accessDenied" });
});

test("keeps the inode and modified date of a moved file", async () => {
  const { rootPath, handle } = await openDirectory(["old/a.txt"]);
  const { ino, mtimeMs } = statSync(join(rootPath, "old/a.txt"));

  await handle.moveFile("old/a.txt", "");

  expect(statSync(join(rootPath, "a.txt"))).toMatchObject({ ino, mtimeMs });
});

test.each([0, 2_500_000])("hashes a file of %i bytes", async (sizeBytes) => {
  const { rootPath, handle } = await openDirectory([]);
  const content = Buffer.alloc(sizeBytes, "abcdefg");
  writeFileSync(join(rootPath, "a.bin"), content);

  expect(await handle.hashFile("a.bin", signal)).toEqual({
    sha256: createHash("sha256").update(content).digest("hex"),
    sizeBytes,
  });
});

test("does not hash the target of a symlink", async () => {
  const { rootPath, handle } = await openDirectory(["a.txt"]);
  symlinkSync("a.txt", join(rootPath, "link.txt"));

  await expect(handle.hashFile("link.txt", signal)).rejects.toMatchObject({
    code: "unreadable",
  });
});

test("does not move a file through a symlinked directory", async () => {
  const { rootPath, handle } = await openDirectory(["a.txt"]);
  symlinkSync(createDiskDirectory([]), join(rootPath, "Review"));

  await expect(handle.moveFile("a.txt", "Review")).rejects.toMatchObject({
    code: "notFound",
  });
});

test("does not overwrite a dangling symlink", async () => {
  const { rootPath, handle } = await openDirectory(["a.txt"]);
  symlinkSync("missing.txt", join(rootPath, "b.txt"));

  await expect(handle.renameFile("a.txt", "b.txt")).rejects.toMatchObject({
    code: "alreadyExists",
  });
});

test("rejects a new name that contains a separator", async () => {
  const { handle } = await openDirectory(["a.txt"]);

  await expect(handle.renameFile("a.txt", "../a.txt")).rejects.toMatchObject({
    code: "notFound",
  });
});

test("rejects a new name of over 255 bytes", async () => {
  const { handle } = await openDirectory(["a.txt"]);

  await expect(
    handle.renameFile("a.txt", "a".repeat(256)),
  ).rejects.toMatchObject({ code: "nameTooLong" });
});

testOnLinux("rejects a FIFO instead of waiting for a writer", async () => {
  const { rootPath, handle } = await openDirectory([]);
  execFileSync("mkfifo", [join(rootPath, "pipe")]);

  await expect(handle.hashFile("pipe", signal)).rejects.toMatchObject({
    code: "unreadable",
  });
});

testOnLinux.each([
  ["is not valid UTF-8", Buffer.from("résumé.txt", "latin1")],
  ["contains an escape character", Buffer.from("a\uefe9é.txt")],
])("moves a file whose name %s, byte for byte", async (_, nameBytes) => {
  const { rootPath, handle } = await openDirectory([]);
  writeFileSync(Buffer.concat([Buffer.from(`${rootPath}/`), nameBytes]), "");
  const { entries } = await handle.listDirectory("");
  await handle.createDirectory("", "Review");

  await handle.moveFile(entries[0]?.name ?? "", "Review");

  expect(readdirSync(join(rootPath, "Review"), "buffer")).toEqual([nameBytes]);
});
