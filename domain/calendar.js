import memoize from "lodash/memoize";
import moment from "moment";

// A date is a "YYYY-MM-DD" string and a month a "YYYY-MM" string; both compare correctly with < and >.
// All arithmetic runs in UTC, so no result depends on the time zone of the device.

export const INDIA_UTC_OFFSET_MINUTES = 330;
const DATE_FORMAT = "YYYY-MM-DD";
const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 86_400_000;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

// Month arithmetic works on integers: it runs for every entry and vaccine dose of a sector, where moment is too slow.
function splitDate(date) {
  return { year: Number(date.slice(0, 4)), monthIndex: Number(date.slice(5, 7)) - 1, day: Number(date.slice(8, 10)) };
}

function countMonthDays(year, monthIndex) {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return monthIndex === 1 && isLeapYear ? 29 : MONTH_LENGTHS[monthIndex];
}

const padNumber = (number, digitCount) => String(number).padStart(digitCount, "0");

// toISOString is slow, and a sector's records and schedules share a few thousand days.
const formatEpochDay = memoize((epochDay) => new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10));
const toUtcDate = (time) => formatEpochDay(Math.floor(time / MILLISECONDS_PER_DAY));

/** Returns the calendar day in India of `timestamp` (an ISO string, a Date or epoch milliseconds). */
export function toIndiaDate(timestamp) {
  return toUtcDate(new Date(timestamp).getTime() + INDIA_UTC_OFFSET_MINUTES * MILLISECONDS_PER_MINUTE);
}

export function getCurrentTimestamp() {
  return moment().toISOString();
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
  return toUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 February. */
export function addMonths(date, monthCount) {
  const start = splitDate(date);
  const totalMonths = start.year * 12 + start.monthIndex + monthCount;
  const year = Math.floor(totalMonths / 12);
  const monthIndex = totalMonths % 12;
  const day = Math.min(start.day, countMonthDays(year, monthIndex));
  return `${padNumber(year, 4)}-${padNumber(monthIndex + 1, 2)}-${padNumber(day, 2)}`;
}

export function countDays(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns the largest n for which addMonths(startDate, n) is not after `endDate`. */
export function countCompletedMonths(startDate, endDate) {
  const start = splitDate(startDate);
  const end = splitDate(endDate);
  const anniversaryDay = Math.min(start.day, countMonthDays(end.year, end.monthIndex));
  return (end.year - start.year) * 12 + end.monthIndex - start.monthIndex - (end.day < anniversaryDay ? 1 : 0);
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
  const { year, monthIndex } = splitDate(getMonthStart(month));
  return `${month}-${countMonthDays(year, monthIndex)}`;
}

export function listMonthDates(month) {
  const startDate = getMonthStart(month);
  const dayCount = countDays(startDate, getMonthEnd(month)) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function shiftMonth(month, monthCount) {
  return getMonth(addMonths(getMonthStart(month), monthCount));
}

/** Returns the `monthCount` months that end with `lastMonth`, oldest first. */
export function listMonths(lastMonth, monthCount) {
  return Array.from({ length: monthCount }, (_, index) => shiftMonth(lastMonth, index + 1 - monthCount));
}
