import orderBy from "lodash/orderBy";

import { countDays, toIndiaDate } from "../calendar";
import { fillFigures, getFigure } from "./figures";
import { getMeasuringCoverage } from "./rates";

const MIN_COVERAGE_PERCENTAGE = 80;
// Before this day of the month, a weighing round may simply not have taken place yet.
const COVERAGE_DUE_DAY = 20;
const MIN_SCORE = 60;
const MAX_DAYS_WITHOUT_INSPECTION = 60;
const MAX_DAYS_WITHOUT_SYNC = 7;

const countDaysSince = (date, endDate) => (date ? countDays(date, endDate) : Infinity);

// getValue returns null for a centre that the ranking leaves out. The order puts the worst value first.
const CRITERIA = {
  severe: {
    getValue: ({ figures }) => getFigure(figures, "growth.severe") || null,
    order: "desc",
    isConcern: () => true,
  },
  coverage: {
    getValue: ({ figures }) => getMeasuringCoverage(fillFigures({ growth: figures.growth })),
    order: "asc",
    isConcern: (coverage, { endDate }) =>
      coverage < MIN_COVERAGE_PERCENTAGE && Number(endDate.slice(-2)) >= COVERAGE_DUE_DAY,
  },
  score: {
    getValue: ({ latestScore }) => latestScore,
    order: "asc",
    isConcern: (score) => score < MIN_SCORE,
  },
  inspection: {
    getValue: ({ figures, latestInspectionDate, isAvailable }, { endDate }) =>
      isAvailable && getFigure(figures, "monitoring.inspections") === 0
        ? countDaysSince(latestInspectionDate, endDate)
        : null,
    order: "desc",
    isConcern: (dayCount) => dayCount > MAX_DAYS_WITHOUT_INSPECTION,
  },
  sync: {
    getValue: ({ centre: { lastSyncAt } }, { today }) => {
      const dayCount = countDaysSince(lastSyncAt && toIndiaDate(lastSyncAt), today);
      return dayCount > MAX_DAYS_WITHOUT_SYNC ? dayCount : null;
    },
    order: "desc",
    isConcern: () => true,
  },
};

export const RANKING_CRITERIA = Object.keys(CRITERIA);

/**
 * A centre's result by one criterion. For "inspection" and "sync", `value` is the days since the last one, or Infinity
 * if there has been none.
 *
 * @typedef {{ criterion: string, value: number, isConcern: boolean }} Assessment
 */

function assessCentre(summary, criterion, dates) {
  const { getValue, isConcern } = CRITERIA[criterion];
  const value = getValue(summary, dates);
  return value === null ? [] : [{ criterion, value, isConcern: isConcern(value, dates) }];
}

/** Returns `[{ centre, assessments }]` by one criterion, the worst first. Each of `summaries` carries its `centre`. */
export function rankCentres({ summaries, endDate, today }, criterion) {
  const rows = summaries
    .map((summary) => ({ centre: summary.centre, assessments: assessCentre(summary, criterion, { endDate, today }) }))
    .filter(({ assessments }) => assessments.length > 0);
  return orderBy(rows, ({ assessments }) => assessments[0].value, CRITERIA[criterion].order);
}

/** Returns `[{ centre, assessments }]` for the centres with a concern: by severe children, then by number of concerns. */
export function listCentresNeedingAttention({ summaries, endDate, today }) {
  const rows = summaries
    .map((summary) => ({
      centre: summary.centre,
      severeCount: getFigure(summary.figures, "growth.severe"),
      assessments: RANKING_CRITERIA.flatMap((criterion) => assessCentre(summary, criterion, { endDate, today })).filter(
        ({ isConcern }) => isConcern,
      ),
    }))
    .filter(({ assessments }) => assessments.length > 0);
  return orderBy(rows, ["severeCount", "assessments.length"], ["desc", "desc"]);
}
