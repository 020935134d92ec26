import { addDays, addMonths, getToday } from "../../domain/calendar";
import { buildPregnantWoman } from "../support/factories";
import { createTestSector } from "../support/testSector";
import { fillChildForm, openBeneficiaryList } from "./support/beneficiaries";
import { expect, test } from "./support/fixtures";

const queryBeneficiaries = (server, centre) =>
  server.queryDatabase(
    `SELECT name, type, dob::text, phone, mother_id AS "motherId", delivery_date::text AS "deliveryDate"
     FROM beneficiaries_beneficiary WHERE centre_id = $1 ORDER BY name`,
    [centre.id],
  );

async function createSectorWithPregnantWoman(server) {
  const sector = await createTestSector(server);
  const woman = buildPregnantWoman({
    id: crypto.randomUUID(),
    centreId: sector.centres[0].id,
    phone: "9876500001",
    lmpDate: addDays(getToday(), -270),
    registrationDate: addDays(getToday(), -10),
  });
  await server.loadRecords({ beneficiaries: [woman] });
  return { ...sector, woman };
}

test("acceptance 1: a child added offline reaches PostgreSQL after reconnecting", async ({ openPhone, server }) => {
  const { accounts, centres } = await createTestSector(server);
  const dob = addMonths(getToday(), -24);
  const phone = await openPhone(accounts.worker);
  await phone.setOnline(false);
  await openBeneficiaryList(phone, centres[0]);
  await phone.getButton("Add").click();
  await fillChildForm(phone, { name: "Aarav Singh", dob });
  await phone.getButton("Save").click();
  await expect(phone.getRow("Aarav Singh")).toBeVisible();
  await phone.expectPendingCount(1);

  await phone.setOnline(true);

  await phone.expectPendingCount(0);
  expect(await queryBeneficiaries(server, centres[0])).toMatchObject([{ name: "Aarav Singh", type: "child", dob }]);
});

test("acceptance 2: a new worker sees her centre and no beneficiaries", async ({ openPhone, server }) => {
  const { accounts, centres } = await createTestSector(server);

  const phone = await openPhone(accounts.worker);

  await expect(phone.getRow(centres[0].name)).toBeVisible();
  await expect(phone.getText(/Devipur|Needs attention|Find a child or mother/)).toHaveCount(0);
  await openBeneficiaryList(phone, centres[0]);
  await expect(phone.getText("No beneficiaries yet")).toBeVisible();
});

test("acceptance 3: a date of birth of tomorrow is rejected", async ({ openPhone, server }) => {
  const { accounts, centres } = await createTestSector(server);
  const phone = await openPhone(accounts.worker);
  await openBeneficiaryList(phone, centres[0]);
  await phone.getButton("Add").click();
  await fillChildForm(phone, { name: "Aarav Singh", dob: addDays(getToday(), 1) });

  await phone.getButton("Save").click();

  await expect(phone.getText("Date of birth cannot be in the future")).toBeVisible();
  await phone.getButton("Back").click();
  await phone.getButton("Discard changes").click();
  await expect(phone.getText("No beneficiaries yet")).toBeVisible();
  await phone.expectPendingCount(0);
  expect(await queryBeneficiaries(server, centres[0])).toEqual([]);
});

test("acceptance 6: a delivery makes a woman lactating and schedules newborn visits", async ({ openPhone, server }) => {
  const { accounts, centres } = await createSectorWithPregnantWoman(server);
  const deliveryDate = addDays(getToday(), -1);
  const phone = await openPhone(accounts.worker);
  await openBeneficiaryList(phone, centres[0]);
  await phone.getRow("Sunita Devi").click();
  await phone.getButton("Record delivery").click();
  await phone.fillDate("Delivery date", deliveryDate);

  await phone.getButton("Save").click();
  await phone.getButton("Later").click();

  await expect(phone.getText(/years · Lactating$/)).toBeVisible();
  for (const day of [3, 7, 14, 21, 28]) {
    await expect(phone.page.getByRole("img", { name: `Day ${day}: upcoming` })).toBeVisible();
  }
  await expect.poll(() => queryBeneficiaries(server, centres[0])).toMatchObject([{ type: "lactating", deliveryDate }]);
});

test("a child links to the mother's record and takes her phone number", async ({ openPhone, server }) => {
  const { accounts, centres, woman } = await createSectorWithPregnantWoman(server);
  const phone = await openPhone(accounts.worker);
  await openBeneficiaryList(phone, centres[0]);
  await phone.getButton("Add beneficiary").click();
  await fillChildForm(phone, { name: "Aarav Singh", dob: addMonths(getToday(), -24) });
  await phone.getButton("Mother: Choose the mother").click();
  await phone.page.getByRole("radio", { name: "Sunita Devi" }).click();
  await phone.getButton("Save").click();

  await phone.getRow("Aarav Singh").click();
  await phone.getButton("Mother: Sunita Devi").click();

  await expect(phone.getButton("Child: Aarav Singh")).toBeVisible();
  await expect
    .poll(() => queryBeneficiaries(server, centres[0]))
    .toMatchObject([{ name: "Aarav Singh", motherId: woman.id, phone: "9876500001" }, { name: "Sunita Devi" }]);
});

// Jest cannot change the time zone of a running process, so this runs in the browser: UTC-11 writes, UTC+14 reads.
test("a birth date is the same day in every time zone", async ({ openPhone, server }) => {
  const { accounts, centres } = await createTestSector(server);
  const birthYear = Number(getToday().slice(0, 4)) - 2;
  const westernPhone = await openPhone(accounts.worker, { timezoneId: "Pacific/Pago_Pago" });
  await openBeneficiaryList(westernPhone, centres[0]);
  await westernPhone.getButton("Add").click();
  await fillChildForm(westernPhone, { name: "Aarav Singh", dob: `${birthYear}-01-01` });
  await westernPhone.getButton("Save").click();
  await expect.poll(() => queryBeneficiaries(server, centres[0])).toMatchObject([{ dob: `${birthYear}-01-01` }]);

  const easternPhone = await openPhone(accounts.coworker, { timezoneId: "Pacific/Kiritimati" });
  await openBeneficiaryList(easternPhone, centres[0]);

  for (const phone of [westernPhone, easternPhone]) {
    await phone.getRow("Aarav Singh").click();
    await phone.getButton("More actions").click();
    await phone.getButton("Personal details").click();
    await expect(phone.getText(`1 January ${birthYear}`)).toBeVisible();
  }
});
