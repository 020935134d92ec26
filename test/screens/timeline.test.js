import { screen } from "@testing-library/react-native";

import { getPastDate, setClockToToday } from "../support/clock";
import { buildGrowthEntry, buildNutritionEntry, buildVisit, USER_ID } from "../support/factories";
import { renderBeneficiary } from "../support/renderBeneficiary";
import { fillField, pressButton, pressRadio } from "../support/screenActions";

setClockToToday();

const buildWeighing = (overrides) =>
  buildGrowthEntry({ date: getPastDate(3), data: { weightKg: 11.2 }, createdBy: USER_ID, ...overrides });

async function openWeighing(entryOverrides, options) {
  const app = await renderBeneficiary({ entries: [buildWeighing(entryOverrides)], ...options });
  await pressButton(app.user, /11\.2/);
  await screen.findByRole("heading", { name: "Growth" });
  return app;
}

test("names the author of an entry", async () => {
  await renderBeneficiary({ entries: [buildWeighing()] });

  expect(await screen.findByText("By Meena Kumari")).toBeOnTheScreen();
});

test("filters the timeline to visits", async () => {
  const app = await renderBeneficiary({ entries: [buildNutritionEntry()], homeVisits: [buildVisit()] });

  await pressRadio(app.user, "Visits");

  expect(screen.getByText("Home visit")).toBeOnTheScreen();
  expect(screen.queryByText("Take-home ration")).toBeNull();
});

test("a correction replaces the entry and shows as not synced", async () => {
  const app = await openWeighing();
  await pressButton(app.user, "Correct this entry");
  await fillField(app.user, "Weight", "11.7");

  await pressButton(app.user, "Save correction");

  expect(await screen.findByRole("button", { name: /11\.7/ })).toHaveTextContent(/Not synced yet/);
  expect(await app.listStoredEntries()).toHaveLength(1);
});

test("an entry marked as entered in error stays visible", async () => {
  const app = await openWeighing();
  await pressButton(app.user, "Mark as entered in error");
  await screen.findByRole("heading", { name: "Entered in error?" });

  await pressButton(app.user, "Mark as entered in error");

  expect(await screen.findByRole("button", { name: "Entered in error" })).toHaveTextContent(/11\.2/);
});

test("the mark of an error can be undone", async () => {
  const app = await openWeighing({ isEnteredInError: true });

  await pressButton(app.user, "Undo: this entry is right");

  await screen.findByText("The entry counts again");
  expect((await app.listStoredEntries())[0].isEnteredInError).toBe(false);
});

test("a worker is not offered deletion", async () => {
  await openWeighing();

  expect(screen.queryByRole("button", { name: "Delete entry" })).toBeNull();
});

test("a supervisor deletes an entry after confirming", async () => {
  const app = await openWeighing({}, { profile: { role: "supervisor" } });
  await pressButton(app.user, "Delete entry");
  await screen.findByRole("heading", { name: "Delete this entry?" });

  await pressButton(app.user, "Delete entry");

  expect(await screen.findByText("Nothing recorded yet")).toBeOnTheScreen();
});

test("keeps the tab control mounted when the tab changes", async () => {
  const app = await renderBeneficiary({ entries: [buildWeighing()] });
  const growthTab = await screen.findByRole("radio", { name: "Growth" });

  await app.user.press(growthTab);

  expect(growthTab).toBeOnTheScreen();
});

test("the growth tab warns when the weight has not risen in a month", async () => {
  const app = await renderBeneficiary({ entries: [buildWeighing({ date: getPastDate(33) }), buildWeighing()] });

  await pressRadio(app.user, "Growth");

  expect(await screen.findByText(/^Weight has not risen since/)).toBeOnTheScreen();
});
