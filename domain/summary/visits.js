import { toIndiaDate } from "../calendar";
import { getVisitState, listScheduledVisits } from "../visits";
import { isInPeriod } from "./period";

function wasOverdueAtStart(visit, { startDate }) {
  const isDoneOnFirstDay = visit.dueDate < startDate && visit.completedDate === startDate;
  return isDoneOnFirstDay || getVisitState(visit, startDate) === "overdue";
}

export function countVisits(tally, { beneficiariesById, visits, period }) {
  const scheduledVisits = listScheduledVisits([...beneficiariesById.values()], visits, { fromDate: period.startDate });
  for (const visit of scheduledVisits) {
    const state = getVisitState(visit, period.endDate);
    if (state === "cancelled" || !(isInPeriod(visit.dueDate, period) || wasOverdueAtStart(visit, period))) continue;
    tally.add("visits.due", visit.beneficiaryId);
    tally.add(state === "done" ? "visits.done" : "visits.notDone", visit.beneficiaryId);
  }

  const completingIds = new Set(scheduledVisits.map(({ visitId }) => visitId));
  for (const { id, date, beneficiaryId } of visits) {
    if (!completingIds.has(id) && isInPeriod(toIndiaDate(date), period)) tally.add("visits.extra", beneficiaryId);
  }
}
