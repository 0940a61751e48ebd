import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { unzipSync } from "fflate";
import { createExport } from "../../src/application/export/createExport";
import { getExportFilePath } from "../../src/application/export/shareExport";
import type { Ports } from "../../src/application/ports";
import { EXPORT_FORMATS } from "../../src/domain/model/exportRecord";
import { createAuditText } from "../../src/features/Export/createAuditText";
import { createNodeExportPorts } from "./nodeExportPorts";

/** Exports all three formats in English, and extracts the zip into `outputDirectory`. */
export async function exportToDirectory(
  ports: Ports,
  projectId: string,
  outputDirectory: string,
): Promise<void> {
  // First, so that an unusable `outputDirectory` leaves no record.
  await mkdir(outputDirectory, { recursive: true });
  const exportPorts = createNodeExportPorts();
  const record = await createExport(
    { ...ports, exports: exportPorts },
    {
      projectIds: [projectId],
      formats: EXPORT_FORMATS,
      text: createAuditText("en"),
    },
  );
  const zipBytes = exportPorts.storage.readFile(getExportFilePath(record));
  for (const [name, bytes] of Object.entries(unzipSync(zipBytes))) {
    await writeFile(join(outputDirectory, name), bytes);
  }
}
