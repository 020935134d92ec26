/** A deleted record, or one marked as entered in error, counts in no rule. */
export function isCounted(record) {
  return !record.deleted && !record.isEnteredInError;
}

function compareStrings(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Orders entries or visits oldest first: by `date`, then by `updatedAt`, then by `id`. */
export function compareByDate(left, right) {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.updatedAt, right.updatedAt) ||
    compareStrings(left.id, right.id)
  );
}

/** Returns the counted entries of `kind`, oldest first. */
export function listEntriesOfKind(entries, kind) {
  return entries.filter((entry) => entry.kind === kind && isCounted(entry)).sort(compareByDate);
}
