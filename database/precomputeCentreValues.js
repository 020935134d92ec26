import { getMonth, listMonths } from "../domain/calendar";
import { getNextWorkingDay } from "../domain/registerCalendar";
import { getSearchIndex } from "./beneficiaryListRepository";
import { getCentreCounts } from "./centreCountRepository";
import { listFlaggedPeople } from "./riskRepository";
import { getLocalSummaries } from "./summaryRepository";
import { TREND_MONTH_COUNT } from "./trendRepository";
import { listDueVisitRows } from "./visitListRepository";

const DAILY_QUERIES = [listFlaggedPeople, listDueVisitRows, getCentreCounts, getSearchIndex];
// Covers the trends of the current month and of the previous one, whose report is being submitted.
const SUMMARY_MONTH_COUNT = TREND_MONTH_COUNT + 1;

/**
 * Fills the centre cache for the queries that cover all of `centreIds`: today's values, the recent months' summaries,
 * and the values with which Home opens on the next working day. It stops early once `signal` is aborted.
 */
export async function precomputeCentreValues(database, { centreIds, today, signal }) {
  const months = listMonths(getMonth(today), SUMMARY_MONTH_COUNT).reverse();
  const queries = [
    ...DAILY_QUERIES.map((runQuery) => [runQuery, { today }]),
    ...months.map((month) => [getLocalSummaries, { month, today }]),
    ...DAILY_QUERIES.map((runQuery) => [runQuery, { today: getNextWorkingDay(today) }]),
  ];
  for (const [runQuery, params] of queries) {
    if (signal?.aborted) return;
    await runQuery(database, { ...params, centreIds });
  }
}
