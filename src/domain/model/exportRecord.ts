import type { Timestamp } from "./project";

export type ExportFormat = "pdf" | "csv" | "json";

export const EXPORT_FORMATS: ExportFormat[] = ["pdf", "csv", "json"];

export interface ExportRecord {
  id: string;
  projectIds: string[];
  formats: ExportFormat[];
  createdAt: Timestamp;
  /** The file that is stored and shared, then its entries if it is a zip. */
  fileNames: string[];
}
