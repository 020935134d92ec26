import { act, screen } from "@testing-library/react-native";

import { storePulledRecords } from "../../../database/pulledRecordRepository";
import { listRecords } from "../../../database/recordRepository";
import { setClockToToday } from "../../support/clock";
import { buildChild, buildGrowthEntry, CENTRE_ID } from "../../support/factories";
import { renderCentre } from "../../support/renderCentre";
import { fillField, pressButton, pressRadio } from "../../support/screenActions";

setClockToToday();

const asha = buildChild({ name: "Asha" });
const bina = buildChild({ name: "Bina" });

function openRound(records) {
  return renderCentre({ route: ["WeighingRound", { centreId: CENTRE_ID }], beneficiaries: [asha, bina], ...records });
}

async function saveWeight({ user, database }, weightText) {
  await fillField(user, "Weight", weightText);
  await pressButton(user, "Save, next");
  await screen.findByText(/: saved/);
  return listRecords(database, "entries");
}

test("shows the child's last weight", async () => {
  await openRound({ entries: [buildGrowthEntry({ beneficiaryId: asha.id, date: "2026-05-12" })] });

  expect(await screen.findByText(/11\.5/)).toBeOnTheScreen();
});

test("shows the result before saving", async () => {
  const { user } = await openRound();

  await fillField(user, "MUAC", "11.0");

  expect(await screen.findByText("Severe malnutrition")).toBeOnTheScreen();
});

test("empties the inputs for the next child", async () => {
  await saveWeight(await openRound(), "11.5");

  expect(await screen.findByText("Bina")).toBeOnTheScreen();
  expect(screen.getByLabelText("Weight")).toHaveDisplayValue("");
});

test("shows no error while the next child's weight is half typed", async () => {
  const app = await openRound();
  await saveWeight(app, "11.5");

  await fillField(app.user, "Weight", "0");

  expect(screen.queryByText(/Enter a number/)).toBeNull();
});

test("a skipped child gets no entry", async () => {
  const app = await openRound();

  await pressButton(app.user, "Skip");

  expect(await saveWeight(app, "11.5")).toMatchObject([{ beneficiaryId: bina.id }]);
});

test("measures a child out of order", async () => {
  const app = await openRound();

  await pressButton(app.user, /Asha/);
  await pressRadio(app.user, /Bina/);

  expect(await saveWeight(app, "11.5")).toMatchObject([{ beneficiaryId: bina.id }]);
});

test("saves for a past date", async () => {
  const app = await openRound();

  await screen.findByLabelText("Weight");
  await pressButton(app.user, "Change the date");
  await pressRadio(app.user, "Yesterday");
  await screen.findByText("Yesterday · Rampur 1");

  expect(await saveWeight(app, "11.5")).toMatchObject([{ date: "2026-06-14" }]);
});

test("moves on with empty inputs after an implausible weight is confirmed", async () => {
  const { user } = await openRound();

  await fillField(user, "Weight", "35");
  await pressButton(user, "Save, next");
  await pressButton(user, "I measured again, save");

  expect(await screen.findByText("Bina")).toBeOnTheScreen();
  expect(screen.getByLabelText("Weight")).toHaveDisplayValue("");
});

test("stays on the current child when another phone measures her", async () => {
  const { database } = await openRound();
  await screen.findByText("Asha");

  await act(() => storePulledRecords(database, { entries: [buildGrowthEntry({ beneficiaryId: asha.id })] }));

  await screen.findByText("1 of 2 measured");
  expect(screen.getByText("Asha")).toBeOnTheScreen();
});

test("records a referral from the summary", async () => {
  const { user } = await openRound({ entries: [buildGrowthEntry({ beneficiaryId: asha.id, data: { muacCm: 11 } })] });

  await pressButton(user, "Finish");
  await pressButton(user, "Refer Asha");
  await pressRadio(user, "District hospital");
  await pressButton(user, "Save");

  expect(await screen.findByText("Referred")).toBeOnTheScreen();
});

test("shows an empty state in a centre without children", async () => {
  await openRound({ beneficiaries: [] });

  expect(await screen.findByText("No children to weigh")).toBeOnTheScreen();
});
