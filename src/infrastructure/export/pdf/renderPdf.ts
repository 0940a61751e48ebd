import * as fontkit from "@cantoo/fontkit";
import { PDFDocument } from "@cantoo/pdf-lib";
import sumBy from "lodash/sumBy";
import { createCheckpoint } from "../../../application/export/createCheckpoint";
import type { TaskOptions } from "../../../application/support/task";
import type { Report, Row } from "../../../domain/audit/report";
import { CoverWriter } from "./CoverWriter";
import type { FontLoader } from "./fontLoader";
import type { PageCanvas } from "./PageCanvas";
import { PageFlow } from "./PageFlow";
import { CONTENT_BOTTOM, CONTENT_WIDTH, MARGIN, TEXT_STYLES } from "./pdfTheme";
import { TableWriter } from "./TableWriter";
import { Typesetter } from "./Typesetter";

type Fontkit = Parameters<PDFDocument["registerFontkit"]>[0];

// Compression makes a PDF a quarter of the size, but without a JIT it takes
// three times as long as the layout. A longer report is compressed only in a zip.
const MAX_COMPRESSED_ROW_COUNT = 6000;

const RIGHT_EDGE = MARGIN + CONTENT_WIDTH;
const FOOTER_TOP = CONTENT_BOTTOM + 18;
const FOOTER_TEXT_WIDTH = CONTENT_WIDTH - 100;

async function createDocument(report: Report): Promise<PDFDocument> {
  const document = await PDFDocument.create({ updateMetadata: false });
  // fontkit types a missing OS/2 table as null, and pdf-lib as undefined.
  document.registerFontkit(fontkit as Fontkit);
  document.setTitle(`${report.title}: ${report.projectName}`);
  document.setLanguage(report.language);
  document.setCreator("Sheaf");
  document.setCreationDate(new Date(report.createdAt));
  return document;
}

function getRowText(row: Row): string {
  if (row.kind === "group") return row.title;
  let text = "";
  for (const cell of row.cells) {
    for (const paragraph of cell) text += paragraph.text;
  }
  return text;
}

export async function renderPdf(
  report: Report,
  loadFont: FontLoader,
  { signal, onProgress }: TaskOptions<number>,
): Promise<Uint8Array> {
  const checkpoint = createCheckpoint(signal);
  const document = await createDocument(report);
  const totalRowCount = sumBy(report.tables, (table) => table.rowCount);
  const flow = new PageFlow(
    document,
    totalRowCount <= MAX_COMPRESSED_ROW_COUNT,
  );
  const typesetter = new Typesetter(document, loadFont);
  await typesetter.embedFont("regular");
  await typesetter.embedFont("semibold");

  const coverNames = [
    report.projectName,
    ...report.facts.map((fact) => fact.value),
  ];
  if (typesetter.needsCjkFont(coverNames.join()))
    await typesetter.embedFont("cjk");
  await checkpoint.yieldThread();
  const contentsEntries = new CoverWriter(flow, typesetter).drawCover(report);
  if (report.tables.length > 0) flow.breakPage();

  const tablePageNumbers: number[] = [];

  let rowCount = 0;
  for (const table of report.tables) {
    const writer = new TableWriter(
      flow,
      typesetter,
      table,
      report.continuedLabel,
    );
    tablePageNumbers.push(writer.drawHeading());
    for (const row of table.rows) {
      if (typesetter.needsCjkFont(getRowText(row)))
        await typesetter.embedFont("cjk");
      writer.drawRow(row);
      if (row.kind === "cells") rowCount += 1;
      if (checkpoint.isDue()) {
        onProgress?.(rowCount / totalRowCount);
        await checkpoint.yieldThread();
      }
    }
  }

  onProgress?.(1);

  const pageCount = flow.getPageNumber();
  const { body, caption } = TEXT_STYLES;
  // The cover has the whole project name; the footer has what fits on one line.
  const footer = typesetter
    .wrapText(report.footer, caption, FOOTER_TEXT_WIDTH)
    .slice(0, 1);

  function drawPageNumbers(canvas: PageCanvas, pageNumber: number): void {
    const label = report.formatPageNumber(pageNumber, pageCount);
    canvas.drawText(footer, MARGIN, FOOTER_TOP);
    canvas.drawText(
      typesetter.wrapText(label, caption, CONTENT_WIDTH),
      RIGHT_EDGE,
      FOOTER_TOP,
      "right",
    );
    contentsEntries.forEach((entry, index) => {
      if (entry.pageNumber !== pageNumber) return;
      const lines = typesetter.wrapText(
        String(tablePageNumbers[index]),
        body,
        CONTENT_WIDTH,
      );
      canvas.drawText(lines, RIGHT_EDGE, entry.y, "right");
    });
  }

  await flow.finishPages(typesetter.listFonts(), drawPageNumbers, checkpoint);
  // Saving starts by embedding the fonts, which takes a time slice of its own.
  await checkpoint.yieldThread();
  return document.save({ useObjectStreams: false });
}
