import { test } from "../support/fixtures";

test("each phase, and cancel @main", async ({ app }) => {
  await app.startScan("Slow drive");
  await app.waitForText(app.t("scan.titles.listing"));
  await app.captureState("scan-listing");
  await app.waitForText(
    new RegExp(app.t("scan.secondsLeft", { seconds: "\\d+" })),
  );
  await app.captureState("scan-hashing");
  await app.pressButton(app.t("common.cancel"));
  await app.waitForText(app.t("scan.outcomes.cancelled"));
  await app.captureState("scan-cancelled");
});

test("grouping", async ({ app }) => {
  await app.runPreviewControl("Grouping stalls");
  await app.startScan("Shared drive");
  await app.waitForText(app.t("scan.titles.grouping"));
  await app.captureState("scan-grouping");
});

test("over the limit, then empty", async ({ app }) => {
  await app.startScan("Whole backup");
  await app.waitForText(app.t("scan.outcomes.tooManyFiles"));
  await app.captureState("scan-too-many-files");
  await app.pressButton(app.t("scan.chooseOtherDirectory"));
  await app.pickSample("Empty");
  await app.waitForText(app.t("scan.outcomes.emptyDirectory"));
  await app.captureState("scan-empty");
});
