import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { queryKeys } from "../../../app/queryKeys";
import { useServices } from "../../../app/services";
import { getHistory } from "../../../application/history/getHistory";
import { getProject } from "../../../application/projects/getProject";
import { type BatchSummary, summarizeBatch } from "../historyRows";

export interface ProjectHistory {
  directoryName: string;
  /** Newest first. */
  batches: BatchSummary[];
}

export function useHistory(projectId: string): UseQueryResult<ProjectHistory> {
  const services = useServices();
  return useQuery({
    queryKey: [...queryKeys.project(projectId), "history"],
    async queryFn() {
      const project = await getProject(services, projectId);
      const batches = await getHistory(services, projectId);
      return {
        directoryName: project.directoryDisplayName,
        batches: batches.map(summarizeBatch),
      };
    },
  });
}
