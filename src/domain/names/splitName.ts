import { getFileFormat, type FileFormat } from "./fileFormat";
import { isAscii, normalizeText } from "./normalizeText";
import { CONFLICT_SUFFIX_PATTERN } from "./vocabulary/markers";

export interface NameParts {
  /** The name in NFKC form, without its extension, even a doubled one. */
  baseName: string;
  /** `baseName` without a sync conflict suffix. */
  title: string;
  /** Normalized, or "" if the name has none. */
  conflictSuffix: string;
  format: FileFormat;
}

const INVISIBLE_PATTERN = /\p{Cf}|\ufe0f/gu;
// Neither the "10" of "v1.10" nor the "v2" of "notes.v2" is an extension.
const EXTENSION_PATTERN = /^(?!v?\d+$)[a-z\d]{1,10}$/;
const INNER_EXTENSION_PATTERN = /\.([a-z]{3,5})(?![a-z\d])/gi;
// Every conflict suffix holds one of these, and few other names do.
const CONFLICT_HINT_PATTERN = /onfli|top-|冲突|競合/i;

/** Removes invisible characters and unifies full-width and decomposed ones. */
export function cleanName(name: string): string {
  return isAscii(name)
    ? name
    : name.replace(INVISIBLE_PATTERN, "").normalize("NFKC");
}

/**
 * Removes the first extension of "a.pdf.pdf" and of the export "a.docx.pdf".
 */
function removeInnerExtension(text: string, format: FileFormat): string {
  if (!text.includes(".")) return text;
  return text.replace(INNER_EXTENSION_PATTERN, (match, extension: string) => {
    const { key, family } = getFileFormat(extension.toLowerCase());
    const isExport = format.key === "pdf" && family === "wordProcessing";
    return key === format.key || isExport ? "" : match;
  });
}

export function splitName(name: string): NameParts {
  const text = cleanName(name);
  const dotIndex = text.lastIndexOf(".");
  const extension = text
    .slice(dotIndex + 1)
    .trim()
    .toLowerCase();
  const hasExtension = dotIndex > 0 && EXTENSION_PATTERN.test(extension);
  const format = getFileFormat(hasExtension ? extension : "");
  const baseName = hasExtension
    ? removeInnerExtension(text.slice(0, dotIndex), format)
    : text;
  const conflict = CONFLICT_HINT_PATTERN.test(baseName)
    ? CONFLICT_SUFFIX_PATTERN.exec(baseName)?.[0]
    : undefined;
  return {
    baseName,
    title: conflict ? baseName.replace(conflict, "") : baseName,
    conflictSuffix: conflict ? normalizeText(conflict) : "",
    format,
  };
}
