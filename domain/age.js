import { addMonths, countCompletedMonths, countDays } from "./calendar";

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
