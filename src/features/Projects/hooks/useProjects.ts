import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useCallback } from "react";
import { queryKeys } from "../../../app/queryKeys";
import { useServices } from "../../../app/services";
import { getProject } from "../../../application/projects/getProject";
import { listProjects } from "../../../application/projects/listProjects";
import type { Project, ProjectSummary } from "../../../domain/model/project";

export function useProjects(): UseQueryResult<ProjectSummary[]> {
  const services = useServices();
  return useQuery({
    queryKey: queryKeys.projects,
    queryFn: () => listProjects(services),
    staleTime: 0,
  });
}

export function useProject(projectId: string): UseQueryResult<Project> {
  const services = useServices();
  return useQuery({
    queryKey: [...queryKeys.project(projectId), "record"],
    queryFn: () => getProject(services, projectId),
  });
}

/** Returns a function that reloads the list and every read of one project. */
export function useProjectRefresh(): (projectId: string) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    async (projectId) => {
      await Promise.all([
        queryClient.invalidateQueries({ queryKey: queryKeys.projects }),
        queryClient.invalidateQueries({
          queryKey: queryKeys.project(projectId),
        }),
      ]);
    },
    [queryClient],
  );
}
