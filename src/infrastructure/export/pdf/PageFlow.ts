import { type PDFDocument, PDFName, type PDFRef } from "@cantoo/pdf-lib";

import type { Checkpoint } from "../../../application/export/createCheckpoint";
import type { EmbeddedFont } from "./EmbeddedFont";
import { FONT_KEYS, PageCanvas } from "./PageCanvas";
import { CONTENT_BOTTOM, MARGIN, PAGE_HEIGHT, PAGE_WIDTH } from "./pdfTheme";

/** A cursor that runs down the pages. */
export class PageFlow {
  canvas = new PageCanvas();
  y = MARGIN;
  private readonly contentRefs: PDFRef[] = [];

  constructor(
    private readonly document: PDFDocument,
    private readonly isCompressed: boolean,
  ) {}

  getPageNumber(): number {
    return this.contentRefs.length + 1;
  }

  hasVerticalSpace(height: number): boolean {
    return this.y + height <= CONTENT_BOTTOM;
  }

  breakPage(): void {
    const { context } = this.document;
    const bytes = this.canvas.serialize();
    const stream = this.isCompressed
      ? context.flateStream(bytes)
      : context.stream(bytes);
    this.contentRefs.push(context.register(stream));
    this.canvas = new PageCanvas();
    this.y = MARGIN;
  }

  /** Breaks the page unless `height` fits. */
  ensureVerticalSpace(height: number): void {
    if (!this.hasVerticalSpace(height)) this.breakPage();
  }

  /**
   * Ends the last page and adds all pages to the document. `drawOverlay` draws
   * what is known only now, such as the page count.
   */
  async finishPages(
    fonts: EmbeddedFont[],
    drawOverlay: (canvas: PageCanvas, pageNumber: number) => void,
    checkpoint: Checkpoint,
  ): Promise<void> {
    this.breakPage();
    const { context } = this.document;
    const fontRefs = fonts.map(({ name, font }) => [FONT_KEYS[name], font.ref]);
    const resourcesRef = context.register(
      context.obj({ Font: Object.fromEntries(fontRefs) }),
    );
    // Last page first: appending makes the library walk all earlier pages.
    for (const [index, contentRef] of [
      ...this.contentRefs.entries(),
    ].reverse()) {
      const overlay = new PageCanvas();
      drawOverlay(overlay, index + 1);
      const overlayRef = context.register(context.stream(overlay.serialize()));
      const { node } = this.document.insertPage(0, [PAGE_WIDTH, PAGE_HEIGHT]);
      node.set(PDFName.Resources, resourcesRef);
      node.set(PDFName.Contents, context.obj([contentRef, overlayRef]));
      if (checkpoint.isDue()) await checkpoint.yieldThread();
    }
  }
}
