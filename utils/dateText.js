import moment from "moment";

import { countDays, INDIA_UTC_OFFSET_MINUTES, toIndiaDate } from "../domain/calendar";
import { getLanguage, t } from "../i18n";

const RELATIVE_DAY_KEYS = { "-1": "common.yesterday", 0: "common.today", 1: "common.tomorrow" };

/** Formats a date or month with a moment `pattern` in the current language. */
export function formatDate(date, pattern) {
  return moment.utc(Date.parse(date)).locale(getLanguage()).format(pattern);
}

/** "4 January 2027" */
export function formatDateWithYear(date) {
  return formatDate(date, "D MMMM YYYY");
}

/** "4 January", with the year when it is not that of `today`. */
export function formatBriefDate(date, today) {
  return date.slice(0, 4) === today.slice(0, 4) ? formatDate(date, "D MMMM") : formatDateWithYear(date);
}

/** "Today", "Yesterday", "Tomorrow", else the result of formatBriefDate. */
export function formatRelativeDate(date, today) {
  const key = RELATIVE_DAY_KEYS[countDays(today, date)];
  return key ? t(key) : formatBriefDate(date, today);
}

/** "January 2027" */
export function formatMonth(month) {
  return formatDate(month, "MMMM YYYY");
}

/** "9:40 am", in India's time zone. */
export function formatTime(timestamp) {
  return moment(timestamp).utcOffset(INDIA_UTC_OFFSET_MINUTES).locale(getLanguage()).format(t("common.timeFormat"));
}

/** "9:40 am" for `today`, else "4 January, 9:40 am". */
export function formatTimestamp(timestamp, today) {
  const date = toIndiaDate(timestamp);
  return date === today ? formatTime(timestamp) : `${formatBriefDate(date, today)}, ${formatTime(timestamp)}`;
}
