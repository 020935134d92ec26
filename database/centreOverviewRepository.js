import countBy from "lodash/countBy";
import groupBy from "lodash/groupBy";
import keyBy from "lodash/keyBy";
import sortBy from "lodash/sortBy";

import { addDays, getMonth, getMonthStart } from "../domain/calendar";
import { assessRisks, needsOlderEntries } from "../domain/risk";
import { isActive } from "../domain/statusChanges";
import { getCachedCentreValues } from "./centreCache";
import { listDownloadedCentreIds } from "./centreDownloadRepository";
import { listRecords } from "./recordRepository";

// Every exported query takes `{ centreIds, today }`, where `centreIds` defaults to the centres that the phone holds.
// Its values are cached per centre and day, and hold ids instead of records to stay small.

/** The tables that a live query of this module subscribes to. */
export const OVERVIEW_TABLES = ["centres", "centre_downloads", "beneficiaries", "entries", "home_visits"];

const RISK_ENTRY_KINDS = ["growth", "pregnancyCheck"];
// Children are measured monthly, so this period holds the latest result of nearly everyone.
const RECENT_ENTRY_DAYS = 45;

async function getDailyValues(database, name, { centreIds, today }, computeValue) {
  const scope = { name, cacheKey: today, centreIds: centreIds ?? (await listDownloadedCentreIds(database)) };
  return getCachedCentreValues(database, scope, (centreId) => computeValue(database, centreId, today));
}

async function listActiveBeneficiaries(database, centreId, today) {
  const beneficiaries = await listRecords(database, "beneficiaries", { centreId });
  return beneficiaries.filter((beneficiary) => isActive(beneficiary, today));
}

async function getRecordsById(database, collection, ids) {
  return keyBy(await listRecords(database, collection, { id: ids }), "id");
}

async function computeCounts(database, centreId, today) {
  const beneficiaries = await listActiveBeneficiaries(database, centreId, today);
  const weighedRows = await database.query(
    `SELECT DISTINCT beneficiary_id AS id FROM entries
     WHERE centre_id = ? AND kind = 'growth' AND date BETWEEN ? AND ? AND deleted = 0
       AND body ->> '$.data.weightKg' IS NOT NULL AND body ->> 'isEnteredInError' IS NOT 1`,
    [centreId, getMonthStart(getMonth(today)), today],
  );
  const weighedIds = new Set(weighedRows.map(({ id }) => id));
  return {
    countsByType: { child: 0, pregnant: 0, lactating: 0, ...countBy(beneficiaries, "type") },
    activeCount: beneficiaries.length,
    weighedChildCount: beneficiaries.filter(({ id, type }) => type === "child" && weighedIds.has(id)).length,
  };
}

/**
 * Returns `{ countsByType: { child, pregnant, lactating }, activeCount, weighedChildCount }` of the active
 * beneficiaries as a Map by centre id. `weighedChildCount` counts the children weighed in the month of `today`.
 */
export function getCentreCounts(database, params) {
  return getDailyValues(database, "counts", params, computeCounts);
}

/** Returns the entries up to `today` that decide the result of assessRisk for `beneficiaries`. */
export async function listRiskEntries(database, { centreId, beneficiaries, today }) {
  const firstRecentDate = addDays(today, -RECENT_ENTRY_DAYS);
  const recentEntries = await listRecords(database, "entries", {
    centreId,
    kind: RISK_ENTRY_KINDS,
    date: { from: firstRecentDate, to: today },
  });
  const recentEntriesById = groupBy(recentEntries, "beneficiaryId");
  const olderEntries = await listRecords(database, "entries", {
    beneficiaryId: beneficiaries
      .filter((beneficiary) => needsOlderEntries(beneficiary, recentEntriesById[beneficiary.id] ?? [], today))
      .map(({ id }) => id),
    kind: RISK_ENTRY_KINDS,
    date: { to: addDays(firstRecentDate, -1) },
  });
  return [...recentEntries, ...olderEntries];
}

async function computeRisks(database, centreId, today) {
  const beneficiaries = await listActiveBeneficiaries(database, centreId, today);
  const entries = await listRiskEntries(database, { centreId, beneficiaries, today });
  const risks = Object.entries(assessRisks(beneficiaries, entries, today)).filter(([, { status }]) => status !== null);
  // Lists instead of objects keyed by id: parsing thousands of distinct keys is several times slower.
  return {
    statuses: risks.map(([id, { status }]) => [id, status]),
    flagLists: risks.filter(([, { flags }]) => flags.length > 0).map(([id, { flags }]) => [id, flags]),
  };
}

async function listCentreRisks(database, params) {
  return [...(await getDailyValues(database, "risks", params, computeRisks)).values()];
}

/** Returns the `status` of assessRisk as a Map by beneficiary id. A beneficiary without a status has no key. */
export async function getRiskStatuses(database, params) {
  return new Map((await listCentreRisks(database, params)).flatMap(({ statuses }) => statuses));
}

/** Returns `[{ beneficiary, centre, flags }]` for everyone who needs attention, the most recently flagged first. */
export async function listFlaggedPeople(database, params) {
  const flagsById = new Map((await listCentreRisks(database, params)).flatMap(({ flagLists }) => flagLists));
  const beneficiaries = await listRecords(database, "beneficiaries", { id: [...flagsById.keys()] });
  const centreIds = beneficiaries.map(({ centreId }) => centreId);
  const centresById = await getRecordsById(database, "centres", centreIds);
  const rows = beneficiaries.map((beneficiary) => ({
    beneficiary,
    centre: centresById[beneficiary.centreId],
    flags: flagsById.get(beneficiary.id),
  }));
  return sortBy(rows, [({ flags }) => -Date.parse(flags[0].date), "beneficiary.name"]);
}
