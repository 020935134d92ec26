import { t } from "../../i18n";
import {
  fillInvitation,
  openAdministration,
  openChangePassword,
  runUserAction,
  submitCode,
} from "../e2e/support/accountActions";
import { signInToApi } from "../support/apiSession";
import { createTestSector } from "../support/testSector";
import { defineScreenshots } from "./defineScreenshots";

const LONG_NAME = "Shrimati Rajeshwari Devi Vishwakarma Chaturvedi Upadhyay Bhattacharya Srivastava";
const TALL_VIEWPORT = { height: 1000 };

defineScreenshots("passwords", "codes and new passwords", async ({ openPhone, server, capture }) => {
  const { worker } = (await createTestSector(server)).accounts;
  const phone = await openPhone();
  await phone.getButton(t("auth.haveInvitation")).waitFor();
  await capture(phone, "signIn");
  await phone.getButton(t("auth.haveInvitation")).click();
  await capture(phone, "invitation");
  await phone.getButton(t("common.back")).click();

  await phone.getButton(t("auth.forgotPassword")).click();
  await capture(phone, "forgot");
  await phone.getField(t("auth.identifier")).fill(worker.phone);
  await phone.getButton(t("admin.forgot.send")).click();
  await submitCode(phone, { identifier: worker.phone, code: "0000 0000", password: "neem-leaf-77" });
  await phone.getText(t("admin.fieldErrors.code.invalid")).waitFor();
  await capture(phone, "wrongCode");

  const signedInPhone = await openPhone(worker);
  await openChangePassword(signedInPhone);
  await signedInPhone.setOnline(false);
  await capture(signedInPhone, "changeOffline");
});

defineScreenshots("users", "list, invitation and actions", async ({ openPhone, server, capture }) => {
  const { accounts } = await createTestSector(server, { centreCount: 5 });
  const phone = await openPhone(accounts.admin);
  await openAdministration(phone, "admin.users.title");
  await fillInvitation(phone, { name: LONG_NAME, phone: accounts.worker.phone, selection: "Dewa" });
  await capture(phone, "centres");
  await phone.getButton(t("common.done")).click();
  await phone.getButton(t("admin.form.invite")).click();
  await phone.getText(t("admin.fieldErrors.phone.duplicate")).waitFor();
  await capture(phone, "form", TALL_VIEWPORT);
  await phone.getField(t("admin.form.phone")).fill(`9${accounts.worker.phone.slice(1)}`);
  await phone.getButton(t("admin.form.invite")).click();
  await phone.getButton(t("admin.code.share")).waitFor();
  await capture(phone, "code");
  await phone.getButton(t("common.done")).click();
  await capture(phone, "list");

  await phone.getRow(LONG_NAME).click();
  await phone.getButton(t("admin.actions.resendInvitation.label")).waitFor();
  await capture(phone, "invited", TALL_VIEWPORT);
  await phone.getButton(t("common.back")).click();
  await phone.getRow(accounts.worker.name).click();
  await phone.getButton(t("admin.actions.signOutUser.label")).click();
  await capture(phone, "confirmation");
  await phone.getButton(t("common.cancel")).click();
  await runUserAction(phone, "deactivateUser");
  await phone.getButton(t("admin.actions.reactivateUser.label")).waitFor();
  await phone.setOnline(false);
  await capture(phone, "deactivatedOffline");
  await phone.getButton(t("common.back")).click();
  await capture(phone, "listOffline");
  await phone.page.getByRole("searchbox", { name: t("admin.users.search") }).fill("zz");
  await capture(phone, "noResults");
});

defineScreenshots("regions", "tree and sheets", async ({ openPhone, server, capture }) => {
  const { accounts } = await createTestSector(server);
  const phone = await openPhone(accounts.admin);
  await openAdministration(phone, "admin.regions.title");
  await phone.getButton(t("admin.regions.add")).click();
  await phone.getField(t("admin.regions.name")).fill("Hargaon");
  await capture(phone, "add");
  await phone.getButton(t("common.save")).click();
  await phone.getRow("Hargaon").waitFor();
  await capture(phone, "tree");
  await phone.getRow("Hargaon").click();
  await phone.getText(t("admin.regions.emptyTitle")).waitFor();
  await capture(phone, "empty");
  await phone.getButton(t("common.back")).click();

  await phone.getRow(/^Dewa/).click();
  await phone.getButton(t("common.moreActions")).click();
  await capture(phone, "menu");
  await phone.getButton(t("admin.regions.delete")).click();
  await capture(phone, "notEmpty");
  await phone.getButton(t("common.close")).last().click();
  await phone.getButton(t("common.moreActions")).click();
  await phone.getButton(t("admin.regions.move")).click();
  await phone.getRadio("Hargaon").click();
  await capture(phone, "move");
});

defineScreenshots("history", "changes of a centre", async ({ openPhone, server, capture }) => {
  const { accounts, centres } = await createTestSector(server);
  const phone = await openPhone(accounts.supervisor);
  await phone.openTab("Centres");
  await phone.getRow(centres[0].code).last().click();
  await phone.getButton(t("centres.detail.history")).click();
  await phone.getText(t("admin.history.emptyTitle")).waitFor();
  await capture(phone, "empty");

  const api = await signInToApi(server, accounts.worker);
  const facilities = { ...centres[0].facilities, toilet: true };
  await api.pushRecords({ centres: [{ ...centres[0], rooms: 3 }] });
  await api.pushRecords({ centres: [{ ...centres[0], rooms: 4, facilities, buildingCondition: "fair" }] });
  await phone.getButton(t("common.back")).click();
  await phone.setOnline(false);
  await phone.getButton(t("centres.detail.history")).click();
  await phone.getText(t("common.states.offline.message")).waitFor();
  await capture(phone, "offline");
  await phone.setOnline(true);
  await phone.getText(t("sync.fields.rooms")).first().waitFor();
  await capture(phone, "changes");
});
