import { listDueVaccines, listPeopleWithUncopiedCard } from "../domain/vaccineDoses";
import { saveEntry } from "./entryRepository";
import { updateRecord } from "./recordRepository";
import { queryRecordSets, selectRecords } from "./recordSelections";

/** Returns the centre's `dueRows` (see listDueVaccines) and the `uncopiedPeople` whose earlier doses are unknown. */
export async function getCentreVaccines(database, { centreId, today }) {
  const { beneficiaries, entries } = await queryRecordSets(database, {
    beneficiaries: selectRecords("beneficiaries", { centreId }),
    entries: selectRecords("entries", { centreId, kind: "health" }),
  });
  return {
    dueRows: listDueVaccines(beneficiaries, entries, today),
    uncopiedPeople: listPeopleWithUncopiedCard(beneficiaries, entries, today),
  };
}

/** Saves the immunization `entries` read from a paper card and marks the card as copied, or does neither. */
export function saveCopiedCard(database, beneficiaryId, entries) {
  return database.transaction(async (tx) => {
    for (const entry of entries) await saveEntry(tx, entry);
    await updateRecord(tx, "beneficiaries", beneficiaryId, { isVaccineCardCopied: true });
  });
}
