import { getMonth, getMonthStart, listMonths } from "../../domain/calendar";
import { generateDailyRegisters } from "./dailyRegisters";
import { generateAssessmentEntries } from "./educationEntries";
import { generateGrowthEntries } from "./growthEntries";
import { generateHomeVisits } from "./homeVisits";
import { generateIllnessEntries } from "./illnessEntries";
import { generateImmunizationEntries } from "./immunizationEntries";
import { generateMonitoringRecords } from "./monitoringRecords";
import { generateRationEntries } from "./nutritionEntries";
import { generatePopulation } from "./population";
import { generatePregnancyCheckEntries } from "./pregnancyEntries";
import { createRandom } from "./random";

const COMMON_GENERATORS = [generateRationEntries, generateImmunizationEntries];
const CHILD_GENERATORS = [
  ...COMMON_GENERATORS,
  generateGrowthEntries,
  generateIllnessEntries,
  generateAssessmentEntries,
];
const WOMAN_GENERATORS = [...COMMON_GENERATORS, generatePregnancyCheckEntries];

/**
 * Returns the records of one centre. They depend on the arguments alone, so centres can be generated one at a time.
 *
 * @param {object} centre
 * @param {object} options
 * @param {number} options.monthCount The number of complete months of history before the current one; at least 1.
 * @param {number} [options.quality] From 0 to 1: how completely the centre does its work.
 */
export function generateCentreRecords(
  centre,
  {
    today,
    workerId,
    supervisorId,
    beneficiaryCount,
    monthCount,
    severeChildCount = 0,
    quality = 0.9,
    isInspectedThisMonth = false,
  },
) {
  const months = listMonths(getMonth(today), monthCount + 1);
  const startDate = getMonthStart(months[0]);
  const context = {
    random: createRandom(centre.id),
    centre,
    workerId,
    supervisorId,
    today,
    startDate,
    months,
    quality,
    usedNames: new Set(),
  };

  const people = generatePopulation(context, { beneficiaryCount, severeChildCount });
  const beneficiaries = people.map(({ record }) => record);
  const generateEntries = (person) =>
    (person.record.type === "child" ? CHILD_GENERATORS : WOMAN_GENERATORS).flatMap((generate) =>
      generate(context, person),
    );
  return {
    beneficiaries,
    entries: people.flatMap(generateEntries),
    homeVisits: people.flatMap((person) => generateHomeVisits(context, person)),
    monitoringRecords: generateMonitoringRecords(context, { isInspectedThisMonth }),
    dailyRegisters: generateDailyRegisters(context, beneficiaries),
  };
}
