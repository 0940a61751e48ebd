import escapeRegExp from "lodash/escapeRegExp";
import type { PreviewPage } from "./PreviewPage";

const PLACEHOLDER = "987";

/** Matches a translation with any value in place of PLACEHOLDER. */
function matchAnyValue(text: string): RegExp {
  return new RegExp(`^${escapeRegExp(text).replace(PLACEHOLDER, ".+")}$`);
}

const ANY_COUNT = { count: Number(PLACEHOLDER) };

/** From Families to a plan that has moves. */
export async function openPlan(app: PreviewPage) {
  await app.pressButton(app.t("families.buildPlan"));
  await app.getControl("button", app.t("plan.confirmMove")).waitFor();
}

/** Gives both confirmations of a plan with several moves. */
export async function confirmMove(app: PreviewPage) {
  await app.pressButton(app.t("plan.confirmMove"));
  await app.pressButton(
    matchAnyValue(app.t("plan.confirmation.confirm", ANY_COUNT)),
  );
}

export function waitForMoveResult(app: PreviewPage) {
  return app
    .getText(app.t("plan.result.viewHistory"))
    .waitFor({ timeout: 90_000 });
}

/** From Families to the move result. */
export async function moveFiles(app: PreviewPage) {
  await openPlan(app);
  await confirmMove(app);
  await waitForMoveResult(app);
}

/** From the move result to History. */
export async function openHistory(app: PreviewPage) {
  await app.getText(app.t("plan.result.viewHistory")).click();
  await app.getControl("button", app.t("common.search")).waitFor();
}

/** On History, presses Restore in the row of `fileName`. */
export function restoreFile(app: PreviewPage, fileName: string) {
  const action = app.t("history.action.restore");
  return app.pressButton(
    app.t("history.action.forTarget", { action, name: fileName }),
  );
}

/** On History, asks to restore the oldest listed batch. */
export function pressRestoreAll(app: PreviewPage) {
  const action = app.t("history.action.restoreAll");
  return app.pressButton(
    matchAnyValue(
      app.t("history.action.forTarget", { action, name: PLACEHOLDER }),
    ),
  );
}

export function confirmRestore(app: PreviewPage) {
  return app.pressButton(
    matchAnyValue(app.t("history.confirmation.confirm", ANY_COUNT)),
  );
}
