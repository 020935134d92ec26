import round from "lodash/round";
import { addDays, countDays } from "../../domain/calendar";
import { createEntry, isEnrolled } from "./history";

const CHECK_INTERVAL_DAYS = 35;
const MAX_CHECK_COUNT = 7;
const WEIGHT_GAIN_KG_PER_DAY = 0.045;

export function generatePregnancyCheckEntries(context, { record, haemoglobin }) {
  const { random } = context;
  const initialWeightKg = random.getNumber(43, 58);
  return Array.from({ length: MAX_CHECK_COUNT }, (_, index) =>
    addDays(record.registrationDate, index * CHECK_INTERVAL_DAYS),
  )
    .filter((date) => isEnrolled(context, record, date) && (!record.deliveryDate || date < record.deliveryDate))
    .map((date) => {
      const daysAfterFirstTrimester = Math.max(0, countDays(record.lmpDate, date) - 84);
      const data = {
        weightKg: round(initialWeightKg + daysAfterFirstTrimester * WEIGHT_GAIN_KG_PER_DAY, 1),
        haemoglobin: round(haemoglobin + random.getNumber(-0.3, 0.3), 1),
        systolic: 2 * random.getInteger(52, 64),
        diastolic: 2 * random.getInteger(33, 42),
      };
      return createEntry(context, record, { kind: "pregnancyCheck", date, data });
    });
}
