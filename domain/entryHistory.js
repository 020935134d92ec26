import findLast from "lodash/findLast";

import { listEntriesOfKind } from "./records";

/** Returns the latest value of `field` in the other entries of `entry`'s kind up to its date, or null. */
export function findPreviousValue(entries, entry, field) {
  const isPrevious = ({ id, date, data }) => id !== entry.id && date <= entry.date && Number.isFinite(data[field]);
  return findLast(listEntriesOfKind(entries, entry.kind), isPrevious)?.data[field] ?? null;
}
