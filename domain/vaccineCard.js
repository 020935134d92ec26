import groupBy from "lodash/groupBy";

import { getVaccineCard } from "./vaccineDoses";

/** Groups the doses of `card` as a paper card does: `[{ key, dueAge, doses }]`, in schedule order. */
export function groupDosesByAge(card) {
  const dosesByKey = groupBy(card, ({ dueAge }) => (dueAge.months ? `months${dueAge.months}` : `days${dueAge.days}`));
  return Object.entries(dosesByKey).map(([key, doses]) => ({ key, dueAge: doses[0].dueAge, doses }));
}

/** Returns the doses that a paper card can hold and the app lacks: those whose age in the schedule has been reached. */
export function listCopyableDoses(beneficiary, entries, today) {
  return getVaccineCard(beneficiary, entries, today).filter(
    ({ state, ageDate }) => state !== "given" && ageDate <= today,
  );
}

/**
 * Turns the copied `groups` (`[{ doses, date }]`) into one immunization entry per date. Doses without a date share
 * one entry, which is dated `today` and counts in no month.
 */
export function buildCopiedEntries(beneficiaryId, groups, today) {
  const tickedGroups = groups.filter(({ doses }) => doses.length > 0);
  return Object.values(groupBy(tickedGroups, "date")).map((sameDayGroups) => {
    const { date } = sameDayGroups[0];
    const data = { type: "immunization", doses: sameDayGroups.flatMap(({ doses }) => doses), isDateUnknown: !date };
    return { beneficiaryId, kind: "health", date: date ?? today, data };
  });
}
