import { toIndiaDate, toNoonTimestamp } from "./calendar";

/**
 * Returns the timestamp of a visit or inspection entered for `date`: `storedTimestamp` while its day is unchanged,
 * `currentTimestamp` for today, and noon for an earlier day.
 */
export function getRecordTimestamp(date, { storedTimestamp, currentTimestamp }) {
  if (storedTimestamp && toIndiaDate(storedTimestamp) === date) return storedTimestamp;
  return toIndiaDate(currentTimestamp) === date ? currentTimestamp : toNoonTimestamp(date);
}
