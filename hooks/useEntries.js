import { listEntries } from "../database/entryRepository";
import { useLiveQuery } from "./useLiveQuery";

/** A live query of one beneficiary's entries, in no particular order. */
export function useEntries(beneficiaryId) {
  return useLiveQuery(listEntries, { beneficiaryId }, ["entries"]);
}
