import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  type ViewStyle,
} from "react-native";
import { useTheme } from "react-native-paper";
import { darkPalette, lightPalette, type Palette } from "./palettes";

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that gives the style sheet of the current colour scheme. */
export function createThemedStyles<const ThemedStyles extends Styles>(
  buildStyles: (palette: Palette) => ThemedStyles,
): () => ThemedStyles {
  const lightStyles = StyleSheet.create(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create(buildStyles(darkPalette));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
