import set from "lodash/set";
import uniq from "lodash/uniq";

import { addDays, listMonths } from "../domain/calendar";
import { buildCentreSummary } from "../domain/summary/centreSummary";
import { FIGURE_NAMES_BY_GROUP, isEmptyFigures, sumFigures } from "../domain/summary/figures";
import { METRICS } from "../domain/summary/metrics";
import { getPeriod, listReportMonths } from "../domain/summary/period";
import { selectInspectionScores } from "./inspectionRepository";
import { queryRecordSets } from "./recordSelections";
import { loadScopeCentres } from "./reportRepository";
import { getLocalSummaries, partitionCentreIds } from "./summaryRepository";

export const TREND_MONTH_COUNT = 6;
const NO_RECORDS = { beneficiaries: [], entries: [], homeVisits: [], dailyRegisters: [] };

/** Sums in SQL, because parsing six months of a district's summaries in JavaScript would block the screen. */
async function sumServerFigures(database, { centreIds, month, groups }) {
  if (centreIds.length === 0) return {};
  const paths = groups.flatMap((group) => FIGURE_NAMES_BY_GROUP[group].map((name) => `${group}.${name}`));
  const columns = paths.map((path) => `total(body ->> '$.figures.${path}') AS "${path}"`);
  const [totalsByPath] = await database.query(
    `SELECT ${columns.join(", ")} FROM centre_summaries
     WHERE month = ? AND deleted = 0 AND centre_id IN (SELECT value FROM json_each(?))`,
    [month, JSON.stringify(centreIds)],
  );
  return paths.reduce((figures, path) => set(figures, path, totalsByPath[path]), {});
}

/** Returns the figures of the held centres in `month`, of which only `groups` are complete. */
async function listLocalFigures(database, { centreIds, month, today, groups }) {
  // Every overview shows the score trend. It needs the inspections alone, which avoids reading six months of entries.
  if (groups.every((group) => group === "monitoring")) {
    const { startDate, endDate } = getPeriod(month, today);
    // The filter compares UTC timestamps, so it takes a day more on each side.
    const date = { from: addDays(startDate, -1), to: addDays(endDate, 1) };
    const selections = { monitoringRecords: selectInspectionScores({ centreId: centreIds, date }) };
    const records = { ...NO_RECORDS, ...(await queryRecordSets(database, selections)) };
    return [buildCentreSummary(records, month, today).figures];
  }
  const summaries = await getLocalSummaries(database, { centreIds, month, today });
  return [...summaries.values()].map(({ figures }) => figures);
}

/** Returns the month's figures, of which only `groups` are complete, or null if the month has none. */
async function sumMonth(database, { heldIds, remoteIds, month, today, groups }) {
  // Before the server's oldest month, the held centres alone would pass for the whole region.
  if (remoteIds.length > 0 && month < listReportMonths(today)[0]) return null;
  // The beneficiary counts distinguish a month in which a figure was zero from a month without records.
  const serverGroups = uniq(["beneficiaries", ...groups]);
  const figures = sumFigures([
    await sumServerFigures(database, { centreIds: remoteIds, month, groups: serverGroups }),
    ...(await listLocalFigures(database, { centreIds: heldIds, month, today, groups })),
  ]);
  return isEmptyFigures(figures) ? null : figures;
}

/**
 * Returns, for each of `metricNames` (keys of METRICS), the `[{ month, value }]` of the six months that end with
 * `month`. `value` is null for a month without data.
 */
export async function getTrends(database, { scope, month, today, metricNames }) {
  const { centres } = await loadScopeCentres(database, scope);
  const centreIds = centres.map(({ id }) => id);
  const { heldIds, remoteIds } = await partitionCentreIds(database, centreIds);
  const groups = metricNames.flatMap((name) => METRICS[name].groups);

  const months = listMonths(month, TREND_MONTH_COUNT);
  const monthlyFigures = await Promise.all(
    months.map((trendMonth) => sumMonth(database, { heldIds, remoteIds, month: trendMonth, today, groups })),
  );
  const buildTrend = (name) =>
    monthlyFigures.map((figures, index) => ({
      month: months[index],
      value: figures && METRICS[name].getValue(figures),
    }));
  return Object.fromEntries(metricNames.map((name) => [name, buildTrend(name)]));
}
