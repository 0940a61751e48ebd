import { useTheme } from "react-native-paper";
import type { Theme } from "./createTheme";
import type { Palette } from "./palettes";

export function usePalette(): Palette {
  return useTheme<Theme>().palette;
}
