import { mkdtempSync, realpathSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const directoryPaths: string[] = [];

afterAll(() => {
  for (const path of directoryPaths) rmSync(path, { recursive: true });
});

/** The directory is removed after the last test of the file. */
export function createTemporaryDirectory(): string {
  const path = realpathSync(mkdtempSync(join(tmpdir(), "sheaf-")));
  directoryPaths.push(path);
  return path;
}
