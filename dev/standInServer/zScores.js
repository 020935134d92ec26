import { getScope } from "./scope";

/** Handles POST /sync/z-scores: applies each update in scope whose inputs are still the stored ones. */
export function updateZScores(store, user, updates) {
  const { centreIds } = getScope(store, user);
  for (const { id, updatedAt, dob, sex, zScores } of updates) {
    const { record: entry, deviceId } = store.getRow("entries", id) ?? {};
    if (entry?.kind !== "growth" || !centreIds.has(entry.centreId)) continue;
    const beneficiary = store.getRecord("beneficiaries", entry.beneficiaryId);
    if (updatedAt !== entry.updatedAt || dob !== beneficiary.dob || sex !== beneficiary.sex) continue;
    store.saveRecord("entries", { ...entry, data: { ...entry.data, zScores } }, deviceId);
  }
}
