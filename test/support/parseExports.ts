import { execFileSync } from "node:child_process";
import { parse } from "csv-parse/sync";
import { strFromU8, unzipSync } from "fflate";
import type { FileRow } from "../../src/domain/audit/fileRows";

/** Coordinates are in points, from the bottom left corner of the page. */
export interface PdfTextItem {
  text: string;
  left: number;
  right: number;
  baseline: number;
}

export function parsePdfPages(bytes: Uint8Array): PdfTextItem[][] {
  const output = execFileSync(
    process.execPath,
    [require.resolve("./extractPdfText.mjs")],
    { input: bytes },
  );
  return JSON.parse(output.toString());
}

/** Without whitespace, so that a comparison ignores where lines wrap. */
export function joinPdfText(items: PdfTextItem[]): string {
  return removeWhitespace(items.map(({ text }) => text).join(""));
}

export function removeWhitespace(text: string): string {
  return text.replace(/\s/g, "");
}

/** Also removes the apostrophe that keeps a spreadsheet from running a formula. */
export function parseCsv(csv: string): Record<string, string>[] {
  return parse(csv, {
    bom: true,
    columns: true,
    cast: (value) => value.replace(/^'/, ""),
  });
}

/** Extracts the three files of one project's zip. */
export function parseExportZip(zipBytes: Uint8Array) {
  const entries = Object.entries(unzipSync(zipBytes));
  const getEntry = (extension: string) =>
    entries.find(([name]) => name.endsWith(extension))![1];
  return {
    pdfPages: parsePdfPages(getEntry(".pdf")),
    csvRows: parseCsv(strFromU8(getEntry(".csv"))),
    jsonRows: JSON.parse(strFromU8(getEntry(".json"))).files as FileRow[],
  };
}
