import type { Report } from "../../domain/audit/report";
import type { TaskOptions } from "../support/task";

/**
 * The app's own directory for exports, which backups exclude. Paths are
 * relative to it, so no method can reach the user's directory.
 */
export interface ExportStorage {
  /** Creates the file and its parent directories if they do not exist. */
  appendToFile(filePath: string, content: string | Uint8Array): Promise<void>;
  /** Entry names are relative to `directoryPath`. */
  zipDirectory(directoryPath: string, zipPath: string): Promise<void>;
  /** Does nothing if the directory does not exist. */
  removeDirectory(directoryPath: string): Promise<void>;
  /** The names of the top-level directories. */
  listDirectoryNames(): Promise<string[]>;
  hasFile(filePath: string): Promise<boolean>;
  getFileUri(filePath: string): Promise<string>;
}

export interface ExportPorts {
  storage: ExportStorage;
  /** Reports progress from 0 to 1. */
  renderPdf(report: Report, options: TaskOptions<number>): Promise<Uint8Array>;
  /** Opens the share sheet for a file in `storage`. Also resolves on cancel. */
  shareFile(filePath: string, mimeType: string): Promise<void>;
  /** Opens the document picker. Resolves with a URI for `PdfView`, or null on cancel. */
  pickPdf(): Promise<string | null>;
  /** Removes the copies that `shareFile` and `pickPdf` leave in the cache. */
  removeCachedCopies(): Promise<void>;
}

export interface PdfViewProps {
  uri: string;
  /** Shown around and between the pages. */
  backgroundColor: string;
  /** Also called once the document has loaded. `pageNumber` starts at 1. */
  onPageChange(pageNumber: number, pageCount: number): void;
  onError(): void;
}
