const { defineConfig } = require("@playwright/test");
const { execFileSync } = require("node:child_process");

// The headless shell needs a fraction of the full browser's CPU time.
const CHROMIUM_COMMANDS = ["chromium-headless-shell", "chromium", "chromium-browser"];

function findChromium() {
  const script = CHROMIUM_COMMANDS.map((command) => `command -v ${command}`).join(" || ");
  return execFileSync("sh", ["-c", script], { encoding: "utf8" }).trim();
}

module.exports = defineConfig({
  globalSetup: "./test/e2e/support/servePreview.js",
  outputDir: "build/testResults",
  reporter: "list",
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Font hinting rounds glyph advances, which gives text other widths than it has on a phone.
      args: ["--disable-gpu", "--font-render-hinting=none"],
    },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "test/screenshots", timeout: 600_000 },
  ],
});
