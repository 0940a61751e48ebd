export const LANGUAGES = ["en", "es", "de", "fr"] as const;
export const APPEARANCES = ["system", "light", "dark"] as const;

export type Language = (typeof LANGUAGES)[number];

export interface Settings {
  language: Language | "system";
  appearance: (typeof APPEARANCES)[number];
  /** The switch alone. Memory applies only while Pro is also owned. */
  isMemoryEnabled: boolean;
}
