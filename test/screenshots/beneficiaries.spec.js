import accounts from "../../dev/accounts.json";
import { addDays, addMonths, getToday } from "../../domain/calendar";
import { t } from "../../i18n";
import { fillChildForm, openBeneficiaryList } from "../e2e/support/beneficiaries";
import { buildChild, buildPregnancyCheckEntry, buildPregnantWoman } from "../support/factories";
import { createTestSector } from "../support/testSector";
import { defineScreenshots } from "./defineScreenshots";

const LONG_NAME = "Lakshmi Priyadarshini Annapurna Vishwakarma Shrivastava Chaturvedi Rajeshwari Ji";

const pressButton = (phone, key, values) => phone.getButton(t(key, values)).last().click();

async function createSectorWithFamily(server) {
  const today = getToday();
  const sector = await createTestSector(server);
  const createFields = () => ({ id: crypto.randomUUID(), centreId: sector.centres[0].id });
  const registrationDate = addDays(today, -20);
  const lmpDate = addDays(today, -260);
  const woman = buildPregnantWoman({ ...createFields(), registrationDate, lmpDate, phone: "9876500001" });
  const dob = addMonths(today, -40);
  const child = buildChild({ ...createFields(), registrationDate, dob, name: LONG_NAME, motherId: woman.id });
  const data = { haemoglobin: 9.4, systolic: 118, diastolic: 76 };
  const check = buildPregnancyCheckEntry({ ...createFields(), beneficiaryId: woman.id, date: today, data });
  await server.loadRecords({ beneficiaries: [woman, child], entries: [check] });
  return { ...sector, child };
}

defineScreenshots("beneficiaries", "Home, search and list", async ({ openPhone, capture }) => {
  const phone = await openPhone(accounts.supervisor);
  const attentionHeading = phone.page.getByRole("heading", { name: t("beneficiaries.attention.title") });
  await attentionHeading.waitFor();
  await capture(phone, "home");
  await attentionHeading.locator("..").getByRole("button").click();
  await capture(phone, "attention");
  await phone.getRow(t("enums.nutritionStatus.severe")).first().click();
  await capture(phone, "detailSevere");
  await pressButton(phone, "common.moreActions");
  await capture(phone, "menuSupervisor");
  await pressButton(phone, "beneficiaries.actions.delete");
  await capture(phone, "delete");
  await pressButton(phone, "common.cancel");
  await phone.returnToTabs();

  await pressButton(phone, "beneficiaries.search.title");
  await phone.getText(t("beneficiaries.search.promptTitle")).waitFor();
  await capture(phone, "searchPrompt");
  await phone.page.getByRole("searchbox").fill("an");
  await phone.getRow(t("enums.nutritionStatus.normal")).first().waitFor();
  await capture(phone, "search");
  await phone.returnToTabs();

  await openBeneficiaryList(phone, { name: "Rampur 2" });
  await phone.getButton(t("beneficiaries.list.add")).waitFor();
  await capture(phone, "list");
  await pressButton(phone, "beneficiaries.filters.title");
  await phone.page.getByRole("radio", { name: t("enums.nutritionStatus.severe") }).click();
  await capture(phone, "filters");
  await phone.closeSheet();
  await phone.page.getByRole("searchbox").fill("zzz");
  await capture(phone, "listNoResults");
});

defineScreenshots("beneficiaries", "a worker's Home", async ({ openPhone, capture }) => {
  const phone = await openPhone(accounts.worker);
  await phone.getText(t("centres.home.measured")).first().waitFor();
  await capture(phone, "workerHome", { height: 1400 });
});

defineScreenshots("beneficiaries", "form", async ({ openPhone, server, capture }) => {
  const { accounts: sectorAccounts, centres, child } = await createSectorWithFamily(server);
  const phone = await openPhone(sectorAccounts.supervisor);
  await openBeneficiaryList(phone, centres[1]);
  await phone.getText(t("beneficiaries.list.emptyTitle")).waitFor();
  await capture(phone, "listEmpty");
  await phone.returnToTabs();

  await openBeneficiaryList(phone, centres[0]);
  await pressButton(phone, "beneficiaries.list.add");
  await phone.getRadio(t("enums.beneficiaryType.pregnant")).click();
  await pressButton(phone, "common.save");
  await capture(phone, "formErrors");
  await phone.getRadio(t("enums.beneficiaryType.child")).click();
  await fillChildForm(phone, { name: "Lakshmi", dob: child.dob });
  await phone.getRadio(t("enums.sex.female")).click();
  await phone.getRow(t("beneficiaries.form.chooseMother")).click();
  await capture(phone, "motherPicker");
  await phone.page.getByRole("radio", { name: "Sunita Devi" }).click();
  await phone.getRow(t("beneficiaries.form.moreDetails")).click();
  await capture(phone, "form", { height: 1600 });
  await pressButton(phone, "common.save");
  await capture(phone, "duplicate");
});

defineScreenshots("beneficiaries", "delivery and exit", async ({ openPhone, server, capture }) => {
  const { accounts: sectorAccounts, centres } = await createSectorWithFamily(server);
  const phone = await openPhone(sectorAccounts.worker);
  await phone.setOnline(false);
  await openBeneficiaryList(phone, centres[0]);
  await phone.getRow("Sunita Devi").click();
  await phone.getRow(t("enums.entryKind.pregnancyCheck")).waitFor();
  await capture(phone, "pregnant");
  await pressButton(phone, "beneficiaries.delivery.title");
  await capture(phone, "delivery");
  await pressButton(phone, "common.save");
  await pressButton(phone, "beneficiaries.baby.addTwin");
  await phone.page.getByRole("img", { name: t("beneficiaries.newborn.day", { day: 3 }) }).waitFor();
  await capture(phone, "twins");
  await pressButton(phone, "beneficiaries.baby.later");
  await capture(phone, "lactating");

  await phone.getRow(LONG_NAME).click();
  await pressButton(phone, "common.moreActions");
  await pressButton(phone, "beneficiaries.actions.exit");
  await phone.getRadio(t("enums.exitReason.movedAway")).click();
  await capture(phone, "exit");
  await pressButton(phone, "common.save");
  await phone.getButton(t("beneficiaries.actions.enrolAgain")).waitFor();
  await capture(phone, "exited");
  await pressButton(phone, "common.moreActions");
  await pressButton(phone, "beneficiaries.actions.details");
  await capture(phone, "personalDetails");
});
