import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { unzipSync } from "fflate";
import { createExport } from "../../src/application/export/createExport";
import type { Ports } from "../../src/application/ports";
import { EXPORT_FORMATS } from "../../src/domain/model/exportRecord";
import { createAuditText } from "../../src/features/Export/createAuditText";
import { createNodeExportPorts } from "./nodeExportPorts";

async function extractZip(
  zipBytes: Uint8Array,
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, bytes] of Object.entries(unzipSync(zipBytes))) {
    await writeFile(join(outputDirectory, name), bytes);
  }
}

/** Exports all three formats in English, and extracts the zip into `outputDirectory`. */
export async function exportToDirectory(
  ports: Ports,
  projectId: string,
  outputDirectory: string,
): Promise<void> {
  const { storage, ...exportPorts } = createNodeExportPorts();
  // Extracting within the export means that a failed write leaves no record.
  async function zipDirectory(
    directoryPath: string,
    zipPath: string,
  ): Promise<void> {
    await storage.zipDirectory(directoryPath, zipPath);
    await extractZip(storage.readFile(zipPath), outputDirectory);
  }

  await createExport(
    {
      ...ports,
      exports: { ...exportPorts, storage: { ...storage, zipDirectory } },
    },
    {
      projectIds: [projectId],
      formats: EXPORT_FORMATS,
      text: createAuditText("en"),
    },
  );
}
