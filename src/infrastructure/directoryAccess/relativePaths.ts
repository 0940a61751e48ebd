import { SheafError } from "../../domain/errors";

/** True when `name` addresses exactly one child of a directory. */
export function isValidName(name: string): boolean {
  return (
    name !== "" &&
    name !== "." &&
    name !== ".." &&
    !name.includes("/") &&
    !name.includes("\0")
  );
}

export function assertValidName(name: string): void {
  if (!isValidName(name)) {
    throw new SheafError(
      "notFound",
      `name must be one path segment, received ${JSON.stringify(name)}`,
    );
  }
}

/** Rejects any `path` that could address an entry outside the root. */
export function assertRelativePath(path: string): void {
  if (path !== "" && !path.split("/").every(isValidName)) {
    throw new SheafError(
      "notFound",
      `path must be relative to the root, received ${JSON.stringify(path)}`,
    );
  }
}
