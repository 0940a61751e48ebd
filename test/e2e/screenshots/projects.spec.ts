import { test } from "../support/fixtures";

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
