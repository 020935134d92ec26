import groupBy from "lodash/groupBy";

import { toIndiaDate } from "../domain/calendar";
import { BENEFICIARY_TYPES } from "../domain/enums";
import { findPreviousInspection } from "../domain/inspections";
import { compareByDate } from "../domain/records";
import { getCentreCounts } from "./centreCountRepository";
import { listDownloadedCentreIds } from "./centreDownloadRepository";
import { selectInspectionScores } from "./inspectionRepository";
import { queryRecordSets } from "./recordSelections";

/**
 * @typedef {object} CentreFigures
 * @property {{ child: number, pregnant: number, lactating: number }} countsByType Of the active beneficiaries.
 * @property {?number} latestScore
 * @property {?string} latestInspectionDate
 * @property {?number} [previousScore] That of the same template's previous inspection; known only for a held centre.
 */

export const FIGURE_TABLES = ["beneficiaries", "monitoringRecords", "centreSummaries", "centre_downloads"];

function getScoreFigures(inspections) {
  const sortedInspections = [...inspections].sort(compareByDate);
  const latest = sortedInspections.findLast(({ score }) => score !== null) ?? sortedInspections.at(-1);
  if (!latest) return { latestScore: null, previousScore: null, latestInspectionDate: null };
  return {
    latestScore: latest.score,
    previousScore: findPreviousInspection(inspections, latest)?.score ?? null,
    latestInspectionDate: toIndiaDate(latest.date),
  };
}

async function getHeldFigures(database, { centreIds, today }) {
  const countsById = await getCentreCounts(database, { centreIds, today });
  const { inspections } = await queryRecordSets(database, {
    inspections: selectInspectionScores({ centreId: centreIds }),
  });
  const inspectionsById = groupBy(inspections, "centreId");
  return centreIds.map((id) => [
    id,
    { countsByType: countsById.get(id).countsByType, ...getScoreFigures(inspectionsById[id] ?? []) },
  ]);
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
