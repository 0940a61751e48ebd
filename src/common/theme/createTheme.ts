import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from "react-native-paper";
import { darkPalette, lightPalette, type Palette } from "./palettes";
import { fontFamilies } from "./tokens";

export interface Theme extends MD3Theme {
  palette: Palette;
}

/** Maps the palette onto the colour roles that Paper's components read. */
export function createTheme(isDark: boolean): Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const palette = isDark ? darkPalette : lightPalette;
  return {
    ...baseTheme,
    palette,
    roundness: 12,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.tones.accent.container,
      onPrimaryContainer: palette.tones.accent.foreground,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.tones.accent.container,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.secondaryText,
      outlineVariant: palette.border,
      error: palette.tones.error.foreground,
      backdrop: palette.scrim,
      inverseSurface: palette.text,
      inverseOnSurface: palette.background,
      inversePrimary: (isDark ? lightPalette : darkPalette).tones.accent
        .foreground,
    },
  };
}
