import groupBy from "lodash/groupBy";
import keyBy from "lodash/keyBy";
import max from "lodash/max";
import min from "lodash/min";

import { addDays, countDays, toIndiaDate } from "./calendar";
import { hasLiveBirth } from "./pregnancy";
import { compareByDate } from "./records";
import { getExitDate } from "./statusChanges";

// Days after birth. A visit from `firstDay` to `lastDay` completes the one due on `dueDay`.
export const NEWBORN_WINDOWS = [
  { dueDay: 3, firstDay: 0, lastDay: 5 },
  { dueDay: 7, firstDay: 6, lastDay: 12 },
  { dueDay: 14, firstDay: 13, lastDay: 19 },
  { dueDay: 21, firstDay: 20, lastDay: 26 },
  { dueDay: 28, firstDay: 27, lastDay: 42 },
];
export const NEWBORN_PERIOD_DAYS = 42;

/** An older sibling links to the same mother, so the dates decide whether `child` belongs to her delivery. */
export function isBornOfDelivery(child, mother) {
  return hasLiveBirth(mother) && Math.abs(countDays(mother.deliveryDate, child.dob)) <= NEWBORN_PERIOD_DAYS;
}

function getFamilyKey(beneficiary, beneficiariesById) {
  if (beneficiary.type !== "child" || !beneficiary.motherId) return beneficiary.id;
  const mother = beneficiariesById[beneficiary.motherId];
  return mother && isBornOfDelivery(beneficiary, mother) ? mother.id : `${beneficiary.motherId}:${beneficiary.dob}`;
}

/** Returns one `{ birthDate, members, babies }` per birth. `members` holds the mother, if registered, then the babies. */
function groupFamilies(beneficiaries) {
  const beneficiariesById = keyBy(beneficiaries, "id");
  const candidates = beneficiaries.filter((beneficiary) => beneficiary.type === "child" || hasLiveBirth(beneficiary));
  const groups = groupBy(candidates, (beneficiary) => getFamilyKey(beneficiary, beneficiariesById));
  return Object.values(groups).map((group) => {
    const mother = group.find(({ type }) => type !== "child");
    const babies = group.filter(({ type }) => type === "child").sort((left, right) => (left.id < right.id ? -1 : 1));
    return { birthDate: mother?.deliveryDate ?? babies[0].dob, members: mother ? [mother, ...babies] : babies, babies };
  });
}

function scheduleFamilyVisits({ birthDate, members, babies }, visitsByBeneficiaryId) {
  const firstOwedDay = countDays(birthDate, min(members.map(({ registrationDate }) => registrationDate)));
  const owedWindows = NEWBORN_WINDOWS.filter(({ dueDay }) => dueDay >= firstOwedDay);
  if (owedWindows.length === 0) return [];

  // The schedule ends with the last baby's exit, or with the mother's while no baby is registered.
  const exitDate = max((babies.length > 0 ? babies : members).map(getExitDate));
  const memberIds = members.map(({ id }) => id);
  const visitDays = memberIds
    .flatMap((id) => visitsByBeneficiaryId[id] ?? [])
    .sort(compareByDate)
    .map((visit) => ({ id: visit.id, date: toIndiaDate(visit.date) }))
    .filter(({ date }) => date <= exitDate);

  return owedWindows.map(({ dueDay, firstDay, lastDay }) => {
    const firstDate = addDays(birthDate, firstDay);
    const closingDate = addDays(birthDate, lastDay + 1);
    const visit = visitDays.find(({ date }) => date >= firstDate && date < closingDate);
    const isCancelled = exitDate < closingDate;
    return {
      beneficiaryId: memberIds[0],
      memberIds,
      purpose: "newborn",
      newbornDay: dueDay,
      dueDate: addDays(birthDate, dueDay),
      completedDate: visit?.date ?? null,
      visitId: visit?.id ?? null,
      cancelledDate: !visit && isCancelled ? exitDate : null,
      missedDate: !visit && !isCancelled ? closingDate : null,
    };
  });
}

/** Returns the owed newborn visits of every family, or of those whose last window ends on or after `fromDate`. */
export function scheduleNewbornVisits(beneficiaries, visitsByBeneficiaryId, fromDate) {
  const firstBirthDate = fromDate ? addDays(fromDate, -NEWBORN_PERIOD_DAYS) : "";
  return groupFamilies(beneficiaries)
    .filter(({ birthDate }) => birthDate >= firstBirthDate)
    .flatMap((family) => scheduleFamilyVisits(family, visitsByBeneficiaryId));
}
