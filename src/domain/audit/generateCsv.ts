import type { Audit } from "./audit";
import type { AuditText } from "./auditText";
import { type FileRow, generateFileRows } from "./fileRows";

const COLUMNS: (keyof FileRow)[] = [
  "project",
  "family",
  "file",
  "relativePath",
  "sizeBytes",
  "modifiedAt",
  "sha256",
  "role",
  "score",
  "reasons",
  "moveState",
  "movedAt",
];

// Without it, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";

// A leading apostrophe matches too, so removing one always restores the value.
const FORMULA_PATTERN = /^(?:['\t\r\n]|\s*[=+\-@＝＋－＠])/;

// Spreadsheets in some locales also split unquoted fields at ";" and tabs.
const QUOTING_PATTERN = /[",;\t\r\n]/;

function formatField(value: string | number | null): string {
  if (value === null) return "";
  if (typeof value === "number") return String(value);
  const field = FORMULA_PATTERN.test(value) ? `'${value}` : value;
  return QUOTING_PATTERN.test(field)
    ? `"${field.replaceAll('"', '""')}"`
    : field;
}

/** Yields the RFC 4180 file one record at a time. */
export function* generateCsv(audit: Audit, text: AuditText): Generator<string> {
  yield `${BYTE_ORDER_MARK}${COLUMNS.join(",")}\r\n`;
  for (const row of generateFileRows(audit, text)) {
    yield `${COLUMNS.map((column) => formatField(row[column])).join(",")}\r\n`;
  }
}
