import { screen } from "@testing-library/react-native";

import { listRecords } from "../../../database/recordRepository";
import { buildChecklistItem, buildRegion, buildTemplate, REGION_ID } from "../../support/factories";
import { renderCentre } from "../../support/renderCentre";
import { fillField, pressButton } from "../../support/screenActions";

const items = [buildChecklistItem({ key: "water" }), buildChecklistItem({ key: "toilet", label: "Toilet is clean" })];
const ownTemplate = buildTemplate({ name: "Kitchen check", items });
const builtInTemplate = buildTemplate({
  name: "Monthly inspection",
  nameHindi: "मासिक निरीक्षण",
  regionId: null,
  items,
});

function renderTemplates(role = "admin") {
  return renderCentre({
    route: ["TemplateList"],
    profile: { role, centreIds: [] },
    regions: [buildRegion({ id: REGION_ID })],
    checklistTemplates: [ownTemplate, builtInTemplate],
  });
}

async function openAction(user, template, actionLabel) {
  await pressButton(user, new RegExp(template.name));
  await pressButton(user, new RegExp(actionLabel));
}

async function saveTemplate({ user, database }) {
  await pressButton(user, "Save");
  await screen.findByText("Checklist saved");
  return listRecords(database, "checklistTemplates", { regionId: REGION_ID });
}

test("rejects a template without items", async () => {
  const { user } = await renderTemplates();

  await pressButton(user, "New checklist");
  await fillField(user, "Name of the checklist", "Quick check");
  await pressButton(user, "Save");

  expect(await screen.findByText("Add at least one item")).toBeOnTheScreen();
});

test("reordering the items makes a new version and keeps the old one", async () => {
  const app = await renderTemplates();

  await openAction(app.user, ownTemplate, "Edit checklist");
  await pressButton(app.user, "Move item 2 up");

  expect(await saveTemplate(app)).toMatchObject([
    { version: 2, items: [{ key: "toilet" }, { key: "water" }], earlierVersions: [{ version: 1, items }] },
  ]);
});

test("changes the weight and Hindi label of an item", async () => {
  const app = await renderTemplates();

  await openAction(app.user, ownTemplate, "Edit checklist");
  await pressButton(app.user, "Edit item 1");
  await fillField(app.user, "In Hindi (optional)", "पानी साफ है");
  await pressButton(app.user, "Increase: Weight");
  await pressButton(app.user, "Done");

  const [template] = await saveTemplate(app);
  expect(template.items[0]).toMatchObject({ key: "water", labelHindi: "पानी साफ है", weight: 1.5 });
});

test("removes an item", async () => {
  const app = await renderTemplates();

  await openAction(app.user, ownTemplate, "Edit checklist");
  await pressButton(app.user, "Remove item 1");
  await pressButton(app.user, "Remove item");

  expect(await saveTemplate(app)).toMatchObject([{ items: [{ key: "toilet" }] }]);
});

test("copies the built-in template into the administrator's region", async () => {
  const app = await renderTemplates();

  await openAction(app.user, builtInTemplate, "Make a copy");

  expect(await saveTemplate(app)).toContainEqual(
    expect.objectContaining({
      name: "Monthly inspection (copy)",
      nameHindi: "मासिक निरीक्षण (कॉपी)",
      version: 1,
      items,
    }),
  );
});

test("does not offer to edit the built-in template", async () => {
  const { user } = await renderTemplates();

  await pressButton(user, /Monthly inspection/);

  await screen.findByText("Make a copy");
  expect(screen.queryByText("Edit checklist")).toBeNull();
});

test("retires a template without a new version", async () => {
  const { user, database } = await renderTemplates();

  await openAction(user, ownTemplate, "Retire checklist");
  await pressButton(user, "Retire checklist");

  await screen.findByText("Checklist retired");
  expect(await listRecords(database, "checklistTemplates", { id: ownTemplate.id })).toMatchObject([
    { isRetired: true, version: 1 },
  ]);
});

test("is not permitted for a supervisor", async () => {
  await renderTemplates("supervisor");

  expect(await screen.findByText("You cannot open this")).toBeOnTheScreen();
});
