import { screen } from "@testing-library/react-native";

import { setClockToToday } from "../support/clock";
import { buildCentre, buildChild, buildGrowthEntry } from "../support/factories";
import { renderApp } from "../support/renderApp";

setClockToToday();

/** Opens the screen with one flagged child in each of `centres` and returns the section titles. */
async function listSectionTitles(centres) {
  const beneficiaries = centres.map(({ id }) => buildChild({ centreId: id }));
  const entries = beneficiaries.map(({ id, centreId }) =>
    buildGrowthEntry({ beneficiaryId: id, centreId, data: { muacCm: 11 } }),
  );
  const profile = { role: "supervisor", centreIds: centres.map(({ id }) => id) };
  await renderApp({ records: { centres, beneficiaries, entries }, profile, route: ["NeedsAttention"] });

  const headings = await screen.findAllByRole("heading", { name: /^Rampur/ });
  return headings.map((heading) => heading.props.children);
}

test("orders the centres by the number in their names", async () => {
  const centres = [buildCentre({ name: "Rampur 10" }), buildCentre({ name: "Rampur 2" })];

  expect(await listSectionTitles(centres)).toEqual(["Rampur 2", "Rampur 10"]);
});

test("keeps two centres of the same name apart", async () => {
  const centres = [buildCentre({ name: "Rampur", code: "0101" }), buildCentre({ name: "Rampur", code: "0202" })];

  expect(await listSectionTitles(centres)).toEqual(["Rampur · 0101", "Rampur · 0202"]);
});
