import { addDays, getMonth, getWeekdayIndex, toNoonTimestamp } from "../../domain/calendar";
import { createRecord } from "../../domain/recordDefaults";

/**
 * The inputs that every part of the generator shares for one centre.
 *
 * @typedef {object} CentreContext
 * @property {ReturnType<import("./random").createRandom>} random
 * @property {object} centre
 * @property {string} workerId
 * @property {string} supervisorId
 * @property {string} today
 * @property {string} startDate The day on which the centre began to use the app.
 * @property {string[]} months The months from `startDate` to `today`, oldest first.
 * @property {number} quality From 0 to 1: how completely the centre does its work.
 * @property {Set<string>} usedNames
 */

const SUNDAY = 0;

export const getEarlierDate = (first, second) => (first < second ? first : second);
export const getLaterDate = (first, second) => (first > second ? first : second);
export const isSunday = (date) => getWeekdayIndex(date) === SUNDAY;

/** Returns the day `dayNumber` of `month`, or the Monday after it if it is a Sunday. */
export function getWorkingDay(month, dayNumber) {
  const date = `${month}-${String(dayNumber).padStart(2, "0")}`;
  return isSunday(date) ? addDays(date, 1) : date;
}

export function isCurrentMonth({ today }, month) {
  return month === getMonth(today);
}

export function isEnrolled({ today }, beneficiary, date) {
  return (
    date >= beneficiary.registrationDate && date <= today && (!beneficiary.exitDate || date < beneficiary.exitDate)
  );
}

/** Returns a time on `date` that is already past at any hour of `today`. */
export function getSaveTime({ today }, date) {
  return date < today ? toNoonTimestamp(date) : new Date(`${today}T00:00:00+05:30`).toISOString();
}

/** Returns a whole record of `collection` that the centre's worker saved on `date`. */
export function createSavedRecord(context, collection, date, fields) {
  return createRecord(collection, {
    id: context.random.createUuid(),
    centreId: context.centre.id,
    updatedAt: getSaveTime(context, date),
    updatedBy: context.workerId,
    ...fields,
  });
}

export function createEntry(context, beneficiary, { kind, date, data }) {
  const saveDate = getLaterDate(date, beneficiary.registrationDate);
  const fields = { beneficiaryId: beneficiary.id, kind, date, data, createdBy: context.workerId };
  return createSavedRecord(context, "entries", saveDate, fields);
}
