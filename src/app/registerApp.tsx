import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { App } from "./App";
import type { Services } from "./services";

/** Starts the app on a phone, behind its splash screen until fonts load. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <App services={services} onReady={SplashScreen.hide} />
  ));
}
