import {
  closeFamily,
  matchPrefix,
  openFamily,
  setKeep,
} from "../support/familiesSteps";
import { test } from "../support/fixtures";
import { moveFiles } from "../support/planSteps";
import type { PreviewPage } from "../support/PreviewPage";

function pressRow(app: PreviewPage, title: string) {
  return app.pressButton(matchPrefix(`${title}, `));
}

test("free, language and appearance @main", async ({ app }) => {
  await app.pressButton(app.t("projects.settings"));
  await app.waitForText(app.t("settings.memory.locked"));
  await app.captureState("settings-free");
  await app.expectNoSeriousAxeFindings();

  await pressRow(app, app.t("settings.language.title"));
  await app.captureState("settings-language");
  await app.pressButton(app.t("common.close"));

  await pressRow(app, app.t("settings.appearance.title"));
  await app.captureState("settings-appearance");
  await app.pressButton(app.t("common.close"));

  await app.getText(/^Sheaf \d/).scrollIntoViewIfNeeded();
  await app.captureState("settings-end");
});

test("Pro, weights and clear memory @main", async ({ app }) => {
  await app.runPreviewControl("Unlock Pro now");
  await app.scanSample("Contracts");
  await openFamily(app, "Rahmenvertrag");
  await setKeep(app, "Rahmenvertrag Entwurf.pdf");
  await closeFamily(app);
  await app.pressButton(app.t("common.back"));
  await app.pressButton(app.t("projects.settings"));
  await app.waitForText(`${app.t("settings.memory.markers.draft")} +2`);
  await app.captureState("settings-pro");

  await pressRow(app, app.t("settings.clearMemory.title"));
  await app.captureState("settings-clear-memory");

  await app.pressButton(app.t("settings.clearMemory.confirm"));
  await app.waitForText(app.t("settings.memory.empty"));
  await app.captureState("settings-memory-cleared");

  await app.page.getByRole("switch").click();
  await app.waitForText(app.t("settings.memory.off"));
  await app.captureState("settings-memory-off");

  await app.runPreviewControl("Database fails");
  await app.page.getByRole("switch").click();
  await app.waitForText(app.t("settings.memory.loadFailed"));
  await app.captureState("settings-memory-failure");
});

test("remove a project @main", async ({ app }) => {
  await app.scanSample("Contracts");
  await app.pressButton(app.t("common.back"));
  await app.pressButton(app.t("projects.settings"));
  await pressRow(app, app.t("settings.removeProject.title"));
  await app.captureState("settings-remove-choose");

  await pressRow(app, "Contracts");
  await app.waitForText(app.t("settings.removeProject.message"));
  await app.captureState("settings-remove-confirm");
});

test("remove a project with staged files @main", async ({ app }) => {
  await app.scanSample("Contracts");
  await moveFiles(app);
  await app.pressButton(app.t("common.close"));
  await app.pressButton(app.t("common.back"));
  await app.pressButton(app.t("projects.settings"));
  await pressRow(app, app.t("settings.removeProject.title"));
  await pressRow(app, "Contracts");
  await app.waitForText(app.t("settings.removeProject.freeProjectUsed"));
  await app.captureState("settings-remove-staged");
});

test("failure", async ({ app }) => {
  await app.waitForText(app.t("projects.empty.firstIsFree"));
  await app.runPreviewControl("Database fails");
  await app.pressButton(app.t("projects.settings"));
  await app.waitForText(app.t("common.failureTitle"));
  await app.captureState("settings-failure");
});
