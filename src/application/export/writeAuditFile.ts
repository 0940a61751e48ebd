import type { Audit } from "../../domain/audit/audit";
import type { AuditText } from "../../domain/audit/auditText";
import { generateCsv } from "../../domain/audit/generateCsv";
import { generateJson } from "../../domain/audit/generateJson";
import type { ExportFormat } from "../../domain/model/exportRecord";
import type { ExportPorts, ExportStorage } from "../ports/export";
import type { TaskOptions } from "../support/task";
import { createCheckpoint } from "./createCheckpoint";

interface AuditFile {
  audit: Audit;
  text: AuditText;
  format: ExportFormat;
  filePath: string;
}

/** Appends one time slice of `parts` at a time, so the whole text is never in memory. */
async function writeTextFile(
  storage: ExportStorage,
  filePath: string,
  parts: Iterable<string>,
  signal: AbortSignal | undefined,
): Promise<void> {
  const checkpoint = createCheckpoint(signal);
  let pendingParts: string[] = [];
  for (const part of parts) {
    pendingParts.push(part);
    if (!checkpoint.isDue()) continue;
    await storage.appendToFile(filePath, pendingParts.join(""));
    pendingParts = [];
    await checkpoint.yieldThread();
  }
  await storage.appendToFile(filePath, pendingParts.join(""));
}

/** Reports the PDF's progress from 0 to 1. CSV and JSON are too quick to need any. */
export async function writeAuditFile(
  { storage, renderPdf }: ExportPorts,
  { audit, text, format, filePath }: AuditFile,
  options: TaskOptions<number>,
): Promise<void> {
  if (format === "pdf") {
    const bytes = await renderPdf(text.buildReport(audit), options);
    await storage.appendToFile(filePath, bytes);
  } else {
    const generateParts = format === "csv" ? generateCsv : generateJson;
    await writeTextFile(
      storage,
      filePath,
      generateParts(audit, text),
      options.signal,
    );
  }
}
