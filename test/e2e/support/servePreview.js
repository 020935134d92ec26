import express from "express";
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

const OUTPUT_DIRECTORY = path.resolve("build/preview");

/** Builds the browser preview and serves it at PREVIEW_URL, unless that already names a running Expo server. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  execFileSync("npx", ["expo", "export", "--platform", "web", "--output-dir", OUTPUT_DIRECTORY], {
    cwd: "dev",
    env: { ...process.env, EXPO_OFFLINE: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const server = express().use(express.static(OUTPUT_DIRECTORY)).listen(0, "127.0.0.1");
  await once(server, "listening");
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => void server.close();
}
