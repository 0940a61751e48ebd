export const exportScreens = {
  title: "Export audit",
} as const;
