import type { upgrade as english } from "../en/upgrade";
import type { Translation } from "../types";

export const upgrade: Translation<typeof english> = {
  "title": "Sheaf Pro"
};
