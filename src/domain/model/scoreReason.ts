/** `code` and its parameters are translated when shown. */
export type ScoreReason = { points: number } & (
  | { signal: "approvalWord"; code: "containsWord"; word: string }
  | { signal: "version"; code: "highestVersion"; version: string }
  | { signal: "version"; code: "highestNumber"; version: string }
  | { signal: "recency"; code: "newest" }
  | { signal: "duplicate"; code: "exactDuplicate" }
  | { signal: "memory"; code: "rememberedMarker"; marker: string }
);
