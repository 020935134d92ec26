import groupBy from "lodash/groupBy";
import min from "lodash/min";
import sortBy from "lodash/sortBy";

import { CHILD_SCHEDULE, PREGNANCY_SCHEDULE } from "../data/vaccineSchedule";
import { addDays, addMonths } from "./calendar";
import { sortByName } from "./nameOrder";
import { compareByDate, isCounted } from "./records";
import { isActive } from "./statusChanges";

/**
 * @typedef {object} CardDose
 * @property {string} dose A member of DOSES.
 * @property {"given" | "due" | "overdue" | "upcoming" | "notRecorded" | "noLongerPossible"} state
 * @property {{ days?: number, months?: number }} dueAge The schedule's age, by which a card groups its doses.
 * @property {string} ageDate The day on which `dueAge` is reached.
 * @property {string} dueDate The earliest day that both the age and the gap after the previous dose allow.
 * @property {?string} givenDate Null for a dose that is not given, or given on an unknown date.
 * @property {?string} entryId The entry that records the dose.
 * @property {boolean} isOptional
 */

const OVERDUE_AFTER_DAYS = 28;
const DUE_STATES = ["due", "overdue"];
const PENDING_STATES = [...DUE_STATES, "upcoming"];

const getLaterDate = (left, right) => (left > right ? left : right);

function addDuration(date, { days, months }) {
  return months === undefined ? addDays(date, days) : addMonths(date, months);
}

/** @param {CardDose} cardDose */
export const isDoseDue = ({ state }) => DUE_STATES.includes(state);

const isImmunization = (entry) => entry.kind === "health" && entry.data.type === "immunization" && isCounted(entry);

/** Maps each given dose to `{ givenDate, entryId }`. Of two entries for one dose, the earliest with a date counts. */
function indexGivenDoses(entries) {
  const givenDoses = new Map();
  for (const { id, date, data } of entries.filter(isImmunization).sort(compareByDate)) {
    for (const dose of data.doses) {
      if (givenDoses.get(dose)?.givenDate) continue;
      givenDoses.set(dose, { givenDate: data.isDateUnknown ? null : date, entryId: id });
    }
  }
  return givenDoses;
}

/** Returns the `rules` that apply, the `startDate` from which their ages count, and the `endDate` of all doses. */
function getSchedule(beneficiary, givenDoses) {
  if (beneficiary.type === "child") return { rules: CHILD_SCHEDULE, startDate: beneficiary.dob, endDate: null };

  const isNeeded = ({ dose }) =>
    dose === "tdBooster" ? !givenDoses.has("td1") && !givenDoses.has("td2") : !givenDoses.has("tdBooster");
  const { lmpDate, registrationDate, deliveryDate } = beneficiary;
  const isRegisteredAfterDelivery = Boolean(deliveryDate) && deliveryDate < registrationDate;
  return {
    rules: PREGNANCY_SCHEDULE.filter((rule) => givenDoses.has(rule.dose) || isNeeded(rule)),
    startDate: isRegisteredAfterDelivery ? (lmpDate ?? addMonths(deliveryDate, -9)) : registrationDate,
    endDate: deliveryDate,
  };
}

function getDueDate(rule, { previous, ageDate }, today) {
  if (previous?.givenDate) return getLaterDate(ageDate, addDuration(previous.givenDate, rule.gap));
  if (!PENDING_STATES.includes(previous?.state)) return ageDate;
  return getLaterDate(ageDate, addDuration(getLaterDate(previous.dueDate, today), rule.gap));
}

function isPossible(rule, { previous, dueDate }, { startDate, endDate, today }) {
  if (endDate && endDate <= today) return false;
  if (rule.lastAge) return getLaterDate(today, dueDate) <= addDuration(startDate, rule.lastAge);
  return previous?.state !== "noLongerPossible";
}

function isOverdue(rule, dueDate, { startDate, today }) {
  if (rule.overdueAge && today <= addDuration(startDate, rule.overdueAge)) return false;
  return today >= addDays(dueDate, OVERDUE_AFTER_DAYS);
}

function getMissingDoseState(rule, { previous, dueDate }, context) {
  const { beneficiary, today } = context;
  if (dueDate < beneficiary.registrationDate && !beneficiary.isVaccineCardCopied) return "notRecorded";
  if (!isPossible(rule, { previous, dueDate }, context)) return "noLongerPossible";
  if (dueDate > today || PENDING_STATES.includes(previous?.state)) return "upcoming";
  if (rule.isOptional) return "notRecorded";
  return isOverdue(rule, dueDate, context) ? "overdue" : "due";
}

/**
 * Returns the vaccine card of a child or woman from her own `entries`, in schedule order.
 * @returns {CardDose[]}
 */
export function getVaccineCard(beneficiary, entries, today) {
  const givenDoses = indexGivenDoses(entries);
  const { rules, startDate, endDate } = getSchedule(beneficiary, givenDoses);
  const context = { beneficiary, startDate, endDate, today };
  const card = new Map();
  for (const rule of rules) {
    const previous = card.get(rule.previousDose);
    const ageDate = addDuration(startDate, rule.dueAge);
    const dueDate = getDueDate(rule, { previous, ageDate }, today);
    const given = givenDoses.get(rule.dose);
    card.set(rule.dose, {
      dose: rule.dose,
      state: given ? "given" : getMissingDoseState(rule, { previous, dueDate }, context),
      dueAge: rule.dueAge,
      ageDate,
      dueDate,
      givenDate: given?.givenDate ?? null,
      entryId: given?.entryId ?? null,
      isOptional: rule.isOptional === true,
    });
  }
  return [...card.values()];
}

function listActiveCards(beneficiaries, entries, today) {
  const entriesByBeneficiaryId = groupBy(entries.filter(isImmunization), "beneficiaryId");
  return beneficiaries
    .filter((beneficiary) => isActive(beneficiary, today))
    .map((beneficiary) => ({
      beneficiary,
      card: getVaccineCard(beneficiary, entriesByBeneficiaryId[beneficiary.id] ?? [], today),
    }));
}

/** Returns `[{ beneficiary, doses, state, dueDate }]` for active people with due or overdue doses, overdue first. */
export function listDueVaccines(beneficiaries, entries, today) {
  const rows = listActiveCards(beneficiaries, entries, today).flatMap(({ beneficiary, card }) => {
    const doses = card.filter(isDoseDue);
    if (doses.length === 0) return [];
    const state = doses.some((dose) => dose.state === "overdue") ? "overdue" : "due";
    return [{ beneficiary, doses, state, dueDate: min(doses.map((dose) => dose.dueDate)) }];
  });
  return sortBy(rows, [({ state }) => state !== "overdue", "dueDate"]);
}

/** Returns whether `card` has doses from before registration that only the family's paper card can confirm. */
export function needsCardCopy(card) {
  return card.some(({ state, isOptional }) => state === "notRecorded" && !isOptional);
}

export function listPeopleWithUncopiedCard(beneficiaries, entries, today) {
  const candidates = beneficiaries.filter(({ isVaccineCardCopied }) => !isVaccineCardCopied);
  const cards = listActiveCards(candidates, entries, today).filter(({ card }) => needsCardCopy(card));
  return sortByName(cards.map(({ beneficiary }) => beneficiary));
}
