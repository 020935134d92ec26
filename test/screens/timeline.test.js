import { screen } from "@testing-library/react-native";

import { getPastDate } from "../support/clock";
import { buildGrowthEntry, buildNutritionEntry, buildVisit, USER_ID } from "../support/factories";
import { renderBeneficiary } from "../support/renderBeneficiary";

const buildWeighing = (overrides) =>
  buildGrowthEntry({ date: getPastDate(3), data: { weightKg: 11.2 }, createdBy: USER_ID, ...overrides });

async function openWeighing(entryOverrides, options) {
  const app = await renderBeneficiary({ entries: [buildWeighing(entryOverrides)], ...options });
  await app.press(/11\.2/);
  await screen.findByRole("heading", { name: "Growth" });
  return app;
}

test("names the author of an entry", async () => {
  await renderBeneficiary({ entries: [buildWeighing()] });

  expect(await screen.findByText("By Meena Kumari")).toBeOnTheScreen();
});

test("filters the timeline to visits", async () => {
  const app = await renderBeneficiary({ entries: [buildNutritionEntry()], homeVisits: [buildVisit()] });

  await app.press("Visits", "radio");

  expect(screen.getByText("Home visit")).toBeOnTheScreen();
  expect(screen.queryByText("Take-home ration")).toBeNull();
});

test("a correction replaces the entry and shows as not synced", async () => {
  const app = await openWeighing();
  await app.press("Correct this entry");
  await app.fill("Weight", "11.7");

  await app.press("Save correction");

  expect(await screen.findByRole("button", { name: /11\.7/ })).toHaveTextContent(/Not synced yet/);
  expect(await app.listStoredEntries()).toHaveLength(1);
});

test("an entry marked as entered in error stays visible", async () => {
  const app = await openWeighing();
  await app.press("Mark as entered in error");
  await screen.findByRole("heading", { name: "Entered in error?" });

  await app.press("Mark as entered in error");

  expect(await screen.findByRole("button", { name: "Entered in error" })).toHaveTextContent(/11\.2/);
});

test("the mark of an error can be undone", async () => {
  const app = await openWeighing({ isEnteredInError: true });

  await app.press("Undo: this entry is right");

  await screen.findByText("The entry counts again");
  expect((await app.listStoredEntries())[0].isEnteredInError).toBe(false);
});

test("a worker is not offered deletion", async () => {
  await openWeighing();

  expect(screen.queryByRole("button", { name: "Delete entry" })).toBeNull();
});

test("a supervisor deletes an entry after confirming", async () => {
  const app = await openWeighing({}, { profile: { role: "supervisor" } });
  await app.press("Delete entry");
  await screen.findByRole("heading", { name: "Delete this entry?" });

  await app.press("Delete entry");

  expect(await screen.findByText("Nothing recorded yet")).toBeOnTheScreen();
});

test("the growth tab warns when the weight has not risen in a month", async () => {
  const app = await renderBeneficiary({ entries: [buildWeighing({ date: getPastDate(33) }), buildWeighing()] });

  await app.press("Growth", "radio");

  expect(await screen.findByText(/^Weight has not risen since/)).toBeOnTheScreen();
});
