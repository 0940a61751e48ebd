import {
  closeFamily,
  dragCard,
  matchPrefix,
  openFamily,
  pressMenuAction,
  setKeep,
} from "../support/familiesSteps";
import { expect, test } from "../support/fixtures";
import { moveFiles } from "../support/planSteps";
import type { PreviewPage } from "../support/PreviewPage";

function selectFilter(app: PreviewPage, filter: "lowConfidence" | "edited") {
  const label = app.t(`families.filter.${filter}`, { count: 0 });
  return app.getControl("radio", matchPrefix(label.replace(/0$/, ""))).click();
}

async function captureFamily(app: PreviewPage, label: string, state: string) {
  await openFamily(app, label);
  await app.captureState(state);
  await closeFamily(app);
}

async function stepToFamily(
  app: PreviewPage,
  direction: "next" | "previous",
  label: string,
) {
  // The app bar's heading comes first, and the family's label second.
  const heading = app.page.getByRole("heading").nth(1);
  while ((await heading.innerText()) !== label) {
    const currentLabel = await heading.innerText();
    await app.pressButton(app.t(`families.detail.${direction}`));
    await expect(heading).not.toHaveText(currentLabel);
  }
}

test("list, detail, edit and picker @main", async ({ app }) => {
  await app.scanSample("Contracts");
  await app.waitForText(app.t("families.stats.toMove"));
  await app.captureState("families-list");
  await app.pressButton(app.t("common.moreActions"));
  await app.captureState("families-menu");
  await app.pressButton(app.t("common.close"));

  await app.pressButton(/^Board deck, /);
  await stepToFamily(app, "next", "Invoice");
  await app.captureState("family-kept-for-a-reason");
  await stepToFamily(app, "previous", "NDA Northwind");
  await app.captureState("family-suggested");
  await setKeep(app, "NDA Northwind final.pdf");
  await app.captureState("family-changed-with-undo");
  await app.pressButton(
    app.t("families.action.forFile", {
      action: app.t("common.moreActions"),
      name: "NDA Northwind executed.pdf",
    }),
  );
  await app.captureState("family-member-menu");
  await app.pressButton(matchPrefix(app.t("families.action.moveToFamily")));
  await app.waitForText("Board deck rev4.pptx");
  await app.captureState("family-picker");
  await app.getControl("searchbox", app.t("families.search")).fill("terms");
  await app.getControl("button", /^Board deck, /).waitFor({ state: "hidden" });
  await app.captureState("family-picker-search");
});

test("filters, sort and search", async ({ app }) => {
  await app.scanSample("Contracts");
  await selectFilter(app, "lowConfidence");
  await app.captureState("families-filter-low-confidence");
  await selectFilter(app, "edited");
  await app.waitForText(app.t("families.noMatch.edited"));
  await app.captureState("families-filter-empty");
  await app.pressButton(app.t("families.noMatch.showAll"));
  await app.pressButton(app.t("families.sort.title"));
  await app.captureState("families-sort");
  await app.pressButton(app.t("common.close"));

  await app.pressButton(app.t("common.search"));
  const searchBox = app.getControl("searchbox", app.t("families.search"));
  await searchBox.fill("final");
  await app.getControl("button", /^Board deck, /).waitFor({ state: "hidden" });
  await app.captureState("families-search");
  await searchBox.fill("passport");
  await app.waitForText(app.t("families.noMatch.title"));
  await app.captureState("families-no-match");
});

test("swipe", async ({ app }) => {
  await app.scanSample("Contracts");
  await openFamily(app, "NDA Northwind");
  await dragCard(app, "NDA Northwind draft.pdf", -140);
  await app.captureState("family-swipe");
});

test("duplicates, directories and long names", async ({ app }) => {
  await app.scanSample("Contracts");
  await captureFamily(app, "Insurance certificate", "family-duplicates");
  await captureFamily(app, "Harbor lease", "family-several-directories");
  await captureFamily(
    app,
    "Master services agreement with data processing addendum",
    "family-long-names",
  );
});

test("edits, memory and new files", async ({ app }) => {
  await app.scanSample("Contracts");
  await app.runPreviewControl("Unlock Pro now");
  await openFamily(app, "NDA Northwind");
  await setKeep(app, "NDA Northwind final.pdf");
  await closeFamily(app);
  await openFamily(app, "Board deck");
  await setKeep(app, "Board deck rev3.pptx");
  await closeFamily(app);
  await selectFilter(app, "edited");
  await app.captureState("families-filter-edited");

  await app.runPreviewControl("Add a new version");
  await pressMenuAction(app, app.t("common.scanAgain"));
  await app.waitForText(app.t("families.newFiles.title"));
  await app.captureState("families-new-files");
  await captureFamily(app, "Board deck", "family-new-files");
  await captureFamily(app, "Budget", "family-memory-reason");
});

test("not downloaded and skipped files", async ({ app }) => {
  await app.scanSample("House purchase");
  await app.waitForText(app.t("families.notDownloaded.message"));
  await app.captureState("families-not-downloaded");
  await app.pressButton(app.t("families.notDownloaded.show"));
  await app.waitForText("Floor plan.pages");
  await app.captureState("families-skipped");
});

test("already in Review", async ({ app }) => {
  await app.scanSample("Contracts");
  await moveFiles(app);
  await app.pressButton(app.t("common.close"));
  await app.waitForText(app.t("families.tidy.title"));
  await app.captureState("families-after-move");
  await captureFamily(app, "NDA Northwind", "family-in-review");
});

test("nothing to clean up", async ({ app }) => {
  await app.scanSample("Recipes");
  await app.waitForText(app.t("families.tidy.noVersions"));
  await app.captureState("families-nothing-to-clean");
  await app.pressButton(app.t("families.noMatch.showSingles", { count: 4 }));
  await app.waitForText("Paella.pdf");
  await app.captureState("families-single-files");
  await pressMenuAction(app, app.t("families.skipped.title"));
  await app.waitForText(app.t("families.skipped.emptyMessage"));
  await app.captureState("families-skipped-none");
});

test("loading and failure", async ({ app }) => {
  const skeleton = app.getControl("progressbar", app.t("common.loading"));
  await app.scanSample("Contracts");
  await app.waitForText(app.t("families.stats.toMove"));
  await app.runPreviewControl("Database stalls");
  await app.pressButton(/^Budget, /);
  await skeleton.waitFor();
  await app.captureState("family-loading");
  await app.runPreviewControl("Database fails");
  await app.waitForText(app.t("common.failureTitle"));
  await app.captureState("family-failure");

  await app.runPreviewControl("Database works");
  await app.pressButton(app.t("common.back"));
  await app.pressButton(app.t("common.back"));
  await app.getControl("button", /^Contracts, /).waitFor();
  await app.runPreviewControl("Database stalls");
  await app.pressButton(/^Contracts, /);
  await skeleton.waitFor();
  await app.captureState("families-loading");
  await app.runPreviewControl("Database fails");
  await app.waitForText(app.t("common.failureTitle"));
  await app.captureState("families-failure");
});
