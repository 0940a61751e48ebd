import { openExport, pressShareButton } from "../support/exportSteps";
import { matchPrefix } from "../support/familiesSteps";
import { test } from "../support/fixtures";
import type { PreviewPage } from "../support/PreviewPage";

async function openContractsExport(app: PreviewPage) {
  await app.scanSample("Contracts");
  await openExport(app);
  await app.waitForText(app.t("export.formats.title"));
}

async function openSavedAudit(app: PreviewPage, content: string) {
  const chooser = app.page.waitForEvent("filechooser");
  await app.pressButton(matchPrefix(app.t("export.savedAudit.title")));
  const buffer = Buffer.from(content);
  await (
    await chooser
  ).setFiles({ name: "audit.pdf", mimeType: "application/pdf", buffer });
}

test("formats, done and earlier exports @main", async ({ app }) => {
  await openContractsExport(app);
  await app.captureState("export-formats");

  await pressShareButton(app, app.t("export.start"));
  await app.waitForText(app.t("export.done.message"));
  await app.captureState("export-done");

  await app.pressButton(app.t("common.done"));
  await app.getText(app.t("export.savedAudit.title")).scrollIntoViewIfNeeded();
  await app.captureState("export-earlier");

  for (const format of ["PDF", "CSV", "JSON"]) {
    await app.getControl("checkbox", matchPrefix(format)).click();
  }
  await app.waitForText(app.t("export.hints.noFormat"));
  await app.captureState("export-no-format");
});

test("working, cancelled and failed @main", async ({ app }) => {
  await openContractsExport(app);
  await app.runPreviewControl("Export stalls");
  await app.pressButton(app.t("export.start"));
  await app.waitForText(/^80\s?%$/);
  await app.captureState("export-working");

  await app.pressButton(app.t("common.cancel"));
  await app.runPreviewControl("Export works");
  // Hovering waits until the snackbar has stopped moving.
  await app.getText(app.t("export.cancelled")).hover();
  await app.captureState("export-cancelled");

  await app.runPreviewControl("Export storage is full");
  await app.pressButton(app.t("export.start"));
  await app.waitForText(app.t("export.backToFormats"));
  await app.captureState("export-failed");
});

test("PDF preview @main", async ({ app }) => {
  await openContractsExport(app);
  await app.runPreviewControl("Export stalls");
  await app.pressButton(matchPrefix(app.t("export.preview.open")));
  await app.waitForText(/^100\s?%$/);
  await app.captureState("export-preview-preparing");

  await app.runPreviewControl("Export works");
  await app.page.getByTestId("pdf-page-2").waitFor();
  await app.captureState("export-preview");

  await app.pressButton(app.t("common.back"));
  await openSavedAudit(app, "not a PDF");
  await app.waitForText(app.t("export.preview.unreadable.title"));
  await app.captureState("export-preview-unreadable");
});

test("loading and failure", async ({ app }) => {
  await app.scanSample("Contracts");
  await app.runPreviewControl("Database stalls");
  await openExport(app);
  await app.getControl("progressbar", app.t("common.loading")).waitFor();
  await app.captureState("export-loading");

  await app.runPreviewControl("Database fails");
  await app.waitForText(app.t("common.failureTitle"));
  await app.captureState("export-load-failed");
});

test("batch export @main", async ({ app }) => {
  await app.runPreviewControl("Unlock Pro now");
  await app.pressButton(app.t("projects.batchExport"));
  await app.waitForText(app.t("export.batch.empty.title"));
  await app.captureState("export-batch-empty");
  await app.pressButton(app.t("common.back"));

  for (const sampleName of ["Contracts", "Thesis", "Recipes"]) {
    await app.scanSample(sampleName);
    await app.pressButton(app.t("common.back"));
  }
  await app.pressButton(app.t("projects.batchExport"));
  await app.getControl("checkbox", matchPrefix("Recipes")).click();
  await app.captureState("export-batch");

  await pressShareButton(app, app.t("export.batch.start", { projectCount: 2 }));
  await app.waitForText(app.t("export.done.message"));
  await app.captureState("export-batch-done");
});
