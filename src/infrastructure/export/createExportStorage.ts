import { Directory, File, FileMode } from "expo-file-system";
import { zip } from "react-native-zip-archive";
import type { ExportStorage } from "../../application/ports/export";

/** react-native-zip-archive strips "file://" but does not percent-decode. */
function getDecodedPath({ uri }: File | Directory): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, "")).replace(/\/$/, "");
}

/**
 * On iOS, `File.write` with `append` raises an Objective-C exception when the
 * disk is full, which ends the app. A file handle rejects instead.
 */
async function appendBytes(file: File, bytes: Uint8Array): Promise<void> {
  const handle = file.open(FileMode.Append);
  try {
    await handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export function createExportStorage(
  getRoot: () => Promise<Directory>,
): ExportStorage {
  const getFile = async (path: string): Promise<File> =>
    new File(await getRoot(), ...path.split("/"));
  const getDirectory = async (path: string): Promise<Directory> =>
    new Directory(await getRoot(), ...path.split("/"));

  return {
    async appendToFile(filePath, content) {
      const file = await getFile(filePath);
      if (!file.exists) file.create({ intermediates: true });
      await appendBytes(
        file,
        typeof content === "string"
          ? new TextEncoder().encode(content)
          : content,
      );
    },
    async zipDirectory(directoryPath, zipPath) {
      await zip(
        getDecodedPath(await getDirectory(directoryPath)),
        getDecodedPath(await getFile(zipPath)),
      );
    },
    async removeDirectory(directoryPath) {
      const directory = await getDirectory(directoryPath);
      if (directory.exists) directory.delete();
    },
    async listDirectoryNames() {
      const root = await getRoot();
      return root.exists ? root.list().map((entry) => entry.name) : [];
    },
    hasFile: async (filePath) => (await getFile(filePath)).exists,
    getFileUri: async (filePath) => (await getFile(filePath)).uri,
  };
}
