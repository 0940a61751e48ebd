import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join, relative } from "node:path";

const parentPaths: string[] = [];

afterEach(() => {
  for (const path of parentPaths.splice(0)) rmSync(path, { recursive: true });
});

/** Creates a directory named Contracts. Each file's content is its path. */
export function createTemporaryDirectory(filePaths: string[]): string {
  const parentPath = realpathSync(mkdtempSync(join(tmpdir(), "sheaf-")));
  parentPaths.push(parentPath);
  const rootPath = join(parentPath, "Contracts");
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
