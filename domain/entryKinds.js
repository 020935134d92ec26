import { countCompletedMonths } from "./calendar";

export const PRESCHOOL_START_MONTHS = 36;

/** Returns the entry kinds to offer for `beneficiary` on `date`, the most frequent first. */
export function listEntryKinds(beneficiary, date) {
  if (beneficiary.type !== "child") return ["pregnancyCheck", "nutrition", "health"];
  const isPreschoolAge = countCompletedMonths(beneficiary.dob, date) >= PRESCHOOL_START_MONTHS;
  return ["growth", "nutrition", "health", ...(isPreschoolAge ? ["education"] : [])];
}
