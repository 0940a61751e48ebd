import type { Timestamp } from "./project";

export type ExportFormat = "pdf" | "csv" | "json";

export interface ExportRecord {
  id: string;
  projectIds: string[];
  formats: ExportFormat[];
  createdAt: Timestamp;
  fileNames: string[];
}
