/**
 * Keys of cached reads. Every key of one project starts with `project(id)`,
 * so invalidating that key refreshes all of the project's screens.
 */
export const queryKeys = {
  startup: ["startup"],
  settings: ["settings"],
  entitlement: ["entitlement"],
  product: ["product"],
  memoryWeights: ["memoryWeights"],
  exportRecords: ["exportRecords"],
  projects: ["projects"],
  project: (projectId: string) => ["project", projectId],
} as const;
