import { buildGrowthChart, listChartPoints } from "../../utils/growthChart";
import { buildChild, buildGrowthEntry } from "../support/factories";

const child = buildChild({ dob: "2020-06-15" });

function buildChart(indicator, dataByDate) {
  const entries = Object.entries(dataByDate).map(([date, data]) => buildGrowthEntry({ date, data }));
  const series = listChartPoints(child, entries, indicator);
  return buildGrowthChart({ child, series, indicator, width: 300, height: 200 });
}

test("labels the age axis from birth when there is a birth weight", () => {
  const chart = buildChart("weightForAge", { "2020-06-15": { weightKg: 3 }, "2022-06-15": { weightKg: 11 } });

  expect(chart.xTicks.map(({ label }) => label)).toEqual(["Birth", "6 m", "1 y", "18 m", "2 y", "30 m"]);
});

test.each(["weightForAge", "heightForAge", "weightForHeight", "muac"])(
  "keeps the extremes of %s inside the frame",
  (indicator) => {
    const { frame, points } = buildChart(indicator, {
      "2020-06-15": { weightKg: 0.5, heightCm: 40, muacCm: 6 },
      "2025-06-01": { weightKg: 40, heightCm: 130, muacCm: 30 },
    });

    const isInside = ({ x, y }) => x >= frame.left && x <= frame.right && y >= frame.top && y <= frame.bottom;
    expect(new Set(points.map(isInside))).toEqual(new Set([true]));
  },
);

test("draws no band after WHO's tables end at five years", () => {
  expect(buildChart("weightForAge", { "2026-03-15": { weightKg: 18 } }).bands).toEqual([]);
});

test("plots a length before two years 0.7 cm lower on the height table", () => {
  const { points } = buildChart("weightForHeight", {
    "2022-05-15": { weightKg: 11, heightCm: 85.7, measurementPosition: "lying" },
    "2022-07-15": { weightKg: 11.3, heightCm: 85, measurementPosition: "standing" },
  });

  expect(points[0].x).toBe(points[1].x);
});

test("leaves out an entry that a corrected date of birth puts before birth", () => {
  const entries = [buildGrowthEntry({ date: "2020-06-01" })];

  expect(listChartPoints(child, entries, "weightForAge")).toEqual([]);
});

test("leaves the lengths of infancy off the height table", () => {
  const { points } = buildChart("weightForHeight", {
    "2020-06-15": { weightKg: 3, heightCm: 49 },
    "2022-07-15": { weightKg: 11.3, heightCm: 85 },
  });

  expect(points).toHaveLength(1);
});
