import type { LabelledValue, Report } from "../../../domain/audit/report";
import type { PageFlow } from "./PageFlow";
import {
  COLORS,
  CONTENT_WIDTH,
  MARGIN,
  PAGE_WIDTH,
  TEXT_STYLES,
  type TextStyle,
} from "./pdfTheme";
import { getTextHeight, type Typesetter } from "./Typesetter";

/** Where a table's page number goes, once it is known. */
interface ContentsEntry {
  pageNumber: number;
  y: number;
}

const SECTION_GAP = 18;
const BOX_PADDING = 12;
const FIGURE_GAP = 7;
const LABEL_WIDTH = 120;

/** Draws the first page: the summary, the disclaimer and the contents. */
export class CoverWriter {
  constructor(
    private readonly flow: PageFlow,
    private readonly typesetter: Typesetter,
  ) {}

  /** Returns one entry for each of `report.tables`. */
  drawCover(report: Report): ContentsEntry[] {
    const { flow } = this;
    flow.canvas.fillRectangle(0, 0, PAGE_WIDTH, 8, COLORS.primary);
    flow.y += 10;
    this.drawParagraph(report.title, TEXT_STYLES.overline);
    this.drawParagraph(report.projectName, TEXT_STYLES.title);
    flow.y += 10;
    for (const fact of report.facts) this.drawLabelledValue(fact, 3);
    this.drawFigures(report.figures);
    this.drawDisclaimer(report.disclaimer);
    this.drawSubheading(report.notesTitle);
    for (const note of report.notes) this.drawLabelledValue(note, 6);
    this.drawSubheading(report.contentsTitle);
    return report.tables.map(({ title }) => this.drawContentsEntry(title));
  }

  private drawParagraph(text: string, style: TextStyle): void {
    const { flow } = this;
    for (const line of this.typesetter.wrapText(text, style, CONTENT_WIDTH)) {
      flow.ensureVerticalSpace(style.lineHeight);
      flow.canvas.drawText([line], MARGIN, flow.y);
      flow.y += style.lineHeight;
    }
  }

  private drawSubheading(text: string): void {
    this.flow.y += SECTION_GAP;
    this.flow.ensureVerticalSpace(4 * TEXT_STYLES.subheading.lineHeight);
    this.drawParagraph(text, TEXT_STYLES.subheading);
    this.flow.y += 6;
  }

  private drawLabelledValue(
    { label, value }: LabelledValue,
    gap: number,
  ): void {
    const { flow, typesetter } = this;
    const labelLines = typesetter.wrapText(
      label,
      TEXT_STYLES.detail,
      LABEL_WIDTH - 8,
    );
    const valueLines = typesetter.wrapText(
      value,
      TEXT_STYLES.body,
      CONTENT_WIDTH - LABEL_WIDTH,
    );
    const height = Math.max(
      getTextHeight(labelLines),
      getTextHeight(valueLines),
    );
    flow.ensureVerticalSpace(height);
    flow.canvas.drawText(labelLines, MARGIN, flow.y);
    flow.canvas.drawText(valueLines, MARGIN + LABEL_WIDTH, flow.y);
    flow.y += height + gap;
  }

  private drawFigures(figures: Report["figures"]): void {
    const { flow, typesetter } = this;
    const boxWidth = (CONTENT_WIDTH + FIGURE_GAP) / figures.length - FIGURE_GAP;
    const textWidth = boxWidth - 2 * BOX_PADDING;
    const boxes = figures.map(({ value, label, detail }) => [
      ...typesetter.wrapText(value, TEXT_STYLES.figure, textWidth),
      ...typesetter.wrapText(label, TEXT_STYLES.label, textWidth),
      ...typesetter.wrapText(detail, TEXT_STYLES.detail, textWidth),
    ]);
    const height = Math.max(...boxes.map(getTextHeight)) + 2 * BOX_PADDING - 4;
    flow.y += SECTION_GAP;
    flow.ensureVerticalSpace(height);
    boxes.forEach((lines, index) => {
      const x = MARGIN + index * (boxWidth + FIGURE_GAP);
      flow.canvas.fillRectangle(x, flow.y, boxWidth, height, COLORS.surface);
      flow.canvas.drawText(lines, x + BOX_PADDING, flow.y + BOX_PADDING - 4);
    });
    flow.y += height;
  }

  private drawDisclaimer({ label, value }: LabelledValue): void {
    const { flow, typesetter } = this;
    const textWidth = CONTENT_WIDTH - 2 * BOX_PADDING;
    const lines = [
      ...typesetter.wrapText(label, TEXT_STYLES.accentLabel, textWidth),
      ...typesetter.wrapText(value, TEXT_STYLES.body, textWidth),
    ];
    const height = getTextHeight(lines) + 2 * BOX_PADDING;
    flow.y += FIGURE_GAP;
    flow.ensureVerticalSpace(height);
    const { canvas, y } = flow;
    canvas.fillRectangle(
      MARGIN,
      y,
      CONTENT_WIDTH,
      height,
      COLORS.accentSurface,
    );
    canvas.drawText(lines, MARGIN + BOX_PADDING, y + BOX_PADDING);
    flow.y += height;
  }

  private drawContentsEntry(title: string): ContentsEntry {
    const { flow } = this;
    flow.ensureVerticalSpace(TEXT_STYLES.body.lineHeight + 8);
    flow.canvas.drawRule(flow.y);
    flow.y += 4;
    const entry = { pageNumber: flow.getPageNumber(), y: flow.y };
    this.drawParagraph(title, TEXT_STYLES.body);
    flow.y += 4;
    return entry;
  }
}
