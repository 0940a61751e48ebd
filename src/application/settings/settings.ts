import { z } from "zod";
import {
  APPEARANCES,
  LANGUAGES,
  type Settings,
} from "../../domain/model/settings";
import type { Ports } from "../ports";
import { readStoredJson } from "./readStoredJson";

const SETTINGS_KEY = "settings";

export const DEFAULT_SETTINGS: Settings = {
  language: "system",
  appearance: "system",
  isMemoryEnabled: true,
};

// Each field falls back separately, so one invalid value resets no other.
const settingsSchema = z
  .object({
    language: z.enum(["system", ...LANGUAGES]).catch(DEFAULT_SETTINGS.language),
    appearance: z.enum(APPEARANCES).catch(DEFAULT_SETTINGS.appearance),
    isMemoryEnabled: z.boolean().catch(DEFAULT_SETTINGS.isMemoryEnabled),
  })
  .catch(DEFAULT_SETTINGS);

export async function loadSettings(ports: Ports): Promise<Settings> {
  const storedValue = await readStoredJson(ports.settingsStorage, SETTINGS_KEY);
  return settingsSchema.parse(storedValue);
}

/** Merges `changes` into the stored settings and resolves with the result. */
export async function saveSettings(
  ports: Ports,
  changes: Partial<Settings>,
): Promise<Settings> {
  const settings = { ...(await loadSettings(ports)), ...changes };
  await ports.settingsStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  return settings;
}
