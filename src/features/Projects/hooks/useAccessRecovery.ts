import { createContext, use } from "react";

export interface AccessRecovery {
  /** Asks for the project's directory again. False if the user declines. */
  requestAccess(projectId: string): Promise<boolean>;
  /**
   * Runs `operation` again after each "accessLost" that the user repairs, and
   * rejects with that error if they decline.
   */
  runWithAccess<Result>(
    projectId: string,
    operation: () => Promise<Result>,
  ): Promise<Result>;
}

export const AccessRecoveryContext = createContext<AccessRecovery | null>(null);

export function useAccessRecovery(): AccessRecovery {
  const accessRecovery = use(AccessRecoveryContext);
  if (accessRecovery === null) {
    throw new Error("useAccessRecovery requires an AccessRecoveryProvider");
  }
  return accessRecovery;
}
