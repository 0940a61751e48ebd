import type { ExportPorts } from "../../src/application/ports/export";
import { createPdfRenderer } from "../../src/infrastructure/export/createPdfRenderer";
import { loadPackageFont } from "../../test/fakes/exportFonts";
import {
  createFakeExportStorage,
  type FakeExportStorage,
} from "../../test/fakes/exportStorage";

interface NodeExportPorts extends ExportPorts {
  storage: FakeExportStorage;
}

/** Exports stay in memory. A terminal has no share sheet and no picker. */
export function createNodeExportPorts(): NodeExportPorts {
  return {
    storage: createFakeExportStorage(),
    renderPdf: createPdfRenderer(loadPackageFont),
    shareFile: async () => {},
    pickPdf: async () => null,
    removeCachedCopies: async () => {},
  };
}
