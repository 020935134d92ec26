import { buildAttendance } from "../attendance";
import { MEALS } from "../enums";

export function countDailyWork(tally, { beneficiariesById, entries, registers }) {
  const beneficiaries = [...beneficiariesById.values()];
  const attendance = buildAttendance({ beneficiaries, entries, dailyRegisters: registers });
  const preschoolRegisters = registers.filter(({ isOpen, hasPreschoolActivity }) => isOpen && hasPreschoolActivity);

  tally.add("days.open", null, attendance.openDates.size);
  tally.add("days.closed", null, attendance.closedDates.size);
  tally.add("days.feeding", null, attendance.feedingDates.size);
  tally.add("days.preschool", null, preschoolRegisters.length);

  for (const [id, dates] of attendance.presentDatesById) {
    tally.add("attendance.children", id);
    tally.add("attendance.childDays", id, dates.size);
  }
  for (const id of attendance.fedDatesById.keys()) tally.add("meals.people", id);
  for (const meal of MEALS) {
    for (const [id, dates] of attendance.mealDatesById[meal]) tally.add(`meals.${meal}`, id, dates.size);
  }
}
