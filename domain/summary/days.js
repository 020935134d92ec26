import { MEALS } from "../enums";

/** Returns one `{ beneficiaryId, date, isPresent, meals }` per child of a register and per individual entry. */
function listMarks({ beneficiariesById, entries }, openRegisters) {
  const registerMarks = openRegisters.flatMap(({ date, presentChildIds, hasSnack, hasHotMeal }) => {
    const meals = [...(hasSnack ? ["snack"] : []), ...(hasHotMeal ? ["hotMeal"] : [])];
    return presentChildIds
      .filter((id) => beneficiariesById.has(id))
      .map((beneficiaryId) => ({ beneficiaryId, date, isPresent: true, meals }));
  });
  const entryMarks = entries
    .filter(({ data }) => data.type === "meal" || (data.type === "attendance" && data.isPresent))
    .map(({ beneficiaryId, date, data }) => ({
      beneficiaryId,
      date,
      isPresent: data.type === "attendance",
      meals: data.meals ?? [],
    }));
  return [...registerMarks, ...entryMarks];
}

function groupDatesByPerson(marks) {
  const datesById = new Map();
  for (const { beneficiaryId, date } of marks) {
    if (!datesById.has(beneficiaryId)) datesById.set(beneficiaryId, new Set());
    datesById.get(beneficiaryId).add(date);
  }
  return datesById;
}

const collectDates = (...recordLists) => new Set(recordLists.flat().map(({ date }) => date));

/** Counts days, not records, so a day with both a register and an individual entry counts once. */
export function countDailyWork(tally, context) {
  const openRegisters = context.registers.filter(({ isOpen }) => isOpen);
  const marks = listMarks(context, openRegisters);
  const mealMarks = marks.filter(({ meals }) => meals.length > 0);

  const openDates = collectDates(openRegisters, marks);
  const feedingRegisters = openRegisters.filter(({ hasSnack, hasHotMeal }) => hasSnack || hasHotMeal);
  tally.add("days.open", null, openDates.size);
  tally.add("days.closed", null, context.registers.filter(({ date }) => !openDates.has(date)).length);
  tally.add("days.feeding", null, collectDates(feedingRegisters, mealMarks).size);
  tally.add("days.preschool", null, openRegisters.filter(({ hasPreschoolActivity }) => hasPreschoolActivity).length);

  for (const [id, dates] of groupDatesByPerson(marks.filter(({ isPresent }) => isPresent))) {
    tally.add("attendance.children", id);
    tally.add("attendance.childDays", id, dates.size);
  }
  for (const id of new Set(mealMarks.map(({ beneficiaryId }) => beneficiaryId))) tally.add("meals.people", id);
  for (const meal of MEALS) {
    const servedMarks = mealMarks.filter(({ meals }) => meals.includes(meal));
    for (const [id, dates] of groupDatesByPerson(servedMarks)) tally.add(`meals.${meal}`, id, dates.size);
  }
}
