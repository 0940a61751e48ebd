import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import type { Palette, Tone } from "../theme/palettes";
import { typography } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";

export type TextColor = "text" | "secondary" | "primary" | "onPrimary" | Tone;

export function getTextColor(palette: Palette, color: TextColor): string {
  switch (color) {
    case "text":
    case "primary":
    case "onPrimary":
      return palette[color];
    case "secondary":
      return palette.secondaryText;
    default:
      return palette.tones[color].foreground;
  }
}

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  align?: "left" | "center" | "right";
}

// Headings start large, so they scale less than body text, as the system's do.
const MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  display: 1,
  title: 1.4,
  figure: 1.6,
  appBar: 1.3,
};

export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        typography[variant],
        { color: getTextColor(palette, color), textAlign: align },
        style,
      ]}
    />
  );
}
