import { expect, test } from "../support/fixtures";
import {
  confirmMove,
  moveFiles,
  openPlan,
  waitForMoveResult,
} from "../support/planSteps";

test("plan and result @main", async ({ app }) => {
  await app.scanSample("Contracts");
  await openPlan(app);
  await app.captureState("plan-both-panes");

  await app.getControl("checkbox", app.t("plan.onlyMoves")).click();
  await app.captureState("plan-only-moves");

  await app.pressButton(app.t("plan.confirmMove"));
  await app.waitForText(app.t("plan.confirmation.freeProject"));
  await app.captureState("plan-confirmation");
  await app.pressButton(app.t("common.cancel"));

  await app.runPreviewControl("Edit a file that will move");
  await confirmMove(app);
  await waitForMoveResult(app);
  await app.captureState("result-some-failed");
});

test("collision, divider and directories @main", async ({ app }) => {
  await app.scanSample("Contracts");
  await app.runPreviewControl("Occupy a path in Review");
  await openPlan(app);
  await app.waitForText(app.t("plan.file.existingNote"));
  await app.captureState("plan-collision");

  const divider = app.getControl("slider", app.t("plan.panes.divider"));
  await divider.hover();
  await app.page.mouse.down();
  await app.page.mouse.move(0, 200, { steps: 10 });
  await app.page.mouse.up();
  await expect(divider).not.toHaveAttribute("aria-valuenow", "50");
  await app.captureState("plan-divider-dragged");
  await divider.click();
  await expect(divider).toHaveAttribute("aria-valuenow", "50");

  await app.pressButton(app.t("plan.panes.collapseAll"));
  await app.pressButton(app.t("plan.directory.actions", { name: "Clients" }));
  await app.waitForText(app.t("plan.directory.leaveAlone"));
  await app.captureState("plan-directory-menu");
  await app.getText(app.t("plan.directory.leaveAlone")).click();
  await app.getText(app.t("families.edited.keepDirectory")).hover();
  await app.captureState("plan-left-alone");
});

test("nothing to move @main", async ({ app }) => {
  await app.scanSample("Contracts");
  await moveFiles(app);
  await app.captureState("result-all-moved");

  await app.pressButton(app.t("common.close"));
  await app.pressButton(app.t("families.buildPlan"));
  await app.waitForText(app.t("plan.empty.title"));
  await app.captureState("plan-nothing-to-move");
});

test("moving and stopped @main", async ({ app }) => {
  await app.scanSample("Contracts");
  await openPlan(app);
  await app.runPreviewControl("Slow storage");
  await confirmMove(app);
  await app.waitForText("Board deck rev3.pptx");
  await app.captureState("plan-moving");

  await app.pressButton(app.t("plan.batch.stop"));
  await waitForMoveResult(app);
  await app.captureState("result-stopped");
});

test("none moved", async ({ app }) => {
  await app.scanSample("Contracts");
  await app.runPreviewControl("Read-only storage");
  await moveFiles(app);
  await app.captureState("result-none-moved");
});

test("access lost during the move", async ({ app }) => {
  await app.scanSample("Contracts");
  await app.runPreviewControl("Revoke access at the fifth move");
  await openPlan(app);
  await confirmMove(app);
  await app.pressButton(app.t("projects.pickAgain.decline"));
  await waitForMoveResult(app);
  await app.captureState("result-access-lost");
});

test("loading", async ({ app }) => {
  await app.scanSample("Recipes");
  await app.runPreviewControl("Database stalls");
  await app.pressButton(app.t("families.buildPlan"));
  await app.getControl("progressbar", app.t("common.loading")).waitFor();
  await app.captureState("plan-loading");
});

test("failure", async ({ app }) => {
  await app.scanSample("Recipes");
  await app.runPreviewControl("Database fails");
  await app.pressButton(app.t("families.buildPlan"));
  await app.waitForText(app.t("common.failureTitle"));
  await app.captureState("plan-failure");
});
