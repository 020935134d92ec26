import min from "lodash/min";

import { addMonths, toIndiaDate } from "./calendar";
import { getExitDate } from "./statusChanges";

function isPregnantOn({ type, deliveryDate }, date) {
  return type !== "child" && (!deliveryDate || date < deliveryDate);
}

/**
 * Returns the days that open a follow-up, oldest first: each day with a visit, represented by its last visit, and the
 * registration unless a visit precedes it.
 */
function listOpenings(beneficiary, visits) {
  const visitDays = visits
    .map(({ id, date, nextDueDate }) => ({ visitId: id, date: toIndiaDate(date), nextDueDate }))
    .filter(({ date }, index, days) => date !== days[index + 1]?.date);
  if (visitDays.length > 0 && visitDays[0].date <= beneficiary.registrationDate) return visitDays;
  return [{ visitId: null, date: beneficiary.registrationDate, nextDueDate: null }, ...visitDays];
}

function scheduleFollowUp(beneficiary, opening, nextVisit) {
  const isPregnant = isPregnantOn(beneficiary, opening.date);
  const dueDate = opening.nextDueDate ?? (isPregnant ? addMonths(opening.date, 1) : null);
  if (dueDate === null) return [];
  const exitDate = getExitDate(beneficiary);
  if (exitDate !== null && opening.date >= exitDate) return [];

  // A visit on the day of an exit still counts, whereas one on the day of delivery is postnatal.
  const isCompleted =
    nextVisit !== undefined &&
    (exitDate === null || nextVisit.date <= exitDate) &&
    isPregnantOn(beneficiary, nextVisit.date) === isPregnant;
  const cancellingDate = min([exitDate, isPregnant ? beneficiary.deliveryDate : null]) ?? null;
  return [
    {
      beneficiaryId: beneficiary.id,
      memberIds: [beneficiary.id],
      purpose: isPregnant ? "pregnancy" : "followUp",
      newbornDay: null,
      dueDate,
      completedDate: isCompleted ? nextVisit.date : null,
      visitId: isCompleted ? nextVisit.visitId : null,
      cancelledDate: isCompleted ? null : cancellingDate,
      missedDate: null,
    },
  ];
}

/** Returns the monthly and `nextDueDate` visits of one beneficiary. `visits` are her counted visits, oldest first. */
export function scheduleFollowUpVisits(beneficiary, visits) {
  const openings = listOpenings(beneficiary, visits);
  return openings.flatMap((opening, index) => scheduleFollowUp(beneficiary, opening, openings[index + 1]));
}
