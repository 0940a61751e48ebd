import { CommonActions } from "@react-navigation/native";
import { type RouteParams, useAppNavigation } from "../../../app/routes";
import type { Project } from "../../../domain/model/project";
import { useLastRouteReader } from "./useLastRoute";

interface ProjectNavigation {
  /** Opens the project where it was left, or scans it if it is a draft. */
  openProject(project: Project): Promise<void>;
  startScan(projectId: string): void;
  /** Shows `routeName` above the project's Families screen. */
  openProjectScreen(projectId: string, routeName: "History" | "Export"): void;
}

export function useProjectNavigation(): ProjectNavigation {
  const navigation = useAppNavigation();
  const readLastRoute = useLastRouteReader();

  // Replacing the stack means that Back never re-enters an outdated screen.
  function resetStack(
    projectId: string,
    routeNames: (keyof RouteParams)[],
  ): void {
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: routeNames.length,
        routes: [
          ...state.routes.slice(0, 1),
          ...routeNames.map((name) => ({ name, params: { projectId } })),
        ],
      }),
    );
  }

  return {
    async openProject({ id, status }) {
      if (status === "draft") return resetStack(id, ["Scan"]);
      const routeName = await readLastRoute(id);
      resetStack(id, routeName ? ["Families", routeName] : ["Families"]);
    },
    startScan: (projectId) => resetStack(projectId, ["Scan"]),
    openProjectScreen: (projectId, routeName) =>
      resetStack(projectId, ["Families", routeName]),
  };
}
