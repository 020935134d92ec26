const { defineConfig } = require("@playwright/test");
const { execFileSync } = require("node:child_process");

const findChromium = () =>
  execFileSync("sh", ["-c", "command -v chromium || command -v chromium-browser"]).toString().trim();

module.exports = defineConfig({
  globalSetup: "./test/e2e/support/servePreview.js",
  outputDir: "build/testResults",
  reporter: "list",
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "test/screenshots", timeout: 600_000 },
  ],
});
