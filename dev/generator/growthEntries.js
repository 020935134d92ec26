import clamp from "lodash/clamp";
import round from "lodash/round";
import { countDays } from "../../domain/calendar";
import {
  LAST_Z_SCORE_DAY,
  applyGrowthResults,
  getDefaultPosition,
  getWastingTableName,
  isInMuacAgeRange,
} from "../../domain/growth";
import { calculateLmsMeasurement, getLmsParameters, getTableRange } from "../../domain/whoStandards";
import { createEntry, getEarlierDate, getWorkingDay, isCurrentMonth, isEnrolled } from "./history";

const GROWTH_AFTER_FIVE_CM_PER_DAY = 0.017;

// A malnourished child's weight for height falls to this z-score over the last DECLINE_DAYS.
const FINAL_WASTING_Z_SCORES = { moderate: -2.35, severe: -3.35 };
const FINAL_MUACS_CM = { moderate: 12.1, severe: 11.1 };
const DECLINE_DAYS = 180;
const PLATEAU_DAYS = 30;

function getDeclineFraction(condition, daysAgo) {
  return condition === "normal" ? 0 : clamp((DECLINE_DAYS - daysAgo) / (DECLINE_DAYS - PLATEAU_DAYS), 0, 1);
}

function getHeightCm(sex, ageDays, zScore) {
  const tableAgeDays = Math.min(ageDays, LAST_Z_SCORE_DAY);
  const heightCm = calculateLmsMeasurement(getLmsParameters("heightForAge", sex, tableAgeDays), zScore);
  return round(heightCm + (ageDays - tableAgeDays) * GROWTH_AFTER_FIVE_CM_PER_DAY, 1);
}

function getWeightKg(sex, ageDays, heightCm, zScore) {
  const tableName = getWastingTableName(ageDays);
  const { min, max } = getTableRange(tableName);
  return round(calculateLmsMeasurement(getLmsParameters(tableName, sex, clamp(heightCm, min, max)), zScore), 1);
}

function generateMeasurements({ random, today }, { record, condition, heightZScore, wastingZScore }, date) {
  const ageDays = countDays(record.dob, date);
  const declineFraction = getDeclineFraction(condition, countDays(date, today));
  const applyDecline = (value, finalValues) => value + declineFraction * ((finalValues[condition] ?? value) - value);

  const heightCm = getHeightCm(record.sex, ageDays, heightZScore + random.getNumber(-0.04, 0.04));
  const weightZScore = applyDecline(wastingZScore, FINAL_WASTING_Z_SCORES) + random.getNumber(-0.08, 0.08);
  const muacCm = applyDecline(14 + ageDays / 1100 + 0.8 * wastingZScore, FINAL_MUACS_CM) + random.getNumber(-0.1, 0.1);
  return {
    weightKg: getWeightKg(record.sex, ageDays, heightCm, weightZScore),
    heightCm,
    muacCm: isInMuacAgeRange(record.dob, date) ? round(muacCm, 1) : null,
    measurementPosition: getDefaultPosition(ageDays),
    hasOedema: false,
  };
}

function listMeasurementDates(context, { record, condition, isMeasurementDue }) {
  const { random, months, quality, today } = context;
  const isMeasured = (month) =>
    condition !== "normal" || (random.isTrue(quality) && !(isMeasurementDue && isCurrentMonth(context, month)));
  const monthlyDates = months
    .filter(isMeasured)
    .map((month) => getEarlierDate(getWorkingDay(month, random.getInteger(2, 7)), today));
  const isRegisteredAtBirth = countDays(record.dob, record.registrationDate) <= 1;
  if (!isRegisteredAtBirth) return monthlyDates;
  return [record.registrationDate, ...monthlyDates.filter((date) => countDays(record.dob, date) > 14)];
}

/** Returns a child's monthly measurements, which follow her own z-score lines of the WHO standards. */
export function generateGrowthEntries(context, child) {
  return listMeasurementDates(context, child)
    .filter((date) => isEnrolled(context, child.record, date))
    .map((date) => {
      const data = generateMeasurements(context, child, date);
      return applyGrowthResults(createEntry(context, child.record, { kind: "growth", date, data }), child.record);
    });
}
