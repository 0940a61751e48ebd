import type { audit as english } from "../en/audit";
import type { Translation } from "../types";

export const audit: Translation<typeof english> = {
  "title": "Audit de rangement"
};
