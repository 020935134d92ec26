import sortBy from "lodash/sortBy";

const PADDED_DIGIT_COUNT = 12;

const padDigits = (digits) => digits.padStart(PADDED_DIGIT_COUNT, "0");

/**
 * Returns a sort key that ignores letter case and puts "Rampur 2" before "Rampur 10". Intl.Collator is too slow on
 * Android for thousands of names.
 */
export function getNameSortKey({ name }) {
  return name.toLowerCase().replace(/\d+/g, padDigits);
}

export function sortByName(records) {
  return sortBy(records, getNameSortKey);
}
