import { listCentresNeedingAttention, rankCentres } from "../../domain/summary/ranking";

const TODAY = "2026-06-25";

/** Without overrides the centre gives no cause for concern. */
function buildSummary(name, { growth, inspections = 1, lastSyncAt = "2026-06-24T06:30:00.000Z", ...fields } = {}) {
  return {
    centre: { name, lastSyncAt },
    figures: { growth: growth ?? { measured: 10 }, monitoring: { inspections } },
    latestScore: 80,
    latestInspectionDate: "2026-06-05",
    isAvailable: true,
    ...fields,
  };
}

const buildReport = (summaries, endDate = TODAY) => ({ summaries, endDate, today: TODAY });
const listNames = (rows) => rows.map(({ centre }) => centre.name);

test.each([
  ["severe", { growth: { measured: 10, severe: 1 } }, { growth: { measured: 10, severe: 3 } }],
  ["coverage", { growth: { measured: 9, notMeasured: 1 } }, { growth: { notMeasured: 10 } }],
  ["score", { latestScore: 70 }, { latestScore: 0 }],
  [
    "inspection",
    { inspections: 0, latestInspectionDate: "2026-04-01" },
    { inspections: 0, latestInspectionDate: null },
  ],
  ["sync", { lastSyncAt: "2026-06-10T06:30:00.000Z" }, { lastSyncAt: null }],
])("the ranking by %s puts the worse centre first", (criterion, betterFields, worseFields) => {
  const report = buildReport([buildSummary("Better", betterFields), buildSummary("Worse", worseFields)]);

  expect(listNames(rankCentres(report, criterion))).toEqual(["Worse", "Better"]);
});

test.each([
  ["severe", "without severe children", {}],
  ["coverage", "without children", { growth: {} }],
  ["coverage", "without any figure", { figures: {} }],
  ["score", "without a score", { latestScore: null }],
  ["inspection", "that was inspected in the month", {}],
  ["inspection", "whose summary has not arrived", { inspections: 0, latestInspectionDate: null, isAvailable: false }],
  ["sync", "that synced seven days ago", { lastSyncAt: "2026-06-18T06:30:00.000Z" }],
])("the ranking by %s leaves out a centre %s", (criterion, _, fields) => {
  expect(rankCentres(buildReport([buildSummary("Centre", fields)]), criterion)).toEqual([]);
});

test("severe children outrank any number of other concerns", () => {
  const report = buildReport([
    buildSummary("No concern"),
    buildSummary("One concern", { latestScore: 40 }),
    buildSummary("Two concerns", { latestScore: 40, lastSyncAt: null }),
    buildSummary("Severe child", { growth: { measured: 10, severe: 1 } }),
  ]);

  expect(listNames(listCentresNeedingAttention(report))).toEqual(["Severe child", "Two concerns", "One concern"]);
});

test.each([
  ["2026-06-19", 0],
  ["2026-06-20", 1],
])("low coverage as of %s gives %i centres that need attention", (endDate, expectedCount) => {
  const report = buildReport([buildSummary("Centre", { growth: { measured: 1, notMeasured: 9 } })], endDate);

  expect(listCentresNeedingAttention(report)).toHaveLength(expectedCount);
});
