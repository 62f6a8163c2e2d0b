import { defineConfig } from "@playwright/test";
import which from "which";
import { EXPORT_PATHS, WEB_URL } from "./scripts/export-paths";

const executablePath =
  process.env.CHROMIUM_PATH ??
  ["chromium", "chromium-browser", "google-chrome"]
    .map((name) => which.sync(name, { nothrow: true }))
    .find((found) => found !== null);

export default defineConfig({
  testDir: "e2e",
  outputDir: EXPORT_PATHS.testResults,
  reporter: "list",
  timeout: 60_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "Asia/Jerusalem",
    screenshot: "only-on-failure",
    // With no browser on the PATH, as on macOS and Windows, take the installed Chrome.
    ...(executablePath ? { launchOptions: { executablePath } } : { channel: "chrome" }),
  },
  webServer: { command: "npm run -s serve", url: WEB_URL },
});
