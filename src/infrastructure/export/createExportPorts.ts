import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { ExportPorts } from "../../application/ports/export";
import { createExportStorage } from "./createExportStorage";
import { createPdfRenderer } from "./createPdfRenderer";
import { FONT_ASSETS } from "./fontAssets";
import type { FontName } from "./pdf/fontLoader";

const SHARED_DIRECTORY_NAME = "shared-export";
const PICKED_DIRECTORY_NAME = "saved-audit";

async function loadFont(name: FontName): Promise<Uint8Array> {
  // In a release build this copies the font out of the app, with no network.
  const asset = await Asset.fromModule(FONT_ASSETS[name]).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}

function removeCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}

/** The copy replaces the previous one in `directoryName`. Returns its URI. */
async function copyToCache(
  file: File,
  directoryName: string,
  fileName: string,
): Promise<string> {
  removeCacheDirectory(directoryName);
  const directory = new Directory(Paths.cache, directoryName);
  directory.create();
  const cachedFile = new File(directory, fileName);
  await file.copy(cachedFile);
  return cachedFile.uri;
}

// Android's share provider serves the cache directory, but not the no-backup one.
async function shareCopy(file: File, mimeType: string): Promise<void> {
  const uri = await copyToCache(file, SHARED_DIRECTORY_NAME, file.name);
  await shareAsync(uri, { mimeType });
}

// react-native-pdf percent-decodes its source, which breaks a content:// URI.
async function pickPdf(): Promise<string | null> {
  const { result } = await File.pickFileAsync({ mimeTypes: "application/pdf" });
  return result && copyToCache(result, PICKED_DIRECTORY_NAME, "audit.pdf");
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
    async removeCachedCopies() {
      removeCacheDirectory(SHARED_DIRECTORY_NAME);
      removeCacheDirectory(PICKED_DIRECTORY_NAME);
    },
  };
}
