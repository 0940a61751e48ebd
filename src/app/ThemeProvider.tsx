import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { Appearance, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { createTheme } from "../common/theme/createTheme";
import { useSettings } from "../features/Settings/hooks/useSettings";

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { appearance } = useSettings();
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === "system" ? systemScheme : appearance) === "dark";
  const theme = useMemo(() => createTheme(isDark), [isDark]);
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
