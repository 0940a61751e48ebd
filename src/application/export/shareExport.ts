import { SheafError } from "../../domain/errors";
import type {
  ExportFormat,
  ExportRecord,
} from "../../domain/model/exportRecord";
import type { Ports } from "../ports";

const MIME_TYPES: Record<ExportFormat, string> = {
  pdf: "application/pdf",
  csv: "text/csv",
  json: "application/json",
};

export function getExportFilePath({ id, fileNames }: ExportRecord): string {
  return `${id}/${fileNames[0]}`;
}

/** Shares the file as it was written, whatever has changed in the project since. */
export async function shareExport(
  ports: Ports,
  record: ExportRecord,
): Promise<void> {
  const filePath = getExportFilePath(record);
  if (!(await ports.exports.storage.hasFile(filePath))) {
    throw new SheafError("exportMissing", `"${filePath}" does not exist`);
  }
  const format = record.formats.find((format) =>
    filePath.endsWith(`.${format}`),
  );
  await ports.exports.shareFile(
    filePath,
    format ? MIME_TYPES[format] : "application/zip",
  );
}
