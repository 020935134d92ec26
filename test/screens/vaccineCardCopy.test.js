import { screen } from "@testing-library/react-native";

import { getToday } from "../../domain/calendar";
import { getPastDate, setClockToToday } from "../support/clock";
import { buildChild } from "../support/factories";
import { renderBeneficiary } from "../support/renderBeneficiary";
import { fillDate, pressButton, pressRadio } from "../support/screenActions";

setClockToToday();

let app;

// The child is eight weeks old and was registered today.
beforeEach(async () => {
  app = await renderBeneficiary({ beneficiary: buildChild({ dob: getPastDate(56), registrationDate: getToday() }) });
  await pressRadio(app.user, "Vaccines");
  await pressButton(app.user, "Copy the paper card");
});

async function selectDose(name) {
  await app.user.press(await screen.findByRole("checkbox", { name }));
}

test("a complete card is copied without dates in two taps", async () => {
  await pressButton(app.user, "The card shows every dose");

  await pressButton(app.user, "Save");

  expect(await screen.findByText("No vaccine is due")).toBeOnTheScreen();
  expect(await app.listStoredEntries()).toMatchObject([{ data: { isDateUnknown: true, doses: { length: 8 } } }]);
});

test("offers no Tick all once every dose is selected", async () => {
  await pressButton(app.user, "The card shows every dose");

  expect(screen.queryByText("Tick all")).toBeNull();
});

test("doses left unselected become due", async () => {
  await selectDose("BCG");

  await pressButton(app.user, "Save");

  expect(await screen.findByText("5 vaccines due")).toBeOnTheScreen();
});

test("a typed date is saved with its doses", async () => {
  await selectDose("BCG");
  await fillDate(app.user, "Date given (At birth)", getPastDate(55));

  await pressButton(app.user, "Save");

  await screen.findByText("Card copied");
  expect(await app.listStoredEntries()).toMatchObject([{ date: getPastDate(55), data: { doses: ["bcg"] } }]);
});

test("a date before birth is rejected", async () => {
  await selectDose("BCG");
  await fillDate(app.user, "Date given (At birth)", getPastDate(57));

  await pressButton(app.user, "Save");

  expect(await screen.findByText("The date cannot be before birth")).toBeOnTheScreen();
  expect(await app.listStoredEntries()).toEqual([]);
});
