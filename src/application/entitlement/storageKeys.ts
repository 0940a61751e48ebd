export const ENTITLEMENT_KEY = "entitlement";

/** Holds the id of the first project that reached "applied" or "exported". */
export const COMPLETED_PROJECT_KEY = "completedProjectId";
