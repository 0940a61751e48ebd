import { readFileSync } from "node:fs";
import { unzipSync } from "fflate";
import { openExport, pressShareButton } from "../support/exportSteps";
import { closeFamily, openFamily, setKeep } from "../support/familiesSteps";
import { expect, test } from "../support/fixtures";
import {
  openHistory,
  openPlan,
  restoreFile,
  waitForMoveResult,
} from "../support/planSteps";
import type { PreviewPage } from "../support/PreviewPage";

async function expectAccessibleScreen(app: PreviewPage, text: string | RegExp) {
  await app.waitForText(text);
  await app.expectNoSeriousAxeFindings();
  await app.expectLargeTouchTargets();
}

async function downloadZip(app: PreviewPage, buttonName: string | RegExp) {
  const download = await pressShareButton(app, buttonName);
  return unzipSync(readFileSync(await download.path()));
}

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(colorScheme, () => {
    // Axe measures contrast wrongly in the middle of a fade.
    test.use({ colorScheme, reducedMotion: "reduce" });

    test("from a first scan to a restore, a purchase and a batch export", async ({
      app,
    }) => {
      test.slow();

      await test.step("scan", async () => {
        await expectAccessibleScreen(app, "No projects yet");
        await app.scanSample("Contracts");
        await expectAccessibleScreen(app, "Build plan");
      });

      await test.step("correct a suggestion", async () => {
        await openFamily(app, "Budget");
        await expectAccessibleScreen(app, "contains ‘final’ +25");
        await setKeep(app, "Budget v3.xlsx");
        await closeFamily(app);
        await app.waitForText("Changed by you");
      });

      await test.step("confirm twice and move", async () => {
        await openPlan(app);
        await expectAccessibleScreen(app, "Cleanup plan");
        await app.pressButton("Confirm move");
        await expectAccessibleScreen(app, /^Move \d+ files to Review\?$/);
        await app.pressButton(/^Move \d+ files$/);
        await waitForMoveResult(app);
        await expectAccessibleScreen(app, /^\d+ files moved$/);
      });

      await test.step("restore a file", async () => {
        await openHistory(app);
        await expectAccessibleScreen(app, "Restore all");
        await restoreFile(app, "Board deck rev2.pptx");
        await app.waitForText("1 file restored");
        await app.pressButton("Back");
      });

      await test.step("export the audit", async () => {
        await openExport(app);
        await expectAccessibleScreen(app, "Formats");
        const entries = await downloadZip(app, "Export and share");
        const [, json] = Object.entries(entries).find(([name]) =>
          name.endsWith(".json"),
        )!;
        expect(JSON.parse(new TextDecoder().decode(json)).files).toEqual(
          expect.arrayContaining([
            expect.objectContaining({ file: "Budget v3.xlsx", role: "keep" }),
            expect.objectContaining({
              file: "Budget FINAL.xlsx",
              moveState: "moved",
            }),
            expect.objectContaining({
              file: "Board deck rev2.pptx",
              moveState: "restored",
            }),
          ]),
        );
        await app.pressButton("Back");
        await app.pressButton("Back");
      });

      await test.step("buy Pro for a second project", async () => {
        await expectAccessibleScreen(app, "Exported");
        await app.pressButton("New project");
        await expectAccessibleScreen(app, "Buy for $9.99");
        await app.pressButton("Buy for $9.99");
        await app.pickSample("Thesis");
        await app.waitForText("Build plan");
        await app.pressButton("Back");
      });

      await test.step("export both projects", async () => {
        await app.pressButton("Batch export");
        await expectAccessibleScreen(app, "Formats");
        const entries = await downloadZip(app, "Export 2 projects");
        expect(
          Object.keys(entries).filter((name) => name.endsWith(".pdf")),
        ).toHaveLength(2);
        await app.pressButton("Back");
      });

      await test.step("open Settings", async () => {
        await app.pressButton("Settings");
        await expectAccessibleScreen(app, "Decision memory");
      });
    });
  });
}
