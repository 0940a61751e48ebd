import type { plan as english } from "../en/plan";
import type { Translation } from "../types";

export const plan: Translation<typeof english> = {
  "title": "Plan de limpieza"
};
