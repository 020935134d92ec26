import chunk from "lodash/chunk";

import { addDays, getMonthStart, getWeekdayIndex, listMonthDates } from "./calendar";

const WEEK_DAY_COUNT = 7;

const isSunday = (date) => getWeekdayIndex(date) === 0;

export function getNextWorkingDay(date) {
  const nextDate = addDays(date, 1);
  return isSunday(nextDate) ? addDays(nextDate, 1) : nextDate;
}

/** Returns the weeks of `month`, each as seven dates from Sunday, with null for a day of another month. */
export function listMonthWeeks(month) {
  const leadingCells = Array(getWeekdayIndex(getMonthStart(month))).fill(null);
  return chunk([...leadingCells, ...listMonthDates(month)], WEEK_DAY_COUNT).map((week) => [
    ...week,
    ...Array(WEEK_DAY_COUNT - week.length).fill(null),
  ]);
}

/**
 * Returns "open" or "closed" for a day with a `register`. Any other day is "future", "sunday", "pending" (today),
 * "beforeFirst" (before `firstRegisterDate`, which is null without any register) or "missing".
 */
export function getDayStatus({ date, register, firstRegisterDate, today }) {
  if (register) return register.isOpen ? "open" : "closed";
  if (date > today) return "future";
  if (isSunday(date)) return "sunday";
  if (date === today) return "pending";
  return firstRegisterDate !== null && date > firstRegisterDate ? "missing" : "beforeFirst";
}

/** Returns `[{ date, status }]` for every day of `month`. `registers` need to cover only that month. */
export function listCalendarDays({ month, registers, firstRegisterDate, today }) {
  const registersByDate = new Map(registers.map((register) => [register.date, register]));
  return listMonthDates(month).map((date) => ({
    date,
    status: getDayStatus({ date, register: registersByDate.get(date), firstRegisterDate, today }),
  }));
}

export function countDaysWithStatus(days, status) {
  return days.filter((day) => day.status === status).length;
}
