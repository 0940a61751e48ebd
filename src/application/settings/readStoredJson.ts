import type { KeyValueStorage } from "../ports/device";

/** Resolves null when `key` is absent or its value is not valid JSON. */
export async function readStoredJson(
  storage: KeyValueStorage,
  key: string,
): Promise<unknown> {
  const text = await storage.getItem(key);
  if (text === null) return null;
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
