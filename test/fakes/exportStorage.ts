import { zipSync } from "fflate";
import type { ExportStorage } from "../../src/application/ports/export";
import { SheafError } from "../../src/domain/errors";
import { isWithinDirectory } from "../../src/domain/paths";

/** "stalled" holds every write until the fault is cleared. */
export type ExportFault = "storageFull" | "stalled";

export interface FakeExportStorage extends ExportStorage {
  readFile(filePath: string): Uint8Array<ArrayBuffer>;
  listFilePaths(): string[];
  setFault(fault: ExportFault | null): void;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(
    chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Keeps the files in memory. Runs in Node and in a browser. */
export function createFakeExportStorage(): FakeExportStorage {
  const chunksByPath = new Map<string, Uint8Array[]>();
  const stalledWrites: (() => void)[] = [];
  let currentFault: ExportFault | null = null;

  const listFilePaths = (directoryPath = ""): string[] =>
    [...chunksByPath.keys()].filter((path) =>
      isWithinDirectory(path, directoryPath),
    );

  function readFile(filePath: string): Uint8Array<ArrayBuffer> {
    const chunks = chunksByPath.get(filePath);
    if (!chunks) throw new Error(`filePath "${filePath}" does not exist`);
    return concatenateChunks(chunks);
  }

  return {
    readFile,
    listFilePaths,
    setFault(fault) {
      currentFault = fault;
      for (const resumeWrite of stalledWrites.splice(0)) resumeWrite();
    },
    async appendToFile(filePath, content) {
      if (currentFault === "stalled") {
        await new Promise<void>((resolve) => stalledWrites.push(resolve));
      }
      const chunks = chunksByPath.get(filePath) ?? [];
      // A real write that fails also leaves a partial file.
      chunksByPath.set(filePath, chunks);
      if (currentFault === "storageFull") {
        throw new SheafError("storageFull", `No space for "${filePath}"`);
      }
      chunks.push(
        typeof content === "string"
          ? new TextEncoder().encode(content)
          : content,
      );
    },
    async zipDirectory(directoryPath, zipPath) {
      const entries = listFilePaths(directoryPath).map((path) => [
        path.slice(directoryPath.length + 1),
        readFile(path),
      ]);
      chunksByPath.set(zipPath, [
        zipSync(Object.fromEntries(entries), { level: 1 }),
      ]);
    },
    async removeDirectory(directoryPath) {
      for (const path of listFilePaths(directoryPath)) {
        chunksByPath.delete(path);
      }
    },
    listDirectoryNames: async () => [
      ...new Set(listFilePaths().map((path) => path.replace(/\/.*/s, ""))),
    ],
    hasFile: async (filePath) => chunksByPath.has(filePath),
    getFileUri: async (filePath) => `memory://${filePath}`,
  };
}
