import { isPreschoolChild } from "./age";

/** Returns the entry kinds to offer for `beneficiary` on `date`, the most frequent first. */
export function listEntryKinds(beneficiary, date) {
  if (beneficiary.type !== "child") return ["pregnancyCheck", "nutrition", "health"];
  return ["growth", "nutrition", "health", ...(isPreschoolChild(beneficiary, date) ? ["education"] : [])];
}
