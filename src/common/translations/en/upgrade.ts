export const upgrade = {
  "title": "Sheaf Pro"
} as const;
