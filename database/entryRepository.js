import pick from "lodash/pick";

import { applyGrowthResults } from "../domain/growth";
import { createRecord } from "../domain/recordDefaults";
import { getRecord, listRecords, saveRecord, updateRecord } from "./recordRepository";

/** @typedef {import("../api/schema").components["schemas"]["Entry"]} Entry */

const CORRECTABLE_FIELDS = ["date", "data", "nutritionStatus"];

/** @returns {Promise<Entry[]>} Includes those marked as entered in error. */
export function listEntries(database, { beneficiaryId }) {
  return listRecords(database, "entries", { beneficiaryId });
}

/**
 * Saves `entry` with the growth results that the stored beneficiary implies. A correction passes the `originalRecord`
 * that its form opened with.
 *
 * @param {Pick<Entry, "id" | "beneficiaryId" | "kind" | "date" | "data">} entry
 * @returns {Promise<Entry>}
 */
export function saveEntry(database, entry, { originalRecord } = {}) {
  return database.transaction(async (tx) => {
    const beneficiary = await getRecord(tx, "beneficiaries", entry.beneficiaryId);
    if (!beneficiary) throw new Error(`beneficiaryId "${entry.beneficiaryId}" is not in "beneficiaries"`);

    const assessedEntry = applyGrowthResults(entry, beneficiary);
    if (!originalRecord) return saveRecord(tx, "entries", createRecord("entries", assessedEntry));
    return updateRecord(tx, "entries", originalRecord.id, pick(assessedEntry, CORRECTABLE_FIELDS), { originalRecord });
  });
}

export function setEnteredInError(database, entryId, isEnteredInError) {
  return updateRecord(database, "entries", entryId, { isEnteredInError });
}

export function deleteEntry(database, entryId) {
  return updateRecord(database, "entries", entryId, { deleted: true });
}
