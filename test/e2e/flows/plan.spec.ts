import { expect, test } from "../support/fixtures";
import {
  confirmMove,
  openHistory,
  openPlan,
  waitForMoveResult,
} from "../support/planSteps";
import type { PreviewPage } from "../support/PreviewPage";

const MAX_MOUNTED_BUTTON_COUNT = 200;

/** Scrolls about a thousand rows past the first button named `name`. */
async function scrollPastButton(app: PreviewPage, name: RegExp) {
  const button = app.page.getByRole("button", { name }).first();
  const label = await button.getAttribute("aria-label");
  await button.hover();
  await app.page.mouse.wheel(0, 60_000);
  await expect(app.getControl("button", label!)).toBeHidden();
}

async function expectFewMountedRows(app: PreviewPage) {
  const buttonCount = await app.page.locator('[role="button"]').count();
  expect(buttonCount).toBeLessThan(MAX_MOUNTED_BUTTON_COUNT);
}

test("the plan and history of 20,000 files mount only nearby rows", async ({
  app,
}) => {
  test.slow();
  await app.scanSample("Shared drive");

  await openPlan(app);
  await scrollPastButton(app, /, stays$/);
  await expectFewMountedRows(app);

  await confirmMove(app);
  await waitForMoveResult(app);
  await openHistory(app);
  await scrollPastButton(app, /^Restore: /);
  await expectFewMountedRows(app);
});

test("the plan, result and history have no serious axe finding", async ({
  app,
}) => {
  await app.scanSample("Contracts");
  await app.runPreviewControl("Occupy a path in Review");
  await app.runPreviewControl("Edit a file that will move");

  await openPlan(app);
  await app.expectNoSeriousAxeFindings();
  await confirmMove(app);
  await waitForMoveResult(app);
  await app.expectNoSeriousAxeFindings();
  await openHistory(app);
  await app.expectNoSeriousAxeFindings();
});

test("a double click on the second confirmation moves the files once", async ({
  app,
}) => {
  await app.scanSample("Contracts");
  await openPlan(app);
  await app.pressButton("Confirm move");

  await app.getControl("button", /^Move \d+ files$/).dblclick();

  await app.waitForText(/^\d+ files moved$/);
  await openHistory(app);
  await expect(app.page.getByRole("button", { name: /^Today, / })).toHaveCount(
    1,
  );
});
