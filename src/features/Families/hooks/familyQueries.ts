import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { queryKeys } from "../../../app/queryKeys";
import { useServices } from "../../../app/services";
import { canUndoEdit } from "../../../application/edits/undoEdit";
import {
  findFamily,
  listFamilies,
  listSkippedFiles,
} from "../../../application/families/familyQueries";
import type { Family, FamilyWithFiles } from "../../../domain/model/family";
import type { SkippedFile } from "../../../domain/model/file";

export function getFamiliesKey(projectId: string): string[] {
  return [...queryKeys.project(projectId), "families"];
}

export function useFamilies(projectId: string): UseQueryResult<Family[]> {
  const services = useServices();
  return useQuery({
    queryKey: getFamiliesKey(projectId),
    queryFn: () => listFamilies(services, projectId),
  });
}

/** The previous family stays on screen while the next one loads. */
export function useFamily(
  projectId: string,
  familyId: string,
): UseQueryResult<FamilyWithFiles | null> {
  const services = useServices();
  return useQuery({
    queryKey: [...queryKeys.project(projectId), "family", familyId],
    queryFn: () => findFamily(services, familyId),
    placeholderData: keepPreviousData,
  });
}

export function useSkippedFiles(
  projectId: string,
): UseQueryResult<SkippedFile[]> {
  const services = useServices();
  return useQuery({
    queryKey: [...queryKeys.project(projectId), "skippedFiles"],
    queryFn: () => listSkippedFiles(services, projectId),
  });
}

export function useCanUndo(projectId: string): boolean {
  const services = useServices();
  const { data } = useQuery({
    queryKey: [...queryKeys.project(projectId), "canUndo"],
    queryFn: () => canUndoEdit(services, projectId),
  });
  return data ?? false;
}
