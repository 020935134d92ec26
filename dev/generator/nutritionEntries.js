import { countCompletedMonths } from "../../domain/calendar";
import { createEntry, getWorkingDay, isEnrolled } from "./history";

const DISTRIBUTION_DAYS = [5, 20];

/** Returns the kilograms due to `person` on `date`, or null if she is not eligible. */
function getRationKg({ record, condition }, date) {
  if (record.type !== "child") return 2;
  if (condition === "severe") return 2;
  const ageMonths = countCompletedMonths(record.dob, date);
  return ageMonths >= 6 && ageMonths < 36 ? 1.5 : null;
}

export function generateRationEntries(context, person) {
  return context.months
    .flatMap((month) => DISTRIBUTION_DAYS.map((dayNumber) => getWorkingDay(month, dayNumber)))
    .filter((date) => isEnrolled(context, person.record, date) && getRationKg(person, date) !== null)
    .filter(() => context.random.isTrue(context.quality))
    .map((date) => {
      const data = { type: "takeHomeRation", quantity: getRationKg(person, date), unit: "kg" };
      return createEntry(context, person.record, { kind: "nutrition", date, data });
    });
}
