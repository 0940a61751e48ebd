import AxeBuilder from "@axe-core/playwright";
import {
  expect,
  type Locator,
  type Page,
  type TestInfo,
} from "@playwright/test";
import type { TFunction } from "i18next";
import { createTranslator } from "../../../src/common/translations/createTranslator";

import { doubleTextSize } from "./doubleTextSize";

// Long enough for a snackbar to fade in and for a list to measure its rows.
const SETTLE_MS = 300;
const MIN_TARGET_SIZE = 48;

type Role = Parameters<Page["getByRole"]>[0];

/** Drives the preview as a user does. */
export class PreviewPage {
  /** Translates into the browser's language, so one test serves them all. */
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    locale: string,
    private readonly testInfo: TestInfo,
  ) {
    this.t = createTranslator(locale).t;
  }

  /** A string matches the whole name. An open dialog's controls come last. */
  getControl(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  pressButton(name: string | RegExp) {
    return this.getControl("button", name).click();
  }

  async waitForText(text: string | RegExp) {
    await expect(this.getText(text)).toBeVisible();
  }

  /** Chooses a sample in the open stand-in picker. */
  pickSample(name: string) {
    return this.page
      .getByRole("dialog", { name: "Sample folders" })
      .getByRole("button", { name: new RegExp(`^${name}`) })
      .click();
  }

  /** Starts a scan from the Projects screen. */
  async startScan(sampleName: string) {
    const labels = [
      this.t("projects.chooseDirectory"),
      this.t("projects.newProject"),
    ];
    await this.pressButton(new RegExp(`^(${labels.join("|")})$`));
    await this.pickSample(sampleName);
  }

  /** Scans a sample from the Projects screen, and waits for Families. */
  async scanSample(sampleName: string) {
    await this.startScan(sampleName);
    await this.getControl("button", this.t("common.moreActions")).waitFor({
      timeout: 90_000,
    });
  }

  async runPreviewControl(label: string) {
    await this.pressButton("Preview controls");
    await this.pressButton(label);
    await expect(
      this.page.getByRole("dialog", { name: "Preview controls" }),
    ).toBeHidden();
  }

  async expectNoSeriousAxeFindings() {
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    const findings = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
    expect(findings).toEqual([]);
  }

  async expectLargeTouchTargets() {
    const smallControlNames = await this.page
      .locator(
        '[role="button"], [role="checkbox"], [role="radio"], [role="switch"]',
      )
      .filter({ visible: true })
      .evaluateAll(
        (controls, minSize) =>
          controls
            .filter((control) => {
              const { width, height } = control.getBoundingClientRect();
              return Math.round(Math.min(width, height)) < minSize;
            })
            .map((control) => control.ariaLabel ?? control.textContent),
        MIN_TARGET_SIZE,
      );
    expect(smallControlNames).toEqual([]);
  }

  /** Writes artifacts/screenshots/<variant>/<stateName>.png. */
  async captureState(stateName: string) {
    const variant = this.testInfo.project.name.replace("screenshots-", "");
    await this.page.mouse.move(0, 0);
    if (variant === "large-text") await this.page.evaluate(doubleTextSize);
    await this.page.waitForTimeout(SETTLE_MS);
    await this.page.screenshot({
      path: `artifacts/screenshots/${variant}/${stateName}.png`,
      style: ".preview-tab { display: none }",
    });
  }
}
