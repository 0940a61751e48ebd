import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTheme } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { useSnackbar } from "../common/hooks/useSnackbar";
import { TRANSITION_MS } from "../common/theme/tokens";
import { BatchExportScreen } from "../features/Export/screens/BatchExportScreen";
import { ExportScreen } from "../features/Export/screens/ExportScreen";
import { PdfPreviewScreen } from "../features/Export/screens/PdfPreviewScreen";
import { FamiliesScreen } from "../features/Families/screens/FamiliesScreen";
import { FamilyDetailScreen } from "../features/Families/screens/FamilyDetailScreen";
import { MoveToFamilyScreen } from "../features/Families/screens/MoveToFamilyScreen";
import { SkippedFilesScreen } from "../features/Families/screens/SkippedFilesScreen";
import { HistoryScreen } from "../features/History/screens/HistoryScreen";
import { MoveResultScreen } from "../features/Plan/screens/MoveResultScreen";
import { PlanScreen } from "../features/Plan/screens/PlanScreen";
import { useLastRouteRecorder } from "../features/Projects/hooks/useLastRoute";
import { ProjectsScreen } from "../features/Projects/screens/ProjectsScreen";
import { ScanScreen } from "../features/Scan/screens/ScanScreen";
import { SettingsScreen } from "../features/Settings/screens/SettingsScreen";
import { UpgradeScreen } from "../features/Upgrade/screens/UpgradeScreen";
import type { RouteParams } from "./routes";

const Stack = createNativeStackNavigator<RouteParams>();

export function Navigator(): ReactElement {
  const { dark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const recordLastRoute = useLastRouteRecorder();
  const { hideSnackbarOnNavigation } = useSnackbar();
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
      documentTitle={{ enabled: false }}
      onStateChange={(state) => {
        recordLastRoute(state);
        hideSnackbarOnNavigation();
      }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? "none" : "default",
          animationDuration: TRANSITION_MS,
          // Since iOS 26 a swipe right anywhere goes back by default. That would
          // compete with member cards and the plan's divider, and cancel a scan.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="Families" component={FamiliesScreen} />
        <Stack.Screen name="FamilyDetail" component={FamilyDetailScreen} />
        <Stack.Screen name="MoveToFamily" component={MoveToFamilyScreen} />
        <Stack.Screen name="SkippedFiles" component={SkippedFilesScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
        <Stack.Screen name="MoveResult" component={MoveResultScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="BatchExport" component={BatchExportScreen} />
        <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
        <Stack.Screen
          name="Upgrade"
          component={UpgradeScreen}
          options={{
            animation: isMotionReduced ? "none" : "slide_from_bottom",
          }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
