import keyBy from "lodash/keyBy";

import { assessGrowthEntry } from "../domain/growth";
import { getTypeOn } from "../domain/statusChanges";
import { FIGURE_NAMES_BY_GROUP, fillFigures, getFigure } from "../domain/summary/figures";
import { METRICS } from "../domain/summary/metrics";
import { t } from "../i18n";
import { formatMaskedId } from "../utils/beneficiaryText";
import { formatMonth } from "../utils/dateText";
import { formatEnum } from "../utils/enumText";
import { formatFigureName, formatStatistic } from "../utils/reportText";
import { listReportDetails } from "./centreDetails";
import { toDateCell, toPercentageCell, writeWorkbook } from "./workbook";

const FIGURE_PATHS = Object.entries(FIGURE_NAMES_BY_GROUP)
  .flatMap(([group, names]) => names.map((name) => `${group}.${name}`))
  // The sum of scores serves only to compute the average.
  .filter((path) => path !== "monitoring.scoreSum");
const RATE_NAMES = Object.keys(METRICS).filter((name) => METRICS[name].isPercentage);

const formatGroup = (path) => t(`reports.groups.${path.split(".")[0]}`);
const formatOptionalEnum = (name, value) => value && formatEnum(name, value);
const listRateCells = (figures) => RATE_NAMES.map((name) => toPercentageCell(METRICS[name].getValue(figures)));

/** Turns objects with the same keys into a heading row, labelled by key, and their values. */
function buildTable(records, emptyMessage) {
  if (records.length === 0) return [[emptyMessage]];
  return [Object.keys(records[0]).map((name) => t(`exports.labels.${name}`)), ...records.map(Object.values)];
}

function buildSummaryRows(report, heldCentreCount) {
  const { figures, unavailableCount } = report;
  const rateCells = listRateCells(figures);
  const notes = [
    unavailableCount > 0 &&
      t("reports.unavailable.title", { count: unavailableCount, amount: formatStatistic(unavailableCount) }),
    heldCentreCount < report.centres.length &&
      t("exports.sheets.partialPeople", { part: heldCentreCount, total: report.centres.length }),
  ];
  return [
    ...listReportDetails(report),
    [t("exports.labels.month"), formatMonth(report.month)],
    [t("exports.labels.asOf"), toDateCell(report.endDate)],
    ...notes.filter(Boolean).map((note) => [note]),
    [],
    ["topic", "figure", "number"].map((name) => t(`exports.labels.${name}`)),
    ...RATE_NAMES.map((name, index) => [t("exports.labels.rate"), t(`reports.metrics.${name}`), rateCells[index]]),
    ...FIGURE_PATHS.map((path) => [formatGroup(path), formatFigureName(path), getFigure(figures, path)]),
  ];
}

function buildCentreRows({ summaries }) {
  const headings = [
    ...["code", "centre", "village"].map((name) => t(`exports.labels.${name}`)),
    ...RATE_NAMES.map((name) => t(`reports.metrics.${name}`)),
    ...FIGURE_PATHS.map((path) => `${formatGroup(path)}: ${formatFigureName(path)}`),
  ];
  const rows = summaries.map(({ centre, figures, isAvailable }) => [
    centre.code,
    centre.name,
    centre.village,
    ...(isAvailable
      ? [...listRateCells(fillFigures(figures)), ...FIGURE_PATHS.map((path) => getFigure(figures, path))]
      : []),
  ]);
  return [headings, ...rows];
}

function describeBeneficiary(beneficiary, { centre, mother, date }) {
  return {
    code: centre.code,
    centre: centre.name,
    name: beneficiary.name,
    type: formatEnum("beneficiaryType", getTypeOn(beneficiary, date)),
    sex: beneficiary.type === "child" ? formatEnum("sex", beneficiary.sex) : null,
    dob: toDateCell(beneficiary.dob),
    guardian: mother?.name ?? beneficiary.guardianName,
    phone: beneficiary.phone,
    idNumber: beneficiary.idNumber ? formatMaskedId(beneficiary.idNumber) : null,
    socialCategory: formatOptionalEnum("socialCategory", beneficiary.socialCategory),
    lmpDate: toDateCell(beneficiary.lmpDate),
    deliveryDate: toDateCell(beneficiary.deliveryDate),
    registrationDate: toDateCell(beneficiary.registrationDate),
  };
}

function describeGrowthEntry(entry, { centre, child }) {
  const { weightKg, heightCm, muacCm, hasOedema } = entry.data;
  const { ageDays, zScores, ...results } = assessGrowthEntry(entry, child);
  return {
    code: centre.code,
    centre: centre.name,
    name: child.name,
    date: toDateCell(entry.date),
    ageDays,
    weightKg,
    heightCm,
    muacCm,
    oedema: t(hasOedema ? "common.yes" : "common.no"),
    ...zScores,
    nutritionStatus: formatOptionalEnum("nutritionStatus", results.nutritionStatus),
    underweight: formatOptionalEnum("nutritionStatus", results.underweight),
    stunting: formatOptionalEnum("nutritionStatus", results.stunting),
    wasting: formatOptionalEnum("nutritionStatus", results.wasting),
  };
}

/** Returns the bytes of the month's workbook. `report` comes from getReport and `people` from getReportPeople. */
export function buildReportWorkbook(report, { beneficiaries, enrolledBeneficiaries, growthEntries, heldCentreCount }) {
  const centresById = keyBy(report.centres, "id");
  const beneficiariesById = keyBy(beneficiaries, "id");
  const beneficiaryRecords = enrolledBeneficiaries.map((beneficiary) =>
    describeBeneficiary(beneficiary, {
      centre: centresById[beneficiary.centreId],
      mother: beneficiariesById[beneficiary.motherId],
      date: report.endDate,
    }),
  );
  const growthRecords = growthEntries.map((entry) =>
    describeGrowthEntry(entry, { centre: centresById[entry.centreId], child: beneficiariesById[entry.beneficiaryId] }),
  );

  return writeWorkbook([
    { name: t("exports.sheets.summary"), rows: buildSummaryRows(report, heldCentreCount) },
    { name: t("exports.sheets.centres"), rows: buildCentreRows(report) },
    { name: t("exports.sheets.beneficiaries"), rows: buildTable(beneficiaryRecords, t("exports.sheets.noRows")) },
    { name: t("exports.sheets.growth"), rows: buildTable(growthRecords, t("exports.sheets.noRows")) },
  ]);
}
