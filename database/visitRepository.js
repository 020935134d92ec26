import uniqBy from "lodash/uniqBy";

import { createRecord } from "../domain/recordDefaults";
import { compareByDate, isCounted } from "../domain/records";
import { listFlaggedBeneficiaries, RISK_ENTRY_KINDS } from "../domain/risk";
import { applyStatusChanges } from "../domain/statusChanges";
import { getProvenance } from "./provenanceRepository";
import { getRecord, listRecords, saveRecord, updateRecord } from "./recordRepository";
import { queryRecordSets, selectRecords } from "./recordSelections";
import { loadDueVisits } from "./visitListRepository";

export const VISIT_TABLES = ["centres", "beneficiaries", "entries", "home_visits", "users", "sync_queue"];

function findLastVisit(visits, storedVisit) {
  const earlierVisits = visits.filter((visit) => !storedVisit || compareByDate(visit, storedVisit) < 0);
  return earlierVisits.filter(isCounted).sort(compareByDate).at(-1) ?? null;
}

/**
 * Returns `{ beneficiary, storedVisit, dueVisit, lastVisit, isFlagged, familyRisks }`, or null if the beneficiary or the
 * visit `visitId` is missing or deleted. A mother and her newborns are visited together, so `lastVisit` is that of
 * any of them, and `familyRisks` holds the `{ beneficiary, flags }` of each one who is flagged.
 */
export async function getVisitFormData(database, { beneficiaryId, visitId, today }) {
  const [storedBeneficiary] = await listRecords(database, "beneficiaries", { id: beneficiaryId });
  const [storedVisit = null] = await listRecords(database, "homeVisits", { id: visitId ?? null });
  if (!storedBeneficiary || (visitId && !storedVisit)) return null;

  const beneficiary = applyStatusChanges(storedBeneficiary, today);
  const { dueVisits } = await loadDueVisits(database, { centreId: beneficiary.centreId, today });
  const dueVisit = dueVisits.find(({ memberIds }) => memberIds.includes(beneficiaryId)) ?? null;
  const members = uniqBy([beneficiary, ...(dueVisit?.members ?? [])], "id");
  const memberIds = members.map(({ id }) => id);
  const { entries, visits } = await queryRecordSets(database, {
    entries: selectRecords("entries", { beneficiaryId: memberIds, kind: RISK_ENTRY_KINDS }),
    visits: selectRecords("homeVisits", { beneficiaryId: memberIds }),
  });
  const familyRisks = listFlaggedBeneficiaries(members, entries, today);

  return {
    beneficiary,
    storedVisit,
    dueVisit,
    lastVisit: findLastVisit(visits, storedVisit),
    isFlagged: familyRisks.some((risk) => risk.beneficiary.id === beneficiaryId),
    familyRisks,
  };
}

/** Returns `{ visit, beneficiary, authorName, syncStatus }`, or null if either record is missing or deleted. */
export async function getVisitDetail(database, { visitId }) {
  const visit = await getRecord(database, "homeVisits", visitId);
  const beneficiary = await getRecord(database, "beneficiaries", visit?.beneficiaryId);
  if (!beneficiary || beneficiary.deleted || visit.deleted) return null;
  return { visit, beneficiary, ...(await getProvenance(database, visit)) };
}

/** Stores a new visit, or the edited `fields` of `originalRecord`. */
export function saveVisit(database, fields, originalRecord) {
  if (originalRecord) return updateRecord(database, "homeVisits", originalRecord.id, fields, { originalRecord });
  return saveRecord(database, "homeVisits", createRecord("homeVisits", fields));
}
