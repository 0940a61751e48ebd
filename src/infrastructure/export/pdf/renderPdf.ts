import { PDFDocument } from "@cantoo/pdf-lib";
import type { TaskOptions } from "../../../application/support/task";
import type { Report } from "../../../domain/audit/report/report";
import type { FontLoader } from "./fontLoader";

export async function renderPdf(
  report: Report,
  _loadFont: FontLoader,
  _options: TaskOptions<number>,
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.addPage().drawText(report.title);
  return document.save();
}
