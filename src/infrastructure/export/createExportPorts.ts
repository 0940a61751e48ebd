import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { ExportPorts, PdfFile } from "../../application/ports/export";
import { createExportStorage } from "./createExportStorage";
import { createPdfRenderer } from "./createPdfRenderer";
import { FONT_ASSETS } from "./fontAssets";
import type { FontName } from "./pdf/fontLoader";

async function loadFont(name: FontName): Promise<Uint8Array> {
  // In a release build this copies the font out of the app, with no network.
  const asset = await Asset.fromModule(FONT_ASSETS[name]).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}

/**
 * Android's share provider serves the cache directory but not the no-backup
 * one, so the share sheet gets a copy. Each copy replaces the previous one.
 */
async function shareCopy(file: File, mimeType: string): Promise<void> {
  const directory = new Directory(Paths.cache, "shared-export");
  if (directory.exists) directory.delete();
  directory.create();
  const sharedFile = new File(directory, file.name);
  await file.copy(sharedFile);
  await shareAsync(sharedFile.uri, { mimeType });
}

async function pickPdf(): Promise<PdfFile | null> {
  const { result } = await File.pickFileAsync({ mimeTypes: "application/pdf" });
  return result === null ? null : { uri: result.uri, name: result.name };
}

/** `getPrivateDirectory` resolves with a `file://` URI that backups exclude. */
export function createExportPorts(
  getPrivateDirectory: () => Promise<string>,
): ExportPorts {
  const storage = createExportStorage(
    async () => new Directory(await getPrivateDirectory(), "exports"),
  );
  return {
    storage,
    renderPdf: createPdfRenderer(loadFont),
    shareFile: async (filePath, mimeType) =>
      shareCopy(new File(await storage.getFileUri(filePath)), mimeType),
    pickPdf,
  };
}
