import { addDays, shiftMonth } from "../domain/calendar";
import { ENTRY_KINDS } from "../domain/enums";
import { buildCentreSummary } from "../domain/summary/centreSummary";
import { fillFigures } from "../domain/summary/figures";
import { REPORT_MONTH_COUNT, getPeriod } from "../domain/summary/period";
import { SCHEDULE_FIELDS } from "../domain/visits";
import { getCachedCentreValues } from "./centreCache";
import { listDownloadedCentreIds } from "./centreDownloadRepository";
import { CENTRE_COLLECTIONS } from "./collections";
import { selectInspectionScores } from "./inspectionRepository";
import { listRecords } from "./recordRepository";
import { queryRecordSets, selectRecords } from "./recordSelections";

/**
 * @typedef {object} Summary
 * @property {string} centreId
 * @property {string} month
 * @property {import("../domain/summary/figures").Figures} figures Omits its zeros; read it with getFigure or fillFigures.
 * @property {?number} latestScore The last score up to the end of `month`, which may stem from an earlier month.
 * @property {?string} latestInspectionDate The day of the last inspection up to the end of `month`.
 * @property {boolean} isAvailable False, with zero figures, if the server's summary has not reached the phone.
 */

const RECORD_TABLES = CENTRE_COLLECTIONS.map(({ table }) => table);

/** The tables that a live query of summaries subscribes to. */
export const SUMMARY_TABLES = [...RECORD_TABLES, "centres", "centre_summaries", "centre_downloads"];

/** Returns the CentreRecords that the figures of `month` depend on. */
export function loadCentreRecords(database, { centreId, month, today }) {
  const { startDate, endDate } = getPeriod(month, today);
  const date = { from: startDate, to: endDate };
  // A timestamp sorts after its own date.
  const pastRecordFilters = { centreId, date: { to: addDays(endDate, 1) } };
  return queryRecordSets(database, {
    beneficiaries: selectRecords("beneficiaries", { centreId }),
    // Naming every kind lets SQLite use the date column of the (centre, kind, date) index.
    entries: selectRecords("entries", { centreId, kind: ENTRY_KINDS, date }),
    homeVisits: selectRecords("homeVisits", pastRecordFilters, { fields: SCHEDULE_FIELDS }),
    monitoringRecords: selectInspectionScores(pastRecordFilters),
    dailyRegisters: selectRecords("dailyRegisters", { centreId, date }),
  });
}

/** Splits `centreIds` into the centres whose records the phone holds and those that the server summarizes. */
export async function partitionCentreIds(database, centreIds) {
  const downloadedIds = new Set(await listDownloadedCentreIds(database));
  return {
    heldIds: centreIds.filter((id) => downloadedIds.has(id)),
    remoteIds: centreIds.filter((id) => !downloadedIds.has(id)),
  };
}

/** Returns a Map from each held centre's id to the result of buildCentreSummary. */
export function getLocalSummaries(database, { centreIds, month, today }) {
  const { endDate } = getPeriod(month, today);
  const request = { centreIds, name: `summary:${month}`, cacheKey: endDate, tables: RECORD_TABLES, lastDate: endDate };
  return getCachedCentreValues(database, request, async (centreId) =>
    buildCentreSummary(await loadCentreRecords(database, { centreId, month, today }), month, today),
  );
}

async function getServerSummaries(database, { centreIds, month }) {
  const summaries = await listRecords(database, "centreSummaries", { month, centreId: centreIds });
  return new Map(summaries.map((summary) => [summary.centreId, summary]));
}

/**
 * Returns the summary of each of `centreIds`, in their order. Held centres are computed from their records, so unsynced
 * changes count at once.
 *
 * @returns {Promise<Summary[]>}
 */
export async function listMonthSummaries(database, { centreIds, month, today }) {
  const { heldIds, remoteIds } = await partitionCentreIds(database, centreIds);
  const localSummaries = await getLocalSummaries(database, { centreIds: heldIds, month, today });
  const serverSummaries = await getServerSummaries(database, { centreIds: remoteIds, month });
  return centreIds.map((centreId) => {
    const summary = localSummaries.get(centreId) ?? serverSummaries.get(centreId);
    return {
      centreId,
      month,
      figures: summary?.figures ?? {},
      latestScore: summary?.latestScore ?? null,
      latestInspectionDate: summary?.latestInspectionDate ?? null,
      isAvailable: summary !== undefined,
    };
  });
}

/** Returns the results of listMonthSummaries for each of `months` as one list, with every figure present. */
export async function listSummaries(database, { centreIds, months, today }) {
  const summaries = await Promise.all(months.map((month) => listMonthSummaries(database, { centreIds, month, today })));
  return summaries.flat().map((summary) => ({ ...summary, figures: fillFigures(summary.figures) }));
}

/**
 * Deletes the summaries that the server has dropped, which a pull does not report. The cutoff follows the newest
 * summary rather than the device clock, so that a wrong clock deletes nothing.
 */
export async function deleteExpiredSummaries(database) {
  const [{ newestMonth }] = await database.query("SELECT max(month) AS newestMonth FROM centre_summaries");
  if (newestMonth === null) return;
  await database.run("DELETE FROM centre_summaries WHERE month <= ?", [shiftMonth(newestMonth, -REPORT_MONTH_COUNT)]);
}
