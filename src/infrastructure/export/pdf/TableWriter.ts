import chunk from "lodash/chunk";
import type { Paragraph, Row, Table } from "../../../domain/audit/report";
import type { PageFlow } from "./PageFlow";
import { COLORS, CONTENT_WIDTH, MARGIN, TEXT_STYLES } from "./pdfTheme";
import { getTextHeight, type TextLine, type Typesetter } from "./Typesetter";

type Cells = TextLine[][];
type Group = Extract<Row, { kind: "group" }>;

const PADDING_X = 5;
const PADDING_Y = 4;
const TABLE_GAP = 26;
const RUNNING_TITLE_OFFSET = 16;
// The title, the header and the first rows stay on one page.
const MIN_TABLE_HEIGHT = 190;
// A taller row is drawn in slices, so that any path fits on the pages.
const MAX_ROW_LINE_COUNT = 30;
const GROUP_TITLE_WIDTH = CONTENT_WIDTH * 0.55;

function getRowHeight(cells: Cells): number {
  return Math.max(...cells.map(getTextHeight)) + 2 * PADDING_Y;
}

function sliceRow(cells: Cells): Cells[] {
  if (cells.every((lines) => lines.length <= MAX_ROW_LINE_COUNT))
    return [cells];
  const slicesByCell = cells.map((lines) => chunk(lines, MAX_ROW_LINE_COUNT));
  const length = Math.max(...slicesByCell.map((slices) => slices.length));
  return Array.from({ length }, (_, index) =>
    slicesByCell.map((slices) => slices[index] ?? []),
  );
}

/** Draws one table, repeating its header and current group on each page. */
export class TableWriter {
  private readonly columnWidths: number[];
  private readonly headerCells: Cells;
  private readonly runningTitle: TextLine[];
  private group: Group | null = null;
  private isGroupDrawn = false;

  constructor(
    private readonly flow: PageFlow,
    private readonly typesetter: Typesetter,
    private readonly table: Table,
    private readonly continuedLabel: string,
  ) {
    this.columnWidths = table.columns.map(({ widthRatio }) =>
      Math.round(widthRatio * CONTENT_WIDTH),
    );
    this.runningTitle = typesetter.wrapText(
      `${table.title} · ${continuedLabel}`,
      TEXT_STYLES.columnTitle,
      CONTENT_WIDTH,
    );
    this.headerCells = table.columns.map(({ title }, index) =>
      typesetter.wrapText(
        title,
        TEXT_STYLES.columnTitle,
        this.getTextWidth(index),
      ),
    );
  }

  /** Returns the number of the page on which the table starts. */
  drawHeading(): number {
    const { flow, typesetter, table } = this;
    if (flow.y > MARGIN) flow.y += TABLE_GAP;
    flow.ensureVerticalSpace(MIN_TABLE_HEIGHT);
    const lines = [
      ...typesetter.wrapText(table.title, TEXT_STYLES.heading, CONTENT_WIDTH),
      ...typesetter.wrapText(
        table.description,
        TEXT_STYLES.detail,
        CONTENT_WIDTH,
      ),
    ];
    flow.canvas.drawText(lines, MARGIN, flow.y);
    flow.y += getTextHeight(lines) + 8;
    this.drawHeader();
    return flow.getPageNumber();
  }

  drawRow(row: Row): void {
    if (row.kind === "group") {
      // Drawn with its first row, so that it never ends a page.
      this.group = row;
      this.isGroupDrawn = false;
      return;
    }
    const cells = row.cells.map((cell, index) => this.wrapCell(cell, index));
    for (const slice of sliceRow(cells)) {
      const height = getRowHeight(slice);
      this.prepareRow(height);
      this.drawCells(slice, height);
    }
    this.flow.canvas.drawRule(this.flow.y);
  }

  private getTextWidth(columnIndex: number): number {
    return (this.columnWidths[columnIndex] ?? 0) - 2 * PADDING_X;
  }

  private wrapCell(paragraphs: Paragraph[], columnIndex: number): TextLine[] {
    const width = this.getTextWidth(columnIndex);
    return paragraphs.flatMap((paragraph) =>
      this.typesetter.wrapParagraph(paragraph, width),
    );
  }

  private wrapGroup({ title, detail }: Group): [TextLine[], TextLine[]] {
    const { typesetter } = this;
    return [
      typesetter.wrapText(title, TEXT_STYLES.accentLabel, GROUP_TITLE_WIDTH),
      typesetter.wrapText(
        this.isGroupDrawn ? this.continuedLabel : detail,
        TEXT_STYLES.groupDetail,
        CONTENT_WIDTH - GROUP_TITLE_WIDTH - 3 * PADDING_X,
      ),
    ];
  }

  /** Draws whatever must precede a row of `rowHeight`. */
  private prepareRow(rowHeight: number): void {
    const { flow, group } = this;
    let groupCells = group && !this.isGroupDrawn ? this.wrapGroup(group) : null;
    const groupHeight = groupCells ? getRowHeight(groupCells) : 0;
    if (!flow.hasVerticalSpace(groupHeight + rowHeight)) {
      flow.breakPage();
      flow.canvas.drawText(
        this.runningTitle,
        MARGIN,
        MARGIN - RUNNING_TITLE_OFFSET,
      );
      this.drawHeader();
      groupCells = group && this.wrapGroup(group);
    }
    if (groupCells) this.drawGroup(...groupCells);
  }

  private drawGroup(title: TextLine[], detail: TextLine[]): void {
    const { canvas, y } = this.flow;
    const height = getRowHeight([title, detail]);
    const right = MARGIN + CONTENT_WIDTH - PADDING_X;
    canvas.fillRectangle(
      MARGIN,
      y,
      CONTENT_WIDTH,
      height,
      COLORS.accentSurface,
    );
    canvas.drawText(title, MARGIN + PADDING_X, y + PADDING_Y);
    canvas.drawText(detail, right, y + PADDING_Y, "right");
    this.flow.y += height;
    this.isGroupDrawn = true;
  }

  private drawHeader(): void {
    const { canvas, y } = this.flow;
    const height = getRowHeight(this.headerCells);
    canvas.fillRectangle(MARGIN, y, CONTENT_WIDTH, height, COLORS.surface);
    this.drawCells(this.headerCells, height);
    canvas.drawRule(this.flow.y);
  }

  private drawCells(cells: Cells, height: number): void {
    const { canvas, y } = this.flow;
    let left = MARGIN;
    cells.forEach((lines, index) => {
      const right = left + (this.columnWidths[index] ?? 0);
      const alignment = this.table.columns[index]?.alignment;
      const x = alignment === "right" ? right - PADDING_X : left + PADDING_X;
      canvas.drawText(lines, x, y + PADDING_Y, alignment);
      left = right;
    });
    this.flow.y += height;
  }
}
