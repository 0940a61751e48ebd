import type { Download } from "@playwright/test";
import { pressMenuAction } from "./familiesSteps";
import type { PreviewPage } from "./PreviewPage";

/** Opens Export from the Families screen. */
export function openExport(app: PreviewPage) {
  return pressMenuAction(app, app.t("families.menu.export"));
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
