import type { ExportPorts } from "../../application/ports/export";
import type { FontLoader } from "./pdf/fontLoader";

/** The PDF library is evaluated on the first call, not at launch. */
export function createPdfRenderer(
  loadFont: FontLoader,
): ExportPorts["renderPdf"] {
  return async (report, options) => {
    const { renderPdf } = await import("./pdf/renderPdf");
    return renderPdf(report, loadFont, options);
  };
}
