import { openExport, pressShareButton } from "../support/exportSteps";
import { test } from "../support/fixtures";
import { confirmMove, moveFiles, openPlan } from "../support/planSteps";

test("empty @main", async ({ app }) => {
  await app.waitForText(app.t("projects.empty.firstIsFree"));
  await app.captureState("projects-empty");
});

test("access denied", async ({ app }) => {
  await app.startScan("Locked");
  await app.waitForText(app.t("errors.accessDenied"));
  await app.captureState("projects-access-denied");
});

test("Android hint", async ({ app }) => {
  await app.runPreviewControl("Relaunch as Android");
  await app.pressButton(app.t("projects.chooseDirectory"));
  await app.waitForText(app.t("projects.pickerHint.title"));
  await app.captureState("projects-android-hint");
});

test("free project in progress, menu and rename", async ({ app }) => {
  await app.scanSample("Contracts");
  await app.pressButton(app.t("common.back"));
  await app.pressButton(app.t("projects.newProject"));
  await app.waitForText(app.t("projects.freeInProgress.title"));
  await app.captureState("projects-free-in-progress");
  await app.pressButton(app.t("common.close"));
  await app.pressButton(app.t("projects.actionsFor", { name: "Contracts" }));
  await app.captureState("projects-menu");
  await app.pressButton(app.t("projects.menu.rename"));
  await app.captureState("projects-rename");
  await app.getControl("textbox", app.t("projects.rename.field")).fill(" ");
  await app.pressButton(app.t("common.save"));
  await app.waitForText(app.t("errors.invalidProjectName"));
  await app.captureState("projects-rename-error");
});

test("pick the folder again", async ({ app }) => {
  await app.scanSample("Contracts");
  await app.runPreviewControl("Revoke access");
  await app.pressButton(app.t("common.back"));
  await app.pressButton(app.t("projects.actionsFor", { name: "Contracts" }));
  await app.pressButton(new RegExp(`^${app.t("common.scanAgain")}`));
  await app.waitForText(
    app.t("projects.pickAgain.title", { directoryName: "Contracts" }),
  );
  await app.captureState("pick-again-prompt");
  await app.pressButton(app.t("projects.pickAgain.choose"));
  await app.pickSample("Recipes");
  await app.waitForText(app.t("projects.pickAgain.mismatchTitle"));
  await app.captureState("pick-again-different");
  await app.runPreviewControl("Database stalls");
  await app.pressButton(app.t("projects.pickAgain.choose"));
  await app.pickSample("Recipes");
  await app.captureState("pick-again-checking");
  await app.runPreviewControl("Database works");
  await app.pressButton(app.t("projects.pickAgain.decline"));
  await app.waitForText(app.t("scan.outcomes.accessLost"));
  await app.captureState("scan-access-lost");
});

test("loading and failure", async ({ app }) => {
  await app.waitForText(app.t("projects.empty.title"));
  await app.runPreviewControl("Database stalls");
  await app.runPreviewControl("Relaunch");
  await app.getControl("progressbar", app.t("common.loading")).waitFor();
  await app.captureState("projects-loading");
  await app.runPreviewControl("Database fails");
  await app.waitForText(app.t("common.failureTitle"));
  await app.captureState("projects-failure");
});

test("list with each status @main", async ({ app }) => {
  await app.runPreviewControl("Unlock Pro now");
  await app.startScan("Empty");
  await app.pressButton(app.t("common.back"));
  await app.scanSample("Recipes");
  await openExport(app);
  await pressShareButton(app, app.t("export.start"));
  await app.pressButton(app.t("common.back"));
  await app.pressButton(app.t("common.back"));
  await app.scanSample("House purchase");
  await openPlan(app);
  await app.pressButton(app.t("common.back"));
  await app.pressButton(app.t("common.back"));
  await app.scanSample("Thesis");
  await moveFiles(app);
  await app.pressButton(app.t("common.done"));
  await app.scanSample("Contracts");
  await app.pressButton(app.t("common.back"));
  await app.waitForText(app.t("projects.status.scanned"));
  await app.captureState("projects-list");
});

for (const state of ["recovered", "waiting"] as const) {
  test(`interrupted move, ${state}`, async ({ app }) => {
    await app.scanSample("Contracts");
    await app.runPreviewControl("Stall the fifth move");
    await openPlan(app);
    await confirmMove(app);
    await app.waitForText(/^4$/);
    if (state === "waiting") await app.runPreviewControl("Revoke access");
    await app.runPreviewControl("Relaunch");
    await app.waitForText(app.t(`projects.recovery.${state}.title`));
    await app.captureState(`projects-recovery-${state}`);
  });
}
