import { dragCard, openFamily } from "../support/familiesSteps";
import { expect, test } from "../support/fixtures";

const DRAFT = "NDA Northwind draft.pdf";
const MAX_MOUNTED_ROW_COUNT = 40;

for (const [direction, distance, role] of [
  ["right", 140, "Keep"],
  ["left", -140, "Also keep"],
] as const) {
  test(`a swipe ${direction} gives the role ${role}`, async ({ app }) => {
    await app.scanSample("Contracts");
    await openFamily(app, "NDA Northwind");

    await dragCard(app, DRAFT, distance);
    await app.page.mouse.up();

    await expect(
      app.getControl("button", new RegExp(`^${DRAFT}, .*, ${role},`)),
    ).toBeVisible();
  });
}

test("the list and a family have no serious axe finding", async ({ app }) => {
  await app.scanSample("Contracts");
  await app.waitForText("Board deck");
  await app.expectNoSeriousAxeFindings();

  await openFamily(app, "Invoice");
  await app.expectNoSeriousAxeFindings();
});

test("20,000 files mount only the visible rows", async ({ app }) => {
  const rows = app.page.getByRole("button", { name: /, [\d,]+ files, Keep / });
  const cards = app.page.getByRole("button", { name: / score, / });
  await app.scanSample("Shared drive");
  await app.pressButton("Sort families");
  await app.getControl("radio", /^Size/).click();
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);

  await rows.first().click();
  await cards.first().waitFor();
  expect(await cards.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
