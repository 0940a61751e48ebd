import type { Timestamp } from "../../domain/model/project";

/** Keys match `[\w.-]+`. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeepAwake {
  activate(tag: string): Promise<void>;
  deactivate(tag: string): Promise<void>;
}

export interface FileViewer {
  /** Rejects with "noViewer" when no installed app opens the file. */
  openFile(uri: string): Promise<void>;
}

export interface DevicePorts {
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  keepAwake: KeepAwake;
  fileViewer: FileViewer;
  createId(): string;
  getCurrentTime(): Timestamp;
}
