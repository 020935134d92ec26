import countBy from "lodash/countBy";

import { getMonth, getMonthStart } from "../domain/calendar";
import { isActive } from "../domain/statusChanges";
import { getDailyCentreValues } from "./centreCache";
import { queryRecordSets, selectRecords } from "./recordSelections";

async function computeCounts(database, { centreId, today }) {
  const { beneficiaries, measurements } = await queryRecordSets(database, {
    beneficiaries: selectRecords("beneficiaries", { centreId }),
    measurements: {
      sql: `
        SELECT DISTINCT json_object('beneficiaryId', beneficiary_id) AS body FROM entries
        WHERE centre_id = ? AND kind = 'growth' AND date BETWEEN ? AND ? AND deleted = 0
          AND entries.body ->> 'isEnteredInError' IS NOT 1`,
      params: [centreId, getMonthStart(getMonth(today)), today],
    },
  });
  const activePeople = beneficiaries.filter((beneficiary) => isActive(beneficiary, today));
  const measuredIds = new Set(measurements.map(({ beneficiaryId }) => beneficiaryId));
  return {
    countsByType: { child: 0, pregnant: 0, lactating: 0, ...countBy(activePeople, "type") },
    activeCount: activePeople.length,
    measuredChildCount: activePeople.filter(({ id, type }) => type === "child" && measuredIds.has(id)).length,
  };
}

const COUNTS = { name: "counts", tables: ["beneficiaries", "entries"], computeValue: computeCounts };

/**
 * Returns `{ countsByType: { child, pregnant, lactating }, activeCount, measuredChildCount }` of the active
 * beneficiaries as a Map by centre id. `measuredChildCount` counts the children with any growth entry in the month of
 * `today`, as the weighing round and the reports do.
 */
export function getCentreCounts(database, { centreIds, today }) {
  return getDailyCentreValues(database, COUNTS, { centreIds, today });
}
