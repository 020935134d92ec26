import round from "lodash/round";

import { METRICS } from "../domain/summary/metrics";
import { t } from "../i18n";
import { formatMonth } from "./dateText";
import { formatEnum } from "./enumText";
import { formatCount, joinParts, NO_VALUE } from "./text";

const LAKH = 100_000;

/** "1,240" or "12.5"; a dash for null. */
export function formatStatistic(amount) {
  if (amount === null) return NO_VALUE;
  const [integerDigits, decimalDigit] = String(round(amount, 1)).split(".");
  return decimalDigit ? `${formatCount(integerDigits)}.${decimalDigit}` : formatCount(integerDigits);
}

/** "75%"; a dash for null. A share near either end keeps a decimal, so that a few cases never read as none or all. */
export function formatPercentage(percentage) {
  if (percentage === null) return NO_VALUE;
  if (percentage > 0 && percentage < 0.05) return "<0.1%";
  if (percentage >= 99.95 && percentage < 100) return ">99.9%";
  const isNearEnd = percentage < 1 || percentage > 99;
  return `${round(percentage, isNearEnd ? 1 : 0)}%`;
}

/** Formats a value of METRICS[metricName] with all of its digits. */
export function formatFullMetricValue(metricName, value) {
  return METRICS[metricName].isPercentage ? formatPercentage(value) : formatStatistic(value);
}

/** Formats a value of METRICS[metricName], short enough to stand above a bar. */
export function formatMetricValue(metricName, value) {
  if (value >= LAKH) return t("reports.lakhs", { amount: round(value / LAKH, 1) });
  return formatFullMetricValue(metricName, value);
}

/** Names the figure at `path` within its group: "Severe" for "muac.severe". */
export function formatFigureName(path) {
  const [group, name] = path.split(".");
  return group === "doses" ? formatEnum("dose", name) : t(`reports.figures.${path}`);
}

export function formatCentreCount(count) {
  return t("reports.centreCount", { count, amount: formatCount(count) });
}

export function formatAreasTitle(areas) {
  return t(areas.some(({ scope }) => scope.regionId) ? "reports.byRegion" : "reports.byCentre");
}

export function formatReportName({ name }) {
  return name ?? t("reports.allCentres");
}

/** "Rampur 2 · January 2027" */
export function describeReport(report) {
  return joinParts(formatReportName(report), formatMonth(report.month));
}

/** Formats an Assessment of domain/summary/ranking.js: "2 severe children", "Never inspected". */
export function formatAssessment({ criterion, value }) {
  if (value === Infinity) return t(`reports.ranking.never.${criterion}`);
  return t(`reports.ranking.results.${criterion}`, { count: value, percentage: formatPercentage(value) });
}
