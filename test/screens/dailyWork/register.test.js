import { act, screen } from "@testing-library/react-native";

import { storePulledRecords } from "../../../database/pulledRecordRepository";
import { listRecords } from "../../../database/recordRepository";
import { getDailyRegisterId } from "../../../domain/dailyRegisterId";
import { setClockToToday } from "../../support/clock";
import { buildChild, buildDailyRegister, buildEducationEntry, CENTRE_ID, TODAY } from "../../support/factories";
import { renderCentre } from "../../support/renderCentre";
import { pressButton, pressRadio } from "../../support/screenActions";

setClockToToday();

const asha = buildChild({ name: "Asha", dob: "2022-01-10" });
const ravi = buildChild({ name: "Ravi", dob: "2022-02-10" });
const buildRegister = (date, fields) =>
  buildDailyRegister({ id: getDailyRegisterId(CENTRE_ID, date), date, ...fields });
const findChild = (name) => screen.findByRole("checkbox", { name: new RegExp(name) });

function openRegister(records) {
  return renderCentre({ route: ["DailyRegister", { centreId: CENTRE_ID }], beneficiaries: [asha, ravi], ...records });
}

async function saveDay({ user, database }, date = TODAY) {
  await pressButton(user, "Save");
  await screen.findByText("Register saved");
  return (await listRecords(database, "dailyRegisters", { date }))[0];
}

test("a closed day needs a reason", async () => {
  const { user } = await openRegister();

  await pressRadio(user, "Closed");
  await pressButton(user, "Save");

  expect(await screen.findByText("Choose why the centre was closed")).toBeOnTheScreen();
});

test("saves a closed day with its reason", async () => {
  const app = await openRegister();

  await pressRadio(app.user, "Closed");
  await pressRadio(app.user, "Holiday");

  expect(await saveDay(app)).toMatchObject({ isOpen: false, closureReason: "holiday", hasSnack: false });
});

test("saves an open day without children after a confirmation", async () => {
  const { user, database } = await openRegister();

  await pressButton(user, "Save");
  await pressButton(user, "Yes, save");

  await screen.findByText("Register saved");
  expect(await listRecords(database, "dailyRegisters")).toMatchObject([{ isOpen: true, presentChildIds: [] }]);
});

test("corrects a saved day", async () => {
  const app = await openRegister({ dailyRegisters: [buildRegister(TODAY, { presentChildIds: [asha.id, ravi.id] })] });

  await app.user.press(await findChild("Asha"));

  expect((await saveDay(app)).presentChildIds).toEqual([ravi.id]);
});

test("fills in a missing day from the calendar", async () => {
  const app = await openRegister({ dailyRegisters: [buildRegister("2026-06-12")] });

  await pressButton(app.user, "1 day has no register");
  await pressButton(app.user, "13 June 2026: Missing");
  await screen.findByText("13 June · Rampur 1");
  await pressButton(app.user, "All present");

  expect((await saveDay(app, "2026-06-13")).presentChildIds).toEqual([asha.id, ravi.id]);
});

test("asks before changing the day with unsaved marks", async () => {
  const { user } = await openRegister();

  await user.press(await findChild("Asha"));
  await pressButton(user, "Change the date");
  await pressButton(user, "12 June 2026");

  expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
});

test("shows a child with an attendance entry as present", async () => {
  await openRegister({ entries: [buildEducationEntry({ beneficiaryId: asha.id })] });

  expect(await findChild("Asha")).toBeChecked();
});

describe("a register that arrives while the form is open", () => {
  async function receiveRegister() {
    const app = await openRegister();
    await findChild("Asha");
    const dailyRegisters = [buildRegister(TODAY, { presentChildIds: [ravi.id] })];
    await act(() => storePulledRecords(app.database, { dailyRegisters }));
    return app;
  }

  test("can be shown", async () => {
    const { user } = await receiveRegister();

    await pressButton(user, "Show its version");

    expect(await screen.findByText("1 of 2 present")).toBeOnTheScreen();
  });

  test("is not the base of the saved edit, so the server keeps it as a conflict", async () => {
    const app = await receiveRegister();

    await app.user.press(await findChild("Asha"));
    await saveDay(app);

    const rows = await app.database.query("SELECT base_updated_at AS baseUpdatedAt FROM daily_registers");
    expect(rows).toEqual([{ baseUpdatedAt: "1970-01-01T00:00:00.000Z" }]);
  });
});

test("a child's timeline shows her attendance by month", async () => {
  await openRegister({
    route: ["BeneficiaryDetail", { beneficiaryId: asha.id }],
    dailyRegisters: [
      buildRegister("2026-06-11", { presentChildIds: [ravi.id, asha.id], hasSnack: true }),
      buildRegister("2026-06-12", { presentChildIds: [ravi.id], hasSnack: true }),
    ],
    entries: [buildEducationEntry({ beneficiaryId: asha.id, date: "2026-06-11" })],
  });

  expect(await screen.findByText("Present 1 of 2 days · food on 1 day")).toBeOnTheScreen();
});
