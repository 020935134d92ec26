import { addMonths, countCompletedMonths, countDays } from "./calendar";

// A younger infant is exclusively breastfed.
export const COMPLEMENTARY_FEEDING_MONTHS = 6;
export const PRESCHOOL_START_MONTHS = 36;

export function isPreschoolChild({ type, dob }, date) {
  return type === "child" && countCompletedMonths(dob, date) >= PRESCHOOL_START_MONTHS;
}

/** Returns the completed `years` and remaining `months` on `today`, and the whole age in months and in days. */
export function getAge(dob, today) {
  const totalMonths = countCompletedMonths(dob, today);
  return {
    years: Math.floor(totalMonths / 12),
    months: totalMonths % 12,
    totalMonths,
    totalDays: countDays(dob, today),
  };
}

/**
 * Returns the latest date of birth for which getAge gives the typed age on `today`, or null unless `years` and
 * `months` are non-negative integers. A blank part (null) counts as 0.
 */
export function estimateDob({ years, months }, today) {
  const parts = [years ?? 0, months ?? 0];
  if (!parts.every((part) => Number.isInteger(part) && part >= 0)) return null;
  return addMonths(today, -(parts[0] * 12 + parts[1]));
}
