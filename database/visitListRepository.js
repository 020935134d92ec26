import keyBy from "lodash/keyBy";
import sortBy from "lodash/sortBy";

import { listDownloadedCentreIds } from "./centreDownloadRepository";
import { listCentreDueVisits } from "./centreOverviewRepository";
import { listRecords } from "./recordRepository";

export const VISIT_LIST_TABLES = ["centres", "centre_downloads", "beneficiaries", "home_visits"];

/**
 * Returns the rows of listCentreDueVisits, each with its `centre` and the `contact` to call: the first member with a
 * phone number, else the child's mother.
 */
export async function listDueVisitRows(database, { centreIds, today }) {
  const dueVisits = await listCentreDueVisits(database, { centreIds, today });
  const centresById = keyBy(await listRecords(database, "centres", { id: centreIds }), "id");
  const motherIds = dueVisits.flatMap(({ beneficiary: { phone, motherId } }) => (!phone && motherId ? [motherId] : []));
  const mothersById = keyBy(await listRecords(database, "beneficiaries", { id: motherIds }), "id");

  return dueVisits.map((dueVisit) => {
    const { beneficiary, members } = dueVisit;
    return {
      ...dueVisit,
      centre: centresById[beneficiary.centreId],
      contact: members.find(({ phone }) => phone) ?? mothersById[beneficiary.motherId] ?? beneficiary,
    };
  });
}

/**
 * Returns the `centres` that the phone holds by name, and the `dueVisits` of `centreIds`: all of those centres, or only
 * the `selectedCentre` if `centreId` names one of them.
 */
export async function getVisitOverview(database, { centreId, today }) {
  const centres = await listRecords(database, "centres", { id: await listDownloadedCentreIds(database) });
  const selectedCentre = centres.find(({ id }) => id === centreId) ?? null;
  const centreIds = selectedCentre ? [centreId] : centres.map(({ id }) => id);
  return {
    centres: sortBy(centres, ({ name }) => name.toLowerCase()),
    selectedCentre,
    centreIds,
    dueVisits: await listDueVisitRows(database, { centreIds, today }),
  };
}

/**
 * Returns the latest `limit` visits of `centreIds` as `rows` of `{ visit, beneficiary, centreName }`, newest first.
 * `hasMore` tells whether there are earlier ones.
 */
export async function listDoneVisitRows(database, { centreIds, limit }) {
  const rows = await database.query(
    `SELECT visit.body AS visit, beneficiary.body AS beneficiary, centre.name AS centreName
     FROM home_visits AS visit
     CROSS JOIN beneficiaries AS beneficiary ON beneficiary.id = visit.beneficiary_id
     CROSS JOIN centres AS centre ON centre.id = visit.centre_id
     WHERE visit.centre_id IN (SELECT value FROM json_each(?)) AND visit.deleted = 0 AND beneficiary.deleted = 0
     ORDER BY visit.date DESC LIMIT ?`,
    [JSON.stringify(centreIds), limit + 1],
  );
  return {
    rows: rows.slice(0, limit).map(({ visit, beneficiary, centreName }) => ({
      visit: JSON.parse(visit),
      beneficiary: JSON.parse(beneficiary),
      centreName,
    })),
    hasMore: rows.length > limit,
  };
}
