import { countCompletedMonths, countDays } from "./calendar";
import { calculateLmsMeasurement, calculateLmsScore, getLmsParameters } from "./whoStandards";

export const LAST_Z_SCORE_DAY = 1826;
const FIRST_STANDING_DAY = 731;
export const MUAC_AGE_MONTHS = { min: 6, max: 59 };
export const MUAC_CUTOFFS_CM = { severe: 11.5, moderate: 12.5 };

// Nine months of 30.4375 days. "Standing" at a lower age is taken as a recording error.
const FIRST_CREDIBLE_STANDING_DAY = 274;
const LENGTH_HEIGHT_DIFFERENCE_CM = 0.7;
const PLAUSIBLE_Z_SCORES = {
  weightForAge: { min: -6, max: 5 },
  heightForAge: { min: -6, max: 6 },
  weightForHeight: { min: -5, max: 5 },
};

/** Returns the position that the WHO standards assume at `ageDays`. */
export function getDefaultPosition(ageDays) {
  return ageDays < FIRST_STANDING_DAY ? "lying" : "standing";
}

export function getWastingTableName(ageDays) {
  return ageDays < FIRST_STANDING_DAY ? "weightForLength" : "weightForHeight";
}

/** Converts `heightCm` to the default position of `ageDays`. */
export function adjustHeight({ ageDays, heightCm, measurementPosition }) {
  if (ageDays >= FIRST_STANDING_DAY) {
    return measurementPosition === "lying" ? heightCm - LENGTH_HEIGHT_DIFFERENCE_CM : heightCm;
  }
  const isStanding = measurementPosition === "standing" && ageDays >= FIRST_CREDIBLE_STANDING_DAY;
  return isStanding ? heightCm + LENGTH_HEIGHT_DIFFERENCE_CM : heightCm;
}

// Adding 0 turns -0 into 0.
const roundScore = (zScore) => Math.round(zScore * 100) / 100 + 0;

/** Beyond ±3, WHO extends the scale linearly by the distance between 2 and 3 standard deviations. */
function calculateWeightScore(lms, weightKg) {
  if (lms === null) return null;
  const zScore = calculateLmsScore(lms, weightKg);
  if (Math.abs(zScore) <= 3) return roundScore(zScore);

  const sign = Math.sign(zScore);
  const weightAt3 = calculateLmsMeasurement(lms, 3 * sign);
  const weightAt2 = calculateLmsMeasurement(lms, 2 * sign);
  return roundScore(3 * sign + (weightKg - weightAt3) / Math.abs(weightAt3 - weightAt2));
}

/** Returns the WHO z-scores `{ weightForAge, heightForAge, weightForHeight }`, each a number or null. */
export function calculateZScores({ sex, ageDays, weightKg, heightCm, measurementPosition, hasOedema }) {
  const zScores = { weightForAge: null, heightForAge: null, weightForHeight: null };
  if (!sex || !(ageDays >= 0 && ageDays <= LAST_Z_SCORE_DAY)) return zScores;

  const hasUsableWeight = weightKg > 0 && !hasOedema;
  if (hasUsableWeight) {
    zScores.weightForAge = calculateWeightScore(getLmsParameters("weightForAge", sex, ageDays), weightKg);
  }
  if (heightCm > 0) {
    const adjustedCm = adjustHeight({ ageDays, heightCm, measurementPosition });
    zScores.heightForAge = roundScore(calculateLmsScore(getLmsParameters("heightForAge", sex, ageDays), adjustedCm));
    if (hasUsableWeight) {
      const lms = getLmsParameters(getWastingTableName(ageDays), sex, adjustedCm);
      zScores.weightForHeight = calculateWeightScore(lms, weightKg);
    }
  }
  return zScores;
}

export function isInZScoreAgeRange(dob, date) {
  return date >= dob && countDays(dob, date) <= LAST_Z_SCORE_DAY;
}

export function isInMuacAgeRange(dob, date) {
  const ageMonths = countCompletedMonths(dob, date);
  return ageMonths >= MUAC_AGE_MONTHS.min && ageMonths <= MUAC_AGE_MONTHS.max;
}

/** Returns the MUAC status on `date`: "normal", "moderate", "severe", or null without MUAC or outside 6-59 months. */
export function getNutritionStatus({ dob, date, muacCm }) {
  if (!Number.isFinite(muacCm) || !isInMuacAgeRange(dob, date)) return null;
  if (muacCm < MUAC_CUTOFFS_CM.severe) return "severe";
  return muacCm < MUAC_CUTOFFS_CM.moderate ? "moderate" : "normal";
}

/** Returns "normal", "moderate", "severe", or null without a score. */
export function classifyZScore(zScore) {
  if (!Number.isFinite(zScore)) return null;
  if (zScore < -3) return "severe";
  return zScore < -2 ? "moderate" : "normal";
}

/** Returns the names of the scores that call for measuring again. */
export function listImplausibleScores(zScores) {
  return Object.keys(PLAUSIBLE_Z_SCORES).filter((name) => {
    const { min, max } = PLAUSIBLE_Z_SCORES[name];
    return zScores[name] !== null && (zScores[name] < min || zScores[name] > max);
  });
}

/**
 * Assesses a growth entry from the child's current date of birth and sex, ignoring the results stored with it.
 * `nutritionStatus`, `underweight`, `stunting` and `wasting` are each "normal", "moderate", "severe" or null.
 */
export function assessGrowthEntry({ date, data }, { dob, sex }) {
  const { weightKg, heightCm, muacCm, measurementPosition } = data;
  const hasOedema = data.hasOedema === true;
  const ageDays = countDays(dob, date);
  const zScores = calculateZScores({ sex, ageDays, weightKg, heightCm, measurementPosition, hasOedema });
  return {
    ageDays,
    zScores,
    hasOedema,
    nutritionStatus: getNutritionStatus({ dob, date, muacCm }),
    underweight: classifyZScore(zScores.weightForAge),
    stunting: classifyZScore(zScores.heightForAge),
    wasting: hasOedema && isInZScoreAgeRange(dob, date) ? "severe" : classifyZScore(zScores.weightForHeight),
    implausibleScores: listImplausibleScores(zScores),
  };
}

/** Returns `entry` with the `nutritionStatus` and `data.zScores` to store. Other kinds are returned unchanged. */
export function applyGrowthResults(entry, beneficiary) {
  if (entry.kind !== "growth") return entry;
  const { nutritionStatus, zScores } = assessGrowthEntry(entry, beneficiary);
  return { ...entry, nutritionStatus, data: { ...entry.data, zScores } };
}
