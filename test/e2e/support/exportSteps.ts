import type { Download } from "@playwright/test";
import type { PreviewPage } from "./PreviewPage";

/** Matches a row whose accessible name starts with `title`. */
export function getRowName(title: string): RegExp {
  return new RegExp(`^${title}`);
}

/** Opens Export from the Families screen. */
export async function openExport(app: PreviewPage) {
  await app.pressButton(app.t("common.moreActions"));
  await app.pressButton(getRowName(app.t("families.menu.export")));
}

/** Presses a button that shares, and returns the file that the preview downloads. */
export async function pressShareButton(
  app: PreviewPage,
  name: string | RegExp,
): Promise<Download> {
  const download = app.page.waitForEvent("download");
  await app.pressButton(name);
  return download;
}
