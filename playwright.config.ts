import { execSync } from "node:child_process";
import { defineConfig } from "@playwright/test";

const PORT = 8090;

/** Set it to test a preview that is already running, such as `npm run dev`. */
const previewUrl = process.env.PREVIEW_URL;

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync("command -v chromium || command -v chromium-browser")
    .toString()
    .trim();

const PHONE = { width: 390, height: 844 };

// The states tagged @main are also captured at other sizes, with large
// text and in German.
const SCREENSHOT_VARIANTS = [
  { name: "light", use: {} },
  { name: "dark", use: { colorScheme: "dark" as const } },
  {
    name: "small",
    grep: /@main/,
    use: { viewport: { width: 320, height: 568 } },
  },
  {
    name: "tablet",
    grep: /@main/,
    use: { viewport: { width: 1024, height: 768 } },
  },
  {
    name: "landscape",
    grep: /@main/,
    use: { viewport: { width: 844, height: 390 } },
  },
  { name: "large-text", grep: /@main/, use: {} },
  { name: "german", grep: /@main/, use: { locale: "de-DE" } },
];

export default defineConfig({
  outputDir: `artifacts/playwright/${process.ppid}`,
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: PHONE,
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 30_000,
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e/flows" },
    ...SCREENSHOT_VARIANTS.map(({ name, grep, use }) => ({
      name: `screenshots-${name}`,
      testDir: "test/e2e/screenshots",
      grep,
      use: { ...use, deviceScaleFactor: 2, reducedMotion: "reduce" as const },
    })),
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run dev -- --no-dev --port ${PORT}`,
        port: PORT,
        timeout: 300_000,
      },
});
