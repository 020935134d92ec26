import { addMonths, getToday } from "../../domain/calendar";
import { t } from "../../i18n";
import { fillChildForm, openBeneficiaryList } from "../e2e/support/beneficiaries";
import { buildChild, buildDailyRegister } from "../support/factories";
import { createTestSector } from "../support/testSector";
import { defineScreenshots } from "./defineScreenshots";

const TALL_VIEWPORT = { height: 1500 };

function buildConflicts({ worker, coworker }, centre) {
  const fields = { centreId: centre.id, dob: addMonths(getToday(), -40), updatedAt: new Date().toISOString() };
  const beneficiaries = ["Kavita Yadav", "Ravi Kumar", "Diya Verma"].map((name) =>
    buildChild({ ...fields, name, phone: "9876500002" }),
  );
  const [kavita, ravi, diya] = beneficiaries;
  const buildConflict = (collection, winningVersion, losingFields) => ({
    id: crypto.randomUUID(),
    updatedAt: fields.updatedAt,
    deleted: false,
    collection,
    recordId: winningVersion.id,
    winningVersion,
    losingVersion: { ...winningVersion, ...losingFields },
    winningUserId: coworker.id,
    losingUserId: worker.id,
  });
  const register = buildDailyRegister({ centreId: centre.id, presentChildIds: [kavita.id, ravi.id, diya.id] });
  const conflicts = [
    buildConflict("beneficiaries", kavita, { phone: "9876500001" }),
    buildConflict("dailyRegisters", register, { presentChildIds: [kavita.id], hasHotMeal: true }),
    buildConflict("beneficiaries", ravi, { name: "Ravi Kumar Vishwakarma", dob: addMonths(getToday(), -41) }),
  ];
  return { beneficiaries, conflicts };
}

async function refuseLastChange(route) {
  const { collection, id } = route.request().postDataJSON().changes.at(-1);
  const errors = [{ collection, id, status: 400, code: "invalid", fieldErrors: { dob: ["tooOld"] } }];
  await route.fulfill({ json: { accepted: [], conflicts: [], errors } });
}

defineScreenshots("sync", "queue, refusal and conflicts", async ({ openPhone, server, capture }) => {
  const { accounts, centres } = await createTestSector(server);
  const phone = await openPhone();
  await phone.page.route("**/sync/pull*", async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    if (json.changes.centres) Object.assign(json.changes, buildConflicts(accounts, centres[0]));
    await route.fulfill({ response, json: { ...json, serverTime: "2099-01-01T00:00:00.000Z" } });
  });
  await phone.signIn(accounts.worker);
  await phone.page.unroute("**/sync/pull*");
  await capture(phone, "wrongClock");

  await phone.page.route("**/sync/push", refuseLastChange);
  await openBeneficiaryList(phone, centres[0]);
  for (const name of ["Aarav Singh", "Mohammed Ishaan Abdul Rehman Qureshi"]) {
    await phone.getRow(new RegExp(`^${t("common.add")}|${t("common.add")}$`)).click();
    await fillChildForm(phone, { name, dob: addMonths(getToday(), -24) });
    const push = name === "Aarav Singh" && phone.page.waitForResponse("**/sync/push");
    await phone.getButton(t("common.save")).click();
    await push;
    await phone.setOnline(false);
  }
  await phone.expectPendingCount(1);
  await phone.openTab("Sync");
  await phone.getButton(t("sync.conflicts.keep")).first().waitFor();
  await capture(phone, "tab", TALL_VIEWPORT);

  await phone.getRow(t("common.seeAll", { count: 3 })).click();
  await phone.page.getByRole("radio").nth(1).click();
  await capture(phone, "conflicts", TALL_VIEWPORT);
  await phone.returnToTabs();

  await phone.getRow(t("auth.signOut")).click();
  await phone.getButton(t("settings.signOut.review")).waitFor();
  await capture(phone, "signOutBlocked");
  await phone.getButton(t("settings.signOut.review")).click();
  await capture(phone, "queue");
  await phone.getRow("Aarav Singh").click();
  await capture(phone, "refusal");
});

defineScreenshots("settings", "settings and sign-out", async ({ openPhone, server, capture }) => {
  const { accounts } = await createTestSector(server);
  const phone = await openPhone(accounts.admin);
  await phone.openTab("Sync");
  await capture(phone, "tab", { height: 1300 });

  const rows = {
    profile: accounts.admin.name,
    privacy: t("settings.privacy.title"),
    credits: t("settings.credits.title"),
  };
  for (const [name, rowText] of Object.entries(rows)) {
    await phone.getRow(rowText).click();
    await capture(phone, name);
    await phone.returnToTabs();
  }

  await phone.getRow(t("settings.storage.title")).click();
  await capture(phone, "storage");
  await phone.getButton(t("common.done")).click();

  await phone.getRow(t("auth.signOut")).click();
  await capture(phone, "signOut");
  await phone.getButton(t("auth.signOut")).click();

  await phone.getButton(t("auth.signIn")).waitFor();
  await phone.setOnline(false);
  await phone.signIn(accounts.admin);
  await phone.setOnline(true);
  await phone.getButton(t("sync.password.action")).waitFor();
  await capture(phone, "needsPassword");
  await phone.getButton(t("sync.password.action")).click();
  await capture(phone, "password");
});
