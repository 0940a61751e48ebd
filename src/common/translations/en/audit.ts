export const audit = {
  "title": "Cleanup audit"
} as const;
