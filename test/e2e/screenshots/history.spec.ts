import { pressMenuAction } from "../support/familiesSteps";
import { test } from "../support/fixtures";
import {
  confirmRestore,
  moveFiles,
  openHistory,
  pressRestoreAll,
  restoreFile,
} from "../support/planSteps";

test("record states @main", async ({ app }) => {
  await app.scanSample("Contracts");
  await app.runPreviewControl("Edit a file that will move");
  await moveFiles(app);
  await openHistory(app);
  await restoreFile(app, "Statement of work v2.docx");
  await app.getText(app.t("history.summary.restored", { count: 1 })).hover();
  await app.captureState("history-batch");

  await app.getText("Statement of work v1.docx").click();
  await app.waitForText(app.t("history.details.originalPath"));
  await app.captureState("history-details");
  await app.pressButton(app.t("common.close"));

  await app.runPreviewControl("Occupy a moved file's path");
  await app.runPreviewControl("Take a file out of Review");
  await pressRestoreAll(app);
  await app.captureState("history-confirmation");
  await confirmRestore(app);
  await app.waitForText(app.t("history.status.pathUnavailable"));
  await app.waitForText(app.t("history.action.show"));
  await app.captureState("history-cannot-restore-and-missing");

  await app.getText(app.t("history.status.pathUnavailable")).click();
  await app.waitForText(app.t("history.details.originalPath"));
  await app.captureState("history-details-cannot-restore");
});

test("several batches and search", async ({ app }) => {
  await app.scanSample("Contracts");
  await moveFiles(app);
  await openHistory(app);
  await pressRestoreAll(app);
  await confirmRestore(app);
  await app.waitForText(
    app.t("history.status.restored", { directory: "Board" }),
  );
  await app
    .getControl("button", app.t("plan.batch.stop"))
    .waitFor({ state: "hidden" });
  await app.pressButton(app.t("common.back"));
  await moveFiles(app);
  await openHistory(app);
  await app.page.getByRole("button", { expanded: true }).click();
  await app.captureState("history-collapsed");

  await app.pressButton(app.t("common.search"));
  const searchField = app.getControl("searchbox", app.t("history.search"));
  await searchField.fill("budget");
  await app.waitForText("Budget v2.xlsx");
  await app.captureState("history-search");

  await searchField.fill("mortgage");
  await app.waitForText(app.t("history.noMatch.title"));
  await app.captureState("history-no-match");
});

test("restoring @main", async ({ app }) => {
  await app.scanSample("Contracts");
  await moveFiles(app);
  await openHistory(app);
  await app.runPreviewControl("Stall the fifth move");
  await pressRestoreAll(app);
  await confirmRestore(app);
  await app.page
    .locator('[role="progressbar"]:not([aria-valuenow="0"])')
    .first()
    .waitFor();
  await app.captureState("history-restoring");
});

test("empty, failure and loading", async ({ app }) => {
  await app.scanSample("Recipes");
  await pressMenuAction(app, app.t("families.menu.history"));
  await app.waitForText(app.t("history.empty.title"));
  await app.captureState("history-empty");

  await app.pressButton(app.t("common.back"));
  await app.runPreviewControl("Database fails");
  await pressMenuAction(app, app.t("families.menu.history"));
  await app.waitForText(app.t("common.failureTitle"));
  await app.captureState("history-failure");

  await app.runPreviewControl("Database stalls");
  await app.pressButton(app.t("common.tryAgain"));
  await app.getControl("progressbar", app.t("common.loading")).waitFor();
  await app.captureState("history-loading");
});
