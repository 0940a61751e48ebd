export type Language = "en" | "es" | "de" | "fr";

export interface Settings {
  language: Language | "system";
  appearance: "light" | "dark" | "system";
  /** The switch alone. Memory applies only while Pro is also owned. */
  isMemoryEnabled: boolean;
}
