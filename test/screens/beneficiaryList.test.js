import { screen } from "@testing-library/react-native";

import { setClockToToday } from "../support/clock";
import { buildChild, buildGrowthEntry, buildPregnantWoman, CENTRE_ID } from "../support/factories";
import { renderCentre } from "../support/renderCentre";
import { fillField, pressButton, pressRadio } from "../support/screenActions";

const LIST_ROUTE = ["BeneficiaryList", { centreId: CENTRE_ID }];
const woman = buildPregnantWoman({ name: "Sunita Devi" });
const severeChild = buildChild({ name: "Anaya Kumari", motherId: woman.id });
const exitedChild = buildChild({
  name: "Rohan Pal",
  status: "exited",
  exitReason: "movedAway",
  exitDate: "2026-06-10",
});
const records = {
  beneficiaries: [woman, severeChild, exitedChild],
  entries: [buildGrowthEntry({ beneficiaryId: severeChild.id, data: { muacCm: 11 } })],
};

setClockToToday();

test("filters by type with a count on each chip", async () => {
  const { user } = await renderCentre({ route: LIST_ROUTE, ...records });

  await pressRadio(user, "Pregnant 1");

  expect(screen.getByText("Sunita Devi")).toBeOnTheScreen();
  expect(screen.queryByText("Anaya Kumari")).toBeNull();
});

test("shows exited people through the status filter", async () => {
  const { user } = await renderCentre({ route: LIST_ROUTE, ...records });
  await pressButton(user, "Filter and sort");
  await pressRadio(user, "Exited 1");

  await pressButton(user, "Show 1");

  expect(await screen.findByText("Rohan Pal")).toBeOnTheScreen();
  expect(screen.queryByText("Sunita Devi")).toBeNull();
});

test("finds a child by the mother's name from Home", async () => {
  const { user } = await renderCentre(records);
  await pressButton(user, "Find a child or mother");

  await fillField(user, "Name, mother or phone", "sunita");

  expect(await screen.findByText("Girl · 2 years")).toBeOnTheScreen();
  expect(screen.queryByText("Rohan Pal")).toBeNull();
});
