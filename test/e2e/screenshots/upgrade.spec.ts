import { STORE_TIMEOUT_MS } from "../../../src/application/billing/withStoreTimeout";
import { matchPrefix } from "../support/familiesSteps";
import { test } from "../support/fixtures";
import type { PreviewPage } from "../support/PreviewPage";

function getBuyLabel(app: PreviewPage): string {
  return app.t("upgrade.buy", { price: "$9.99" });
}

async function buyProduct(app: PreviewPage, previewControl: string) {
  await app.runPreviewControl(previewControl);
  await app.pressButton(getBuyLabel(app));
}

test("price and purchase outcomes @main", async ({ app }) => {
  await app.runPreviewControl("Store is slow");
  await app.pressButton(app.t("projects.batchExport"));
  await app.waitForText(app.t("upgrade.loadingPrice"));
  await app.captureState("upgrade-loading-price");

  await app.runPreviewControl("Store is offline");
  await app.waitForText(app.t("errors.storeUnreachable"));
  await app.captureState("upgrade-offline");

  await app.runPreviewControl("Purchase succeeds");
  await app.pressButton(app.t("common.tryAgain"));
  await app.waitForText(getBuyLabel(app));
  await app.captureState("upgrade-ready");
  await app.expectNoSeriousAxeFindings();

  await app.pressButton(app.t("upgrade.restore"));
  await app.waitForText(app.t("upgrade.notice.nothingToRestore"));
  await app.captureState("upgrade-nothing-to-restore");

  await buyProduct(app, "Purchase is refused");
  await app.waitForText(app.t("errors.purchaseRefused"));
  await app.captureState("upgrade-refused");

  await buyProduct(app, "Purchase is pending");
  await app.waitForText(app.t("upgrade.notice.pending"));
  await app.captureState("upgrade-pending");
});

test("buying, timeout and a late purchase @main", async ({ app }) => {
  await app.page.clock.install();
  await app.pressButton(app.t("projects.settings"));
  await app.pressButton(matchPrefix(app.t("upgrade.title")));
  await app.waitForText(getBuyLabel(app));

  await buyProduct(app, "Store is slow");
  await app.waitForText(app.t("upgrade.waitingForStore"));
  await app.captureState("upgrade-buying");

  await app.page.clock.fastForward(STORE_TIMEOUT_MS);
  await app.waitForText(app.t("errors.storeTimeout"));
  await app.captureState("upgrade-timeout");

  await app.runPreviewControl("Purchase succeeds");
  await app.waitForText(app.t("upgrade.owned.title"));
  await app.captureState("upgrade-owned");
});
