import { signInToApi } from "../support/apiSession";
import { createTestSector } from "../support/testSector";
import {
  fillNewPassword,
  openAdministration,
  openChangePassword,
  readIssuedCode,
  runUserAction,
  submitCode,
} from "./support/accountActions";
import { expect, test } from "./support/fixtures";

const NEW_PASSWORD = "neem-leaf-77";

test("a worker resets her password with an administrator's code", async ({ server, openPhone }) => {
  const { worker, admin } = (await createTestSector(server)).accounts;
  const adminPhone = await openPhone(admin);
  await openAdministration(adminPhone, "admin.users.title");
  await adminPhone.getRow(worker.name).click();
  await runUserAction(adminPhone, "issueResetCode");
  const code = await readIssuedCode(adminPhone);

  const phone = await openPhone();
  await phone.getButton("Forgot password?").click();
  await phone.getButton("I have a code").click();
  await submitCode(phone, { identifier: worker.phone, code, password: NEW_PASSWORD });

  await expect(phone.page.getByRole("tablist")).toBeVisible();
  expect((await signInToApi(server, { ...worker, password: NEW_PASSWORD })).profile.id).toBe(worker.id);
});

test("a new password ends the other device's session and keeps its unsynced edit", async ({ server, openPhone }) => {
  const { accounts, centres } = await createTestSector(server);
  const otherPhone = await openPhone(accounts.worker);
  await otherPhone.setOnline(false);
  await otherPhone.openTab("Centres");
  await otherPhone.getRow(centres[0].code).last().click();
  await otherPhone.getButton("Edit centre").click();
  await otherPhone.getField("Village").fill("Naya Gaon");
  await otherPhone.getButton("Save").click();
  await otherPhone.getButton("Edit centre").waitFor();
  await otherPhone.expectPendingCount(1);

  const phone = await openPhone(accounts.worker);
  await openChangePassword(phone);
  await phone.getField("Current password").fill(accounts.worker.password);
  await fillNewPassword(phone, NEW_PASSWORD);
  await phone.getButton("Save").click();
  await expect(phone.getText("Password changed")).toBeVisible();

  const api = await signInToApi(server, accounts.coworker);
  await otherPhone.setOnline(true);
  await expect(otherPhone.getText("You were signed out")).toBeVisible();
  expect((await api.pullRecord("centres", centres[0].id)).village).toBe("Dewa");

  await otherPhone.signIn({ ...accounts.worker, password: NEW_PASSWORD });
  await otherPhone.expectPendingCount(0);
  expect((await api.pullRecord("centres", centres[0].id)).village).toBe("Naya Gaon");
});
