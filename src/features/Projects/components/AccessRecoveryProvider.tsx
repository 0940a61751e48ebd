import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { getErrorCode } from "../../../domain/errors";
import {
  type AccessRecovery,
  AccessRecoveryContext,
} from "../hooks/useAccessRecovery";
import { PickAgainDialog } from "./PickAgainDialog";

interface AccessRequest {
  projectId: string;
  resolve(isGranted: boolean): void;
}

export function AccessRecoveryProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [requests, setRequests] = useState<AccessRequest[]>([]);

  const accessRecovery = useMemo<AccessRecovery>(() => {
    function requestAccess(projectId: string): Promise<boolean> {
      return new Promise((resolve) =>
        setRequests((current) => [...current, { projectId, resolve }]),
      );
    }

    async function runWithAccess<Result>(
      projectId: string,
      operation: () => Promise<Result>,
    ): Promise<Result> {
      try {
        return await operation();
      } catch (error) {
        if (getErrorCode(error) !== "accessLost") throw error;
        if (!(await requestAccess(projectId))) throw error;
        return runWithAccess(projectId, operation);
      }
    }

    return { requestAccess, runWithAccess };
  }, []);

  // One answer serves every operation that is waiting for the same project.
  function settleRequests(projectId: string, isGranted: boolean): void {
    setRequests((current) =>
      current.filter((request) => request.projectId !== projectId),
    );
    for (const request of requests) {
      if (request.projectId === projectId) request.resolve(isGranted);
    }
  }

  const projectId = requests[0]?.projectId;
  return (
    <AccessRecoveryContext value={accessRecovery}>
      {children}
      {projectId !== undefined && (
        <PickAgainDialog
          key={projectId}
          projectId={projectId}
          onClose={(isGranted) => settleRequests(projectId, isGranted)}
        />
      )}
    </AccessRecoveryContext>
  );
}
