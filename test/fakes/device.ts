import type {
  DevicePorts,
  KeyValueStorage,
} from "../../src/application/ports/device";

function createFakeStorage(): KeyValueStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
  };
}

export interface FakeDevice extends DevicePorts {
  activeKeepAwakeTags: Set<string>;
  openedFileUris: string[];
}

export function createFakeDevice(): FakeDevice {
  const activeKeepAwakeTags = new Set<string>();
  const openedFileUris: string[] = [];
  let idCount = 0;
  let currentTime = Date.UTC(2027, 0, 11, 9);
  return {
    activeKeepAwakeTags,
    openedFileUris,
    secureStorage: createFakeStorage(),
    settingsStorage: createFakeStorage(),
    keepAwake: {
      activate: async (tag) => void activeKeepAwakeTags.add(tag),
      deactivate: async (tag) => void activeKeepAwakeTags.delete(tag),
    },
    fileViewer: { openFile: async (uri) => void openedFileUris.push(uri) },
    createId: () => `id-${++idCount}`,
    getCurrentTime: () => ++currentTime,
  };
}
