import groupBy from "lodash/groupBy";
import keyBy from "lodash/keyBy";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

import { addDays, countDays } from "./calendar";
import { scheduleFollowUpVisits } from "./followUpVisits";
import { NEWBORN_WINDOWS, scheduleNewbornVisits } from "./newbornVisits";
import { compareByDate, isCounted } from "./records";
import { isActive } from "./statusChanges";

/**
 * At most one of the three closing dates is set. `cancelledDate` and `missedDate` may lie in the future: they name
 * the day on which the visit closes unless it is completed first. Read the state of a day with getVisitState.
 *
 * @typedef {object} ScheduledVisit
 * @property {string} beneficiaryId The first of `memberIds`.
 * @property {string[]} memberIds A visit to any of them completes it; a mother precedes her babies.
 * @property {"pregnancy" | "newborn" | "followUp"} purpose
 * @property {?number} newbornDay 3, 7, 14, 21 or 28.
 * @property {string} dueDate
 * @property {?string} completedDate
 * @property {?string} visitId The home visit that completed it.
 * @property {?string} cancelledDate The day of the delivery or exit.
 * @property {?string} missedDate The day after a newborn window.
 */

/** The fields of a home visit that the schedule reads. */
export const SCHEDULE_FIELDS = ["id", "beneficiaryId", "date", "nextDueDate", "isEnteredInError", "updatedAt"];

export const OPEN_VISIT_STATES = ["overdue", "today", "upcoming"];

/**
 * Returns every past and open scheduled visit of whole centres' `beneficiaries` and `visits`, by due date.
 * `fromDate` leaves out the newborn schedules that ended before it, which are most of the work.
 *
 * @returns {ScheduledVisit[]}
 */
export function listScheduledVisits(beneficiaries, visits, { fromDate } = {}) {
  const countedBeneficiaries = beneficiaries.filter(isCounted);
  const visitsByBeneficiaryId = groupBy(visits.filter(isCounted).sort(compareByDate), "beneficiaryId");
  const newbornVisits = scheduleNewbornVisits(countedBeneficiaries, visitsByBeneficiaryId, fromDate);
  const followUpVisits = countedBeneficiaries.flatMap((beneficiary) =>
    scheduleFollowUpVisits(beneficiary, visitsByBeneficiaryId[beneficiary.id] ?? []),
  );
  return sortBy([...newbornVisits, ...followUpVisits], "dueDate");
}

/**
 * Returns "done", "cancelled", "missed", "overdue", "today" or "upcoming" as of `date`. What happened after `date`
 * has no effect, which keeps past months stable.
 */
export function getVisitState({ dueDate, completedDate, cancelledDate, missedDate }, date) {
  if (completedDate !== null && completedDate <= date) return "done";
  if (cancelledDate !== null && cancelledDate <= date) return "cancelled";
  if (missedDate !== null && missedDate <= date) return "missed";
  if (dueDate === date) return "today";
  return dueDate < date ? "overdue" : "upcoming";
}

function buildNewbornStrip(scheduledVisits, beneficiaryId, today) {
  const familyVisits = scheduledVisits.filter(
    ({ purpose, memberIds }) => purpose === "newborn" && memberIds.includes(beneficiaryId),
  );
  if (familyVisits.length === 0) return null;
  const birthDate = addDays(familyVisits[0].dueDate, -familyVisits[0].newbornDay);
  return NEWBORN_WINDOWS.map(({ dueDay }) => {
    const visit = familyVisits.find(({ newbornDay }) => newbornDay === dueDay);
    return { day: dueDay, dueDate: addDays(birthDate, dueDay), state: visit ? getVisitState(visit, today) : "notOwed" };
  });
}

/**
 * Returns the five `{ day, dueDate, state }` of the family of `beneficiaryId`, or null if it was owed no newborn visit.
 * `state` is that of getVisitState, or "notOwed" for a visit due before registration.
 */
export function getNewbornStrip(beneficiaryId, { beneficiaries, visits, today }) {
  return buildNewbornStrip(listScheduledVisits(beneficiaries, visits), beneficiaryId, today);
}

/**
 * Returns each person's earliest open visit, by due date; a family with open newborn visits has one row. A row is a
 * ScheduledVisit with `state`, `daysLate`, `newbornStrip` (or null), the `beneficiary` to visit and the active `members`.
 */
export function listDueVisits(beneficiaries, visits, today) {
  const beneficiariesById = keyBy(beneficiaries, "id");
  const scheduledVisits = listScheduledVisits(beneficiaries, visits, { fromDate: today });
  const openVisits = scheduledVisits.filter((visit) => OPEN_VISIT_STATES.includes(getVisitState(visit, today)));
  const newbornVisitsByFamily = groupBy(
    scheduledVisits.filter(({ purpose }) => purpose === "newborn"),
    "beneficiaryId",
  );
  const familyIdsByMemberId = new Map(
    openVisits
      .filter(({ purpose }) => purpose === "newborn")
      .flatMap(({ memberIds }) => memberIds.map((id) => [id, memberIds])),
  );
  const getFamilyIds = ({ beneficiaryId }) => familyIdsByMemberId.get(beneficiaryId) ?? [beneficiaryId];
  const listActive = (ids) => ids.map((id) => beneficiariesById[id]).filter((member) => isActive(member, today));

  const visitsToActivePeople = openVisits.filter(({ memberIds }) => listActive(memberIds).length > 0);
  return uniqBy(visitsToActivePeople, (visit) => getFamilyIds(visit)[0]).map((visit) => {
    const familyIds = getFamilyIds(visit);
    const [beneficiary] = listActive(visit.memberIds);
    const isNewbornFamily = familyIdsByMemberId.has(beneficiary.id);
    return {
      ...visit,
      beneficiaryId: beneficiary.id,
      beneficiary,
      members: listActive(familyIds),
      state: getVisitState(visit, today),
      daysLate: Math.max(0, countDays(visit.dueDate, today)),
      newbornStrip: isNewbornFamily
        ? buildNewbornStrip(newbornVisitsByFamily[familyIds[0]], familyIds[0], today)
        : null,
    };
  });
}
