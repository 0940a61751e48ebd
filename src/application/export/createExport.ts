import sumBy from "lodash/sumBy";
import type { AuditText } from "../../domain/audit/auditText";
import {
  getDistinctStem,
  getFileStem,
} from "../../domain/audit/exportFileNames";
import type {
  ExportFormat,
  ExportRecord,
} from "../../domain/model/exportRecord";
import { requireBatchExport } from "../entitlement/gates";
import { recordProjectCompletion } from "../entitlement/recordProjectCompletion";
import type { Ports } from "../ports";
import { getProject } from "../projects/getProject";
import { type TaskOptions, throwIfCancelled } from "../support/task";
import { createCheckpoint } from "./createCheckpoint";
import { loadAudit } from "./loadAudit";
import { withExportDirectory } from "./withExportDirectory";
import { writeAuditFile } from "./writeAuditFile";

interface ExportRequest {
  /** More than one needs Pro. */
  projectIds: string[];
  formats: ExportFormat[];
  text: AuditText;
}

export interface ExportProgress {
  /** From 0 to 1. */
  fraction: number;
  projectName: string;
  format: ExportFormat;
}

// Each format's relative duration, so that the progress advances evenly.
const FORMAT_WEIGHTS: Record<ExportFormat, number> = {
  pdf: 8,
  csv: 1,
  json: 1,
};

/** Writes one file per project and format, and returns each project's stem. */
async function writeFiles(
  ports: Ports,
  directoryPath: string,
  { projectIds, formats, text }: ExportRequest,
  { signal, onProgress }: TaskOptions<ExportProgress>,
): Promise<string[]> {
  const checkpoint = createCheckpoint(signal);
  const totalWeight =
    projectIds.length * sumBy(formats, (format) => FORMAT_WEIGHTS[format]);
  let completedWeight = 0;
  const stems: string[] = [];

  for (const projectId of projectIds) {
    const audit = await loadAudit(ports, projectId);
    const projectName = audit.project.name;
    const stem = getDistinctStem(
      getFileStem(text.fileNamePrefix, projectName, audit.generatedAt),
      stems,
    );
    stems.push(stem);
    for (const format of formats) {
      const reportProgress = (fileFraction: number): void => {
        const weight = completedWeight + fileFraction * FORMAT_WEIGHTS[format];
        onProgress?.({ fraction: weight / totalWeight, projectName, format });
      };
      reportProgress(0);
      await checkpoint.yieldThread();
      await writeAuditFile(
        ports.exports,
        { audit, text, format, filePath: `${directoryPath}/${stem}.${format}` },
        { signal, onProgress: reportProgress },
      );
      completedWeight += FORMAT_WEIGHTS[format];
    }
  }
  return stems;
}

/** Returns the record's `fileNames`. One file stays as it is; several become a zip. */
async function writeExport(
  ports: Ports,
  exportId: string,
  request: ExportRequest,
  options: TaskOptions<ExportProgress>,
): Promise<string[]> {
  const { projectIds, formats, text } = request;
  const isZip = projectIds.length * formats.length > 1;
  const directoryPath = isZip ? `${exportId}/entries` : exportId;
  const stems = await writeFiles(ports, directoryPath, request, options);
  const fileNames = stems.flatMap((stem) =>
    formats.map((format) => `${stem}.${format}`),
  );
  if (!isZip) return fileNames;

  const batchStem = getFileStem(
    text.batchFileNamePrefix,
    "",
    ports.getCurrentTime(),
  );
  const zipName = `${stems.length === 1 ? stems[0] : batchStem}.zip`;
  await ports.exports.storage.zipDirectory(
    directoryPath,
    `${exportId}/${zipName}`,
  );
  await ports.exports.storage.removeDirectory(directoryPath);
  return [zipName, ...fileNames];
}

/** The record and every status change are saved together, or not at all. */
async function saveRecord(ports: Ports, record: ExportRecord): Promise<void> {
  const projects = await Promise.all(
    record.projectIds.map((id) => getProject(ports, id)),
  );
  // A project stays a draft until a scan completes.
  const scannedProjects = projects.filter(({ status }) => status !== "draft");
  await ports.database.runTransaction(async (repositories) => {
    await repositories.exportRecords.insert(record);
    for (const { id } of scannedProjects) {
      await repositories.projects.update(id, {
        status: "exported",
        updatedAt: record.createdAt,
      });
      await recordProjectCompletion(ports, id);
    }
  });
}

/** A failure or a cancel leaves no file, no record and no status change. */
export async function createExport(
  ports: Ports,
  request: ExportRequest,
  options: TaskOptions<ExportProgress> = {},
): Promise<ExportRecord> {
  const { projectIds, formats } = request;
  if (projectIds.length === 0 || formats.length === 0) {
    throw new RangeError("projectIds and formats must not be empty");
  }
  if (projectIds.length > 1) await requireBatchExport(ports);

  return withExportDirectory(ports, async (id) => {
    const fileNames = await writeExport(ports, id, request, options);
    throwIfCancelled(options.signal);
    const createdAt = ports.getCurrentTime();
    const record = { id, projectIds, formats, createdAt, fileNames };
    await saveRecord(ports, record);
    return record;
  });
}
