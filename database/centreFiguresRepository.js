import groupBy from "lodash/groupBy";

import { toIndiaDate } from "../domain/calendar";
import { BENEFICIARY_TYPES } from "../domain/enums";
import { listDownloadedCentreIds } from "./centreDownloadRepository";
import { getCentreCounts } from "./centreOverviewRepository";

/**
 * @typedef {object} CentreFigures
 * @property {{ child: number, pregnant: number, lactating: number }} countsByType Of the active beneficiaries.
 * @property {?number} latestScore
 * @property {?string} latestInspectionDate
 * @property {?number} [previousScore] The score before the latest; known only for a centre that the phone holds.
 */

export const FIGURE_TABLES = ["beneficiaries", "monitoringRecords", "centreSummaries", "centre_downloads"];

async function getHeldFigures(database, { centreIds, today }) {
  const countsById = await getCentreCounts(database, { centreIds, today });
  const inspections = await database.query(
    `SELECT centre_id AS centreId, date, score
     FROM json_each(?) AS centre CROSS JOIN monitoring_records
     WHERE monitoring_records.rowid IN (
       SELECT rowid FROM monitoring_records
       WHERE centre_id = centre.value AND deleted = 0 AND score IS NOT NULL ORDER BY date DESC LIMIT 2
     ) ORDER BY date DESC`,
    [JSON.stringify(centreIds)],
  );
  const inspectionsById = groupBy(inspections, "centreId");

  return centreIds.map((centreId) => {
    const [{ score = null, date } = {}, { score: previousScore = null } = {}] = inspectionsById[centreId] ?? [];
    const { countsByType } = countsById.get(centreId);
    return [
      centreId,
      { countsByType, latestScore: score, previousScore, latestInspectionDate: date ? toIndiaDate(date) : null },
    ];
  });
}

// SQLite extracts the few values, so that thousands of whole summaries do not cross to JavaScript.
async function getSummaryFigures(database, centreId) {
  const countColumns = BENEFICIARY_TYPES.map(
    (type) => `coalesce(body ->> '$.figures.beneficiaries.${type}', 0) AS ${type}`,
  );
  const rows = await database.query(
    `SELECT centre_id AS id, body ->> 'latestScore' AS latestScore,
            body ->> 'latestInspectionDate' AS latestInspectionDate, ${countColumns.join(", ")}
     FROM centre_summaries WHERE rowid IN (
       SELECT (SELECT rowid FROM centre_summaries WHERE centre_id = centres.id AND deleted = 0 ORDER BY month DESC LIMIT 1)
       FROM centres WHERE centres.id = coalesce(?, centres.id)
     )`,
    [centreId ?? null],
  );
  return rows.map(({ id, latestScore, latestInspectionDate, ...countsByType }) => [
    id,
    { countsByType, latestScore, latestInspectionDate },
  ]);
}

/**
 * Returns the figures of every centre, or only of `centreId`, by id. They come from the records of a centre that the
 * phone holds, else from the server's latest summary; a centre with neither is absent.
 *
 * @returns {Promise<Map<string, CentreFigures>>}
 */
export async function getCentreFigures(database, { centreId, today }) {
  const heldIds = (await listDownloadedCentreIds(database)).filter((id) => !centreId || id === centreId);
  return new Map([
    ...(await getSummaryFigures(database, centreId)),
    ...(await getHeldFigures(database, { centreIds: heldIds, today })),
  ]);
}
