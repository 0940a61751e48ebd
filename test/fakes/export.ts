import type { ExportPorts } from "../../src/application/ports/export";
import { getBaseName } from "../../src/domain/paths";
import type { FontName } from "../../src/infrastructure/export/pdf/fontLoader";
import type * as PdfRenderer from "../../src/infrastructure/export/pdf/renderPdf";
import { loadPackageFont } from "./exportFonts";
import {
  createFakeExportStorage,
  type FakeExportStorage,
} from "./exportStorage";

interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakeExportPorts extends ExportPorts {
  storage: FakeExportStorage;
  sharedFiles: SharedFile[];
  hasCachedCopy: boolean;
  loadedFontNames: FontName[];
  /** What the document picker returns. Null cancels it. */
  pickedPdfUri: string | null;
}

/** The production PDF renderer and fonts, over storage in memory. */
export function createFakeExportPorts(): FakeExportPorts {
  function loadFont(name: FontName): Promise<Uint8Array> {
    fake.loadedFontNames.push(name);
    return loadPackageFont(name);
  }

  const fake: FakeExportPorts = {
    storage: createFakeExportStorage(),
    sharedFiles: [],
    hasCachedCopy: false,
    loadedFontNames: [],
    pickedPdfUri: null,
    renderPdf(report, options) {
      // Jest has no `import()`, and most tests never need the PDF library.
      const { renderPdf } = jest.requireActual<typeof PdfRenderer>(
        "../../src/infrastructure/export/pdf/renderPdf",
      );
      return renderPdf(report, loadFont, options);
    },
    async shareFile(filePath, mimeType) {
      const bytes = fake.storage.readFile(filePath);
      fake.sharedFiles.push({ name: getBaseName(filePath), mimeType, bytes });
      fake.hasCachedCopy = true;
    },
    pickPdf: async () => fake.pickedPdfUri,
    async removeCachedCopies() {
      fake.hasCachedCopy = false;
    },
  };
  return fake;
}
