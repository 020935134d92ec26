import { buildRationEntries, DEFAULT_RATIONS, getHalfMonth, listRationRows } from "../../domain/rationRound";
import {
  buildChild,
  buildGrowthEntry,
  buildLactatingWoman,
  buildNutritionEntry,
  buildPregnantWoman,
  TODAY,
} from "../support/factories";

const getGroup = (person, entries = [], date = TODAY) => listRationRows([person], entries, date)[0]?.group ?? null;
const buildSevereEntry = (child, date = TODAY) =>
  buildGrowthEntry({ beneficiaryId: child.id, date, data: { weightKg: 3, hasOedema: true } });

test.each([
  ["2026-06-15", { startDate: "2026-06-01", endDate: "2026-06-15" }],
  ["2026-02-16", { startDate: "2026-02-16", endDate: "2026-02-28" }],
])("the half month of %s is %j", (date, expectedPeriod) => {
  expect(getHalfMonth(date)).toEqual(expectedPeriod);
});

describe("groups", () => {
  test.each([
    ["2025-12-16", null],
    ["2025-12-15", "child"],
    ["2023-06-16", "child"],
    ["2023-06-15", null],
  ])("a child born on %s is in group %s on 15 June 2026", (dob, expectedGroup) => {
    expect(getGroup(buildChild({ dob }))).toBe(expectedGroup);
  });

  test("a severely malnourished child over three is eligible", () => {
    const child = buildChild({ dob: "2022-01-10" });

    expect(getGroup(child, [buildSevereEntry(child)])).toBe("severe");
  });

  test("a severely malnourished infant under six months is not eligible", () => {
    const child = buildChild({ dob: "2026-03-01" });

    expect(getGroup(child, [buildSevereEntry(child)])).toBeNull();
  });

  test("a later measurement does not change the group of a past day", () => {
    const child = buildChild();

    expect(getGroup(child, [buildSevereEntry(child)], "2026-06-10")).toBe("child");
  });

  test("a mother is in the pregnant group on a day before her delivery", () => {
    expect(getGroup(buildLactatingWoman({ deliveryDate: "2026-06-10" }), [], "2026-06-09")).toBe("pregnant");
  });
});

describe("received rations", () => {
  const woman = buildPregnantWoman();

  test.each([
    [{ date: "2026-06-01" }, 0],
    [{ date: "2026-06-15" }, 0],
    [{ date: "2026-05-31" }, 1],
    [{ date: "2026-06-16" }, 1],
    [{ isEnteredInError: true }, 1],
    [{ data: { type: "meal", meals: ["snack"] } }, 1],
  ])("after an entry with %j, a round on 10 June writes %i entries", (fields, expectedCount) => {
    const date = "2026-06-10";
    const rows = listRationRows([woman], [buildNutritionEntry({ beneficiaryId: woman.id, ...fields })], date);

    const entries = buildRationEntries(rows, { date, selectedIds: [woman.id], rations: DEFAULT_RATIONS });

    expect(entries).toHaveLength(expectedCount);
  });

  test("each selected person gets the quantity of her group", () => {
    const rows = listRationRows([woman, buildChild()], [], TODAY);
    const rations = { ...DEFAULT_RATIONS, pregnant: { quantity: 3, unit: "packet" } };

    expect(buildRationEntries(rows, { date: TODAY, selectedIds: [woman.id], rations })).toEqual([
      {
        beneficiaryId: woman.id,
        kind: "nutrition",
        date: TODAY,
        data: { type: "takeHomeRation", quantity: 3, unit: "packet" },
      },
    ]);
  });
});
