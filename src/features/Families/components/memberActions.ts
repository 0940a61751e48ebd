import type { IconName } from "../../../common/components/Icon";
import type { Tone } from "../../../common/theme/palettes";
import type { FileEntry } from "../../../domain/model/file";

export type RoleAction = "setKeep" | "alsoKeep" | "stage";

export type MemberAction = RoleAction | "open" | "showMenu" | "restore";

export const ROLE_ACTION_STYLES: Record<
  RoleAction,
  { icon: IconName; tone: Tone }
> = {
  setKeep: { icon: "check-circle-outline", tone: "success" },
  alsoKeep: { icon: "pin-outline", tone: "accent" },
  stage: { icon: "tray-arrow-down", tone: "warning" },
};

/** What a swipe right and a swipe left do. The buttons do the same. */
export function getRoleActions(file: FileEntry): RoleAction[] {
  if (file.role === "keep" || file.location !== "original") return [];
  return ["setKeep", file.role === "staged" ? "alsoKeep" : "stage"];
}
