import escapeRegExp from "lodash/escapeRegExp";
import type { PreviewPage } from "./PreviewPage";

export function matchPrefix(text: string): RegExp {
  return new RegExp(`^${escapeRegExp(text)}`);
}

/** Finds the family by search, since its row may not be mounted. */
export async function openFamily(app: PreviewPage, label: string) {
  await app.pressButton(app.t("common.search"));
  await app.getControl("searchbox", app.t("families.search")).fill(label);
  await app.pressButton(matchPrefix(`${label}, `));
  await app.getControl("heading", label).waitFor();
}

/** Returns from `openFamily` to the whole list. */
export async function closeFamily(app: PreviewPage) {
  await app.pressButton(app.t("common.back"));
  await app.pressButton(app.t("common.closeSearch"));
}

export async function setKeep(app: PreviewPage, name: string) {
  await app.pressButton(app.t("families.member.select", { name }));
  await app.waitForText(app.t("families.edited.setKeep"));
}

export async function pressMenuAction(app: PreviewPage, label: string) {
  await app.pressButton(app.t("common.moreActions"));
  await app.pressButton(matchPrefix(label));
}
