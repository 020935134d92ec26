import { execFileSync } from "node:child_process";
import fs from "node:fs/promises";
import path from "node:path";

/** Taps `control` and returns the bytes of the file that the preview shares as a download. */
export async function getSharedBytes({ page }, control) {
  const [download] = await Promise.all([page.waitForEvent("download"), control.click()]);
  return fs.readFile(await download.path());
}

/**
 * Prints the shared document with Chromium, which is also Android's print engine, and renders its pages to
 * build/documents/<name>-<page>.png. Returns the text of each page and the output of pdfinfo and pdffonts.
 */
export async function printSharedDocument(phone, control, name) {
  const html = await getSharedBytes(phone, control);
  const filePrefix = path.resolve("build/documents", name);
  const pdfPath = `${filePrefix}.pdf`;
  const page = await phone.page.context().newPage();
  await page.setContent(html.toString());
  await page.pdf({ path: pdfPath, preferCSSPageSize: true });
  await page.close();

  const runTool = (command, ...args) => execFileSync(command, args, { encoding: "utf8" });
  runTool("pdftoppm", "-png", "-r", "70", pdfPath, filePrefix);
  return {
    pageTexts: runTool("pdftotext", "-layout", pdfPath, "-").split("\f").slice(0, -1),
    information: runTool("pdfinfo", pdfPath),
    fonts: runTool("pdffonts", pdfPath),
  };
}
