import { existsSync, realpathSync } from "node:fs";
import { basename, dirname, isAbsolute, join, relative, sep } from "node:path";

/** Like `realpath`, for an absolute path whose last segments may not exist. */
export function resolveRealPath(path: string): string {
  if (existsSync(path) || dirname(path) === path) {
    return realpathSync.native(path);
  }
  return join(resolveRealPath(dirname(path)), basename(path));
}

/** Has "/" separators. Null when `path` is outside `directoryPath`. */
export function getRelativePathInside(
  directoryPath: string,
  path: string,
): string | null {
  const relativePath = relative(directoryPath, path);
  const segments = relativePath.split(sep);
  const isOutside = segments[0] === ".." || isAbsolute(relativePath);
  return isOutside ? null : segments.join("/");
}
