import { Directory, File } from "expo-file-system";
import { zip } from "react-native-zip-archive";
import type { ExportStorage } from "../../application/ports/export";

/** react-native-zip-archive strips "file://" but does not percent-decode. */
function getDecodedPath({ uri }: File | Directory): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, "")).replace(/\/$/, "");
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
      await file.write(content, { append: true });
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
