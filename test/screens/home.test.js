import { screen } from "@testing-library/react-native";

import { listDueVisitRows } from "../../database/visitListRepository";
import { setClockToToday } from "../support/clock";
import { buildCentre, buildChild, buildGrowthEntry, TODAY } from "../support/factories";
import { renderApp } from "../support/renderApp";
import { renderCentre } from "../support/renderCentre";
import { pressButton } from "../support/screenActions";

jest.mock("../../database/visitListRepository", () => {
  const repository = jest.requireActual("../../database/visitListRepository");
  return { ...repository, listDueVisitRows: jest.fn(repository.listDueVisitRows) };
});

setClockToToday();

const severeChild = buildChild({ name: "Anaya Kumari" });
const severeRecords = {
  beneficiaries: [severeChild],
  entries: [buildGrowthEntry({ beneficiaryId: severeChild.id, data: { muacCm: 11 } })],
};

test("shows a skeleton and no section while one section is still loading", async () => {
  listDueVisitRows.mockReturnValueOnce(new Promise(() => {}));

  await renderCentre(severeRecords);

  expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  expect(screen.queryByText("Needs attention")).toBeNull();
});

test("names the reason of a flag", async () => {
  await renderCentre(severeRecords);

  expect(await screen.findByRole("button", { name: /MUAC 11\.0 cm/ })).toHaveTextContent(/Anaya Kumari/);
});

test("shows how many children of the centre were measured this month", async () => {
  const beneficiaries = [buildChild(), buildChild()];

  await renderCentre({
    beneficiaries,
    entries: [buildGrowthEntry({ beneficiaryId: beneficiaries[0].id, date: TODAY })],
  });

  expect(await screen.findByRole("heading", { name: "Your centre" })).toBeOnTheScreen();
  expect(screen.getByText("1 / 2")).toBeOnTheScreen();
});

test("leads a supervisor to all of her 25 centres", async () => {
  const centres = Array.from({ length: 25 }, (_, index) => buildCentre({ name: `Centre ${index}` }));
  const { user } = await renderApp({
    records: { centres },
    profile: { role: "supervisor", centreIds: centres.map(({ id }) => id) },
  });

  await pressButton(user, "See all 25: Your centres");

  expect(await screen.findByText("25 centres")).toBeOnTheScreen();
});

test("offers no search while there is no beneficiary", async () => {
  await renderCentre();

  await screen.findByRole("heading", { name: "Your centre" });
  expect(screen.queryByText("Find a child or mother")).toBeNull();
});

test("tells a worker that no centre is assigned to her", async () => {
  await renderApp({ profile: { centreIds: [] } });

  expect(await screen.findByText("No centre is assigned to you")).toBeOnTheScreen();
});
