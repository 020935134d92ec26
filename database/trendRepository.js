import set from "lodash/set";
import uniq from "lodash/uniq";

import { listMonths } from "../domain/calendar";
import { FIGURE_NAMES_BY_GROUP, isEmptyFigures, sumFigures } from "../domain/summary/figures";
import { METRICS } from "../domain/summary/metrics";
import { listReportMonths } from "../domain/summary/period";
import { loadScopeCentres } from "./reportRepository";
import { getLocalSummaries, partitionCentreIds } from "./summaryRepository";

const TREND_MONTH_COUNT = 6;

/** Sums in SQL, because parsing six months of a district's summaries in JavaScript would block the screen. */
async function sumServerFigures(database, { centreIds, month, groups }) {
  const paths = groups.flatMap((group) => FIGURE_NAMES_BY_GROUP[group].map((name) => `${group}.${name}`));
  const columns = paths.map((path) => `total(body ->> '$.figures.${path}') AS "${path}"`);
  const [totalsByPath] = await database.query(
    `SELECT ${columns.join(", ")} FROM centre_summaries
     WHERE month = ? AND deleted = 0 AND centre_id IN (SELECT value FROM json_each(?))`,
    [month, JSON.stringify(centreIds)],
  );
  return paths.reduce((figures, path) => set(figures, path, totalsByPath[path]), {});
}

/** Returns the month's figures, of which only `groups` are complete, or null if the month has none. */
async function sumMonth(database, { heldIds, remoteIds, month, today, groups }) {
  // Before the server's oldest month, the held centres alone would pass for the whole region.
  if (remoteIds.length > 0 && month < listReportMonths(today)[0]) return null;
  const localSummaries = await getLocalSummaries(database, { centreIds: heldIds, month, today });
  const figures = sumFigures([
    await sumServerFigures(database, { centreIds: remoteIds, month, groups }),
    ...[...localSummaries.values()].map((summary) => summary.figures),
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
  // The beneficiary counts tell a month in which a figure was zero from a month without records.
  const groups = uniq(["beneficiaries", ...metricNames.flatMap((name) => METRICS[name].groups)]);

  const trends = Object.fromEntries(metricNames.map((name) => [name, []]));
  for (const trendMonth of listMonths(month, TREND_MONTH_COUNT)) {
    const figures = await sumMonth(database, { heldIds, remoteIds, month: trendMonth, today, groups });
    for (const name of metricNames) {
      trends[name].push({ month: trendMonth, value: figures && METRICS[name].getValue(figures) });
    }
  }
  return trends;
}
