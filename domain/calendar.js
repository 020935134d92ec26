import moment from "moment";

// A date is a "YYYY-MM-DD" string and a month a "YYYY-MM" string; both compare correctly with < and >.
// All arithmetic runs in UTC, so no result depends on the time zone of the device.

export const INDIA_UTC_OFFSET_MINUTES = 330;
const DATE_FORMAT = "YYYY-MM-DD";
const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;

const toUtcMoment = (date) => moment.utc(Date.parse(date));

/** Returns the calendar day in India of `timestamp` (an ISO string, a Date or epoch milliseconds). */
export function toIndiaDate(timestamp) {
  const shiftedTime = new Date(timestamp).getTime() + INDIA_UTC_OFFSET_MINUTES * MILLISECONDS_PER_MINUTE;
  return new Date(shiftedTime).toISOString().slice(0, 10);
}

export function getToday() {
  return toIndiaDate(Date.now());
}

/** Returns the UTC timestamp of noon in India on `date`. */
export function toNoonTimestamp(date) {
  return new Date(`${date}T12:00:00+05:30`).toISOString();
}

export function isValidDate(text) {
  return typeof text === "string" && moment.utc(text, DATE_FORMAT, true).isValid();
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 February. */
export function addMonths(date, monthCount) {
  return toUtcMoment(date).add(monthCount, "months").toISOString().slice(0, 10);
}

export function countDays(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns the largest n for which addMonths(startDate, n) is not after `endDate`. */
export function countCompletedMonths(startDate, endDate) {
  const [startYear, startMonth, startDay] = startDate.split("-").map(Number);
  const [endYear, endMonth, endDay] = endDate.split("-").map(Number);
  const anniversaryDay = Math.min(startDay, new Date(Date.UTC(endYear, endMonth, 0)).getUTCDate());
  return (endYear - startYear) * 12 + endMonth - startMonth - (endDay < anniversaryDay ? 1 : 0);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date) {
  return new Date(date).getUTCDay();
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getMonthStart(month) {
  return `${month}-01`;
}

export function getMonthEnd(month) {
  return toUtcMoment(getMonthStart(month)).endOf("month").toISOString().slice(0, 10);
}

export function shiftMonth(month, monthCount) {
  return getMonth(addMonths(getMonthStart(month), monthCount));
}

/** Returns the `monthCount` months that end with `lastMonth`, oldest first. */
export function listMonths(lastMonth, monthCount) {
  return Array.from({ length: monthCount }, (_, index) => shiftMonth(lastMonth, index + 1 - monthCount));
}
