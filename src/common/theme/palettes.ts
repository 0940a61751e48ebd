export type Tone =
  "accent" | "success" | "warning" | "error" | "info" | "neutral";

export interface Palette {
  background: string;
  surface: string;
  border: string;
  text: string;
  secondaryText: string;
  primary: string;
  onPrimary: string;
  /** A surface with a trace of the primary colour. */
  tintedSurface: string;
  backdropShape: string;
  scrim: string;
  ripple: string;
  /** Each `foreground` has AA contrast on its `container` and on `surface`. */
  tones: Record<Tone, { foreground: string; container: string }>;
}

export const lightPalette: Palette = {
  background: "#f8fafc",
  surface: "#ffffff",
  border: "#e2e8f0",
  text: "#0f172a",
  secondaryText: "#556377",
  primary: "#7c3aed",
  onPrimary: "#ffffff",
  tintedSurface: "#f8f5ff",
  backdropShape: "#f1f0fb",
  scrim: "rgba(15, 23, 42, 0.55)",
  ripple: "rgba(124, 58, 237, 0.12)",
  tones: {
    accent: { foreground: "#5b21b6", container: "#f1ecfe" },
    success: { foreground: "#166534", container: "#dcfce7" },
    warning: { foreground: "#92400e", container: "#fef3c7" },
    error: { foreground: "#b91c1c", container: "#fee2e2" },
    info: { foreground: "#075985", container: "#e0f2fe" },
    neutral: { foreground: "#556377", container: "#eef2f7" },
  },
};

export const darkPalette: Palette = {
  background: "#0f172a",
  surface: "#1a2438",
  border: "#2a3750",
  text: "#e8edf5",
  secondaryText: "#9fadc2",
  primary: "#b79cff",
  onPrimary: "#22104d",
  tintedSurface: "#202545",
  backdropShape: "#191d38",
  scrim: "rgba(2, 6, 23, 0.72)",
  ripple: "rgba(183, 156, 255, 0.16)",
  tones: {
    accent: { foreground: "#d6c8ff", container: "#2b2556" },
    success: { foreground: "#6ee7b7", container: "#123b33" },
    warning: { foreground: "#fcd34d", container: "#3d3014" },
    error: { foreground: "#fca5a5", container: "#47202a" },
    info: { foreground: "#7dd3fc", container: "#12354d" },
    neutral: { foreground: "#9fadc2", container: "#232f46" },
  },
};
