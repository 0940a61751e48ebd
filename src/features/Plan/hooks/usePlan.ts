import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { queryKeys } from "../../../app/queryKeys";
import { useServices } from "../../../app/services";
import { willUseFreeProject } from "../../../application/entitlement/gates";
import { buildPlan } from "../../../application/plan/buildPlan";
import { getProject } from "../../../application/projects/getProject";
import type { CleanupPlan } from "../../../domain/model/plan";
import { useAccessRecovery } from "../../Projects/hooks/useAccessRecovery";

export interface PlanOverview {
  plan: CleanupPlan;
  directoryName: string;
  usesFreeProject: boolean;
}

/** Edits made while another screen covers the plan rebuild it once, on return. */
export function usePlan(projectId: string): UseQueryResult<PlanOverview> {
  const services = useServices();
  const { runWithAccess } = useAccessRecovery();
  return useQuery({
    queryKey: [...queryKeys.project(projectId), "plan"],
    enabled: useIsFocused(),
    async queryFn({ client }) {
      const plan = await runWithAccess(projectId, () =>
        buildPlan(services, projectId),
      );
      const project = await getProject(services, projectId);
      const usesFreeProject = await willUseFreeProject(services, projectId);
      // The first plan changes the project's status.
      await client.invalidateQueries({ queryKey: queryKeys.projects });
      const directoryName = project.directoryDisplayName;
      return { plan, directoryName, usesFreeProject };
    },
  });
}
