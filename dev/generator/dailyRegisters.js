import { addDays, addMonths, countDays } from "../../domain/calendar";
import { getDailyRegisterId } from "../../domain/dailyRegisterId";
import { CLOSURE_REASONS } from "../../domain/enums";
import { createSavedRecord, isEnrolled, isSunday } from "./history";

const CLOSURE_PROBABILITY = 0.04;
// Indexes into the working days, where 0 is the latest one before today.
const MISSING_DAY_INDEXES = [3, 11];

function generateOpenDay(context, children, date) {
  const { random, quality } = context;
  const presentChildIds = children
    .filter(({ record, preschoolStartDate }) => date >= preschoolStartDate && isEnrolled(context, record, date))
    .filter(() => random.isTrue(0.92 * quality))
    .map(({ record }) => record.id);
  return {
    presentChildIds,
    hasSnack: true,
    hasHotMeal: random.isTrue(quality),
    hasPreschoolActivity: random.isTrue(quality),
  };
}

/** Returns one register per working day up to yesterday, except for two recent days. */
export function generateDailyRegisters(context, beneficiaries) {
  const { random, centre, workerId, startDate, today } = context;
  const children = beneficiaries
    .filter((record) => record.type === "child")
    .map((record) => ({ record, preschoolStartDate: addMonths(record.dob, 36) }));

  return Array.from({ length: countDays(startDate, today) }, (_, index) => addDays(today, -1 - index))
    .filter((date) => !isSunday(date))
    .filter((_, index) => !MISSING_DAY_INDEXES.includes(index))
    .map((date) => {
      const dayFields = random.isTrue(CLOSURE_PROBABILITY)
        ? { isOpen: false, closureReason: random.pickOne(CLOSURE_REASONS) }
        : generateOpenDay(context, children, date);
      const fields = { id: getDailyRegisterId(centre.id, date), date, createdBy: workerId, ...dayFields };
      return createSavedRecord(context, "dailyRegisters", date, fields);
    });
}
