/** The limit of ext4, F2FS and APFS, in UTF-8 bytes. */
const MAX_NAME_BYTES = 255;
/** A leading dot starts no extension, and neither does a long tail. */
const EXTENSION_PATTERN = /(?<=.)\.[^. ]{1,16}$/;

function getUtf8Length(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  if (codePoint < 0x80) return 1;
  if (codePoint < 0x800) return 2;
  return codePoint < 0x10000 ? 3 : 4;
}

/** Joins the parts, cutting `stem` at a code point so that the name fits. */
function joinWithinLimit(stem: string, ending: string): string {
  let byteCount = 0;
  for (const character of ending) byteCount += getUtf8Length(character);
  let shortenedStem = "";
  for (const character of stem) {
    byteCount += getUtf8Length(character);
    if (byteCount > MAX_NAME_BYTES) break;
    shortenedStem += character;
  }
  return shortenedStem + ending;
}

export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, "");
}

/** "report.pdf" and 2 give "report (2).pdf". */
export function addFileSuffix(fileName: string, counter: number): string {
  const stem = removeExtension(fileName);
  return joinWithinLimit(stem, ` (${counter})${fileName.slice(stem.length)}`);
}

/** "v1.5" and 2 give "v1.5 (2)". */
export function addDirectorySuffix(name: string, counter: number): string {
  return joinWithinLimit(name, ` (${counter})`);
}
