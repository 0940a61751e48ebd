import type { NavigationState } from "@react-navigation/native";
import noop from "lodash/noop";
import type { RouteParams } from "../../../app/routes";
import { useServices } from "../../../app/services";

// Only the most recent project is remembered, so removing one leaves no key.
const STORAGE_KEY = "lastRoute";

/** A finished or interrupted move resumes in History, never in its plan. */
const RESUME_ROUTE_NAMES: Partial<
  Record<string, "Plan" | "History" | "Export">
> = {
  Plan: "Plan",
  MoveResult: "History",
  History: "History",
  Export: "Export",
} satisfies Partial<Record<keyof RouteParams, keyof RouteParams>>;

/** Returns the navigator's `onStateChange`, which stores the current screen. */
export function useLastRouteRecorder(): (state?: NavigationState) => void {
  const { settingsStorage } = useServices();
  return (state) => {
    const route = state?.routes[state.index];
    if (!route?.params || !("projectId" in route.params)) return;
    // A failed write only means that the project reopens on Families.
    settingsStorage
      .setItem(STORAGE_KEY, `${route.params.projectId} ${route.name}`)
      .catch(noop);
  };
}

/** Returns a reader of the screen above Families that a project was left on. */
export function useLastRouteReader(): (
  projectId: string,
) => Promise<"Plan" | "History" | "Export" | undefined> {
  const { settingsStorage } = useServices();
  return async (projectId) => {
    const storedValue = await settingsStorage.getItem(STORAGE_KEY);
    const [storedProjectId, routeName = ""] = storedValue?.split(" ") ?? [];
    return storedProjectId === projectId
      ? RESUME_ROUTE_NAMES[routeName]
      : undefined;
  };
}
