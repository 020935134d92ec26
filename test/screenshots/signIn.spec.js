import accounts from "../../dev/accounts.json";
import { t } from "../../i18n";
import { expect } from "../e2e/support/fixtures";
import { defineScreenshots } from "./defineScreenshots";

defineScreenshots("signIn", "form and first download", async ({ openPhone, capture }) => {
  const phone = await openPhone();
  await phone.getButton(t("auth.signIn")).waitFor();
  await capture(phone, "empty");

  await phone.setOnline(false);
  await phone.submitCredentials(accounts.worker);
  await phone.getText(t("auth.errors.firstSignInOffline")).waitFor();
  await capture(phone, "offline");

  await phone.setOnline(true);
  const heldPull = new Promise((resolve) => phone.page.route("**/sync/pull*", resolve));
  await phone.submitCredentials(accounts.worker);
  await phone.getText(t("auth.firstSync.title")).waitFor();
  await capture(phone, "download");

  await phone.setOnline(false);
  await (await heldPull).abort();
  await phone.getText(t("auth.firstSync.pausedTitle")).waitFor();
  await capture(phone, "downloadPaused");

  await phone.getButton(t("auth.signOut")).click();
  await phone.submitCredentials(accounts.worker);
  await phone.getText(t("auth.firstSync.pausedTitle")).waitFor();
  await phone.setOnline(true);
  await phone.getButton(t("sync.password.action")).waitFor();
  await capture(phone, "downloadNeedsPassword");
});

defineScreenshots("signIn", "a first download that cannot be stored", async ({ openPhone, capture }) => {
  const phone = await openPhone();
  await phone.page.route("**/sync/pull*", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), changes: { centres: [{ id: null }] } } });
  });

  await phone.submitCredentials(accounts.worker);
  await phone.getText(t("auth.firstSync.failedMessage")).waitFor();
  await capture(phone, "downloadFailed");
  expect(phone.errors.splice(0)).toHaveLength(1);
});
