import { addDays, getToday } from "../../domain/calendar";
import {
  buildNumberedChildren,
  createCentreWithPeople,
  getCheckbox,
  getTodayTile,
  scrollToRow,
  startTapCount,
} from "./support/dailyWork";
import { expect, test } from "./support/fixtures";

async function openOfflinePhone(openPhone, account) {
  const phone = await openPhone(account);
  await expect(getTodayTile(phone, "register")).toBeVisible();
  await phone.setOnline(false);
  return phone;
}

async function syncPhone(phone, pendingCount) {
  await phone.expectPendingCount(pendingCount);
  await phone.setOnline(true);
  await phone.expectPendingCount(0);
}

async function markDay(phone, absentNames) {
  await getTodayTile(phone, "register").click();
  await phone.getButton("All present").click();
  for (const name of absentNames) {
    await scrollToRow(phone, getCheckbox(phone, name));
    await getCheckbox(phone, name).click();
  }
  await phone.getButton("Save").click();
  await expect(phone.getText("Register saved")).toBeVisible();
}

/** Types on the keyboard only, so it fails unless the round moves the focus by itself. */
async function measureChild(phone, name, { weight = "11.5", muac = "14.5" } = {}) {
  const { keyboard } = phone.page;
  await expect(phone.getRow(name)).toBeVisible();
  await expect(phone.getField("Weight")).toBeFocused();
  await keyboard.type(weight);
  await keyboard.press("Enter");
  await keyboard.type("86.0");
  await expect(phone.getField("MUAC")).toBeFocused();
  await keyboard.type(muac);
  await phone.getButton("Save, next").click();
  await expect(phone.getText(`${name}: saved`)).toBeVisible();
}

test("a day with 23 of 25 children present takes at most 6 taps from Home", async ({ openPhone, server }) => {
  const { accounts, beneficiaries, pullRecords } = await createCentreWithPeople(server, buildNumberedChildren(25, 48));
  const phone = await openOfflinePhone(openPhone, accounts.worker);
  const getTapCount = await startTapCount(phone);

  await markDay(phone, ["Child 02", "Child 24"]);

  expect(await getTapCount()).toBe(5);
  await expect(phone.getButton("Attendance: 23 of 25")).toBeVisible();
  await syncPhone(phone, 1);
  const expectedIds = beneficiaries.filter(({ name }) => !["Child 02", "Child 24"].includes(name)).map(({ id }) => id);
  expect(await pullRecords("dailyRegisters")).toMatchObject([
    { date: getToday(), presentChildIds: expectedIds.sort(), hasSnack: true, hasHotMeal: true },
  ]);
});

test("a weighing round takes at most 3 taps per child and ends with the referrals", async ({ openPhone, server }) => {
  const { accounts, pullRecords } = await createCentreWithPeople(server, buildNumberedChildren(3, 24));
  const phone = await openOfflinePhone(openPhone, accounts.worker);
  await getTodayTile(phone, "weighing").click();
  const getTapCount = await startTapCount(phone);

  await measureChild(phone, "Child 01");
  await measureChild(phone, "Child 02", { muac: "11.0" });
  await measureChild(phone, "Child 03");

  expect((await getTapCount()) / 3).toBe(2);
  await expect(phone.getButton("Refer Child 02")).toBeVisible();
  await expect(phone.getRow(/^Refer /)).toHaveCount(1);
  await syncPhone(phone, 3);
  const statuses = (await pullRecords("entries")).map(({ nutritionStatus }) => nutritionStatus);
  expect(statuses.sort()).toEqual(["normal", "normal", "severe"]);
});

test("ration for 40 people takes at most 5 taps from Home", async ({ openPhone, server }) => {
  const women = Array.from({ length: 10 }, (_, index) => ({
    type: "pregnant",
    name: `Woman ${index + 1}`,
    dob: addDays(getToday(), -9000),
    lmpDate: addDays(getToday(), -100),
  }));
  const { accounts, pullRecords } = await createCentreWithPeople(server, [...buildNumberedChildren(30, 18), ...women]);
  const phone = await openOfflinePhone(openPhone, accounts.worker);
  const getTapCount = await startTapCount(phone);

  await getTodayTile(phone, "ration").click();
  await phone.getButton("Tick all").click();
  await phone.getButton("Save").click();

  await expect(phone.getButton("Ration: All done")).toBeVisible();
  expect(await getTapCount()).toBe(3);
  await syncPhone(phone, 40);
  const quantities = (await pullRecords("entries")).map(({ data }) => data.quantity);
  expect(quantities.sort()).toEqual([...Array(30).fill(1.5), ...Array(10).fill(2)]);
});

test("a weighing round interrupted by a restart loses no saved child", async ({ openPhone, server }) => {
  const { accounts, pullRecords } = await createCentreWithPeople(server, buildNumberedChildren(3, 24));
  const phone = await openOfflinePhone(openPhone, accounts.worker);
  await getTodayTile(phone, "weighing").click();
  await measureChild(phone, "Child 01", { weight: "11.1" });
  await measureChild(phone, "Child 02", { weight: "11.2" });

  await phone.restart();

  await phone.getButton("Weighing: 1 left").click();
  await expect(phone.getText("2 of 3 measured")).toBeVisible();
  await expect(phone.getRow("Child 03")).toBeVisible();
  await syncPhone(phone, 2);
  expect((await pullRecords("entries")).map(({ data }) => data.weightKg).sort()).toEqual([11.1, 11.2]);
});

test("two phones marking the same day give one record and a readable conflict", async ({ openPhone, server }) => {
  const { accounts, beneficiaries, pullRecords } = await createCentreWithPeople(server, buildNumberedChildren(3, 48));
  const firstPhone = await openOfflinePhone(openPhone, accounts.worker);
  const secondPhone = await openOfflinePhone(openPhone, accounts.coworker);
  await markDay(firstPhone, ["Child 01"]);
  await markDay(secondPhone, ["Child 02"]);

  await syncPhone(secondPhone, 1);
  await syncPhone(firstPhone, 1);

  const expectedIds = [beneficiaries[0].id, beneficiaries[2].id].sort();
  expect(await pullRecords("dailyRegisters")).toMatchObject([{ presentChildIds: expectedIds }]);
  await firstPhone.openTab("Sync");
  await expect(firstPhone.getText("1 conflict to review")).toBeVisible();
  await expect(firstPhone.getText("Only here: Child 01")).toBeVisible();
  await expect(firstPhone.getText("Only here: Child 02")).toBeVisible();
});
