import { useMutation } from "@tanstack/react-query";
import { useServices } from "../../../app/services";
import { createProject } from "../../../application/projects/createProject";
import { type ErrorCode, getErrorCode } from "../../../domain/errors";
import noop from "lodash/noop";
import { useProjectNavigation } from "./useProjectNavigation";
import { useProjectRefresh } from "./useProjects";

export interface ProjectCreation {
  /** Opens the system picker, then the picked directory's project. */
  pickDirectory(replacedProjectId?: string): void;
  errorCode: ErrorCode | null;
  clearError(): void;
}

export function useProjectCreation(): ProjectCreation {
  const services = useServices();
  const refreshProject = useProjectRefresh();
  const { openProject } = useProjectNavigation();
  const creation = useMutation({
    async mutationFn(replacedProjectId?: string) {
      const picked = await services.directoryAccess.pickDirectory();
      if (picked === null) return;
      const { project } = await createProject(services, picked, {
        replacedProjectId,
      });
      await openProject(project);
      await refreshProject(project.id);
    },
    // The caller shows `errorCode` in place of the default snackbar.
    onError: noop,
  });
  return {
    pickDirectory(replacedProjectId) {
      if (!creation.isPending) creation.mutate(replacedProjectId);
    },
    errorCode: creation.isError ? getErrorCode(creation.error) : null,
    clearError: creation.reset,
  };
}
