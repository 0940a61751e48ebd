import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "../../../app/services";
import { getProjectAllowance } from "../../../application/entitlement/gates";
import type { Project } from "../../../domain/model/project";
import { useProGate } from "../../Upgrade/hooks/useProGate";
import type { ProjectCreation } from "./useProjectCreation";

/** The question that stands between "New project" and the system picker. */
type Prompt =
  | { kind: "freeInProgress"; project: Project }
  | { kind: "pickerHint"; replacedProjectId?: string };

export interface NewProjectFlow {
  prompt: Prompt | null;
  startNewProject(): void;
  replaceProject(projectId: string): void;
  openUpgrade(): void;
  confirmPickerHint(replacedProjectId?: string): void;
  dismissPrompt(): void;
}

export function useNewProjectFlow({
  pickDirectory,
}: ProjectCreation): NewProjectFlow {
  const services = useServices();
  const requirePro = useProGate();
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  function openPicker(replacedProjectId?: string): void {
    setPrompt(null);
    pickDirectory(replacedProjectId);
  }

  function requestDirectory(replacedProjectId?: string): void {
    if (services.hasRestrictedPicker) {
      setPrompt({ kind: "pickerHint", replacedProjectId });
    } else {
      openPicker(replacedProjectId);
    }
  }

  function openUpgrade(): void {
    setPrompt(null);
    requirePro("projectLimit", () => requestDirectory());
  }

  const allowanceCheck = useMutation({
    mutationFn: () => getProjectAllowance(services),
    onSuccess(allowance) {
      if (allowance.kind === "freeInProgress") setPrompt(allowance);
      else if (allowance.kind === "upgradeRequired") openUpgrade();
      else requestDirectory();
    },
  });

  return {
    prompt,
    openUpgrade,
    startNewProject() {
      if (!allowanceCheck.isPending) allowanceCheck.mutate();
    },
    replaceProject: requestDirectory,
    confirmPickerHint: openPicker,
    dismissPrompt: () => setPrompt(null),
  };
}
