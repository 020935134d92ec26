import { getFamily } from "../domain/family";
import { createRecord } from "../domain/recordDefaults";
import { assessRisk, RISK_ENTRY_KINDS } from "../domain/risk";
import { applyStatusChanges } from "../domain/statusChanges";
import { getNewbornStrip } from "../domain/visits";
import { getSyncStatuses } from "./queueRepository";
import { getRecord, listRecords, rewriteRecordsLocally, saveRecords, updateRecord } from "./recordRepository";

/** Stores one new beneficiary per member of `fieldSets`, all or none, and returns the records. */
export function registerBeneficiaries(database, fieldSets, today) {
  const changes = fieldSets.map((fields) => ({
    collection: "beneficiaries",
    record: applyStatusChanges(createRecord("beneficiaries", fields, today), today),
  }));
  return saveRecords(database, changes);
}

async function storeStatusChanges(tx, beneficiaries, today) {
  const changedRecords = beneficiaries
    .map((beneficiary) => applyStatusChanges(beneficiary, today))
    .filter((derivedRecord, index) => derivedRecord !== beneficiaries[index]);
  await rewriteRecordsLocally(tx, "beneficiaries", changedRecords);
}

/** Writes the `fields` that differ from `originalRecord`, then the type and status that the stored dates imply. */
export function updateBeneficiary(database, originalRecord, fields, today) {
  return database.transaction(async (tx) => {
    const savedRecord = await updateRecord(tx, "beneficiaries", originalRecord.id, fields, { originalRecord });
    await storeStatusChanges(tx, [savedRecord], today);
    return applyStatusChanges(savedRecord, today);
  });
}

/** The derivation of automatic status changes. It queues nothing, because the server derives the same ones. */
export function deriveStatusChanges({ database, centreId, today }) {
  return database.transaction(async (tx) =>
    storeStatusChanges(tx, await listRecords(tx, "beneficiaries", { centreId }), today),
  );
}

/** Returns the centre's beneficiaries with the status of `today`, also before the derivation has stored it. */
export async function listCentreBeneficiaries(database, { centreId, today }) {
  const beneficiaries = await listRecords(database, "beneficiaries", { centreId });
  return beneficiaries.map((beneficiary) => applyStatusChanges(beneficiary, today));
}

/** Returns `{ centre, beneficiaries, storedRecord }`, or null if the record `beneficiaryId` is missing or deleted. */
export async function getBeneficiaryFormData(database, { centreId, beneficiaryId, today }) {
  const storedRecord = await getRecord(database, "beneficiaries", beneficiaryId);
  if (beneficiaryId && (!storedRecord || storedRecord.deleted)) return null;
  return {
    storedRecord,
    centre: await getRecord(database, "centres", centreId),
    beneficiaries: await listCentreBeneficiaries(database, { centreId, today }),
  };
}

async function loadNewbornStrip(database, { beneficiary, beneficiaries, today }) {
  const motherId = beneficiary.motherId ?? beneficiary.id;
  const relatives = beneficiaries.filter((other) => other.id === motherId || other.motherId === motherId);
  const visits = await listRecords(database, "homeVisits", { beneficiaryId: relatives.map(({ id }) => id) });
  return getNewbornStrip(beneficiary.id, { beneficiaries: relatives, visits, today });
}

export const PROFILE_TABLES = ["centres", "beneficiaries", "entries", "home_visits", "sync_queue"];

/** Returns `{ beneficiary, centre, family, risk, newbornStrip, syncStatus }`, or null for a missing or deleted record. */
export async function getBeneficiaryProfile(database, { beneficiaryId, today }) {
  const storedRecord = await getRecord(database, "beneficiaries", beneficiaryId);
  if (!storedRecord || storedRecord.deleted) return null;

  const beneficiary = applyStatusChanges(storedRecord, today);
  const beneficiaries = await listCentreBeneficiaries(database, { centreId: beneficiary.centreId, today });
  const entries = await listRecords(database, "entries", { beneficiaryId, kind: RISK_ENTRY_KINDS });
  return {
    beneficiary,
    centre: await getRecord(database, "centres", beneficiary.centreId),
    family: getFamily(beneficiary, beneficiaries),
    risk: assessRisk(beneficiary, entries, today),
    newbornStrip: await loadNewbornStrip(database, { beneficiary, beneficiaries, today }),
    syncStatus: (await getSyncStatuses(database)).get(beneficiaryId) ?? null,
  };
}
