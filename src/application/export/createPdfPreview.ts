import type { AuditText } from "../../domain/audit/auditText";
import type { Ports } from "../ports";
import type { TaskOptions } from "../support/task";
import { loadAudit } from "./loadAudit";
import { withExportDirectory } from "./withExportDirectory";
import { writeAuditFile } from "./writeAuditFile";

/**
 * Returns the URI of a PDF that lasts until the next export or preview. It
 * writes no record, so it changes no status and does not use the free project.
 */
export function createPdfPreview(
  ports: Ports,
  projectId: string,
  text: AuditText,
  options: TaskOptions<number> = {},
): Promise<string> {
  return withExportDirectory(ports, async (previewId) => {
    const audit = await loadAudit(ports, projectId);
    const filePath = `${previewId}/preview.pdf`;
    await writeAuditFile(
      ports.exports,
      { audit, text, format: "pdf", filePath },
      options,
    );
    return ports.exports.storage.getFileUri(filePath);
  });
}
