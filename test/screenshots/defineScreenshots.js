import { t } from "../../i18n";
import { expect, test } from "../e2e/support/fixtures";

const CAPTURED_LANGUAGES = (process.env.SCREENSHOT_LANGUAGES ?? "en,hi").split(",");
const CAPTURED_WIDTHS = (process.env.SCREENSHOT_WIDTHS ?? "320,412").split(",").map(Number);
const HEIGHT_TO_WIDTH_RATIO = 2.1;
// Sheets, snackbars and images give no signal when they have finished animating or loading.
const ANIMATION_WAIT_MS = 500;

async function resizeWindow(page, width, height = Math.round(width * HEIGHT_TO_WIDTH_RATIO)) {
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(ANIMATION_WAIT_MS);
}

async function captureAtEveryWidth({ page }, filePrefix, height) {
  await expect(page.getByRole("progressbar", { name: t("common.loading"), exact: true })).toHaveCount(0);
  // A sheet that is still animating when the viewport is resized stops at its position for the previous size.
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  for (const width of CAPTURED_WIDTHS) {
    await resizeWindow(page, width, height);
    await page.screenshot({ path: `${filePrefix}-${width}.png` });
  }
  // A tall sheet does not follow a shrinking window, so the next one opens at the smallest width.
  await resizeWindow(page, Math.min(...CAPTURED_WIDTHS), height);
}

/**
 * Runs `visitScreens({ openPhone, server, capture })` in each language. `capture(phone, name, { height })` writes
 * build/screenshots/<group>/<name>-<language>-<width>.png; a large `height` shows a whole scrolling screen.
 */
export function defineScreenshots(group, title, visitScreens) {
  for (const language of CAPTURED_LANGUAGES) {
    test.describe(language, () => {
      test.use({ language });
      test(`${group}: ${title}`, async ({ openPhone, server }) => {
        const capture = (phone, name, { height } = {}) =>
          captureAtEveryWidth(phone, `build/screenshots/${group}/${name}-${language}`, height);
        await visitScreens({ openPhone, server, capture });
      });
    });
  }
}
