// Paths are relative to the picked directory, whose own path is "".

export const REVIEW_DIRECTORY_NAME = "Review";

const NON_ASCII_PATTERN = /[^ -~]/;

export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === "" ? name : `${directoryPath}/${name}`;
}

export function getParentPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf("/"), 0));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

/** True for `directoryPath` itself and for every path below it. */
export function isWithinDirectory(
  path: string,
  directoryPath: string,
): boolean {
  return (
    directoryPath === "" ||
    path === directoryPath ||
    path.startsWith(`${directoryPath}/`)
  );
}

/**
 * Two names collide when their keys are equal, because phone storage ignores
 * letter case and Unicode normalization form.
 */
export function getCollisionKey(name: string): string {
  if (!NON_ASCII_PATTERN.test(name)) return name.toLowerCase();
  // Uppercasing first folds "ß" with "ss" and "ς" with "σ".
  return name.normalize("NFD").toUpperCase().toLowerCase();
}

export function isReviewDirectoryName(name: string): boolean {
  return getCollisionKey(name) === getCollisionKey(REVIEW_DIRECTORY_NAME);
}
