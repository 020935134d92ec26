import clamp from "lodash/clamp";
import { countCompletedMonths } from "../../domain/calendar";
import { DEVELOPMENTAL_AREAS, DEVELOPMENT_LEVELS } from "../../domain/enums";
import { createEntry, getWorkingDay, isEnrolled } from "./history";

const PRESCHOOL_AGE_MONTHS = 36;
const ASSESSMENT_DAY = 24;

function generateLevel(random, ageMonths) {
  const expectedIndex = 0.8 + (ageMonths - PRESCHOOL_AGE_MONTHS) / 30;
  return DEVELOPMENT_LEVELS[clamp(Math.round(random.getNormal(expectedIndex, 0.5)), 0, DEVELOPMENT_LEVELS.length - 1)];
}

/** Returns a preschool child's assessments, one at the end of each quarter. */
export function generateAssessmentEntries(context, { record }) {
  return context.months
    .filter((month) => Number(month.slice(5)) % 3 === 0)
    .map((month) => getWorkingDay(month, ASSESSMENT_DAY))
    .filter(
      (date) => isEnrolled(context, record, date) && countCompletedMonths(record.dob, date) >= PRESCHOOL_AGE_MONTHS,
    )
    .map((date) => {
      const ageMonths = countCompletedMonths(record.dob, date);
      const levels = Object.fromEntries(
        DEVELOPMENTAL_AREAS.map((area) => [area, generateLevel(context.random, ageMonths)]),
      );
      return createEntry(context, record, { kind: "education", date, data: { type: "assessment", levels } });
    });
}
