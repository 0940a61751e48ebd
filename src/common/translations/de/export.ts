import type { exportScreens as english } from "../en/export";
import type { Translation } from "../types";

export const exportScreens: Translation<typeof english> = {
  title: "Protokoll exportieren",
};
