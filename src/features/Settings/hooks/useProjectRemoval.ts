import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { queryKeys } from "../../../app/queryKeys";
import { useServices } from "../../../app/services";
import { getProjectAllowance } from "../../../application/entitlement/gates";
import { removeProject } from "../../../application/projects/removeProject";
import { useSnackbar } from "../../../common/hooks/useSnackbar";
import type { Project } from "../../../domain/model/project";

interface ProjectRemoval {
  /** True when the next project needs Pro even after this removal. */
  isFreeProjectUsed: boolean;
  isRemoving: boolean;
  confirmRemoval(): void;
}

export function useProjectRemoval(
  project: Project,
  onSettled: () => void,
): ProjectRemoval {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const { showSnackbar } = useSnackbar();
  const allowance = useQuery({
    queryKey: [...queryKeys.project(project.id), "allowance"],
    queryFn: () => getProjectAllowance(services),
  });
  const removal = useMutation({
    mutationFn: () => removeProject(services, project.id),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: queryKeys.projects });
      showSnackbar({ text: t("settings.removeProject.done") });
    },
    onSettled,
  });
  return {
    isFreeProjectUsed: allowance.data?.kind === "upgradeRequired",
    isRemoving: removal.isPending,
    confirmRemoval: () => removal.mutate(),
  };
}
