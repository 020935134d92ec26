import { getVersionItems, reviseTemplate } from "../../domain/checklistTemplates";
import { buildChecklistItem, buildTemplate } from "../support/factories";

const template = buildTemplate();
const newItems = [buildChecklistItem({ weight: 2 })];

test("starts a new version when the items change", () => {
  expect(reviseTemplate(template, { items: newItems })).toMatchObject({ version: 2, items: newItems });
});

test("keeps the items of the replaced version", () => {
  expect(getVersionItems(reviseTemplate(template, { items: newItems }), 1)).toEqual(template.items);
});

test("keeps the version when only the name changes", () => {
  const revised = reviseTemplate(template, { name: "Quarterly", items: [buildChecklistItem()] });

  expect(revised).toMatchObject({ name: "Quarterly", version: 1, earlierVersions: [] });
});
