import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join, relative } from "node:path";
import { createTemporaryDirectory } from "../support/createTemporaryDirectory";

/** Creates a directory named Contracts. Each file's content is its path. */
export function createDiskDirectory(filePaths: string[]): string {
  const rootPath = join(createTemporaryDirectory(), "Contracts");
  mkdirSync(rootPath);
  for (const path of filePaths) {
    mkdirSync(dirname(join(rootPath, path)), { recursive: true });
    writeFileSync(join(rootPath, path), path);
  }
  return rootPath;
}

export function readContentsByPath(rootPath: string): Record<string, string> {
  return Object.fromEntries(
    readdirSync(rootPath, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name))
      .map((path) => [relative(rootPath, path), readFileSync(path, "utf8")]),
  );
}
