import { NUTRITION_STATUSES } from "../domain/enums";
import { assessGrowthEntry } from "../domain/growth";
import { GROWTH_INDICATORS } from "../domain/growthResults";
import { listEntriesOfKind } from "../domain/records";
import { t } from "../i18n";
import { BAND_OPACITY_BY_STATUS, CHART_COLOR_BY_STATUS } from "../theme/chartColors";
import { colors } from "../theme/colors";
import { formatAge } from "../utils/beneficiaryText";
import { formatDate, formatDateWithYear } from "../utils/dateText";
import { formatEnum } from "../utils/enumText";
import { buildGrowthChart, listChartPoints } from "../utils/growthChart";
import { formatReading } from "../utils/growthText";
import { html } from "./html";
import { buildPrintDocument, emphasizeIf, renderTable } from "./printLayout";

const CHART_SIZE = { width: 360, height: 195 };
const MEASUREMENT_FIELDS = ["weightKg", "heightCm", "muacCm"];
const AXES_BY_INDICATOR = {
  weightForAge: { y: "weightKg", x: "age" },
  heightForAge: { y: "heightCm", x: "age" },
  weightForHeight: { y: "weightKg", x: "heightCm" },
  muac: { y: "muacCm", x: "age" },
};
const RESULT_FIELDS = ["nutritionStatus", "underweight", "stunting", "wasting"];

// prettier-ignore
function renderSvg({ frame, bands, medianPath, linePath, points, xTicks, yTicks }) {
  const renderBand = ({ status, path }) =>
    html`<path d="${path}" fill="${CHART_COLOR_BY_STATUS[status]}" fill-opacity="${BAND_OPACITY_BY_STATUS[status]}" />`;
  return html`<svg viewBox="0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}" font-size="10" fill="${colors.text}">
    ${bands.map(renderBand)}
    <path d="${medianPath}" fill="none" stroke="${colors.chartNormal}" stroke-dasharray="3 4" />
    <path d="${linePath}" fill="none" stroke="${colors.text}" stroke-width="1.5" />
    ${points.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2.5" />`)}
    ${yTicks.map(({ label, position }) => html`<text x="${frame.left - 6}" y="${position + 3}" text-anchor="end">${label}</text>`)}
    ${xTicks.map(({ label, position }) => html`<text x="${position}" y="${frame.bottom + 14}" text-anchor="middle">${label}</text>`)}
  </svg>`;
}

function renderAxisNames(indicator) {
  const { x, y } = AXES_BY_INDICATOR[indicator];
  return html`<p class="note legend">
    <span>↑ ${t(`exports.labels.${y}`)}</span><span>→ ${t(`exports.labels.${x}`)}</span>
  </p>`;
}

function renderChart(child, entries, indicator) {
  const series = listChartPoints(child, entries, indicator);
  const content =
    series.length > 0
      ? [renderAxisNames(indicator), renderSvg(buildGrowthChart({ child, series, indicator, ...CHART_SIZE }))]
      : html`<p class="note">${t(`growth.noPoints.${indicator}`)}</p>`;
  return html`<figure>
    <h2>${t(`growth.charts.${indicator}`)}</h2>
    ${content}
  </figure>`;
}

function renderLegend() {
  const renderSwatch = (status) => html`<b style="color: ${CHART_COLOR_BY_STATUS[status]}">■</b>`;
  const renderItem = (status) => html`<span>${renderSwatch(status)} ${formatEnum("nutritionStatus", status)}</span>`;
  return html`<p class="note legend">${NUTRITION_STATUSES.map(renderItem)}${t("exports.whoCredit")}</p>`;
}

function listEntryCells(entry, child) {
  const assessment = assessGrowthEntry(entry, child);
  const formatStatus = (status) => status && emphasizeIf(status === "severe", formatEnum("nutritionStatus", status));
  return [
    formatDate(entry.date, "D MMM YYYY"),
    formatAge(child.dob, entry.date),
    ...MEASUREMENT_FIELDS.map((field) => (entry.data[field] ? formatReading(entry.data[field]) : null)),
    ...RESULT_FIELDS.map((field) => formatStatus(assessment[field])),
  ];
}

export function buildGrowthCard({ child, mother, centre, entries, today }) {
  const growthEntries = listEntriesOfKind(entries, "growth");
  const headings = ["date", "age", ...MEASUREMENT_FIELDS, ...RESULT_FIELDS].map((name) => t(`exports.labels.${name}`));

  return buildPrintDocument({
    title: t("exports.growthCard"),
    details: [
      [t("exports.labels.name"), child.name],
      [t("exports.labels.sex"), formatEnum("sex", child.sex)],
      [t(child.isDobEstimated ? "exports.labels.estimatedDob" : "exports.labels.dob"), formatDateWithYear(child.dob)],
      [t("exports.labels.guardian"), mother?.name ?? child.guardianName],
      [t("exports.labels.centre"), centre.name],
    ],
    body: [
      html`<div class="columns">
        ${GROWTH_INDICATORS.map(({ indicator }) => renderChart(child, growthEntries, indicator))}
      </div>`,
      renderLegend(),
      renderTable(
        headings,
        growthEntries.map((entry) => listEntryCells(entry, child)),
        "measurements",
      ),
    ],
    today,
  });
}
