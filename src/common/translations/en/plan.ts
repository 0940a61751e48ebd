export const plan = {
  "title": "Cleanup plan"
} as const;
