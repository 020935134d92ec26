import { screen } from "@testing-library/react-native";

import { listRecords } from "../../../database/recordRepository";
import { getRationRound } from "../../../database/roundRepository";
import { setClockToToday } from "../../support/clock";
import { buildChild, buildNutritionEntry, buildPregnantWoman, CENTRE_ID } from "../../support/factories";
import { renderCentre } from "../../support/renderCentre";
import { fillField, pressButton } from "../../support/screenActions";

setClockToToday();

const child = buildChild();
const woman = buildPregnantWoman();

function openRound(records) {
  return renderCentre({ route: ["RationRound", { centreId: CENTRE_ID }], beneficiaries: [child, woman], ...records });
}

async function changeQuantity(user, quantityText) {
  await pressButton(user, "Pregnant women: 2 kg each");
  await fillField(user, "Quantity", quantityText);
  await pressButton(user, "Done");
}

async function saveEveryone(user) {
  await pressButton(user, "Tick all");
  await pressButton(user, "Save");
  await screen.findByText(/^Ration saved/);
}

test("requires a selected person before saving", async () => {
  const { user } = await openRound();

  await pressButton(user, "Save");

  expect(await screen.findByText("Tick at least one person")).toBeOnTheScreen();
});

test("shows who already received a ration, without a checkbox", async () => {
  await openRound({ entries: [buildNutritionEntry({ beneficiaryId: woman.id, date: "2026-06-05" })] });

  expect(await screen.findByText("2 kg · 5 June")).toBeOnTheScreen();
  expect(screen.getAllByRole("checkbox")).toHaveLength(1);
});

test("saves a group's changed quantity", async () => {
  const { user, database } = await openRound();

  await changeQuantity(user, "2,5");
  await saveEveryone(user);

  expect(await listRecords(database, "entries", { beneficiaryId: woman.id })).toMatchObject([
    { data: { quantity: 2.5 } },
  ]);
});

test("offers a changed quantity in the next round", async () => {
  const { user, database } = await openRound();

  await changeQuantity(user, "3");
  await saveEveryone(user);

  const { rations } = await getRationRound(database, { centreId: CENTRE_ID, date: "2026-06-20" });
  expect(rations.pregnant).toEqual({ quantity: 3, unit: "kg" });
});

test("rejects a quantity above the limit", async () => {
  const { user } = await openRound();

  await changeQuantity(user, "500");

  expect(await screen.findByText("Quantity: Enter a number from 0.1 to 50")).toBeOnTheScreen();
});
