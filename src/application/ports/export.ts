export interface ExportPorts {
  shareFile(uri: string, mimeType: string): Promise<void>;
}
