import { test as base, expect } from "@playwright/test";
import { PreviewPage } from "./PreviewPage";

const LOCAL_URL_PATTERN = /^(blob:|data:|http:\/\/localhost[:/])/;
const FIRST_BUNDLE_TIMEOUT_MS = 300_000;

/** Every test fails on a console error or a request that leaves the machine. */
export const test = base.extend<{ app: PreviewPage }>({
  app: [
    async ({ page, locale }, provide, testInfo) => {
      const problems: string[] = [];
      page.on("pageerror", (error) => problems.push(error.message));
      page.on("console", (message) => {
        if (message.type() === "error") problems.push(message.text());
      });
      await page.route(
        (url) => !LOCAL_URL_PATTERN.test(url.href),
        (route) => {
          problems.push(`external request: ${route.request().url()}`);
          return route.abort();
        },
      );
      // An edit to the source must not reload the page during a test.
      await page.routeWebSocket(/\/(hot|message)/, () => {});
      await page.goto("/");

      await provide(new PreviewPage(page, locale ?? "en", testInfo));

      expect(problems).toEqual([]);
    },
    { timeout: FIRST_BUNDLE_TIMEOUT_MS },
  ],
});

export { expect };
