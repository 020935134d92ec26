import round from "lodash/round";

import { countCompletedMonths } from "../domain/calendar";
import { t } from "../i18n";
import { formatDate, formatDateWithYear } from "./dateText";
import { NO_BREAK_SPACE } from "./text";

/** "8.0" or "3.25": at least one decimal, as in a growth register. */
export function formatReading(value) {
  return Number.isInteger(value) ? value.toFixed(1) : String(round(value, 2));
}

/** "8.0 kg"; `unit` is a key of common.units. */
export function formatWithUnit(value, unit) {
  return `${formatReading(value)}${NO_BREAK_SPACE}${t(`common.units.${unit}`)}`;
}

/** "Z-score −2.31" or "11.0 cm" for a result of listEntryResults, or null when it has no number. */
export function formatResultValue({ zScore, muacCm }) {
  if (muacCm) return formatWithUnit(muacCm, "cm");
  return Number.isFinite(zScore) ? t("growth.zScore", { zScore: zScore.toFixed(2).replace("-", "−") }) : null;
}

/** "Birth", "6 m", "2 y" */
export function formatAgeTick(monthCount) {
  if (monthCount === 0) return t("growth.axis.birth");
  return monthCount % 12 === 0
    ? t("growth.axis.years", { age: monthCount / 12 })
    : t("growth.axis.months", { age: monthCount });
}

/** "12 October" for the `sinceDate` of a weight trend; the year shows only when it is a year or more before `today`. */
export function formatTrendDate({ sinceDate }, today) {
  return countCompletedMonths(sinceDate, today) < 12
    ? formatDate(sinceDate, `D${NO_BREAK_SPACE}MMMM`)
    : formatDateWithYear(sinceDate);
}
