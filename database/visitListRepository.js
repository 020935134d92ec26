import keyBy from "lodash/keyBy";
import pick from "lodash/pick";
import sortBy from "lodash/sortBy";

import { addDays } from "../domain/calendar";
import { sortByName } from "../domain/nameOrder";
import { NEWBORN_PERIOD_DAYS } from "../domain/newbornVisits";
import { listDueVisits, SCHEDULE_FIELDS } from "../domain/visits";
import { getDailyCentreValues } from "./centreCache";
import { listDownloadedCentreIds } from "./centreDownloadRepository";
import { listRecords } from "./recordRepository";
import { buildProjection, queryRecordSets, selectRecords } from "./recordSelections";

export const VISIT_LIST_TABLES = ["centres", "centre_downloads", "beneficiaries", "home_visits"];

// A cached row holds only what the list draws, because a sector's rows are parsed on every query.
const ROW_FIELDS = ["beneficiaryId", "purpose", "newbornDay", "dueDate", "state", "daysLate", "newbornStrip"];
const BENEFICIARY_FIELDS = ["id", "type", "sex", "dob", "photoKey", "lmpDate", "deliveryDate", "pregnancyOutcome"];

/** An open visit depends only on each person's latest counted visit and on the visits of the newborn period. */
function selectSchedulingVisits(centreId, today) {
  // The extra day covers the offset between a UTC timestamp and India's date.
  const firstRecentDate = addDays(today, -NEWBORN_PERIOD_DAYS - 1);
  return {
    sql: `
      WITH latest (visited_id, latest_date) AS (
        SELECT beneficiary_id, max(date) FROM home_visits
        WHERE centre_id = ? AND deleted = 0 AND is_entered_in_error IS NOT 1 GROUP BY beneficiary_id
      )
      SELECT ${buildProjection("homeVisits", SCHEDULE_FIELDS)} AS body
      FROM latest CROSS JOIN home_visits ON beneficiary_id = visited_id
      WHERE deleted = 0 AND date >= min(latest_date, ?)`,
    params: [centreId, firstRecentDate],
  };
}

/** Returns the `centre`, its `beneficiaries` and, as `dueVisits`, the result of listDueVisits. */
export async function loadDueVisits(database, { centreId, today }) {
  const { centres, beneficiaries, visits } = await queryRecordSets(database, {
    centres: selectRecords("centres", { id: centreId }),
    beneficiaries: selectRecords("beneficiaries", { centreId }),
    visits: selectSchedulingVisits(centreId, today),
  });
  return { centre: centres[0], beneficiaries, dueVisits: listDueVisits(beneficiaries, visits, today) };
}

async function computeDueVisitRows(database, params) {
  const { centre, beneficiaries, dueVisits } = await loadDueVisits(database, params);
  const beneficiariesById = keyBy(beneficiaries, "id");

  return dueVisits.map((dueVisit) => {
    const { beneficiary, members } = dueVisit;
    const contact = [...members, beneficiariesById[beneficiary.motherId]].find((person) => person?.phone);
    return {
      ...pick(dueVisit, ROW_FIELDS),
      beneficiary: pick(beneficiary, BENEFICIARY_FIELDS),
      memberNames: members.map(({ name }) => name),
      centreName: centre?.name,
      contact: contact ? pick(contact, "name", "phone") : null,
    };
  });
}

const DUE_VISIT_ROWS = {
  name: "dueVisitRows",
  tables: ["centres", "beneficiaries", "home_visits"],
  computeValue: computeDueVisitRows,
};

/**
 * Returns the open visits of `centreIds` by due date, cached per centre and day. `contact` is whom to call: the first
 * member with a phone number, else the child's mother, else null.
 */
export async function listDueVisitRows(database, { centreIds, today }) {
  const rowsByCentreId = await getDailyCentreValues(database, DUE_VISIT_ROWS, { centreIds, today });
  return sortBy([...rowsByCentreId.values()].flat(), "dueDate");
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
    centres: sortByName(centres),
    selectedCentre,
    centreIds,
    dueVisits: await listDueVisitRows(database, { centreIds, today }),
  };
}

/**
 * Returns the latest `limit` visits of `centreIds` as `rows` of `{ visit, beneficiary, centreName }`, newest first and
 * without those of deleted beneficiaries. `hasMore` is whether there are earlier ones.
 */
export async function listDoneVisitRows(database, { centreIds, limit }) {
  // Without a join, the inner SELECT stops reading each centre's index once its visits are too old for the page.
  const rows = await database.query(
    `SELECT visit.body AS visit, beneficiary.body AS beneficiary, centre.name AS centreName
     FROM (
       SELECT rowid AS visit_rowid FROM home_visits
       WHERE centre_id IN (SELECT value FROM json_each(?)) AND deleted = 0 ORDER BY date DESC LIMIT ?
     )
     CROSS JOIN home_visits AS visit ON visit.rowid = visit_rowid
     LEFT JOIN beneficiaries AS beneficiary ON beneficiary.id = visit.beneficiary_id AND beneficiary.deleted = 0
     LEFT JOIN centres AS centre ON centre.id = visit.centre_id
     ORDER BY visit.date DESC`,
    [JSON.stringify(centreIds), limit + 1],
  );
  return {
    rows: rows
      .slice(0, limit)
      .filter(({ beneficiary }) => beneficiary !== null)
      .map((row) => ({ ...row, visit: JSON.parse(row.visit), beneficiary: JSON.parse(row.beneficiary) })),
    hasMore: rows.length > limit,
  };
}
