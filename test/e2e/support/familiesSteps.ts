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

/** Drags a member's card sideways by `distance` points, and holds it there. */
export async function dragCard(
  app: PreviewPage,
  name: string,
  distance: number,
) {
  const card = app.getControl("button", matchPrefix(`${name}, `));
  await card.hover();
  const { x, y, width, height } = (await card.boundingBox())!;
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2 + distance, y + height / 2, {
    steps: 10,
  });
}
