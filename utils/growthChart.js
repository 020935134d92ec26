import range from "lodash/range";
import round from "lodash/round";

import { countDays } from "../domain/calendar";
import {
  adjustHeight,
  getDefaultPosition,
  getWastingTableName,
  isInZScoreAgeRange,
  MUAC_AGE_MONTHS,
  MUAC_CUTOFFS_CM,
} from "../domain/growth";
import { getBandCurves, getGrowthSeries } from "../domain/growthHistory";
import { getTableRange } from "../domain/whoStandards";
import { formatAgeTick } from "./growthText";

const DAYS_PER_MONTH = 30.4375;
const MAX_INTERVAL_COUNT = 5;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24];
const VALUE_STEPS = [1, 2, 5, 10, 20, 50];
const MUAC_DISPLAY_RANGE_CM = [10, 16];
const MARGIN = { top: 10, right: 16, bottom: 26, left: 30 };

/** Returns the finest axis `{ min, max, ticks }` on one of `steps` that covers `values`. */
function buildAxis(values, steps) {
  const axes = steps.map((step) => {
    const min = Math.floor(Math.min(...values) / step) * step;
    const max = Math.ceil(Math.max(...values) / step) * step;
    return { min, max, ticks: range(min, max + step, step) };
  });
  return axes.find(({ ticks }) => ticks.length <= MAX_INTERVAL_COUNT + 1) ?? axes.at(-1);
}

/** Returns the upper edge of each band and the median as lists of points, or null where there is no standard. */
function getWhoEdges(parameters, toAxisX = (x) => x) {
  const curves = getBandCurves(parameters);
  if (curves.length === 0) return null;
  const getEdge = (zScore) =>
    curves.find((curve) => curve.zScore === zScore).points.map(({ x, y }) => ({ x: toAxisX(x), y }));
  return { severe: getEdge(-3), moderate: getEdge(-2), normal: getEdge(2), median: getEdge(0) };
}

function getMuacEdges(xAxis, yAxis) {
  const xValues = [Math.max(xAxis.min, MUAC_AGE_MONTHS.min), Math.min(xAxis.max, MUAC_AGE_MONTHS.max + 1)];
  if (xValues[0] >= xValues[1]) return null;
  const getEdge = (y) => xValues.map((x) => ({ x, y }));
  const { severe, moderate } = MUAC_CUTOFFS_CM;
  return { severe: getEdge(severe), moderate: getEdge(moderate), normal: getEdge(yAxis.max), median: [] };
}

function buildValueAxis(points, edges) {
  const plottedPoints = [...points, ...(edges?.severe ?? []), ...(edges?.normal ?? [])];
  return buildAxis(
    plottedPoints.flatMap(({ y }) => [y * 0.95, y * 1.01]),
    VALUE_STEPS,
  );
}

function buildAgePlot(child, series, indicator) {
  const toMonths = (ageDays) => ageDays / DAYS_PER_MONTH;
  const points = series.map((point) => ({ ...point, x: toMonths(point.x) }));
  const xAxis = buildAxis([Math.max(0, points[0].x - 2), points.at(-1).x + 2], MONTH_STEPS);
  if (indicator === "muac") {
    const yAxis = buildAxis([...MUAC_DISPLAY_RANGE_CM, ...points.flatMap(({ y }) => [y - 0.5, y + 0.5])], VALUE_STEPS);
    return { points, xAxis, yAxis, edges: getMuacEdges(xAxis, yAxis), formatX: formatAgeTick };
  }
  const dayRange = { minX: xAxis.min * DAYS_PER_MONTH, maxX: xAxis.max * DAYS_PER_MONTH };
  const edges = getWhoEdges({ indicator, sex: child.sex, ...dayRange }, toMonths);
  return { points, xAxis, yAxis: buildValueAxis(points, edges), edges, formatX: formatAgeTick };
}

// The latest age selects WHO's length or height table, so earlier measurements are converted to its position.
function buildHeightPlot(child, series) {
  const ageDays = countDays(child.dob, series.at(-1).date);
  const convertedPoints = series.map((point) => {
    const measurementPosition = getDefaultPosition(countDays(child.dob, point.date));
    return { ...point, x: adjustHeight({ ageDays, heightCm: point.x, measurementPosition }) };
  });
  // The height table starts at 65 cm, so the lengths of infancy would lie beside its bands.
  const minX = Math.min(getTableRange(getWastingTableName(ageDays)).min, convertedPoints.at(-1).x);
  const points = convertedPoints.filter(({ x }) => x >= minX);
  const xAxis = buildAxis(
    points.flatMap(({ x }) => [x - 3, x + 3]),
    VALUE_STEPS,
  );
  const edges = getWhoEdges({
    indicator: "weightForHeight",
    sex: child.sex,
    ageDays,
    minX: xAxis.min,
    maxX: xAxis.max,
  });
  return { points, xAxis, yAxis: buildValueAxis(points, edges), edges, formatX: String };
}

/** Returns the points of getGrowthSeries that the chart of `indicator` shows. */
export function listChartPoints(child, entries, indicator) {
  return getGrowthSeries(child, entries, indicator).filter(({ date }) =>
    indicator === "weightForHeight" ? isInZScoreAgeRange(child.dob, date) : date >= child.dob,
  );
}

function createScale({ min, max }, start, end) {
  return (value) => round(start + ((value - min) / (max - min)) * (end - start), 1);
}

/**
 * Lays out the non-empty `series` of listChartPoints in `width` by `height` SVG units. Returns the `frame`, the `bands`
 * (`{ status, path }`), `medianPath`, `linePath`, the `points`, and the `xTicks` and `yTicks` (`{ label, position }`).
 */
export function buildGrowthChart({ child, series, indicator, width, height }) {
  const { points, xAxis, yAxis, edges, formatX } =
    indicator === "weightForHeight" ? buildHeightPlot(child, series) : buildAgePlot(child, series, indicator);
  const frame = { left: MARGIN.left, right: width - MARGIN.right, top: MARGIN.top, bottom: height - MARGIN.bottom };
  const scaleX = createScale(xAxis, frame.left, frame.right);
  const scaleY = createScale(yAxis, frame.bottom, frame.top);
  const toPath = (line) =>
    line.map(({ x, y }, index) => `${index === 0 ? "M" : "L"}${scaleX(x)} ${scaleY(y)}`).join("");
  const toBand = (status, lowerEdge) => ({
    status,
    path: `${toPath([...edges[status], ...[...lowerEdge].reverse()])}Z`,
  });
  const baseline = edges?.severe.map(({ x }) => ({ x, y: yAxis.min }));

  return {
    frame,
    bands: edges
      ? [toBand("normal", edges.moderate), toBand("moderate", edges.severe), toBand("severe", baseline)]
      : [],
    medianPath: toPath(edges?.median ?? []),
    linePath: toPath(points),
    points: points.map(({ entryId, status, x, y }) => ({ entryId, status, x: scaleX(x), y: scaleY(y) })),
    xTicks: xAxis.ticks.map((tick) => ({ label: formatX(tick), position: scaleX(tick) })),
    yTicks: yAxis.ticks.map((tick) => ({ label: String(tick), position: scaleY(tick) })),
  };
}
