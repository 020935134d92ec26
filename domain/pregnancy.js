import { addDays, countDays } from "./calendar";

export const PREGNANCY_DAYS = 280;
const HAEMOGLOBIN_CUTOFFS = { severe: 7, moderate: 10, mild: 11 };
const HIGH_BLOOD_PRESSURE = { systolic: 140, diastolic: 90 };

export function getExpectedDeliveryDate(lmpDate) {
  return addDays(lmpDate, PREGNANCY_DAYS);
}

/** Returns the completed weeks since `lmpDate`. */
export function getPregnancyWeek(lmpDate, today) {
  return Math.floor(countDays(lmpDate, today) / 7);
}

/** Returns "normal", "mild", "moderate", "severe", or null without a reading. `haemoglobin` is in g/dL. */
export function classifyAnaemia(haemoglobin) {
  if (!Number.isFinite(haemoglobin)) return null;
  if (haemoglobin < HAEMOGLOBIN_CUTOFFS.severe) return "severe";
  if (haemoglobin < HAEMOGLOBIN_CUTOFFS.moderate) return "moderate";
  return haemoglobin < HAEMOGLOBIN_CUTOFFS.mild ? "mild" : "normal";
}

/** Returns "normal", "high", or null without both pressures. */
export function classifyBloodPressure({ systolic, diastolic }) {
  if (!Number.isFinite(systolic) || !Number.isFinite(diastolic)) return null;
  return systolic >= HIGH_BLOOD_PRESSURE.systolic || diastolic >= HIGH_BLOOD_PRESSURE.diastolic ? "high" : "normal";
}

/** A delivery without a recorded outcome is a live birth. */
export function hasLiveBirth({ deliveryDate, pregnancyOutcome }) {
  return Boolean(deliveryDate) && (pregnancyOutcome ?? "liveBirth") === "liveBirth";
}
