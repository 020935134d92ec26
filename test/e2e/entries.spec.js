import { signInToApi } from "../support/apiSession";
import { getPastDate } from "../support/clock";
import { createTestSector } from "../support/testSector";
import { buildCentreChild, buildPastEntry, openBeneficiary } from "./support/beneficiaryRecords";
import { expect, test } from "./support/fixtures";

/** Stores a child of `ageDays`, with one growth entry of today if `growthData` is given, and opens her record. */
async function openChild({ server, openPhone }, ageDays, growthData) {
  const { centres, accounts } = await createTestSector(server);
  const child = buildCentreChild(centres[0], ageDays, { name: "Anaya Kumari" });
  const entries = growthData ? [buildPastEntry(child, 0, "growth", growthData)] : [];
  await server.loadRecords({ beneficiaries: [child], entries });
  const phone = await openPhone(accounts.worker);
  await openBeneficiary(phone, child.name);
  return { phone, child, coworker: await signInToApi(server, accounts.coworker) };
}

const pullEntries = async (apiSession) => (await apiSession.pullAll()).changes.entries;

test("acceptance check 4: MUAC 11.0 at 24 months is severe and flags the child on Home", async ({
  server,
  openPhone,
}) => {
  const { phone } = await openChild({ server, openPhone }, 735);
  await phone.getButton("Add entry").click();
  await phone.getRow(/^Growth,/).click();

  await phone.getField("MUAC").fill("11.0");
  await expect(phone.getText("Severe malnutrition")).toBeVisible();
  await phone.getButton("Save").click();

  await expect(phone.getRow(/Growth.*Severe malnutrition/)).toBeVisible();
  await phone.returnToTabs();
  await expect(phone.getText("Needs attention")).toBeVisible();
  await expect(phone.getRow(/Anaya Kumari.*MUAC 11\.0 cm.*Severe/)).toBeVisible();
});

test("weight, height and MUAC take four taps besides the digits", async ({ server, openPhone }) => {
  const { phone, coworker } = await openChild({ server, openPhone }, 735);
  const { keyboard } = phone.page;

  await phone.getButton("Add entry").click();
  await phone.getRow(/^Growth,/).click();
  await expect(phone.getField("Weight")).toBeFocused();
  await keyboard.type("11.4");
  await phone.getField("Height").click();
  await keyboard.type("85.5");
  await keyboard.type("14.2");
  await phone.getButton("Save").click();

  await expect
    .poll(() => pullEntries(coworker), { timeout: 30_000 })
    .toMatchObject([{ data: { weightKg: 11.4, heightCm: 85.5, muacCm: 14.2 } }]);
});

test("every score follows a date of birth corrected on another phone", async ({ server, openPhone }) => {
  // WHO's medians for a girl of 12 months are 8.95 kg and 74.0 cm.
  const { phone, child, coworker } = await openChild({ server, openPhone }, 1100, { weightKg: 8.95, heightCm: 74 });
  await expect(phone.getRow(/Growth.*Severely underweight/)).toBeVisible();
  await phone.setOnline(false);

  await coworker.pushRecords({ beneficiaries: [{ ...child, dob: getPastDate(365) }] });
  await phone.setOnline(true);

  await expect(phone.getText(/Sever/)).toHaveCount(0, { timeout: 30_000 });
  await phone.getRadio("Growth").click();
  await expect(phone.getRow(/^Underweight Z-score 0\.00 .*Normal/)).toBeVisible();
  await expect(phone.getRow(/^Stunting Z-score 0\.00 .*Normal/)).toBeVisible();
  await expect
    .poll(() => pullEntries(coworker), { timeout: 30_000 })
    .toMatchObject([{ data: { zScores: { weightForAge: 0, heightForAge: 0 } } }]);
});

test("several doses are recorded with one date", async ({ server, openPhone }) => {
  const { phone, coworker } = await openChild({ server, openPhone }, 45);
  await phone.getRadio("Vaccines").click();
  await expect(phone.getText("6 vaccines due")).toBeVisible();

  await phone.getButton("Record doses").click();
  await phone.getButton("Date: Today").click();
  await phone.getRadio("Yesterday").click();
  await phone.getButton("Tick all").click();
  await phone.page.getByRole("checkbox", { name: "PCV 1" }).click();
  await phone.getButton("Save").click();

  await expect(phone.getText("1 vaccine due")).toBeVisible();
  await expect(phone.getRow(/^Pentavalent 1 .*Given/)).toBeVisible();
  await expect
    .poll(() => pullEntries(coworker), { timeout: 30_000 })
    .toMatchObject([{ date: getPastDate(1), data: { doses: ["bcg", "opv1", "penta1", "rota1", "fipv1"] } }]);
});
