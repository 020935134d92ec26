import { screen } from "@testing-library/react-native";

import { getPastDate, setClockToToday } from "../support/clock";
import { buildChild, CENTRE_ID, TODAY } from "../support/factories";
import { renderCentre } from "../support/renderCentre";
import { pressButton, pressRadio } from "../support/screenActions";

setClockToToday();

const openDueList = (beneficiaries) =>
  renderCentre({ route: ["VaccineDueList", { centreId: CENTRE_ID }], beneficiaries });
const buildNewborn = (name) => buildChild({ name, dob: TODAY, registrationDate: TODAY });

test("totals the doses that the health day needs", async () => {
  await openDueList([buildNewborn("Luv"), buildNewborn("Kush")]);

  expect(await screen.findByText("BCG × 2")).toBeOnTheScreen();
});

test("removes a child from the list once her doses are recorded", async () => {
  const { user } = await openDueList([buildNewborn("Luv")]);
  await pressButton(user, /Luv/);
  await pressButton(user, "Tick all");

  await pressButton(user, "Save");

  expect(await screen.findByText("No vaccine is due")).toBeOnTheScreen();
});

test("leads to the paper card of a child whose earlier doses are unknown", async () => {
  const { user } = await openDueList([buildChild({ name: "Diya", dob: getPastDate(1500), registrationDate: TODAY })]);
  await pressRadio(user, "Cards to copy 1");

  await pressButton(user, /Diya/);

  expect(await screen.findByRole("heading", { name: "Copy the paper card" })).toBeOnTheScreen();
});
