import sortBy from "lodash/sortBy";

import { getMonthStart } from "../domain/calendar";
import { getNameSortKey } from "../domain/nameOrder";
import { listEntriesOfKind } from "../domain/records";
import { isEnrolledOn } from "../domain/statusChanges";
import { getRecord, listRecords } from "./recordRepository";
import { loadCentreRecords, partitionCentreIds } from "./summaryRepository";

/** Returns the people and the month's growth entries of those centres of `report` whose records the phone holds. */
export async function getReportPeople(database, { centres, month, endDate }) {
  const { heldIds } = await partitionCentreIds(
    database,
    centres.map(({ id }) => id),
  );
  const beneficiaries = sortBy(await listRecords(database, "beneficiaries", { centreId: heldIds }), [
    ({ centreId }) => heldIds.indexOf(centreId),
    getNameSortKey,
  ]);
  const indexById = new Map(beneficiaries.map(({ id }, index) => [id, index]));
  const date = { from: getMonthStart(month), to: endDate };
  const entries = await listRecords(database, "entries", { centreId: heldIds, kind: "growth", date });
  const growthEntries = listEntriesOfKind(entries, "growth").filter((entry) => indexById.has(entry.beneficiaryId));

  return {
    beneficiaries,
    enrolledBeneficiaries: beneficiaries.filter((beneficiary) => isEnrolledOn(beneficiary, endDate)),
    growthEntries: sortBy(growthEntries, (entry) => indexById.get(entry.beneficiaryId)),
    heldCentreCount: heldIds.length,
  };
}

export async function getGrowthCardData(database, { child, today }) {
  return {
    child,
    mother: await getRecord(database, "beneficiaries", child.motherId),
    centre: await getRecord(database, "centres", child.centreId),
    entries: await listRecords(database, "entries", { beneficiaryId: child.id }),
    today,
  };
}

export async function getAttendanceData(database, { centreId, month, today }) {
  return {
    centre: await getRecord(database, "centres", centreId),
    records: await loadCentreRecords(database, { centreId, month, today }),
    month,
    today,
  };
}
