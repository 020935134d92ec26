import groupBy from "lodash/groupBy";

import { isPreschoolChild } from "./age";
import { getMonth } from "./calendar";
import { isCounted } from "./records";
import { isEnrolledOn } from "./statusChanges";

/**
 * Every member is a Set of dates, so a day that has both a register and an individual entry counts once.
 *
 * @typedef {object} Attendance
 * @property {Set<string>} openDates Days with an open register, or with an individual attendance or meal entry.
 * @property {Set<string>} closedDates
 * @property {Set<string>} feedingDates
 * @property {Map<string, Set<string>>} presentDatesById
 * @property {Map<string, Set<string>>} fedDatesById Days with a snack or a hot meal.
 * @property {{ snack: Map<string, Set<string>>, hotMeal: Map<string, Set<string>> }} mealDatesById
 */

// A mark is `{ date, ids, isPresent, meals }`: what one register or entry says about the people `ids` on one day.

function toRegisterMark({ date, presentChildIds, hasSnack, hasHotMeal }) {
  const meals = [...(hasSnack ? ["snack"] : []), ...(hasHotMeal ? ["hotMeal"] : [])];
  return { date, ids: presentChildIds, isPresent: true, meals };
}

function toEntryMark({ beneficiaryId, date, data }) {
  return { date, ids: [beneficiaryId], isPresent: data.type === "attendance", meals: data.meals ?? [] };
}

const isMarkingEntry = ({ data }) => data.type === "meal" || (data.type === "attendance" && data.isPresent);

function groupDatesByPerson(marks) {
  const datesById = new Map();
  for (const { date, ids } of marks) {
    for (const id of ids) {
      const dates = datesById.get(id);
      if (dates) dates.add(date);
      else datesById.set(id, new Set([date]));
    }
  }
  return datesById;
}

const collectDates = (...recordLists) => new Set(recordLists.flat().map(({ date }) => date));

/**
 * Returns who was present and who was fed on which day, over the period that the records of one centre cover.
 * Deleted records, entries marked as entered in error and people outside `beneficiaries` count nowhere.
 *
 * @returns {Attendance}
 */
export function buildAttendance({ beneficiaries, entries, dailyRegisters }) {
  const beneficiaryIds = new Set(beneficiaries.filter(isCounted).map(({ id }) => id));
  const registers = dailyRegisters.filter(isCounted);
  const openRegisters = registers.filter(({ isOpen }) => isOpen);
  const feedingRegisters = openRegisters.filter(({ hasSnack, hasHotMeal }) => hasSnack || hasHotMeal);
  const marks = [
    ...openRegisters.map(toRegisterMark),
    ...entries.filter(isCounted).filter(isMarkingEntry).map(toEntryMark),
  ]
    .map((mark) => ({ ...mark, ids: mark.ids.filter((id) => beneficiaryIds.has(id)) }))
    .filter(({ ids }) => ids.length > 0);
  const mealMarks = marks.filter(({ meals }) => meals.length > 0);
  const groupMealDates = (meal) => groupDatesByPerson(mealMarks.filter(({ meals }) => meals.includes(meal)));
  const openDates = collectDates(openRegisters, marks);

  return {
    openDates,
    closedDates: collectDates(registers.filter(({ date }) => !openDates.has(date))),
    feedingDates: collectDates(feedingRegisters, mealMarks),
    presentDatesById: groupDatesByPerson(marks.filter(({ isPresent }) => isPresent)),
    fedDatesById: groupDatesByPerson(mealMarks),
    mealDatesById: { snack: groupMealDates("snack"), hotMeal: groupMealDates("hotMeal") },
  };
}

/**
 * Returns `[{ month, lastDate, presentDates, absentDates, fedDayCount }]` for `child`, oldest first. She is absent only
 * on open days on which she was enrolled and of preschool age.
 *
 * @param {Attendance} attendance
 */
export function listAttendanceMonths(child, { openDates, presentDatesById, fedDatesById }) {
  const presentDates = presentDatesById.get(child.id) ?? new Set();
  const fedDates = fedDatesById.get(child.id) ?? new Set();
  const isExpected = (date) => isPreschoolChild(child, date) && isEnrolledOn(child, date);
  const dates = [...openDates].filter((date) => presentDates.has(date) || isExpected(date)).sort();

  return Object.entries(groupBy(dates, getMonth)).map(([month, monthDates]) => ({
    month,
    lastDate: monthDates.at(-1),
    presentDates: monthDates.filter((date) => presentDates.has(date)),
    absentDates: monthDates.filter((date) => !presentDates.has(date)),
    fedDayCount: monthDates.filter((date) => fedDates.has(date)).length,
  }));
}
