import { countCentresByFacility } from "../domain/summary/facilities";
import { AGE_BANDS, FIGURE_NAMES_BY_GROUP, GROWTH_CONDITIONS, GROWTH_RESULTS } from "../domain/summary/figures";
import { METRICS } from "../domain/summary/metrics";
import { t } from "../i18n";
import { formatDateWithYear, formatMonth } from "../utils/dateText";
import { formatEnum } from "../utils/enumText";
import { formatAreasTitle, formatFigureName, formatFullMetricValue, formatStatistic } from "../utils/reportText";
import { listReportDetails } from "./centreDetails";
import { html } from "./html";
import { buildPrintDocument, emphasizeIf, renderTable } from "./printLayout";

const HEADLINE_METRICS = ["beneficiaries", "coverage", "severeChildren", "visits", "score", "attendance"];
const SERVICE_GROUPS = ["changes", "anaemia", "visits", "days", "ration", "meals", "attendance", "vaccines"];

const listHeadlineNames = () => HEADLINE_METRICS.map((name) => t(`reports.metrics.${name}`));
const listHeadlineValues = (figures) =>
  HEADLINE_METRICS.map((name) => formatFullMetricValue(name, METRICS[name].getValue(figures)));

function renderGroup(figures, group, names = FIGURE_NAMES_BY_GROUP[group]) {
  const rows = names.map((name) => [formatFigureName(`${group}.${name}`), formatStatistic(figures[group][name])]);
  return renderTable([t(`reports.groups.${group}`), t("exports.labels.number")], rows);
}

function renderAgeBands({ girls, boys }) {
  const rows = AGE_BANDS.map((band) => [
    formatFigureName(`girls.${band}`),
    formatStatistic(girls[band]),
    formatStatistic(boys[band]),
  ]);
  return renderTable([t("exports.labels.age"), t("reports.groups.girls"), t("reports.groups.boys")], rows);
}

function renderGrowth(figures) {
  const formatResult = (indicator, result) => {
    const childCount = figures[indicator][result];
    return emphasizeIf(result === "severe" && childCount > 0, formatStatistic(childCount));
  };
  return renderTable(
    [t("reports.groups.growth"), ...GROWTH_RESULTS.map((result) => formatFigureName(`muac.${result}`))],
    GROWTH_CONDITIONS.map((indicator) => [
      t(`reports.groups.${indicator}`),
      ...GROWTH_RESULTS.map((result) => formatResult(indicator, result)),
    ]),
  );
}

function renderFacilities({ centres, centre }) {
  const formatAvailability = (count) => (centre ? t(count ? "common.yes" : "common.no") : formatStatistic(count));
  return renderTable(
    [t("exports.facilitiesToday"), t(centre ? "exports.labels.available" : "exports.labels.centreCount")],
    countCentresByFacility(centres).map(({ facility, centreCount }) => [
      formatEnum("facility", facility),
      formatAvailability(centreCount),
    ]),
  );
}

function renderAreas(areas) {
  return renderTable(
    [formatAreasTitle(areas), ...listHeadlineNames()],
    areas.map(({ name, figures }) => [name, ...listHeadlineValues(figures)]),
    "areas",
  );
}

/** The monthly progress report of a centre or region; `report` comes from getReport. */
export function buildProgressReport(report) {
  const { figures, unavailableCount } = report;
  const givenDoses = FIGURE_NAMES_BY_GROUP.doses.filter((dose) => figures.doses[dose] > 0);
  const warning = t("reports.unavailable.title", {
    count: unavailableCount,
    amount: formatStatistic(unavailableCount),
  });

  return buildPrintDocument({
    title: t("exports.progressReport"),
    details: [
      ...listReportDetails(report),
      [t("exports.labels.month"), formatMonth(report.month)],
      [t("exports.labels.asOf"), formatDateWithYear(report.endDate)],
    ],
    body: [
      unavailableCount > 0 && html`<p class="severe">${warning}</p>`,
      renderTable(listHeadlineNames(), [listHeadlineValues(figures)]),
      html`<div class="columns">${renderGroup(figures, "beneficiaries")}${renderAgeBands(figures)}</div>`,
      renderGrowth(figures),
      html`<div class="columns">
        ${SERVICE_GROUPS.map((group) => renderGroup(figures, group))}
        ${givenDoses.length > 0 && renderGroup(figures, "doses", givenDoses)}${renderFacilities(report)}
      </div>`,
      !report.centre && renderAreas(report.areas),
    ],
    signerRoles: report.centre ? ["worker", "supervisor"] : ["supervisor", "admin"],
    today: report.today,
  });
}
