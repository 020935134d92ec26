import { screen } from "@testing-library/react-native";

import { getToday } from "../../domain/calendar";
import { getPastDate } from "../support/clock";
import { buildChild } from "../support/factories";
import { renderBeneficiary } from "../support/renderBeneficiary";

let app;

// The child is eight weeks old and was registered today.
beforeEach(async () => {
  app = await renderBeneficiary({ beneficiary: buildChild({ dob: getPastDate(56), registrationDate: getToday() }) });
  await app.press("Vaccines", "radio");
  await app.press("Copy the paper card");
});

async function fillBirthDoseDate(date) {
  const [year, month, day] = date.split("-");
  for (const [part, digits] of Object.entries({ Day: day, Month: month, Year: year })) {
    await app.fill(`Date given (At birth): ${part}`, digits);
  }
}

test("a complete card is copied without dates in two taps", async () => {
  await app.press("The card shows every dose");

  await app.press("Save");

  expect(await screen.findByText("No vaccine is due")).toBeOnTheScreen();
  expect(await app.listStoredEntries()).toMatchObject([{ data: { isDateUnknown: true, doses: { length: 8 } } }]);
});

test("doses left unticked become due", async () => {
  await app.press("BCG", "checkbox");

  await app.press("Save");

  expect(await screen.findByText("5 vaccines due")).toBeOnTheScreen();
});

test("a typed date is saved with its doses", async () => {
  await app.press("BCG", "checkbox");
  await fillBirthDoseDate(getPastDate(55));

  await app.press("Save");

  await screen.findByText("Card copied");
  expect(await app.listStoredEntries()).toMatchObject([{ date: getPastDate(55), data: { doses: ["bcg"] } }]);
});

test("a date before birth is rejected", async () => {
  await app.press("BCG", "checkbox");
  await fillBirthDoseDate(getPastDate(57));

  await app.press("Save");

  expect(await screen.findByText("The date cannot be before birth")).toBeOnTheScreen();
  expect(await app.listStoredEntries()).toEqual([]);
});
