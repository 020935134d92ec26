import findLast from "lodash/findLast";
import round from "lodash/round";

import { countDays } from "./calendar";
import { adjustHeight, assessGrowthEntry, getWastingTableName } from "./growth";
import { listEntriesOfKind } from "./records";
import { calculateLmsMeasurement, getLmsParameters, getTableRange } from "./whoStandards";

// Weighings closer together than this differ more by the scale's error than by growth.
const MIN_TREND_INTERVAL_DAYS = 21;
const BAND_Z_SCORES = [-3, -2, 0, 2, 3];

/**
 * Returns WHO's curves as `[{ zScore, points: [{ x, y }] }]` for z = -3, -2, 0, 2 and 3. `x` is days, or centimetres
 * for "weightForHeight", whose table `ageDays` selects. `minX` and `maxX` are clamped to the table.
 */
export function getBandCurves({ indicator, sex, ageDays, minX = 0, maxX = Infinity, pointCount = 40 }) {
  const tableName = indicator === "weightForHeight" ? getWastingTableName(ageDays) : indicator;
  const range = getTableRange(tableName);
  const firstX = Math.max(minX, range.min);
  const lastX = Math.min(maxX, range.max);
  if (firstX > lastX) return [];

  const rows = Array.from({ length: pointCount }, (_, index) => {
    const x = firstX + ((lastX - firstX) * index) / (pointCount - 1);
    return { x, lms: getLmsParameters(tableName, sex, x) };
  });
  return BAND_Z_SCORES.map((zScore) => ({
    zScore,
    points: rows.map(({ x, lms }) => ({ x, y: calculateLmsMeasurement(lms, zScore) })),
  }));
}

function getChartPoints(entry, child) {
  const { weightKg, heightCm, muacCm, measurementPosition } = entry.data;
  const { ageDays, zScores, nutritionStatus, underweight, stunting, wasting } = assessGrowthEntry(entry, child);
  const adjustedCm = heightCm ? round(adjustHeight({ ageDays, heightCm, measurementPosition }), 2) : null;
  return {
    weightForAge: { x: ageDays, y: weightKg, zScore: zScores.weightForAge, status: underweight },
    heightForAge: { x: ageDays, y: adjustedCm, zScore: zScores.heightForAge, status: stunting },
    weightForHeight: { x: adjustedCm, y: weightKg, zScore: zScores.weightForHeight, status: wasting },
    muac: { x: ageDays, y: muacCm, zScore: null, status: nutritionStatus },
  };
}

/**
 * Returns the child's `[{ entryId, date, x, y, zScore, status }]`, oldest first, on the axes of getBandCurves.
 * `indicator` is "weightForAge", "heightForAge", "weightForHeight" or "muac".
 */
export function getGrowthSeries(child, entries, indicator) {
  return listEntriesOfKind(entries, "growth")
    .map((entry) => ({ entryId: entry.id, date: entry.date, ...getChartPoints(entry, child)[indicator] }))
    .filter(({ x, y }) => Number.isFinite(x) && Number.isFinite(y));
}

/**
 * Compares the latest weight with the last one at least three weeks older. Returns `{ direction, changeKg, sinceDate }`
 * with the direction "rising", "flat" or "falling", or null without such a pair.
 */
export function getWeightTrend(entries) {
  const weighings = listEntriesOfKind(entries, "growth").filter(({ data }) => data.weightKg && !data.hasOedema);
  const latest = weighings[weighings.length - 1];
  const previous = findLast(weighings, ({ date }) => countDays(date, latest.date) >= MIN_TREND_INTERVAL_DAYS);
  if (!previous) return null;

  const changeKg = round(latest.data.weightKg - previous.data.weightKg, 2);
  if (changeKg === 0) return { direction: "flat", changeKg: 0, sinceDate: previous.date };
  return { direction: changeKg > 0 ? "rising" : "falling", changeKg, sinceDate: previous.date };
}
