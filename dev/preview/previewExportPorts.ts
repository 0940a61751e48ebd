import { Asset } from "expo-asset";
import type { ExportPorts } from "../../src/application/ports/export";
import { getBaseName } from "../../src/domain/paths";
import { createPdfRenderer } from "../../src/infrastructure/export/createPdfRenderer";
import { FONT_ASSETS } from "../../src/infrastructure/export/fontAssets";
import type { FontName } from "../../src/infrastructure/export/pdf/fontLoader";
import {
  createFakeExportStorage,
  type ExportFault,
} from "../../test/fakes/exportStorage";

export interface PreviewExportPorts extends ExportPorts {
  setFault(fault: ExportFault | null): void;
}

async function loadFont(name: FontName): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(FONT_ASSETS[name]).uri);
  return new Uint8Array(await response.arrayBuffer());
}

function pickPdf(): Promise<string | null> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = "application/pdf";
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? URL.createObjectURL(file) : null);
    };
    input.click();
  });
}

/** Renders the real files; sharing one downloads it. */
export function createPreviewExportPorts(): PreviewExportPorts {
  const storage = createFakeExportStorage();
  const createObjectUrl = (filePath: string, type: string): string =>
    URL.createObjectURL(new Blob([storage.readFile(filePath)], { type }));

  return {
    storage: {
      ...storage,
      getFileUri: async (path) => createObjectUrl(path, "application/pdf"),
    },
    renderPdf: createPdfRenderer(loadFont),
    async shareFile(filePath, mimeType) {
      const link = document.createElement("a");
      link.href = createObjectUrl(filePath, mimeType);
      link.download = getBaseName(filePath);
      link.click();
    },
    pickPdf,
    removeCachedCopies: async () => {},
    setFault: storage.setFault,
  };
}
