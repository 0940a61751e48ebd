import { useMutation } from "@tanstack/react-query";
import { useServices } from "../../../app/services";
import { openProjectFile } from "../../../application/projects/openProjectFile";
import { useAccessRecovery } from "./useAccessRecovery";

/** Returns a function that opens a file in the system viewer. */
export function useFileOpener(projectId: string): (fileId: string) => void {
  const services = useServices();
  const { runWithAccess } = useAccessRecovery();
  return useMutation({
    mutationFn: (fileId: string) =>
      runWithAccess(projectId, () => openProjectFile(services, fileId)),
  }).mutate;
}
