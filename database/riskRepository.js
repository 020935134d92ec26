import groupBy from "lodash/groupBy";
import keyBy from "lodash/keyBy";
import sortBy from "lodash/sortBy";

import { addDays } from "../domain/calendar";
import { getNameSortKey } from "../domain/nameOrder";
import { assessRisks, needsOlderEntries, RISK_ENTRY_KINDS } from "../domain/risk";
import { getDailyCentreValues } from "./centreCache";
import { listDownloadedCentreIds } from "./centreDownloadRepository";
import { listRecords } from "./recordRepository";
import { queryRecordSets, selectRecords } from "./recordSelections";

/** The tables that a live query of this module subscribes to. */
export const RISK_TABLES = ["centres", "centre_downloads", "beneficiaries", "entries"];

// Children are measured monthly, so this period holds the latest result of nearly everyone.
const RECENT_ENTRY_DAYS = 45;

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

async function computeRisks(database, { centreId, today }) {
  const beneficiaries = await listRecords(database, "beneficiaries", { centreId });
  const entries = await listRiskEntries(database, { centreId, beneficiaries, today });
  const risks = Object.entries(assessRisks(beneficiaries, entries, today)).filter(([, { status }]) => status !== null);
  // Lists instead of objects keyed by id: parsing thousands of distinct keys is several times slower.
  return {
    statuses: risks.map(([id, { status }]) => [id, status]),
    flagLists: risks.filter(([, { flags }]) => flags.length > 0).map(([id, { flags }]) => [id, flags]),
  };
}

const RISKS = { name: "risks", tables: ["beneficiaries", "entries"], computeValue: computeRisks };

/** Without `centreIds` it covers the centres that the phone holds. */
async function getCentreRisks(database, { centreIds, today }) {
  const params = { centreIds: centreIds ?? (await listDownloadedCentreIds(database)), today };
  return getDailyCentreValues(database, RISKS, params);
}

/** Returns the `status` of assessRisk as a Map by beneficiary id. A beneficiary without a status has no key. */
export async function getRiskStatuses(database, params) {
  const risksByCentreId = await getCentreRisks(database, params);
  return new Map([...risksByCentreId.values()].flatMap(({ statuses }) => statuses));
}

/** Returns `[{ beneficiary, centre, flags }]` for everyone who needs attention, the most recently flagged first. */
export async function listFlaggedPeople(database, params) {
  const risksByCentreId = await getCentreRisks(database, params);
  const flagsById = new Map([...risksByCentreId.values()].flatMap(({ flagLists }) => flagLists));
  const { beneficiaries, centres } = await queryRecordSets(database, {
    beneficiaries: selectRecords("beneficiaries", { id: [...flagsById.keys()] }),
    centres: selectRecords("centres", { id: [...risksByCentreId.keys()] }),
  });
  const centresById = keyBy(centres, "id");
  const rows = beneficiaries.map((beneficiary) => ({
    beneficiary,
    centre: centresById[beneficiary.centreId],
    flags: flagsById.get(beneficiary.id),
  }));
  return sortBy(rows, [({ flags }) => -Date.parse(flags[0].date), ({ beneficiary }) => getNameSortKey(beneficiary)]);
}
