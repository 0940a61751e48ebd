import type { Timestamp } from "../model/project";
import { getCollisionKey } from "../paths";
import { formatLocalDate } from "./localTime";

// At up to four bytes each, the file name stays within the 255-byte name limit.
const MAX_PROJECT_NAME_CHARACTERS = 50;

// Separators, "..", what Windows forbids, what a URI reserves, and controls.
const UNSAFE_PATTERN = /(?:[\\/:*?"<>|%#\s\p{C}]|\.{2,})+/gu;

function sanitizeName(name: string): string {
  const safeName = name.normalize("NFC").replace(UNSAFE_PATTERN, " ").trim();
  return Array.from(safeName)
    .slice(0, MAX_PROJECT_NAME_CHARACTERS)
    .join("")
    .trim();
}

/**
 * "Audit - Client contracts - 2027-01-11". Because `prefix` comes first, the
 * name is never empty, hidden, or a Windows device name.
 */
export function getFileStem(
  prefix: string,
  projectName: string,
  createdAt: Timestamp,
): string {
  return [prefix, sanitizeName(projectName), formatLocalDate(createdAt)]
    .filter((part) => part !== "")
    .join(" - ");
}

/** Adds " (2)", " (3)" and so on until `stem` collides with none of `usedStems`. */
export function getDistinctStem(stem: string, usedStems: string[]): string {
  const usedKeys = new Set(usedStems.map(getCollisionKey));
  let candidate = stem;
  for (let number = 2; usedKeys.has(getCollisionKey(candidate)); number++) {
    candidate = `${stem} (${number})`;
  }
  return candidate;
}
