// Exports the production Android and iOS bundles and fails if either holds development code.
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import accounts from "../dev/accounts.json";

const OUTPUT_DIRECTORY = "build/release";
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|scripts)\//;

function exportBundles() {
  const platformOptions = ["--platform", "android", "--platform", "ios"];
  execFileSync("npx", ["expo", "export", ...platformOptions, "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
    env: { BAGIYA_API_URL: "https://api.example.org", ...process.env, EXPO_OFFLINE: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

function checkBundle(platform, { bundle, assets }) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  if (!sources.includes("/App.js")) {
    throw new Error(`The ${platform} source map does not list /App.js, so its paths cannot be checked`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${developmentSources.join(", ")}`);
  }
  const bytecode = readFileSync(bundlePath);
  if (Object.values(accounts).some(({ password }) => bytecode.includes(password))) {
    throw new Error(`The ${platform} bundle holds a password from dev/accounts.json`);
  }
  const assetPaths = new Set(assets.map((asset) => path.join(OUTPUT_DIRECTORY, asset.path)));
  const assetByteCount = [...assetPaths].reduce((sum, assetPath) => sum + statSync(assetPath).size, 0);
  const formatSize = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;
  console.log(`${platform}: bundle ${formatSize(bytecode.length)}, fonts and images ${formatSize(assetByteCount)}`);
}

exportBundles();
const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8"));
for (const platform of ["android", "ios"]) {
  checkBundle(platform, fileMetadata[platform]);
}
