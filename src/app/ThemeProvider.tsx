import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { Appearance, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { createTheme } from "../common/theme/createTheme";
import { useSettings } from "../features/Settings/hooks/useSettings";

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { appearance } = useSettings();
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const isDark =
    (appearance === "system" ? systemScheme : appearance) === "dark";
  const theme = useMemo(
    () => createTheme(isDark, isMotionReduced),
    [isDark, isMotionReduced],
  );
  // The keyboard, the iOS pickers and the scroll indicators follow this.
  useEffect(() => {
    Appearance.setColorScheme(appearance === "system" ? "auto" : appearance);
  }, [appearance]);
  return (
    <PaperProvider theme={theme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </PaperProvider>
  );
}
