import groupBy from "lodash/groupBy";
import { CHILD_SCHEDULE, PREGNANCY_SCHEDULE } from "../../data/vaccineSchedule";
import { addDays, addMonths, getWeekdayIndex } from "../../domain/calendar";
import { createEntry, getLaterDate } from "./history";

const SESSION_WEEKDAY_INDEX = 3;

const addPeriod = (date, { days, months }) => (months ? addMonths(date, months) : addDays(date, days));
const getNextSessionDate = (date) => addDays(date, (SESSION_WEEKDAY_INDEX - getWeekdayIndex(date) + 7) % 7);

/** Returns `[{ dose, date }]` for a person who gets each dose at the first weekly session after it is due. */
function planDoses(schedule, startDate) {
  const datesByDose = {};
  for (const { dose, dueAge, previousDose, gap, lastAge, isOptional } of schedule) {
    if (isOptional) continue;
    const ageDate = addPeriod(startDate, dueAge);
    const dueDate = previousDose ? getLaterDate(ageDate, addPeriod(datesByDose[previousDose], gap)) : ageDate;
    const date = dueDate === startDate ? startDate : getNextSessionDate(dueDate);
    if (!lastAge || date <= addPeriod(startDate, lastAge)) datesByDose[dose] = date;
  }
  return Object.entries(datesByDose).map(([dose, date]) => ({ dose, date }));
}

/** Returns the doses given so far, including those copied from the family's card. Some people miss the latest session. */
export function generateImmunizationEntries(context, { record }) {
  const { random, quality, today } = context;
  const plannedDoses =
    record.type === "child"
      ? planDoses(CHILD_SCHEDULE, record.dob)
      : planDoses(PREGNANCY_SCHEDULE, record.registrationDate);
  const endDate = record.deliveryDate ?? record.exitDate ?? today;
  const dosesByDate = groupBy(plannedDoses, "date");
  const pastDates = Object.keys(dosesByDate)
    .filter((date) => date < endDate)
    .sort();
  const isUpToDate = pastDates.length <= 1 || random.isTrue(0.92 * quality);

  return (isUpToDate ? pastDates : pastDates.slice(0, -1)).map((date) => {
    const data = { type: "immunization", doses: dosesByDate[date].map(({ dose }) => dose), isDateUnknown: false };
    return createEntry(context, record, { kind: "health", date, data });
  });
}
