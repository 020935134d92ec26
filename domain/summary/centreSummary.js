import findLast from "lodash/findLast";

import { toIndiaDate } from "../calendar";
import { compareByDate, isCounted } from "../records";
import { isEnrolledOn } from "../statusChanges";
import { countDailyWork } from "./days";
import { countAnaemia, countGrowth } from "./health";
import { getPeriod, isInPeriod } from "./period";
import { countChanges, countEnrolled } from "./population";
import { countRation, countVaccines } from "./services";
import { Tally } from "./tally";
import { countVisits } from "./visits";

/**
 * The records of one centre. `entries` and `dailyRegisters` need to cover only the month in question.
 *
 * @typedef {object} CentreRecords
 * @property {object[]} beneficiaries
 * @property {object[]} entries
 * @property {object[]} homeVisits
 * @property {object[]} monitoringRecords
 * @property {object[]} dailyRegisters
 */

/** Returns the `{ date, score }` of the inspections up to `endDate`, oldest first. */
function listInspections(monitoringRecords, endDate) {
  return monitoringRecords
    .filter(isCounted)
    .sort(compareByDate)
    .map(({ date, score }) => ({ date: toIndiaDate(date), score: score ?? null }))
    .filter(({ date }) => date <= endDate);
}

function countInspections(tally, { inspections, period }) {
  for (const { score } of inspections.filter(({ date }) => isInPeriod(date, period))) {
    tally.add("monitoring.inspections", null);
    if (score === null) continue;
    tally.add("monitoring.scored", null);
    tally.add("monitoring.scoreSum", null, score);
  }
}

const COUNTERS = [
  countEnrolled,
  countChanges,
  countGrowth,
  countAnaemia,
  countVisits,
  countInspections,
  countVaccines,
  countRation,
  countDailyWork,
];

function buildContext(records, period) {
  const beneficiaries = records.beneficiaries.filter(isCounted);
  const beneficiariesById = new Map(beneficiaries.map((beneficiary) => [beneficiary.id, beneficiary]));
  const isCountedForBeneficiary = (record) => isCounted(record) && beneficiariesById.has(record.beneficiaryId);
  return {
    period,
    beneficiariesById,
    enrolled: beneficiaries.filter((beneficiary) => isEnrolledOn(beneficiary, period.endDate)),
    entries: records.entries.filter((entry) => isInPeriod(entry.date, period) && isCountedForBeneficiary(entry)),
    visits: records.homeVisits.filter(isCountedForBeneficiary),
    inspections: listInspections(records.monitoringRecords, period.endDate),
    registers: records.dailyRegisters.filter((register) => isInPeriod(register.date, period) && isCounted(register)),
  };
}

function buildTally(context) {
  const tally = new Tally();
  for (const count of COUNTERS) count(tally, context);
  return tally;
}

/**
 * Returns `{ figures, latestScore, latestInspectionDate }` for `month`, as the server stores it: `figures` omits zeros.
 * @param {CentreRecords} records
 */
export function buildCentreSummary(records, month, today) {
  const context = buildContext(records, getPeriod(month, today));
  return {
    figures: buildTally(context).buildFigures(),
    latestScore: findLast(context.inspections, ({ score }) => score !== null)?.score ?? null,
    latestInspectionDate: findLast(context.inspections)?.date ?? null,
  };
}

/**
 * Returns the `[{ beneficiary, amount }]` behind the figure at `path`. The amounts add up to the figure.
 * @param {CentreRecords} records
 */
export function listFigurePeople(records, { path, month, today }) {
  const context = buildContext(records, getPeriod(month, today));
  return [...buildTally(context).getAmounts(path)]
    .filter(([id]) => id !== null)
    .map(([id, amount]) => ({ beneficiary: context.beneficiariesById.get(id), amount }));
}
