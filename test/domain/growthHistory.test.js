import { getBandCurves, getGrowthSeries, getWeightTrend } from "../../domain/growthHistory";
import { buildChild, buildGrowthEntry, TODAY } from "../support/factories";

const buildMeasurement = (date, data, fields) => buildGrowthEntry({ date, data, ...fields });

test("draws WHO's bands through the published birth weights of girls", () => {
  const curves = getBandCurves({ indicator: "weightForAge", sex: "female" });

  expect(curves.map(({ points }) => points[0].y.toFixed(1))).toEqual(["2.0", "2.4", "3.2", "4.2", "4.8"]);
});

test("clamps a band to its table", () => {
  const [{ points }] = getBandCurves({ indicator: "weightForHeight", sex: "male", ageDays: 900, pointCount: 2 });

  expect(points.map(({ x }) => x)).toEqual([65, 120]);
});

test("charts only counted entries that have the indicator", () => {
  const entries = [
    buildMeasurement(TODAY, { muacCm: 11 }),
    buildMeasurement("2026-05-15", { weightKg: 11 }),
    buildMeasurement("2026-04-15", { muacCm: 14 }, { isEnteredInError: true }),
  ];

  expect(getGrowthSeries(buildChild(), entries, "muac")).toMatchObject([{ x: 730, y: 11, status: "severe" }]);
});

test.each([
  [8.0, "falling", -0.3],
  [8.3, "flat", 0],
  [8.4, "rising", 0.1],
])("finds %s kg a month after 8.3 kg %s", (weightKg, direction, changeKg) => {
  const entries = [buildMeasurement("2026-05-15", { weightKg: 8.3 }), buildMeasurement(TODAY, { weightKg })];

  expect(getWeightTrend(entries)).toEqual({ direction, changeKg, sinceDate: "2026-05-15" });
});

test("finds no trend between weighings a day apart", () => {
  expect(
    getWeightTrend([buildMeasurement("2026-06-14", { weightKg: 8 }), buildMeasurement(TODAY, { weightKg: 8 })]),
  ).toBeNull();
});
