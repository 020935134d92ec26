import { getMonth, getMonthEnd, getMonthStart, listMonths } from "../calendar";

// The server keeps the summaries of this many months, the current one included.
export const REPORT_MONTH_COUNT = 13;

/** Returns the days that the figures of `month` cover. The figures are as of `endDate`, which is never after `today`. */
export function getPeriod(month, today) {
  const monthEnd = getMonthEnd(month);
  return { startDate: getMonthStart(month), endDate: monthEnd < today ? monthEnd : today };
}

export function isInPeriod(date, { startDate, endDate }) {
  return Boolean(date) && date >= startDate && date <= endDate;
}

/** Returns the months that have reports, oldest first. */
export function listReportMonths(today) {
  return listMonths(getMonth(today), REPORT_MONTH_COUNT);
}
