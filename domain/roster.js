import sortBy from "lodash/sortBy";

import { ACTIVE_STATUS_FIELDS } from "./enrolment";
import { getNameSortKey } from "./nameOrder";
import { getExitDate, getTypeOn } from "./statusChanges";

export function isRegisteredAfter({ registrationDate }, date) {
  return registrationDate > date;
}

/**
 * `registrationDate` is only the day of saving, so someone registered later may have come on `date`. A returning
 * person's earlier record covers the days before her return.
 */
function canAttendOn(beneficiary, date) {
  const { deleted, type, dob, lmpDate, previousRecordId } = beneficiary;
  if (deleted || date < dob || (type !== "child" && lmpDate > date)) return false;
  if (previousRecordId && isRegisteredAfter(beneficiary, date)) return false;
  const exitDate = getExitDate(beneficiary);
  return exitDate === null || date < exitDate;
}

/** Returns the people whom the centre could serve on `date`, by name, with the status and type they had on that day. */
export function listRoster(beneficiaries, date) {
  const people = beneficiaries
    .filter((beneficiary) => canAttendOn(beneficiary, date))
    .map((beneficiary) => ({ ...beneficiary, ...ACTIVE_STATUS_FIELDS, type: getTypeOn(beneficiary, date) }));
  return sortBy(people, [getNameSortKey, "id"]);
}

/**
 * Returns the people that "select all" covers: those registered by `date`, or everyone for a day before the centre's
 * first registration.
 */
export function listExpectedPeople(people, date) {
  const registeredPeople = people.filter((person) => !isRegisteredAfter(person, date));
  return registeredPeople.length > 0 ? registeredPeople : people;
}
